import { DAY_MS, MINUTE_MS } from '@domain/localDate';
import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { removeExpiredCodes } from '../auth/removeExpiredCodes';
import { expireSubscriptions } from '../billing/expireSubscriptions';
import { OPEN_JOB_STATES, type StoredJob } from '../jobs/documents';
import { removeAbandonedChunks } from '../media/removeAbandonedChunks';
import { deleteInBatches } from '../queries';
import type { ServerContext } from '../ServerContext';
import { resumeJob } from './resumeJob';

/** A job that progressed more recently than this needs no help. */
const JOB_STALL_TIMEOUT_MS = 15 * MINUTE_MS;
const REGISTRATION_RETENTION_MS = DAY_MS;

/** The body of the scheduled function. Every step runs, and it then rejects if any failed. */
export async function runMaintenance(context: ServerContext): Promise<void> {
  const steps = [
    resumeDeletions,
    enqueueExpiredLeases,
    expireSubscriptions,
    removeExpiredCodes,
    removeExpiredDocuments,
    removeAbandonedChunks,
    // Last, because its duration grows with the number of open jobs.
    resumeStalledJobs,
  ];
  await runEach(steps, (step) => step(context));
}

async function resumeDeletions(context: ServerContext): Promise<void> {
  const users = await context.db.collection('users').where('isDeletingMedia', '==', true).get();
  await runEach(users.docs, ({ id }) => context.enqueueTask({ type: 'runDeletion', userId: id }));
}

async function enqueueExpiredLeases(context: ServerContext): Promise<void> {
  const query = context.db.collectionGroup('days').where('leaseExpiresAt', '<=', context.getNow());
  await runEach((await query.get()).docs, (day) =>
    context.enqueueTask({ type: 'curateDay', userId: getOwnerId(day), date: day.id })
  );
}

async function resumeStalledJobs(context: ServerContext): Promise<void> {
  const query = context.db
    .collectionGroup('jobs')
    .where('state', 'in', OPEN_JOB_STATES)
    .where('updatedAt', '<=', context.getNow() - JOB_STALL_TIMEOUT_MS) as Query<StoredJob>;
  await runEach((await query.get()).docs, (job) => resumeJob(context, getOwnerId(job), job.data()));
}

async function removeExpiredDocuments({ db, getNow }: ServerContext): Promise<void> {
  await deleteInBatches(db.collectionGroup('rateLimits').where('expiresAt', '<=', getNow()));
  await deleteInBatches(db.collectionGroup('appliedChanges').where('expiresAt', '<=', getNow()));
  await deleteInBatches(
    db
      .collectionGroup('registrations')
      .where('isStarted', '==', false)
      .where('createdAt', '<=', getNow() - REGISTRATION_RETENTION_MS)
  );
}

/** Returns the user id of a document at `users/{userId}/{collection}/{id}`. */
function getOwnerId(document: QueryDocumentSnapshot<unknown>): string {
  const owner = document.ref.parent.parent;
  if (!owner) throw new Error(`Document ${document.ref.path} has no parent document.`);
  return owner.id;
}

/** Runs `action` on each item in turn, so that one failure does not block the items after it. */
async function runEach<Item>(items: Item[], action: (item: Item) => Promise<unknown>) {
  const errors: unknown[] = [];
  for (const item of items) await action(item).catch((error) => errors.push(error));
  if (errors.length > 0) {
    throw new AggregateError(errors, `${errors.length} of ${items.length} failed: ${errors[0]}`);
  }
}
