import { ApiError } from '@domain/apiError';
import type { CollectionReference } from 'firebase-admin/firestore';
import { computeKeyedHash } from '../computeKeyedHash';
import type { ServerContext } from '../ServerContext';
import { readActiveUser } from './readActiveUser';

interface RateLimit {
  /** Stored only as an HMAC, so it may contain an address. */
  key: string;
  maxCount: number;
  windowMs: number;
  /** Units that this call consumes. Defaults to 1. */
  count?: number;
  /** Stores the counter under this user, so that it is deleted with the account. */
  userId?: string;
}

interface Counter {
  count: number;
  expiresAt: number;
}

/** Counts usage in a fixed window. Throws `rate-limited`, consuming nothing, above `maxCount`. */
export async function consumeRateLimit(
  context: ServerContext,
  { key, maxCount, windowMs, count = 1, userId }: RateLimit
): Promise<void> {
  const path = userId ? `users/${userId}/rateLimits` : 'rateLimits';
  const counters = context.db.collection(path) as CollectionReference<Counter>;
  const reference = counters.doc(computeKeyedHash(context, key));

  await context.db.runTransaction(async (transaction) => {
    if (userId) await readActiveUser(context, userId, transaction);
    const now = context.getNow();
    const stored = (await transaction.get(reference)).data();
    const counter =
      stored && stored.expiresAt > now ? stored : { count: 0, expiresAt: now + windowMs };
    if (counter.count + count > maxCount) {
      throw new ApiError('rate-limited', `Exceeded maxCount ${maxCount} in windowMs ${windowMs}.`);
    }
    transaction.set(reference, { count: counter.count + count, expiresAt: counter.expiresAt });
  });
}
