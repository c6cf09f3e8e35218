import { createHash } from 'node:crypto';
import type { LocalDate } from '@domain/localDate';
import type { Timestamp, Transaction } from 'firebase-admin/firestore';
import type { UserReferences } from '../references';

const RECENT_POST_COUNT = 40;

/** Returns the captions of recent posts, except those of `omittedDate`, and when they were read. */
export async function readUsedCaptions({ posts }: UserReferences, omittedDate?: LocalDate) {
  const { docs, readTime } = await posts
    .orderBy('createdAt', 'desc')
    .limit(RECENT_POST_COUNT)
    .select('date', 'caption')
    .get();
  const oldestFirst = docs.filter((post) => post.get('date') !== omittedDate).reverse();
  return { captions: oldestFirst.map((post): string => post.get('caption')), readTime };
}

/**
 * Claims `captions` unless a day that ran in parallel has claimed one since `readTime`. Older claims
 * do not count, so that a repeated plan succeeds even when it finds no other caption. It writes, so
 * it must be the transaction's last read.
 */
export async function claimCaptions(
  { captionClaims }: UserReferences,
  captions: string[],
  readTime: Timestamp,
  transaction: Transaction
): Promise<boolean> {
  if (captions.length === 0) return true;
  const references = [...new Set(captions)].map((caption) =>
    captionClaims.doc(createHash('sha256').update(caption).digest('hex'))
  );
  const claims = await transaction.getAll(...references);
  if (claims.some(({ updateTime }) => updateTime && updateTime.valueOf() > readTime.valueOf())) {
    return false;
  }
  // The field differs from its stored value, which makes Firestore advance `updateTime`.
  for (const reference of references) transaction.set(reference, { readTime });
  return true;
}
