import { getAspectRatio } from '@domain/crop';
import type { Post, Slide } from '@domain/post';
import { useValue } from '@legendapp/state/react';
import { View } from 'react-native';
import { Pill } from '@/components/Pill';
import { Touchable } from '@/components/Touchable';
import { useSession } from '../common/SessionContext';
import { SlideImage } from '../common/SlideImage';
import { RefiningOverlay } from './RefiningOverlay';
import { SlideVideo } from './SlideVideo';

interface SlidePageProps {
  post: Post;
  slide: Slide;
  index: number;
  isSelected: boolean;
  /** False while a sheet or another screen covers the slide. */
  canPlay: boolean;
  /** Absent when the crop cannot be edited. */
  onEditCrop?(): void;
}

/** One page of the pager: exactly the crop that an export writes, under its labels. */
export function SlidePage({ post, slide, index, isSelected, canPlay, onEditCrop }: SlidePageProps) {
  const { library, posts } = useSession();
  const localId = useValue(() => library.getLocalId(slide.assetId));
  const refinement = useValue(() => posts.getPendingRefinement(post.id));
  const isWaitingToSync = useValue(() => posts.isWaitingToSync(post.id));
  const frameRatio = getAspectRatio(post.aspect);
  const slideCount = post.slides.length;

  return (
    <View
      role="group"
      aria-label={`Slide ${index + 1} of ${slideCount}`}
      className="flex-1 overflow-hidden rounded-card bg-surface"
    >
      <View className="pointer-events-none absolute inset-0">
        <SlideImage slide={slide} frameRatio={frameRatio} />
      </View>
      {slide.kind === 'video' && localId && isSelected && canPlay && (
        <SlideVideo key={localId} slide={slide} localId={localId} frameRatio={frameRatio} />
      )}
      {refinement?.slideId === slide.id && (
        <RefiningOverlay note={refinement.note} isWaitingToSync={isWaitingToSync} />
      )}
      {isSelected && (
        <>
          {onEditCrop && localId && (
            <Touchable
              aria-label={`Adjust crop, ${post.aspect}`}
              className="absolute top-0 left-0 min-h-11 p-2.5"
              onPress={onEditCrop}
            >
              <Pill icon="crop" label={post.aspect} />
            </Touchable>
          )}
          <Pill
            label={post.type === 'story' ? 'Story' : `${index + 1} / ${slideCount}`}
            className="pointer-events-none absolute top-2.5 right-2.5"
          />
          {isWaitingToSync && (
            <View role="status" className="pointer-events-none absolute inset-x-2.5 bottom-2.5">
              <Pill icon="cloud-offline-outline" label="Waiting to sync" />
            </View>
          )}
        </>
      )}
    </View>
  );
}
