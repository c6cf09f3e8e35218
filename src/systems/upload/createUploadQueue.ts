import { isJobOpen } from '@domain/job';
import { observable, observe, when } from '@legendapp/state';
import { throttle } from 'es-toolkit';
import type { MediaPart } from '@/services/MediaStore';
import { disposeOnAbort } from '@/utils/disposeOnAbort';
import { logFailure } from '@/utils/logFailure';
import { canReadPhotos } from '../library/createLibrary';
import type { SessionScope } from '../session/SessionScope';
import { createPersistedObservable } from '../storage/createPersistedObservable';
import { buildUploadStatus, IDLE_STATUS, isConnectionSuitable } from './buildUploadStatus';
import { createBackgroundDriver } from './createBackgroundDriver';
import { createProgressMeter } from './createProgressMeter';
import { createStateReporter } from './createStateReporter';
import { createUploadPlan } from './createUploadPlan';
import { createUploadRecords, type UploadRecord } from './createUploadRecords';
import { createUploadScheduler } from './createUploadScheduler';
import { removeTemporaryFile, removeTemporaryFiles } from './temporaryFiles';
import type { UploadDependencies } from './UploadDependencies';
import type { UploadQueue } from './UploadQueue';

/** Rebuilding the plan or the status visits every asset, so bursts of changes share one pass. */
const UPDATE_INTERVAL_MS = 250;

export async function createUploadQueue(
  scope: SessionScope,
  dependencies: UploadDependencies
): Promise<UploadQueue> {
  const { services, signal, connection$ } = scope;
  const { account, library, collections } = dependencies;
  const { files } = services;
  const meter = await createProgressMeter(scope);
  const [isPaused$, plan, records] = await Promise.all([
    createPersistedObservable(scope, 'isUploadPaused', false),
    createUploadPlan(scope, dependencies, meter.countUpload),
    createUploadRecords(scope.storage, (path) => void removeTemporaryFile(files, path)),
  ]);
  const removeFiles = (keptPaths?: string[]) =>
    removeTemporaryFiles(files, keptPaths).catch(logFailure('Listing temporary files'));
  await removeFiles(records.getVideoPaths());

  const status$ = observable({ ...IDLE_STATUS });
  const isIdle$ = observable(false);
  const driveBackgroundWork = createBackgroundDriver(services.backgroundWork);
  const publishSoon = throttle(publish, UPDATE_INTERVAL_MS, { signal, edges: ['trailing'] });
  const refreshSoon = throttle(refresh, UPDATE_INTERVAL_MS, { signal, edges: ['trailing'] });
  const reporter = createStateReporter(scope, { plan, records, onChange: update });
  const scheduler = createUploadScheduler(scope, {
    library,
    plan,
    records,
    isAllowed,
    onProgress: publishSoon,
    onChange: update,
  });

  const getConditions = () => ({
    isPaused: isPaused$.get(),
    connection: connection$.get(),
    allowsMobileData: account.settings$.allowsMobileData.get(),
  });
  const isLibraryReadable = () =>
    canReadPhotos(library.access$.get()) && library.scanState$.get() !== 'scanning';
  let isPlanSynced = false;
  /** True while the plan may lack work that the server already holds. */
  let isWorkExpected = true;

  function isAllowed(part: MediaPart): boolean {
    const conditions = getConditions();
    const isStopped = signal.aborted || conditions.isPaused || account.isDeletingMedia$.get();
    return !isStopped && isPlanSynced && isConnectionSuitable(conditions, part);
  }

  function refresh() {
    const isDeletingMedia = account.isDeletingMedia$.get();
    const canPlan = isLibraryReadable() || isDeletingMedia;
    // The cache may predate uploads that finished just before a kill, so it only feeds the status.
    isPlanSynced = canPlan && collections.assets.isSynced$.get();
    isWorkExpected = isAwaitingServer();
    if (canPlan) plan.refresh();
    if (isDeletingMedia) meter.reset();
    update();
    publish();
  }

  function update() {
    if (isPlanSynced) records.prune(plan.get);
    scheduler.schedule();
    if (isPlanSynced && !signal.aborted) reporter.sendNext();
    publishSoon();
  }

  function publish() {
    publishSoon.cancel();
    if (signal.aborted) return;
    const status = buildUploadStatus({ plan, records, scheduler, meter }, getConditions());
    const { phase, uploadedCount, totalCount } = status;
    const isSending = phase === 'uploading' && isPlanSynced && !scheduler.breaker.isOpen();
    const hasRetries = [...plan.getAll()].some((work) => records.get(work).retryAt !== null);
    const isCurating = collections.jobs.documents$
      .get()
      .some((job) => isJobOpen(job) && job.pendingDates.length > 0);
    driveBackgroundWork({
      // The background task also announces new picks, and finds a subscriber's new photos.
      isScheduled:
        account.isSubscribed$.get() || ((hasRetries || isCurating) && phase !== 'paused'),
      progress: isSending ? { uploadedCount, totalCount } : null,
    });
    status$.set(status);
    isIdle$.set(!isSending && !scheduler.hasTasks() && !reporter.isSending() && !isWorkExpected);
  }

  /** True until the listener has delivered the assets of every job that has just started. */
  function isAwaitingServer(): boolean {
    if (connection$.get() === 'offline' || !canReadPhotos(library.access$.get())) return false;
    const assets = collections.assets.documents$.get();
    const isJobDelivered = (jobId: string) => assets.some((asset) => asset.jobId === jobId);
    const queuedJobs = collections.jobs.documents$.get().filter(({ state }) => state === 'queued');
    return !isPlanSynced || !queuedJobs.every(({ id }) => isJobDelivered(id));
  }

  function changeRecord(assetId: string, changes: Partial<UploadRecord>) {
    const work = plan.get(assetId);
    if (work) void records.update(work, changes);
  }

  function tryAgainNow() {
    scheduler.breaker.probeNow();
    scheduler.storageGuard.unblock();
    refresh();
  }

  /** Requests fail a moment before the system reports the lost connection. */
  function refundAttempts() {
    scheduler.breaker.close();
    for (const work of plan.getAll()) {
      const { attemptCount, problem, retryAt } = records.get(work);
      if (problem === null && attemptCount > 0 && retryAt) {
        void records.update(work, { attemptCount: attemptCount - 1, retryAt: 0 });
      }
    }
  }

  const subscriptions = [
    connection$.onChange(({ value }) => (value === 'offline' ? refundAttempts() : tryAgainNow())),
    scope.isForeground$.onChange(({ value }) => value && tryAgainNow()),
    // These stop transfers, so they take effect at once.
    observe(
      () => [getConditions(), isLibraryReadable(), account.isDeletingMedia$.get()],
      () => refresh()
    ),
    observe(() => {
      collections.assets.documents$.get();
      collections.assets.isSynced$.get();
      collections.jobs.documents$.get();
      account.isSubscribed$.get();
      library.getAssets();
      isWorkExpected = true;
      refreshSoon();
    }),
  ];
  disposeOnAbort(signal, () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    scheduler.schedule();
    driveBackgroundWork({ isScheduled: false, progress: null });
    isIdle$.set(true);
    void removeFiles();
  });

  return {
    status$,
    pause: () => isPaused$.set(true),
    resume() {
      isPaused$.set(false);
      tryAgainNow();
    },
    retry(assetId) {
      changeRecord(assetId, { attemptCount: 0, retryAt: 0, problem: null });
      tryAgainNow();
    },
    skip(assetId) {
      changeRecord(assetId, { isSkipped: true, retryAt: null, video: null });
      refresh();
    },
    async waitUntilIdle() {
      if (!signal.aborted) refresh();
      await when(isIdle$);
    },
  };
}
