import type { ApiInput } from '@domain/api';
import { ApiError } from '@domain/apiError';
import { MAX_JOB_ASSET_COUNT, REGISTRATION_PAGE_SIZE } from '@domain/limits';
import { HOUR_MS } from '@domain/localDate';
import { consumeRateLimit } from '../api/consumeRateLimit';
import { readMediaOwner } from '../api/readActiveUser';
import { getUserReferences } from '../references';
import type { UserContext } from '../ServerContext';

const MAX_PAGE_COUNT = MAX_JOB_ASSET_COUNT / REGISTRATION_PAGE_SIZE;
const REGISTRATION_LIMIT = { key: 'registerAssets', maxCount: 500, windowMs: HOUR_MS };

/** Stores one page of a job's asset list. The list is fixed once the job has started. */
export async function registerAssets(
  context: UserContext,
  { jobId, pageIndex, assets }: ApiInput<'registerAssets'>
): Promise<null> {
  if (pageIndex >= MAX_PAGE_COUNT) {
    throw new ApiError(
      'invalid-input',
      `pageIndex ${pageIndex} exceeds the limit of ${MAX_JOB_ASSET_COUNT} assets per job.`
    );
  }
  const { userId } = context;
  await consumeRateLimit(context, { ...REGISTRATION_LIMIT, userId });

  const references = getUserReferences(context.db, userId);
  await context.db.runTransaction(async (transaction) => {
    await readMediaOwner(context, userId, transaction);
    if ((await transaction.get(references.jobs.doc(jobId))).exists) return;
    transaction.set(references.registrations.doc(`${jobId}.${pageIndex}`), {
      jobId,
      pageIndex,
      assets,
      isStarted: false,
      reservedAssetIds: [],
      createdAt: context.getNow(),
    });
  });
  return null;
}
