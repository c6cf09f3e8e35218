import type { CameraRollItem, CaptureDetails } from '@/services/CameraRoll';

export interface IndexEntry extends CameraRollItem {
  /** Null until read. Reading costs a system call, so old assets wait until Chapters needs them. */
  details: CaptureDetails | null;
}

/** Systems report a missing capture date as null, 0 or another value near the epoch. */
const MIN_CAPTURE_TIME = Date.UTC(1970, 0, 2);

/** Returns the capture date, else the file's date. */
export function getTakenAt({ capturedAt, modifiedAt }: CameraRollItem): number {
  const isKnown = capturedAt !== null && Math.abs(capturedAt) >= MIN_CAPTURE_TIME;
  return Math.round(isKnown ? capturedAt : modifiedAt);
}
