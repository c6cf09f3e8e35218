import type { Post } from '@domain/post';
import { View } from 'react-native';
import { Pill } from '@/components/Pill';
import { Scrim } from '@/components/Scrim';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatDate } from '@/utils/formatDate';
import { describePost, getPostStateLabel, getPostTitle } from '../common/describePost';
import { SlideImage } from '../common/SlideImage';
import { CAROUSEL_CARD_RATIO } from './feedLayout';

const MAX_THUMBNAIL_COUNT = 5;

export function CarouselCard({ post, onPress }: { post: Post; onPress(): void }) {
  const [cover, ...otherSlides] = post.slides;
  return (
    <Touchable
      aria-label={describePost(post)}
      className="mx-4 mb-2.5 overflow-hidden rounded-card bg-surface active:opacity-90"
      style={{ aspectRatio: CAROUSEL_CARD_RATIO }}
      onPress={onPress}
    >
      {cover && <SlideImage slide={cover} frameRatio={CAROUSEL_CARD_RATIO} />}
      <Scrim />
      <View className="flex-row justify-between gap-2 p-3">
        <Pill icon="albums" label={`Carousel · ${post.slides.length}`} className="shrink" />
        <Pill label={getPostStateLabel(post)} />
      </View>
      <View className="mt-auto p-4">
        <Text variant="overline" tone="onImage" maxFontSizeMultiplier={1.3}>
          {formatDate(post.date)}
        </Text>
        <Text variant="title" tone="onImage" numberOfLines={2}>
          {getPostTitle(post)}
        </Text>
        <Text tone="onImage" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {post.caption}
        </Text>
        <View className="mt-2.5 flex-row gap-1.5">
          {otherSlides.slice(0, MAX_THUMBNAIL_COUNT).map((slide) => (
            <View
              key={slide.id}
              className="h-[50px] w-10 overflow-hidden rounded-md border border-white/40 bg-black/40"
            >
              <SlideImage slide={slide} frameRatio={4 / 5} isCompact />
            </View>
          ))}
        </View>
      </View>
    </Touchable>
  );
}
