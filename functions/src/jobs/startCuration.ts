import type { ApiInput } from '@domain/api';
import { ApiError } from '@domain/apiError';
import type { Job } from '@domain/job';
import { getLocalDate, HOUR_MS } from '@domain/localDate';
import { isSubscribed, type User } from '@domain/user';
import { uniq } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import { consumeRateLimit } from '../api/consumeRateLimit';
import { readMediaOwner } from '../api/readActiveUser';
import { writeCreditEntry } from '../credits/writeCreditEntry';
import { getUserReferences } from '../references';
import type { UserContext } from '../ServerContext';
import { claimAssets } from './claimAssets';
import type { StoredJob } from './documents';
import { getEarliestLiveDate } from './getEarliestLiveDate';
import { readJobAssets } from './readJobAssets';
import { resolveHome } from './resolveHome';

type Input = ApiInput<'startCuration'>;

const START_LIMIT = { key: 'startCuration', maxCount: 200, windowMs: HOUR_MS };

/** Charges for the registered assets and starts their job. A repeated `jobId` returns that job. */
export async function startCuration(context: UserContext, input: Input): Promise<Job> {
  const { userId } = context;
  const references = getUserReferences(context.db, userId);
  await consumeRateLimit(context, { ...START_LIMIT, userId });

  const job = await context.db.runTransaction(async (transaction) => {
    const user = await readMediaOwner(context, userId, transaction);
    const existingJob = (await transaction.get(references.jobs.doc(input.jobId))).data();
    if (existingJob) return existingJob;

    assertCanStart(user, input, context.getNow());
    const { pages, chargeableAssets } = await readJobAssets(context, input, transaction);
    const job = buildJob(user, input, chargeableAssets.map(getLocalDate), context.getNow());
    await chargeJob(context, transaction, user, job, input.isAutomatic ? 0 : input.maxCreditCost);

    transaction.create(references.jobs.doc(job.id), job);
    for (const { reference, reservedAssetIds } of pages) {
      transaction.update(reference, { isStarted: true, reservedAssetIds });
    }
    // Writing the user also serializes concurrent starts that cost nothing.
    transaction.update(references.user, { isAutoCurationPaused: false });
    // The phone sees the whole roll, so its home takes precedence.
    const location = input.homeLocation ?? (await resolveHome(references, chargeableAssets));
    transaction.set(references.home, { location });
    return job;
  });

  await claimAssets(context, userId, job.id);
  return job;
}

function assertCanStart(user: User, { chapter, isAutomatic }: Input, now: number): void {
  if (chapter && chapter.rangeStart > chapter.rangeEnd) {
    throw new ApiError('invalid-input', 'chapter.rangeStart is after chapter.rangeEnd.');
  }
  if (!isAutomatic) return;
  if (chapter) throw new ApiError('invalid-input', 'isAutomatic requires chapter to be null.');
  if (!isSubscribed(user.entitlement, now)) {
    throw new ApiError('subscription-required', 'isAutomatic requires a subscription.');
  }
  if (user.isAutoCurationPaused) {
    throw new ApiError('deletion-in-progress', 'isAutomatic is refused: isAutoCurationPaused.');
  }
}

/** `assetDates` has one element per chargeable asset. */
function buildJob(user: User, input: Input, assetDates: string[], now: number): StoredJob {
  const isCovered = input.chapter === null && isSubscribed(user.entitlement, now);
  const freeFromDate = isCovered ? getEarliestLiveDate(now) : null;
  const dates = uniq(assetDates).sort();
  const finalState = dates.length === 0 ? 'ready' : null;
  return {
    id: input.jobId,
    chapter: input.chapter,
    state: finalState ?? 'queued',
    finalState,
    assetCount: assetDates.length,
    creditCost: assetDates.filter((date) => freeFromDate === null || date < freeFromDate).length,
    refundedCredits: 0,
    freeFromDate,
    dates,
    pendingDates: dates,
    createdAt: now,
    updatedAt: now,
  };
}

async function chargeJob(
  context: UserContext,
  transaction: Transaction,
  user: User,
  job: StoredJob,
  maxCreditCost: number
): Promise<void> {
  if (job.creditCost > maxCreditCost) {
    throw new ApiError(
      'price-changed',
      `creditCost ${job.creditCost} exceeds maxCreditCost ${maxCreditCost}.`
    );
  }
  const id = `job-charge-${job.id}`;
  // The ledger outlives "Delete all media", which removes the job itself.
  const { creditEntries } = getUserReferences(context.db, user.id);
  if ((await transaction.get(creditEntries.doc(id))).exists) {
    throw new ApiError('invalid-input', `jobId ${job.id} belongs to a deleted job.`);
  }
  const reason = job.chapter ? 'chapter' : 'live';
  writeCreditEntry(context, transaction, user, {
    id,
    delta: -job.creditCost,
    reason,
    refId: job.id,
  });
}
