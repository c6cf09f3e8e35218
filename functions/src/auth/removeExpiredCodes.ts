import type { ServerContext } from '../ServerContext';
import { getSignInRecords, RECORD_RETENTION_MS } from './signInRecord';

const MAX_REMOVALS_PER_RUN = 5000;

export async function removeExpiredCodes(context: ServerContext): Promise<void> {
  const { docs } = await getSignInRecords(context)
    .where('updatedAt', '<=', context.getNow() - RECORD_RETENTION_MS)
    .limit(MAX_REMOVALS_PER_RUN)
    .get();
  const writer = context.db.bulkWriter();
  // The precondition fails, as intended, for a record that received a new code after the query.
  const removals = docs.map(({ ref, updateTime }) =>
    writer.delete(ref, { lastUpdateTime: updateTime })
  );
  await Promise.allSettled([...removals, writer.close()]);
}
