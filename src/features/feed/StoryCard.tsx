import type { Post } from '@domain/post';
import { View } from 'react-native';
import { Pill } from '@/components/Pill';
import { Scrim } from '@/components/Scrim';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatDate } from '@/utils/formatDate';
import { describePost, getPostStateLabel, getPostTitle } from '../common/describePost';
import { SlideImage } from '../common/SlideImage';
import { STORY_CARD_RATIO } from './feedLayout';

const MAX_FONT_SCALE = 1.3;

interface StoryCardProps {
  post: Post;
  imageWidth: number;
  /** Fills the row, with the text beside the image instead of over it. */
  isWide: boolean;
  onPress(): void;
}

export function StoryCard({ post, imageWidth, isWide, onPress }: StoryCardProps) {
  const tone = isWide ? 'primary' : 'onImage';
  const detailProps = {
    tone: isWide ? 'secondary' : 'onImage',
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  } as const;
  return (
    <Touchable
      aria-label={describePost(post)}
      className="flex-row overflow-hidden rounded-card bg-surface active:opacity-90"
      style={{ height: imageWidth / STORY_CARD_RATIO }}
      onPress={onPress}
    >
      <View className="overflow-hidden" style={{ width: imageWidth }}>
        {post.slides[0] && <SlideImage slide={post.slides[0]} frameRatio={STORY_CARD_RATIO} />}
        {!isWide && <Scrim startFraction={0.4} />}
        <Pill
          icon={post.locked ? 'lock-closed' : 'phone-portrait-outline'}
          label="Story · 1"
          className="m-2.5"
        />
      </View>
      <View className={isWide ? 'flex-1 justify-end gap-1 p-4' : 'absolute inset-x-3 bottom-2.5'}>
        <Text variant="overline" {...detailProps}>
          {formatDate(post.date)}
        </Text>
        <Text
          variant="heading"
          tone={tone}
          className={isWide ? '' : 'text-[22px] leading-[25px]'}
          numberOfLines={2}
        >
          {getPostTitle(post)}
        </Text>
        {isWide && (
          <Text numberOfLines={2} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {post.caption}
          </Text>
        )}
        <Text variant="caption" {...detailProps}>
          {getPostStateLabel(post)}
        </Text>
      </View>
    </Touchable>
  );
}
