import type { PostChange } from '@domain/postChange';
import { showToast } from '@/components/toast';
import { getUndoChanges } from '@/systems/sync/getUndoChanges';
import { useSession } from '../common/SessionContext';

/** Returns a function that applies `changes` in order and shows `message` with Undo. */
export function useUndoableChange() {
  const { posts } = useSession();

  return (postId: string, changes: PostChange[], message: string) => {
    const undoChanges: PostChange[] = [];
    for (const change of changes) {
      const post = posts.getPost(postId);
      if (!post) return;
      undoChanges.unshift(...getUndoChanges(post, change));
      posts.change(postId, change);
    }
    const undo = () => {
      for (const change of undoChanges) posts.change(postId, change);
    };
    showToast({ message, action: { label: 'Undo', onPress: undo } });
  };
}
