import { sumBy } from 'es-toolkit';
import type { MediaPart } from '@/services/MediaStore';
import type { Connection } from '@/services/NetworkMonitor';
import type { ProgressMeter } from './createProgressMeter';
import type { UploadPlan } from './createUploadPlan';
import type { UploadRecords } from './createUploadRecords';
import type { UploadScheduler } from './createUploadScheduler';
import type { UploadPhase, UploadProblem, UploadStatus } from './UploadQueue';
import { estimateBytes, type UploadWork } from './UploadWork';

interface UploadConditions {
  isPaused: boolean;
  connection: Connection;
  allowsMobileData: boolean;
}

interface StatusSources {
  plan: UploadPlan;
  records: UploadRecords;
  scheduler: UploadScheduler;
  meter: ProgressMeter;
}

export const IDLE_STATUS: UploadStatus = {
  phase: 'idle',
  uploadedCount: 0,
  totalCount: 0,
  fraction: 0,
  secondsLeft: null,
  mobileDataBytes: 0,
  active: [],
  waitingAssetIds: [],
  problems: [],
};

export function isConnectionSuitable(conditions: UploadConditions, part: MediaPart): boolean {
  if (conditions.connection === 'cellular') return part === 'image' && conditions.allowsMobileData;
  return conditions.connection === 'wifi';
}

export function buildUploadStatus(
  { plan, records, scheduler, meter }: StatusSources,
  conditions: UploadConditions
): UploadStatus {
  const problems: UploadProblem[] = [];
  const pending: Record<MediaPart, UploadWork[]> = { image: [], video: [] };
  for (const work of plan.getAll()) {
    const { isSkipped, problem } = records.get(work);
    if (isSkipped) continue;
    if (problem) problems.push({ assetId: work.asset.id, reason: problem });
    else pending[work.part].push(work);
  }
  const allPending = [...pending.image, ...pending.video];
  const active = allPending.flatMap((work) => scheduler.getProgress(work) ?? []);
  const isSuitable = (part: MediaPart) => isConnectionSuitable(conditions, part);

  function getPhase(): UploadPhase {
    if (allPending.length === 0) return 'idle';
    if (conditions.isPaused) return 'paused';
    if (conditions.connection === 'offline') return 'offline';
    const part = pending.image.length > 0 ? 'image' : 'video';
    if (!isSuitable(part)) return 'waiting-for-wifi';
    const isBlocked = scheduler.storageGuard.isBlocked(part) && active.length === 0;
    return isBlocked ? 'storage-full' : 'uploading';
  }

  // Sizes stay estimates after preparation, so that learning a real size is not taken for progress.
  function getRemainingBytes(work: UploadWork): number {
    const { video, acceptedBytes } = records.get(work);
    const { sentBytes = 0, totalBytes = 0 } = scheduler.getProgress(work) ?? {};
    const sentShare = totalBytes > 0 ? sentBytes / totalBytes : acceptedBytes / (video?.size ?? 1);
    return estimateBytes(work.asset, work.part) * (1 - Math.min(1, sentShare));
  }

  const phase = getPhase();
  const imageBytes = sumBy(pending.image, getRemainingBytes);
  const videoBytes =
    sumBy(pending.video, getRemainingBytes) +
    sumBy(pending.image, ({ asset }) => estimateBytes(asset, 'video'));
  const sendableBytes = imageBytes + (isSuitable('video') ? videoBytes : 0);
  const progress = meter.measure({
    isFinished: phase === 'idle',
    remainingBytes: imageBytes + videoBytes,
    sendableBytes: phase === 'uploading' ? sendableBytes : 0,
  });

  return {
    ...progress,
    phase,
    totalCount: progress.uploadedCount + allPending.length,
    mobileDataBytes: phase === 'waiting-for-wifi' ? Math.round(imageBytes) : 0,
    active,
    waitingAssetIds: allPending
      .filter((work) => !scheduler.getProgress(work))
      .map(({ asset }) => asset.id),
    problems,
  };
}
