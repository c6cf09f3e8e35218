import type { LocalDate } from '@domain/localDate';
import { chunk, uniq } from 'es-toolkit';
import { getUserReferences } from '../references';
import type { ServerContext } from '../ServerContext';
import { AWAITED_UPLOAD_STATES } from './assetStatus';

const PARALLEL_DAY_COUNT = 20;

/**
 * Enqueues the curation of `date` unless a job still awaits one of its uploads. Call it after the
 * asset's write has committed. It runs after every upload, so it costs one keys-only query.
 */
export async function enqueueDayIfSettled(
  context: ServerContext,
  userId: string,
  date: LocalDate
): Promise<void> {
  const awaitedAssets = await getUserReferences(context.db, userId)
    .assets.where('date', '==', date)
    .where('isAnalyzed', '==', false)
    .where('uploadState', 'in', AWAITED_UPLOAD_STATES)
    .where('jobId', '!=', null)
    .select()
    .limit(1)
    .get();
  if (awaitedAssets.empty) await context.enqueueTask({ type: 'curateDay', userId, date });
}

export async function enqueueSettledDays(
  context: ServerContext,
  userId: string,
  dates: LocalDate[]
): Promise<void> {
  for (const batch of chunk(uniq(dates), PARALLEL_DAY_COUNT)) {
    await Promise.all(batch.map((date) => enqueueDayIfSettled(context, userId, date)));
  }
}
