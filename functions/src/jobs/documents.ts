import type { Asset, AssetMetadata } from '@domain/asset';
import type { Job, JobState } from '@domain/job';
import type { LocalDate } from '@domain/localDate';
import type { Post } from '@domain/post';

export const OPEN_JOB_STATES: JobState[] = ['queued', 'curating'];
export type FinalJobState = Exclude<JobState, 'queued' | 'curating'>;

export interface StoredJob extends Job {
  /** The subscription covers the job's assets from this date on. Null if credits paid for all. */
  freeFromDate: LocalDate | null;
  /** Set together with the refund. `state` takes this value once every asset is released. */
  finalState: FinalJobState | null;
}

export interface StoredAsset extends Asset {
  /**
   * The `hash` that curation last judged. `version` does not identify an edit: a phone can change a
   * photo's modification time and leave its pixels.
   */
  curatedHash?: string | null;
}

/** One page of a job's assets, from `registerAssets` until the job has claimed them. */
export interface Registration {
  jobId: string;
  pageIndex: number;
  assets: AssetMetadata[];
  /** True once the job has started. */
  isStarted: boolean;
  /** The assets that the started job paid for. No other job can take them. */
  reservedAssetIds: string[];
  createdAt: number;
}

export type PostOrigin = Pick<Post, 'jobId' | 'source'>;

/** The state of the `curateDay` task for one date. */
export interface DayState {
  date: LocalDate;
  leaseId: string | null;
  /** Maintenance enqueues the day once this time has passed. */
  leaseExpiresAt: number | null;
  /** Consecutive runs that began and did not commit. */
  attemptCount: number;
  /** When the day first ran out of attempts; null after a successful run. */
  failingSince: number | null;
  /** True if a task arrived while the lease was held. */
  needsRerun: boolean;
  /** The input of the last committed plan. */
  lastPlan: { assetCount: number; rules: string[]; origin: PostOrigin } | null;
}
