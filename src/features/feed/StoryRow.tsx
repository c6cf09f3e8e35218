import type { Post } from '@domain/post';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { getStoryCardWidth } from './feedLayout';
import { StoryCard } from './StoryCard';

interface StoryRowProps {
  posts: Post[];
  onPress(post: Post): void;
}

export function StoryRow({ posts, onPress }: StoryRowProps) {
  const imageWidth = getStoryCardWidth(useWindowDimensions().width, posts.length);
  const isSingle = posts.length === 1;
  const cards = posts.map((post) => (
    <StoryCard
      key={post.id}
      post={post}
      imageWidth={imageWidth}
      isWide={isSingle}
      onPress={() => onPress(post)}
    />
  ));
  if (isSingle) return <View className="mx-4 mb-2.5">{cards}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="mb-2.5"
      contentContainerClassName="gap-2.5 px-4"
    >
      {cards}
    </ScrollView>
  );
}
