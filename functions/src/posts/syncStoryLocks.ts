import type { Post } from '@domain/post';
import { isSubscribed } from '@domain/user';
import { FieldValue } from 'firebase-admin/firestore';
import { getUserReferences } from '../references';
import type { ServerContext } from '../ServerContext';

const BATCH_SIZE = 400;

/** A story that the user stashed or posted while subscribed stays open. */
export function shouldLockPost(post: Pick<Post, 'type' | 'state'>, hasSubscription: boolean) {
  return !hasSubscription && post.type === 'story' && post.state === 'ready';
}

/** Makes every story's `locked` field agree with the user's current entitlement. Idempotent. */
export async function syncStoryLocks(context: ServerContext, userId: string): Promise<void> {
  const references = getUserReferences(context.db, userId);
  const lockedStories = references.posts.where('locked', '==', true);
  const unlockedReadyStories = references.posts
    .where('locked', '==', false)
    .where('type', '==', 'story')
    .where('state', '==', 'ready');

  let updatedCount: number;
  do {
    updatedCount = await context.db.runTransaction(async (transaction) => {
      const user = (await transaction.get(references.user)).data();
      if (!user) return 0;
      const locked = !isSubscribed(user.entitlement, context.getNow());
      const query = locked ? unlockedReadyStories : lockedStories;
      const stories = await transaction.get(query.select().limit(BATCH_SIZE));
      for (const story of stories.docs) {
        transaction.update(story.ref, { locked, revision: FieldValue.increment(1) });
      }
      return stories.size;
    });
  } while (updatedCount === BATCH_SIZE);
}
