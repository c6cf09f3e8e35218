import { ApiError } from '@domain/apiError';
import type { CreditEntry } from '@domain/creditEntry';
import type { User } from '@domain/user';
import type { Transaction } from 'firebase-admin/firestore';
import { getUserReferences } from '../references';
import type { ServerContext } from '../ServerContext';

/**
 * Writes a ledger entry and the new balance; a `delta` of 0 writes nothing. Call it at most once
 * per transaction, with a `user` that the same transaction read or created. `entry.id` must derive
 * from the cause: a repeated id aborts the transaction, so no cause is ever applied twice.
 */
export function writeCreditEntry(
  context: ServerContext,
  transaction: Transaction,
  user: Pick<User, 'id' | 'creditBalance'>,
  entry: Omit<CreditEntry, 'createdAt'>
): void {
  if (entry.delta === 0) return;
  const creditBalance = user.creditBalance + entry.delta;
  if (creditBalance < 0) {
    throw new ApiError(
      'insufficient-credits',
      `delta ${entry.delta} exceeds creditBalance ${user.creditBalance}.`
    );
  }
  const references = getUserReferences(context.db, user.id);
  transaction.create(references.creditEntries.doc(entry.id), {
    ...entry,
    createdAt: context.getNow(),
  });
  transaction.update(references.user, { creditBalance });
}
