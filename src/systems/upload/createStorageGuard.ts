import { MEBIBYTE } from '@domain/uploadLimits';
import type { MediaPart } from '@/services/MediaStore';
import { disposeOnAbort } from '@/utils/disposeOnAbort';
import { logFailure } from '@/utils/logFailure';
import type { SessionScope } from '../session/SessionScope';

const STORAGE_POLL_INTERVAL_MS = 10_000;
/** Free space varies a little by itself, which is no reason to transcode a video again. */
const MIN_FREED_BYTES = 20 * MEBIBYTE;

/** Holds back new attempts from a `storage-full` failure until space has been freed. */
export function createStorageGuard({ services, signal }: SessionScope, onFreed: () => void) {
  const blockedParts = new Set<MediaPart>();
  let timer: ReturnType<typeof setInterval> | undefined;
  let minFreeBytes = Number.POSITIVE_INFINITY;

  function unblock() {
    clearInterval(timer);
    blockedParts.clear();
  }

  async function checkFreeBytes() {
    const freeBytes = await services.files.getFreeBytes();
    minFreeBytes = Math.min(minFreeBytes, freeBytes);
    if (freeBytes < minFreeBytes + MIN_FREED_BYTES) return;
    unblock();
    onFreed();
  }

  disposeOnAbort(signal, unblock);
  return {
    isBlocked: (part: MediaPart) => blockedParts.has(part),
    unblock,
    /** Photos can go on when only a video does not fit. */
    block(part: MediaPart) {
      blockedParts.add(part).add('video');
      minFreeBytes = Number.POSITIVE_INFINITY;
      const poll = () => checkFreeBytes().catch(logFailure('Reading the free space'));
      clearInterval(timer);
      timer = setInterval(poll, STORAGE_POLL_INTERVAL_MS);
      void poll();
    },
  };
}
