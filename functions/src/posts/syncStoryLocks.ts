import type { Post } from '@domain/post';
import { isSubscribed } from '@domain/user';
import { FieldValue } from 'firebase-admin/firestore';
import { updateInBatches } from '../queries';
import { getUserReferences } from '../references';
import type { ServerContext } from '../ServerContext';

/** A story that the user stashed or posted while subscribed stays open. */
export function shouldLockPost(post: Pick<Post, 'type' | 'state'>, hasSubscription: boolean) {
  return !hasSubscription && post.type === 'story' && post.state === 'ready';
}

/** Makes every story's `locked` field agree with the user's current entitlement. Idempotent. */
export async function syncStoryLocks(context: ServerContext, userId: string): Promise<void> {
  const references = getUserReferences(context.db, userId);
  const readyStories = references.posts.where('type', '==', 'story').where('state', '==', 'ready');

  // Each batch reads the entitlement, so concurrent calls converge on the latest one.
  for (const locked of [false, true]) {
    await updateInBatches(
      readyStories.where('locked', '==', !locked),
      { locked, revision: FieldValue.increment(1) },
      async (transaction) => {
        const user = (await transaction.get(references.user)).data();
        return user !== undefined && isSubscribed(user.entitlement, context.getNow()) !== locked;
      }
    );
  }
}
