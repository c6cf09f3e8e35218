import type { Post } from '@domain/post';
import { memo } from 'react';
import { View } from 'react-native';
import { Pill } from '@/components/Pill';
import { Touchable } from '@/components/Touchable';
import { formatDate, getPhoneDate } from '@/utils/formatDate';
import { getPostTitle } from '../common/describePost';
import { PostTile } from '../common/PostTile';
import { useUndoableChange } from '../posting/useUndoableChange';

interface StashTileProps {
  post: Post;
  onOpen(post: Post): void;
}

/** A cell of the grid. A posted post shows its posted date and can be restored. */
export const StashTile = memo(function StashTile({ post, onOpen }: StashTileProps) {
  const applyChanges = useUndoableChange();
  const { postedAt } = post;

  function restorePost() {
    const change = { type: 'state', state: 'stashed', changedAt: Date.now() } as const;
    applyChanges(post.id, [change], 'Restored to Stash');
  }

  return (
    <View className="px-1.5 pb-4">
      <PostTile
        post={post}
        detail={postedAt === null ? undefined : `Posted ${formatDate(getPhoneDate(postedAt))}`}
        onPress={() => onOpen(post)}
      />
      {postedAt !== null && (
        <View
          className="absolute inset-x-1.5 top-0 aspect-[4/5] justify-end"
          style={{ pointerEvents: 'box-none' }}
        >
          <Touchable
            aria-label={`Restore ${getPostTitle(post)} to Stash`}
            className="min-h-11 justify-end self-start p-2"
            onPress={restorePost}
          >
            <Pill icon="arrow-undo" label="Restore" />
          </Touchable>
        </View>
      )}
    </View>
  );
});
