import { isSubscribed } from '@domain/user';
import { isEqual } from 'es-toolkit';
import { readActiveUser } from '../api/readActiveUser';
import { getEarliestLiveDate } from '../jobs/getEarliestLiveDate';
import { readAll } from '../queries';
import { getUserReferences } from '../references';
import type { ServerContext } from '../ServerContext';
import { readAppliedRules } from './readAppliedRules';

/** Enqueues each of a subscriber's live days that was, or is being, planned under other rules. */
export async function recurateLiveDays(context: ServerContext, userId: string): Promise<void> {
  const user = await readActiveUser(context, userId);
  if (!isSubscribed(user.entitlement, context.getNow())) return;

  const { days } = getUserReferences(context.db, userId);
  const [rules, liveDays] = await Promise.all([
    readAppliedRules(context, user),
    readAll(days.where('date', '>=', getEarliestLiveDate(context.getNow()))),
  ]);
  await Promise.all(
    liveDays
      .filter(({ leaseId, lastPlan }) => leaseId || (lastPlan && !isEqual(lastPlan.rules, rules)))
      .map(({ date }) => context.enqueueTask({ type: 'curateDay', userId, date }))
  );
}
