import type { Post } from '@domain/post';
import { View } from 'react-native';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatDate } from '@/utils/formatDate';
import { describePost, getPostTitle } from './describePost';
import { SlideImage } from './SlideImage';

const TILE_RATIO = 4 / 5;

interface PostTileProps {
  post: Post;
  /** The second line; the post's date by default. */
  detail?: string;
  onPress(): void;
}

/** A post in a grid. It takes the width of its parent. */
export function PostTile({ post, detail = formatDate(post.date), onPress }: PostTileProps) {
  const [cover] = post.slides;
  return (
    <Touchable aria-label={describePost(post)} onPress={onPress}>
      <View className="overflow-hidden rounded-card bg-surface" style={{ aspectRatio: TILE_RATIO }}>
        {cover && <SlideImage slide={cover} frameRatio={TILE_RATIO} />}
        <View className="absolute top-2 right-2">
          {post.type === 'story' ? (
            <Pill icon={post.locked ? 'lock-closed' : 'phone-portrait-outline'} label="Story" />
          ) : (
            <Pill icon="albums" label={String(post.slides.length)} />
          )}
        </View>
      </View>
      <Text variant="label" numberOfLines={1} className="mt-2">
        {getPostTitle(post)}
      </Text>
      <Text variant="caption" tone="secondary">
        {detail}
      </Text>
    </Touchable>
  );
}
