import type { Candidate } from '@domain/post';
import { useValue } from '@legendapp/state/react';
import { CroppedImage } from '@/components/CroppedImage';
import { MissingImage } from './MissingImage';
import { useSession } from './SessionContext';
import { useLocalImageSource } from './useLocalImageSource';

interface SlideImageProps {
  slide: Candidate;
  /** Width over height of the parent, which must clip its children. */
  frameRatio: number;
  /** Omits the text of the missing state, for a thumbnail. */
  isCompact?: boolean;
}

/** Fills its parent with a slide's crop of the local original. A video shows its poster frame. */
export function SlideImage({ slide, frameRatio, isCompact = false }: SlideImageProps) {
  const { library } = useSession();
  const source = useLocalImageSource(slide.assetId);
  const isScanComplete = useValue(() => library.scanState$.get() === 'complete');
  if (!source) {
    return (
      isScanComplete && (
        <MissingImage key={slide.assetId} assetId={slide.assetId} hasMessage={!isCompact} />
      )
    );
  }
  return (
    <CroppedImage
      source={source}
      recyclingKey={slide.assetId}
      imageSize={slide}
      crop={slide.crop}
      frameRatio={frameRatio}
    />
  );
}
