import type { Post } from '@domain/post';
import { View } from 'react-native';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import type { ActivePostingState } from '@/systems/export/PostingState';
import { formatCount } from '@/utils/formatCount';
import { getPostTitle } from '../common/describePost';
import { SlideImage } from '../common/SlideImage';

/** Shows which post the sheet is about, with the export's progress or the slide that failed. */
export function PostingSummary({ state, post }: { state: ActivePostingState; post: Post }) {
  const failedSlideId = state.phase === 'failed' ? state.slideId : undefined;
  const slide = post.slides.find(({ id }) => id === failedSlideId) ?? post.slides[0];
  const omittedCount = 'paths' in state ? state.omittedCount : 0;

  return (
    <View className="flex-row items-center gap-3.5">
      <View className="h-20 w-16 overflow-hidden rounded-tile bg-control">
        {slide && <SlideImage slide={slide} frameRatio={4 / 5} isCompact />}
      </View>
      <View className="flex-1 gap-0.5">
        <Text variant="headline" numberOfLines={2}>
          {getPostTitle(post)}
        </Text>
        <Text variant="caption" tone="secondary">
          {describeContent(state, post)}
        </Text>
        {omittedCount > 0 && (
          <Text variant="caption" tone="accent">
            {formatCount(omittedCount, 'unavailable slide')} left out
          </Text>
        )}
        {state.phase === 'exporting' && (
          <View className="pt-2">
            <ProgressBar
              label="Preparing slides"
              fraction={(state.completedCount + 0.5) / state.totalCount}
            />
          </View>
        )}
      </View>
    </View>
  );
}

function describeContent(state: ActivePostingState, post: Post): string {
  if (state.phase === 'exporting')
    return `Slide ${state.completedCount + 1} of ${state.totalCount}`;
  const slideCount = 'paths' in state ? state.paths.length : post.slides.length;
  const content = post.type === 'story' ? 'Story' : formatCount(slideCount, 'slide');
  return 'paths' in state && post.caption ? `${content} · Caption copied` : content;
}
