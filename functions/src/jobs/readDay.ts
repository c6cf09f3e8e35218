import type { LocalDate } from '@domain/localDate';
import type { User } from '@domain/user';
import { readAll } from '../queries';
import { getUserReferences } from '../references';
import { readAppliedRules } from '../rules/readAppliedRules';
import type { ServerContext } from '../ServerContext';
import { OPEN_JOB_STATES, type StoredAsset, type StoredJob } from './documents';

export interface DayInput {
  date: LocalDate;
  assets: StoredAsset[];
  /** The measured assets that are paid for, subscribed or already curated. */
  curatableAssets: StoredAsset[];
  /** The unsettled jobs that hold an asset of the day or wait for it. */
  jobs: StoredJob[];
  rules: string[];
}

export async function readDay(
  context: ServerContext,
  user: User,
  date: LocalDate
): Promise<DayInput> {
  const references = getUserReferences(context.db, user.id);
  const [assets, openJobs, rules] = await Promise.all([
    readAll(references.assets.where('date', '==', date)),
    readAll(references.jobs.where('state', 'in', OPEN_JOB_STATES)),
    readAppliedRules(context, user),
  ]);
  const jobs = openJobs.filter((job) => job.finalState === null && job.dates.includes(date));
  const curatableAssets = assets.filter(
    (asset) => asset.isAnalyzed && (asset.isCurated || jobs.some(({ id }) => id === asset.jobId))
  );
  return { date, assets, curatableAssets, jobs, rules };
}

/** Returns the jobs whose assets the day's next plan judges for the first time. */
export function getPayingJobs({ curatableAssets, jobs }: DayInput): StoredJob[] {
  return jobs.filter(({ id }) =>
    curatableAssets.some((asset) => !asset.isCurated && asset.jobId === id)
  );
}

export function isEdited(asset: StoredAsset): boolean {
  return asset.isCurated && asset.curatedHash !== asset.hash;
}
