import { randomUUID } from 'node:crypto';
import type { LocalDate } from '@domain/localDate';
import type { User } from '@domain/user';
import type { Transaction } from 'firebase-admin/firestore';
import { getUserReferences } from '../references';
import type { ServerContext } from '../ServerContext';
import type { DayState } from './documents';

export const TASK_TIMEOUT_SEC = 25 * 60;
/** Longer than a task can run, so a lease expires only after its holder is gone. */
export const LEASE_DURATION_MS = (TASK_TIMEOUT_SEC + 60) * 1000;

/** The exclusive right to curate one user's day, with the documents as they were when taken. */
export interface DayLease {
  user: User;
  day: DayState;
}

/** Returns null if the user's media is being deleted, or if the holder will run the day again. */
export function acquireLease(context: ServerContext, userId: string, date: LocalDate) {
  const dayReference = getUserReferences(context.db, userId).days.doc(date);
  return context.db.runTransaction(async (transaction): Promise<DayLease | null> => {
    const { user, day: storedDay } = await readUserAndDay(context, userId, date, transaction);
    if (!user || user.isDeletingMedia) return null;

    const now = context.getNow();
    if (storedDay?.leaseExpiresAt && storedDay.leaseExpiresAt > now) {
      if (!storedDay.needsRerun) transaction.update(dayReference, { needsRerun: true });
      return null;
    }
    const day = {
      date,
      leaseId: randomUUID(),
      leaseExpiresAt: now + LEASE_DURATION_MS,
      attemptCount: (storedDay?.attemptCount ?? 0) + 1,
      failingSince: storedDay?.failingSince ?? null,
      needsRerun: false,
      lastPlan: storedDay?.lastPlan ?? null,
    };
    transaction.set(dayReference, day);
    return { user, day };
  });
}

/**
 * Releases the lease and resets the failure fields, atomically with the writes of `commit`, which gets
 * the current user and returns fields to store on the day. Does nothing if the lease is lost or the
 * user's media was deleted. Returns true if the day must run again.
 */
export function releaseLease(
  context: ServerContext,
  lease: DayLease,
  commit: (transaction: Transaction, user: User) => Promise<Partial<DayState>> = async () => ({})
): Promise<boolean> {
  const { date, leaseId } = lease.day;
  const dayReference = getUserReferences(context.db, lease.user.id).days.doc(date);
  return context.db.runTransaction(async (transaction) => {
    const { user, day } = await readUserAndDay(context, lease.user.id, date, transaction);
    if (user?.mediaEpoch !== lease.user.mediaEpoch || day?.leaseId !== leaseId) return false;

    const released = {
      ...day,
      leaseId: null,
      leaseExpiresAt: null,
      attemptCount: 0,
      failingSince: null,
      ...(await commit(transaction, user)),
    };
    // A task that finds nothing, such as one that outlived a deletion, leaves no document.
    if (released.lastPlan || released.attemptCount > 0) transaction.set(dayReference, released);
    else transaction.delete(dayReference);
    return released.needsRerun;
  });
}

async function readUserAndDay(
  context: ServerContext,
  userId: string,
  date: LocalDate,
  transaction: Transaction
) {
  const references = getUserReferences(context.db, userId);
  const [user, day] = await Promise.all([
    transaction.get(references.user),
    transaction.get(references.days.doc(date)),
  ]);
  return { user: user.data(), day: day.data() };
}
