import type { LocalDate } from '@domain/localDate';
import type { Post } from '@domain/post';
import type { CollectionReference, Timestamp, Transaction } from 'firebase-admin/firestore';

const RECENT_POST_COUNT = 40;
/** Firestore's limit for an `in` filter. */
const MAX_FILTER_VALUE_COUNT = 30;

/** Returns the captions of recent posts on days other than `date`, and when they were read. */
export async function readUsedCaptions(posts: CollectionReference<Post>, date: LocalDate) {
  const { docs, readTime } = await posts
    .orderBy('createdAt', 'desc')
    .limit(RECENT_POST_COUNT)
    .select('date', 'caption')
    .get();
  const otherDays = docs.filter((post) => post.get('date') !== date);
  return { captions: otherDays.map((post): string => post.get('caption')), readTime };
}

/**
 * Returns true if a day that ran in parallel has used one of `captions` since `readTime`. Older
 * posts do not count, so that a repeated plan succeeds even when it cannot find another caption.
 */
export async function isCaptionTaken(
  posts: CollectionReference<Post>,
  captions: string[],
  readTime: Timestamp,
  transaction: Transaction
): Promise<boolean> {
  if (captions.length === 0) return false;
  const query = posts.where('caption', 'in', captions.slice(0, MAX_FILTER_VALUE_COUNT));
  const { docs } = await transaction.get(query.select());
  return docs.some(({ createTime }) => createTime.valueOf() > readTime.valueOf());
}
