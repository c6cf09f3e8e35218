import { HOUR_MS, MINUTE_MS } from '@domain/localDate';
import { getUploadErrorReason, type UploadErrorReason } from '@domain/uploadError';
import { MediaError } from '@/services/MediaProcessor';
import type { UploadRecord } from './createUploadRecords';
import type { UploadProblemReason } from './UploadQueue';

/** After this many failures the asset is listed as a problem and its day is curated without it. */
export const QUICK_ATTEMPT_COUNT = 5;
/** The slow attempts span several days, about as long as a job waits for its uploads. */
export const MAX_ATTEMPT_COUNT = 20;

const QUICK_BACKOFF = { initialMs: 1_000, maxMs: MINUTE_MS, factor: 2 };
const SLOW_BACKOFF = { initialMs: 2 * MINUTE_MS, maxMs: 16 * HOUR_MS, factor: 3 };

const UPLOAD_PROBLEMS: Record<UploadErrorReason, UploadProblemReason> = {
  unreachable: 'unreachable',
  unauthenticated: 'unreachable',
  'upload-not-found': 'unreachable',
  'upload-incomplete': 'unreachable',
  'too-large': 'too-large',
  'quota-exceeded': 'quota-exceeded',
  'invalid-image': 'unreadable',
  'unsupported-type': 'unreadable',
  'invalid-request': 'refused',
  'not-found': 'refused',
  'asset-not-accepted': 'refused',
  'account-deleted': 'refused',
  'deletion-in-progress': 'refused',
  'checksum-mismatch': 'refused',
  'chunk-out-of-range': 'refused',
};

/** Half of each delay is random, so that phones do not return to a recovering server together. */
export function getBackoffMs(failureCount: number, { initialMs, maxMs, factor } = QUICK_BACKOFF) {
  return (Math.min(maxMs, initialMs * factor ** (failureCount - 1)) * (1 + Math.random())) / 2;
}

export function getFailureReason(error: unknown): UploadProblemReason | 'storage-full' {
  if (error instanceof MediaError) return error.reason;
  return UPLOAD_PROBLEMS[getUploadErrorReason(error) ?? 'unreachable'];
}

/** Returns the changes to `record` after an attempt has failed for `reason`. */
export function applyFailure(
  record: UploadRecord,
  reason: UploadProblemReason,
  { now, isInBackground }: { now: number; isInBackground: boolean }
): Partial<UploadRecord> {
  // iOS withdraws the video encoder from an app in the background.
  const isInterruption = reason === 'unreadable' && isInBackground;
  if (reason !== 'unreachable' && reason !== 'cloud-unavailable' && !isInterruption) {
    return { problem: reason, retryAt: null, video: null, acceptedBytes: 0 };
  }

  // A cloud download has already used its timeout, so it gets no quick attempts.
  const minAttemptCount = reason === 'unreachable' ? 0 : QUICK_ATTEMPT_COUNT;
  const attemptCount = Math.max(record.attemptCount + 1, minAttemptCount);
  if (attemptCount < QUICK_ATTEMPT_COUNT) {
    return { attemptCount, problem: null, retryAt: now + getBackoffMs(attemptCount) };
  }
  const delayMs = getBackoffMs(attemptCount - QUICK_ATTEMPT_COUNT + 1, SLOW_BACKOFF);
  return {
    attemptCount,
    problem: reason,
    retryAt: attemptCount < MAX_ATTEMPT_COUNT ? now + delayMs : null,
    // An outage must not fill the phone with transcoded files that have nothing to resume.
    video: record.acceptedBytes > 0 ? record.video : null,
  };
}
