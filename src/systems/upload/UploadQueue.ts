import type { Observable } from '@legendapp/state';

export type UploadPhase =
  'idle' | 'uploading' | 'paused' | 'waiting-for-wifi' | 'offline' | 'storage-full';

/** The queue keeps retrying `cloud-unavailable` and `unreachable` at long intervals. */
export type UploadProblemReason =
  | 'missing'
  | 'cloud-unavailable'
  | 'unreadable'
  | 'too-large'
  | 'quota-exceeded'
  | 'refused'
  | 'unreachable';

export interface UploadProblem {
  assetId: string;
  reason: UploadProblemReason;
}

export interface ActiveUpload {
  assetId: string;
  stage: 'preparing' | 'sending';
  sentBytes: number;
  /** 0 while `preparing`. */
  totalBytes: number;
}

/** A batch lasts from one `idle` phase to the next. Its counts omit `problems`. */
export interface UploadStatus {
  phase: UploadPhase;
  uploadedCount: number;
  totalCount: number;
  /** From 0 to 1. It never decreases within a batch. */
  fraction: number;
  /** Null until the rate is known, and in every phase but `uploading`. */
  secondsLeft: number | null;
  /** The estimated size of the photos and keyframes that wait for Wi-Fi. */
  mobileDataBytes: number;
  active: ActiveUpload[];
  /** In upload order. */
  waitingAssetIds: string[];
  problems: UploadProblem[];
}

export interface UploadQueue {
  status$: Observable<UploadStatus>;
  pause(): void;
  /** Ends a pause, and tries again at once in the `storage-full` phase. */
  resume(): void;
  retry(assetId: string): void;
  skip(assetId: string): void;
  /** Resolves when the queue has nothing that it can send now. */
  waitUntilIdle(): Promise<void>;
}
