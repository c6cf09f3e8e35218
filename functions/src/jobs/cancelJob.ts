import type { ApiInput } from '@domain/api';
import { ApiError } from '@domain/apiError';
import { readActiveUser } from '../api/readActiveUser';
import { getUserReferences } from '../references';
import type { UserContext } from '../ServerContext';
import { endJob } from './endJob';

/** Keeps the posts made so far and refunds the rest. A job that has ended stays as it is. */
export async function cancelJob(context: UserContext, { jobId }: ApiInput<'cancelJob'>) {
  await readActiveUser(context, context.userId);
  const job = await getUserReferences(context.db, context.userId).jobs.doc(jobId).get();
  if (!job.exists) throw new ApiError('not-found', `jobId ${jobId} does not exist.`);
  await endJob(context, context.userId, jobId, 'cancelled');
  return null;
}
