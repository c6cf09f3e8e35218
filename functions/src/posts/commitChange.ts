import { ApiError } from '@domain/apiError';
import { DAY_MS } from '@domain/localDate';
import type { Post } from '@domain/post';
import { isSubscribed, type User } from '@domain/user';
import { difference, intersection, isEqual } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import { readMediaOwner } from '../api/readActiveUser';
import { createEmptyProfile } from '../curation/learning/LearningProfile';
import { recordCaption } from '../curation/learning/recordCaption';
import { updateTaste } from '../curation/learning/updateTaste';
import { readAll, readByIds } from '../queries';
import { getUserReferences } from '../references';
import type { UserContext } from '../ServerContext';
import type { Decision } from './documents';
import { getSlideAssetIds, removeAlternatives } from './slideAssets';
import { shouldLockPost } from './syncStoryLocks';

/** How long a phone can stay offline between a lost reply and its retry. */
const APPLIED_CHANGE_RETENTION_MS = 90 * DAY_MS;

export type DecisionDetails = Pick<Decision, 'action' | 'slideId'> &
  Partial<Pick<Decision, 'note' | 'replacementAssetId'>>;

interface Change {
  changeId: string;
  user: User;
  before: Post;
  after: Post;
  decision: DecisionDetails | null;
  summary: string | null;
  /** False for a change that says nothing yet about taste or voice. */
  shouldLearn: boolean;
}

/** Reads the post that a change targets. `appliedChange` is set if `changeId` was applied before. */
export async function readChangeTarget(
  context: UserContext,
  { changeId, postId }: { changeId: string; postId: string },
  transaction: Transaction
) {
  const references = getUserReferences(context.db, context.userId);
  const user = await readMediaOwner(context, context.userId, transaction);
  const [postSnapshot, appliedChange] = await Promise.all([
    transaction.get(references.posts.doc(postId)),
    transaction.get(references.appliedChanges.doc(changeId)),
  ]);
  const post = postSnapshot.data();
  if (!post) throw new ApiError('not-found', `postId ${postId} does not exist.`);
  return { user, post, appliedChange: appliedChange.data() };
}

/** Writes a changed post with its decision and what it teaches. Returns the post as stored. */
export async function commitChange(context: UserContext, change: Change, transaction: Transaction) {
  const { changeId, user, before, after, decision, summary } = change;
  const references = getUserReferences(context.db, user.id);
  const now = context.getNow();
  const [siblings, profile] = await Promise.all([
    readAffectedSiblings(context, change, transaction),
    change.shouldLearn ? learnFromChange(context, change, transaction) : null,
  ]);

  const locked = shouldLockPost(after, isSubscribed(user.entitlement, now));
  const post = { ...after, locked, revision: before.revision + 1 };
  for (const changed of [post, ...siblings]) {
    transaction.set(references.posts.doc(changed.id), changed);
  }
  if (profile) transaction.set(references.profile, profile);
  if (decision) {
    transaction.set(references.decisions.doc(changeId), {
      id: changeId,
      userId: user.id,
      postId: post.id,
      note: null,
      replacementAssetId: null,
      createdAt: now,
      ...decision,
    });
  }
  const expiresAt = now + APPLIED_CHANGE_RETENTION_MS;
  transaction.create(references.appliedChanges.doc(changeId), { summary, expiresAt });
  return post;
}

/** Keeps each asset in at most one post. Returns the other posts that lose an alternative. */
async function readAffectedSiblings(
  context: UserContext,
  { before, after }: Change,
  transaction: Transaction
): Promise<Post[]> {
  const addedAssetIds = difference(getSlideAssetIds(after), getSlideAssetIds(before));
  if (addedAssetIds.length === 0) return [];
  const { posts } = getUserReferences(context.db, context.userId);
  const dayPosts = await readAll(posts.where('date', '==', after.date), transaction);

  return dayPosts.flatMap((sibling) => {
    if (sibling.id === after.id) return [];
    const [takenId] = intersection(addedAssetIds, getSlideAssetIds(sibling));
    if (takenId) {
      throw new ApiError('change-conflict', `Asset ${takenId} is a slide of post ${sibling.id}.`);
    }
    const changed = removeAlternatives(sibling, addedAssetIds);
    return isEqual(changed, sibling) ? [] : [{ ...changed, revision: sibling.revision + 1 }];
  });
}

/** Returns the updated profile, or null if it is unchanged. */
async function learnFromChange(
  context: UserContext,
  { before, after, decision }: Change,
  transaction: Transaction
) {
  const references = getUserReferences(context.db, context.userId);
  const [snapshot, analyses] = await Promise.all([
    transaction.get(references.profile),
    readByIds(references.analyses, [before, after].flatMap(getSlideAssetIds), transaction),
  ]);
  const stored = snapshot.data() ?? createEmptyProfile();
  const note = decision?.note ?? null;
  const profile = recordCaption(updateTaste(stored, { before, after, analyses, note }), after);
  return isEqual(profile, stored) ? null : profile;
}
