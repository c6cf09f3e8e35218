import type { Post } from '@domain/post';
import { isSubscribed } from '@domain/user';
import { difference, isEqual, sortBy } from 'es-toolkit';
import type { Timestamp, Transaction } from 'firebase-admin/firestore';
import type { MeasuredAsset } from '../curation/MeasuredAsset';
import type { DayPlan } from '../curation/planDay';
import { getSlideAssetIds } from '../posts/slideAssets';
import { readByIds, readFields } from '../queries';
import { getUserReferences } from '../references';
import type { ServerContext } from '../ServerContext';
import { type DayLease, releaseLease } from './dayLease';
import type { PostOrigin, StoredJob } from './documents';
import { mergePosts } from './mergePosts';
import { type DayInput, getPayingJobs } from './readDay';
import { claimCaptions } from './usedCaptions';

interface PlannedDay {
  input: DayInput;
  plan: DayPlan;
  /** The posts that the plan was made against. */
  existingPosts: Post[];
  editedAssets: MeasuredAsset[];
  /** When other days' captions were read. Absent if no curator ran. */
  captionsReadTime?: Timestamp;
}

/**
 * Writes the plan and releases the lease in one transaction. The plan is dropped if the user
 * changed a post, a paying job ended or another day took one of its captions meanwhile. Returns
 * true if the day must run again.
 */
export function commitPlan(context: ServerContext, lease: DayLease, planned: PlannedDay) {
  const { input, plan, captionsReadTime } = planned;
  const captions = plan.posts.map(({ caption }) => caption);
  const references = getUserReferences(context.db, lease.user.id);
  const payingJobs = getPayingJobs(input);
  const jobIds = payingJobs.map(({ id }) => id);

  return releaseLease(context, lease, async (transaction, user) => {
    // Only the lease's holder adds posts and moments to the day, so no query needs a lock. A locked
    // range would make the days of one job wait for each other.
    const [postsById, moments, jobs] = await Promise.all([
      readByIds(references.posts, getIds(planned.existingPosts), transaction),
      readFields(references.moments.where('date', '==', input.date), ['id']),
      readByIds(references.jobs, jobIds, transaction),
    ]);
    const posts = [...postsById.values()];
    const isCurrent =
      jobIds.every((id) => jobs.get(id)?.finalState === null) &&
      isEqual(getSelections(posts), getSelections(planned.existingPosts)) &&
      (!captionsReadTime ||
        (await claimCaptions(references, captions, captionsReadTime, transaction)));
    if (!isCurrent) return { needsRerun: true };

    const origin = payingJobs.map(getOrigin)[0] ?? lease.day.lastPlan?.origin;
    if (!origin) throw new Error(`Day ${input.date} has neither a paying job nor a lastPlan.`);
    const jobIdByAssetId = new Map(input.curatableAssets.map(({ id, jobId }) => [id, jobId]));
    const changedPosts = mergePosts({
      ...planned,
      posts,
      hasSubscription: isSubscribed(user.entitlement, context.getNow()),
      now: context.getNow(),
      getOrigin: ({ slides }) => {
        const job = payingJobs.find(({ id }) =>
          slides.some(({ assetId }) => jobIdByAssetId.get(assetId) === id)
        );
        return job ? getOrigin(job) : origin;
      },
    });

    for (const id of plan.removedPostIds) transaction.delete(references.posts.doc(id));
    for (const post of changedPosts) transaction.set(references.posts.doc(post.id), post);
    for (const id of difference(getIds(moments), getIds(plan.moments))) {
      transaction.delete(references.moments.doc(id));
    }
    for (const moment of plan.moments) transaction.set(references.moments.doc(moment.id), moment);
    writeAssetResults(context, user.id, planned, transaction);
    return { lastPlan: { assetCount: input.curatableAssets.length, rules: input.rules, origin } };
  });
}

/** Returns what a plan depends on. Typing the caption of a touched post does not change it. */
function getSelections(posts: Post[]) {
  return sortBy(posts, ['id']).map((post) => ({
    id: post.id,
    isTouched: post.isTouched,
    assetIds: getSlideAssetIds(post).sort(),
    rejectedAssetIds: post.rejectedAssetIds,
  }));
}

function getIds(documents: { id: string }[]): string[] {
  return documents.map(({ id }) => id);
}

function getOrigin(job: StoredJob): PostOrigin {
  return { jobId: job.id, source: job.chapter ? 'chapter' : 'live' };
}

function writeAssetResults(
  context: ServerContext,
  userId: string,
  { input, plan }: PlannedDay,
  transaction: Transaction
): void {
  const { assets } = getUserReferences(context.db, userId);
  const assetById = new Map(input.curatableAssets.map((asset) => [asset.id, asset]));
  for (const { assetId, duplicateOf, excluded } of plan.assetResults) {
    const asset = assetById.get(assetId);
    if (!asset) continue;
    const result = { duplicateOf, excluded, curatedHash: asset.hash };
    if (asset.isCurated && isEqual(asset, { ...asset, ...result })) continue;
    transaction.update(assets.doc(assetId), {
      ...result,
      // An asset read as curated may since have been reverted by its job's failure.
      ...(asset.isCurated ? {} : { isCurated: true }),
      updatedAt: context.getNow(),
    });
  }
}
