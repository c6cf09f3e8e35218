import type { MediaBytes } from '@/services/MediaStore';
import type { UserStorage } from '../storage/createUserStorage';
import { createPersistedMap } from './createPersistedMap';
import type { UploadProblemReason } from './UploadQueue';
import type { UploadWork } from './UploadWork';

/** What only this phone knows about one `UploadWork`. Work that succeeds at once has no record. */
export interface UploadRecord {
  /** Failed attempts since the server last accepted a byte. */
  attemptCount: number;
  /** The earliest time of the next attempt; null when only the user can start one. */
  retryAt: number | null;
  problem: UploadProblemReason | null;
  isSkipped: boolean;
  /** The transcoded file. A second transcode could differ, which would void the accepted chunks. */
  video: MediaBytes | null;
  acceptedBytes: number;
}

export type UploadRecords = Awaited<ReturnType<typeof createUploadRecords>>;

const INITIAL_RECORD: UploadRecord = {
  attemptCount: 0,
  retryAt: 0,
  problem: null,
  isSkipped: false,
  video: null,
  acceptedBytes: 0,
};

export async function createUploadRecords(
  storage: UserStorage,
  removeFile: (path: string) => void
) {
  const records = await createPersistedMap<UploadRecord & { workKey: string }>(
    storage,
    'uploadRecords/'
  );

  function get({ asset, key }: UploadWork): UploadRecord {
    const record = records.entries.get(asset.id);
    return record?.workKey === key ? record : INITIAL_RECORD;
  }

  return {
    get,
    getVideoPaths: () => [...records.entries.values()].flatMap(({ video }) => video?.path ?? []),

    /** Removes the record's video file if `changes` drops it. */
    update(work: UploadWork, changes: Partial<UploadRecord>): Promise<void> {
      const previousVideo = records.entries.get(work.asset.id)?.video;
      const record = { ...get(work), ...changes, workKey: work.key };
      if (previousVideo && previousVideo.path !== record.video?.path)
        removeFile(previousVideo.path);
      return records.setAll([[work.asset.id, record]]);
    },

    /** Removes the records, and their files, of work that no longer exists. */
    prune(getWork: (assetId: string) => UploadWork | undefined) {
      records.removeWhere((assetId, { workKey, video }) => {
        const isObsolete = getWork(assetId)?.key !== workKey;
        if (isObsolete && video) removeFile(video.path);
        return isObsolete;
      });
    },
  };
}
