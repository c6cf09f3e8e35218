import { minBy } from 'es-toolkit';
import type { MediaPart } from '@/services/MediaStore';
import type { Library } from '../library/createLibrary';
import type { SessionScope } from '../session/SessionScope';
import { createCircuitBreaker } from './createCircuitBreaker';
import { createStorageGuard } from './createStorageGuard';
import type { UploadPlan } from './createUploadPlan';
import type { UploadRecords } from './createUploadRecords';
import { CONCURRENCY, createUploadRunner, type UploadOutcome } from './createUploadRunner';
import { applyFailure, getFailureReason } from './retryPolicy';
import type { ActiveUpload } from './UploadQueue';
import type { UploadWork } from './UploadWork';

interface Task {
  work: UploadWork;
  controller: AbortController;
  progress: ActiveUpload;
}

interface SchedulerOptions {
  library: Library;
  plan: UploadPlan;
  records: UploadRecords;
  /** False while a pause, the connection or a deletion forbids sending `part`. */
  isAllowed(part: MediaPart): boolean;
  onProgress(): void;
  /** The owner answers with `schedule`. */
  onChange(): void;
}

export type UploadScheduler = ReturnType<typeof createUploadScheduler>;

/** Starts and aborts attempts so that they match the plan, and records how each one ends. */
export function createUploadScheduler(scope: SessionScope, options: SchedulerOptions) {
  const { plan, records, isAllowed, onProgress, onChange } = options;
  const runAttempt = createUploadRunner(scope, options);
  const breaker = createCircuitBreaker(scope.getNow);
  const storageGuard = createStorageGuard(scope, onChange);
  const tasks = new Map<string, Task>();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const isCurrent = (work: UploadWork) =>
    plan.get(work.asset.id)?.key === work.key && !records.get(work).isSkipped;
  const countTasks = (part: MediaPart) =>
    [...tasks.values()].filter(({ work }) => work.part === part).length;

  /** After an outage, the assets that it failed need not wait for their slow retry. */
  function recordSuccess(successfulWork: UploadWork) {
    const isOutageOver = breaker.isOpen() || records.get(successfulWork).problem === 'unreachable';
    breaker.close();
    if (!isOutageOver) return;
    for (const work of plan.getAll()) {
      const { problem, retryAt } = records.get(work);
      if (problem === 'unreachable' && retryAt !== null) void records.update(work, { retryAt: 0 });
    }
  }

  function handleOutcome(work: UploadWork, outcome: UploadOutcome) {
    if (outcome === 'stored') {
      recordSuccess(work);
      plan.confirm(work);
    }
    if (outcome === 'unchanged') plan.confirmUnchanged(work);
    if (outcome === 'deleted') void records.update(work, { isSkipped: true, retryAt: null });
    if (outcome === 'postponed') plan.refresh();
  }

  function handleFailure(work: UploadWork, error: unknown, startedAt: number) {
    const reason = getFailureReason(error);
    if (reason === 'storage-full') return storageGuard.block(work.part);
    const record = records.get(work);
    if (reason === 'unreachable' && record.problem === null) breaker.recordFailure(startedAt);
    const circumstances = { now: scope.getNow(), isInBackground: !scope.isForeground$.peek() };
    void records.update(work, applyFailure(record, reason, circumstances));
  }

  async function runTask(work: UploadWork) {
    const assetId = work.asset.id;
    const startedAt = scope.getNow();
    const progress: ActiveUpload = { assetId, stage: 'preparing', sentBytes: 0, totalBytes: 0 };
    const task = { work, controller: new AbortController(), progress };
    const { signal } = task.controller;
    tasks.set(assetId, task);
    try {
      const outcome = await runAttempt({
        work,
        signal,
        onProgress(changes) {
          task.progress = { assetId, ...changes };
          onProgress();
        },
        onChunkAccepted(acceptedBytes) {
          recordSuccess(work);
          void records.update(work, { acceptedBytes, attemptCount: 0, problem: null });
        },
      });
      handleOutcome(work, outcome);
    } catch (error) {
      // An attempt that the queue itself ended, as when the phone went offline, does not count.
      if (!signal.aborted && isCurrent(work)) handleFailure(work, error, startedAt);
    }
    tasks.delete(assetId);
    onChange();
  }

  function abortObsoleteTasks() {
    for (const { work, controller, progress } of tasks.values()) {
      // The listener often reports an upload before its reply arrives.
      const isAwaitingReply = progress.totalBytes > 0 && progress.sentBytes >= progress.totalBytes;
      if (!isAllowed(work.part) || (!isCurrent(work) && !isAwaitingReply)) controller.abort();
    }
  }

  /** Returns the work whose time has come, and sets a timer for the rest. */
  function findDueWork(): UploadWork[] {
    const now = scope.getNow();
    const dueWork: UploadWork[] = [];
    const canStart = (part: MediaPart) => isAllowed(part) && !storageGuard.isBlocked(part);
    const startableParts = { image: canStart('image'), video: canStart('video') };
    const probeTime = breaker.getProbeTime();
    let nextStartAt = Number.POSITIVE_INFINITY;
    for (const work of plan.getAll()) {
      if (tasks.has(work.asset.id) || !startableParts[work.part]) continue;
      const { retryAt } = records.get(work);
      if (retryAt === null) continue;
      const startAt = Math.max(retryAt, probeTime);
      if (startAt <= now) dueWork.push(work);
      else nextStartAt = Math.min(nextStartAt, startAt);
    }
    clearTimeout(retryTimer);
    if (Number.isFinite(nextStartAt)) retryTimer = setTimeout(onChange, nextStartAt - now);
    return dueWork;
  }

  function selectWork(dueWork: UploadWork[]): UploadWork[] {
    // Curation needs images only, so video bodies go last.
    const hasImages = countTasks('image') > 0 || dueWork.some(({ part }) => part === 'image');
    const part = hasImages ? 'image' : 'video';
    const candidates = dueWork.filter((work) => work.part === part);
    if (!breaker.isOpen()) {
      const capacity = CONCURRENCY[part].preparing + CONCURRENCY[part].sending;
      return candidates.slice(0, Math.max(0, capacity - countTasks(part)));
    }
    // Images take turns as the probe. Videos do not, since each would need a transcode.
    const probe = hasImages
      ? minBy(candidates, (work) => records.get(work).attemptCount)
      : candidates[0];
    return probe && countTasks(part) === 0 ? [probe] : [];
  }

  return {
    breaker,
    storageGuard,
    getProgress: (work: UploadWork) => tasks.get(work.asset.id)?.progress,
    hasTasks: () => tasks.size > 0,
    schedule() {
      abortObsoleteTasks();
      for (const work of selectWork(findDueWork())) void runTask(work);
    },
  };
}
