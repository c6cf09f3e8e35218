import type { Post } from '@domain/post';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Pill } from '@/components/Pill';
import { Scrim } from '@/components/Scrim';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { GUTTER } from '@/theme/layout';
import { formatDate } from '@/utils/formatDate';
import { describePost, getPostStateLabel, getPostTitle } from '../common/describePost';
import { SlideImage } from '../common/SlideImage';

const CARD_RATIO = 2 / 3;
const CARD_GAP = 10;

interface StoryRowProps {
  posts: Post[];
  onPress(post: Post): void;
}

export function StoryRow({ posts, onPress }: StoryRowProps) {
  // With more than two, part of the third shows that the row scrolls.
  const visibleCardCount = posts.length > 2 ? 2.2 : 2;
  const width = (useWindowDimensions().width - 2 * GUTTER - CARD_GAP) / visibleCardCount;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="mb-2.5"
      contentContainerClassName="gap-2.5 px-4"
    >
      {posts.map((post) => (
        <Touchable
          key={post.id}
          aria-label={describePost(post)}
          className="overflow-hidden rounded-card bg-surface p-2.5 active:opacity-90"
          style={{ width, height: width / CARD_RATIO }}
          onPress={() => onPress(post)}
        >
          <View className="absolute inset-0">
            {post.slides[0] && <SlideImage slide={post.slides[0]} frameRatio={CARD_RATIO} />}
            <Scrim startFraction={0.4} />
          </View>
          <Pill icon={post.locked ? 'lock-closed' : 'phone-portrait-outline'} label="Story · 1" />
          <View className="mt-auto px-0.5">
            {post.placeLabel && (
              <Text variant="overline" tone="onImage" maxFontSizeMultiplier={1.3}>
                {formatDate(post.date)}
              </Text>
            )}
            <Text
              variant="heading"
              tone="onImage"
              className="text-[22px] leading-[25px]"
              numberOfLines={2}
            >
              {getPostTitle(post)}
            </Text>
            <Text variant="caption" tone="onImage" maxFontSizeMultiplier={1.3}>
              {getPostStateLabel(post)}
            </Text>
          </View>
        </Touchable>
      ))}
    </ScrollView>
  );
}
