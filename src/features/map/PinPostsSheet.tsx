import type { Post } from '@domain/post';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { formatCount } from '@/utils/formatCount';
import { getPostTitle } from '../common/describePost';
import { PostTile } from '../common/PostTile';

/** A sheet mounts all of its content, and the pin of a home town can hold hundreds of posts. */
const PAGE_SIZE = 12;

interface PostGridProps {
  posts: Post[];
  onOpen(post: Post): void;
}

function PostGrid({ posts, onOpen }: PostGridProps) {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <>
      <View className="-mx-1.5 flex-row flex-wrap gap-y-4">
        {posts.slice(0, visibleCount).map((post) => (
          <View key={post.id} className="w-1/2 px-1.5">
            <PostTile post={post} onPress={() => onOpen(post)} />
          </View>
        ))}
      </View>
      {posts.length > visibleCount && (
        <Button
          label="Show more"
          variant="secondary"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}

/** Lists the posts that share a pin. It is closed while `posts` is empty. */
export function PinPostsSheet({ posts, onOpen, onClose }: PostGridProps & { onClose(): void }) {
  const [firstPost] = posts;
  return (
    <Sheet
      isOpen={firstPost !== undefined}
      title={firstPost ? getPostTitle(firstPost) : ''}
      subtitle={`${formatCount(posts.length, 'pick')} here`}
      onClose={onClose}
    >
      <PostGrid posts={posts} onOpen={onOpen} />
    </Sheet>
  );
}
