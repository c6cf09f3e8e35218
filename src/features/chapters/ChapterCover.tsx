import type { ChapterSummary } from '@/systems/chapters/summarizeChapter';
import { AssetImage } from '../common/AssetImage';
import { SlideImage } from '../common/SlideImage';

interface ChapterCoverProps {
  summary: ChapterSummary;
  /** Width over height of the parent, which must clip its children. */
  frameRatio: number;
}

export function ChapterCover({ summary, frameRatio }: ChapterCoverProps) {
  const { coverSlide, coverAsset } = summary;
  if (coverSlide) return <SlideImage slide={coverSlide} frameRatio={frameRatio} isCompact />;
  return coverAsset && <AssetImage assetId={coverAsset.id} />;
}
