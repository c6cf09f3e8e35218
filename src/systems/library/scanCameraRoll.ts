import { getOwnUtcOffset } from '@domain/resolveUtcOffsets';
import PQueue from 'p-queue';
import type { CameraRoll, CaptureDetails } from '@/services/CameraRoll';
import type { LibraryIndex } from './createLibraryIndex';
import { getTakenAt, type IndexEntry } from './IndexEntry';

const PAGE_SIZE = 1000;
const DETAILS_CONCURRENCY = 8;
const NO_DETAILS: CaptureDetails = { location: null, utcOffsetMinutes: null };

export async function readEntryDetails(
  cameraRoll: CameraRoll,
  entry: IndexEntry
): Promise<CaptureDetails> {
  // An unreadable asset stays listed; its upload reports the problem to the user.
  const details = await cameraRoll.readDetails(entry.localId).catch(() => NO_DETAILS);
  const utcOffsetMinutes = getOwnUtcOffset({ ...details, takenAt: getTakenAt(entry) });
  return { location: details.location, utcOffsetMinutes };
}

/** Reads the location and UTC offset of `entries` into the index. */
export async function readDetails(
  cameraRoll: CameraRoll,
  index: LibraryIndex,
  entries: IndexEntry[]
) {
  const queue = new PQueue({ concurrency: DETAILS_CONCURRENCY });
  await queue.addAll(
    entries.map((entry) => async () => {
      const details = await readEntryDetails(cameraRoll, entry);
      if (index.getEntry(entry.localId) === entry) index.setEntry({ ...entry, details });
    })
  );
}

interface ScanOptions {
  cameraRoll: CameraRoll;
  index: LibraryIndex;
  signal: AbortSignal;
  recentStartTime: number;
  /** Called once, as soon as every asset since `recentStartTime` is in the index. */
  onRecentListed(): Promise<void>;
}

/** Brings the index in line with the camera roll, page by page, newest first. */
export async function scanCameraRoll({
  cameraRoll,
  index,
  signal,
  recentStartTime,
  onRecentListed,
}: ScanOptions) {
  const listedIds = new Set<string>();
  let isRecentListed = false;
  for (let offset = 0; !signal.aborted; offset += PAGE_SIZE) {
    const items = await cameraRoll.listItems({ offset, limit: PAGE_SIZE });
    for (const item of items) {
      listedIds.add(item.localId);
      index.mergeItem(item);
    }
    const lastItem = items[PAGE_SIZE - 1];
    if (!lastItem) {
      for (const { localId } of index.getEntries()) {
        if (!listedIds.has(localId)) index.removeEntry(localId);
      }
      return;
    }
    if (!isRecentListed && getTakenAt(lastItem) < recentStartTime) {
      isRecentListed = true;
      await onRecentListed();
    }
  }
}
