import { isEqual } from 'es-toolkit';
import { readActiveUser } from '../api/readActiveUser';
import { getEarliestLiveDate } from '../jobs/getEarliestLiveDate';
import { readAll } from '../queries';
import { getUserReferences } from '../references';
import type { UserContext } from '../ServerContext';
import { readAppliedRules } from './readAppliedRules';

/** Enqueues each day of the live window that was, or is being, planned under other rules. */
export async function recurateLiveDays(context: UserContext): Promise<void> {
  const { userId } = context;
  const { days } = getUserReferences(context.db, userId);
  const [rules, liveDays] = await Promise.all([
    readActiveUser(context, userId).then((user) => readAppliedRules(context, user)),
    readAll(days.where('date', '>=', getEarliestLiveDate(context.getNow()))),
  ]);
  await Promise.all(
    liveDays
      .filter(({ leaseId, lastPlan }) => leaseId || (lastPlan && !isEqual(lastPlan.rules, rules)))
      .map(({ date }) => context.enqueueTask({ type: 'curateDay', userId, date }))
  );
}
