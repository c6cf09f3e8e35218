import type { Coordinates } from '@domain/coordinates';
import { LIVE_WINDOW_DAYS } from '@domain/limits';
import { DAY_MS } from '@domain/localDate';
import { batch, type Observable, ObservableHint, observable } from '@legendapp/state';
import { chunk } from 'es-toolkit';
import PQueue from 'p-queue';
import type { PhotoAccess } from '@/services/CameraRoll';
import { disposeOnAbort } from '@/utils/disposeOnAbort';
import { logFailure } from '@/utils/logFailure';
import type { Account } from '../account/createAccount';
import type { Collections } from '../session/createCollections';
import type { SessionScope } from '../session/SessionScope';
import { assignAssetIds, isFromOtherDevice } from './assignAssetIds';
import { buildLibraryAssets, type LibraryAsset } from './buildLibraryAssets';
import { createLibraryIndex } from './createLibraryIndex';
import { getTakenAt, type IndexEntry } from './IndexEntry';
import { sampleHome } from './sampleHome';
import { readDetails, scanCameraRoll } from './scanCameraRoll';

/** The live window, widened so that it holds whole days in every time zone. */
const RECENT_DURATION_MS = (LIVE_WINDOW_DAYS + 2) * DAY_MS;
const HISTORY_BATCH_SIZE = 500;

/** `recent`: the live window is known. `complete`: every asset is listed. */
type ScanState = 'scanning' | 'recent' | 'complete' | 'failed';

/** The phone's camera roll as assets. Each `get` method is reactive. */
export interface Library {
  access$: Observable<PhotoAccess>;
  scanState$: Observable<ScanState>;
  /** The fraction of assets that `scanHistory` has read; null before its first call. */
  historyProgress$: Observable<number | null>;
  /** Returns the assets that may be curated, newest first. Old ones appear after `scanHistory`. */
  getAssets(): LibraryAsset[];
  getAsset(assetId: string): LibraryAsset | undefined;
  /** Returns null if the asset is not on this phone, or is hidden. */
  getLocalId(assetId: string): string | null;
  /** Returns how many items Dayroll can see, screenshots included. */
  getItemCount(): number;
  findHome(): Promise<Coordinates | null>;
  rescan(): Promise<void>;
  scanHistory(): Promise<void>;
}

export function canReadPhotos(access: PhotoAccess): boolean {
  return access === 'granted' || access === 'limited';
}

export async function createLibrary(
  scope: SessionScope,
  { account, collections }: { account: Account; collections: Collections }
): Promise<Library> {
  const { signal, services } = scope;
  const { cameraRoll } = services;
  const [index, access] = await Promise.all([
    createLibraryIndex(scope.storage),
    cameraRoll.getAccess(),
  ]);
  const access$ = observable<PhotoAccess>(access);
  const scanState$ = observable<ScanState>(index.getEntries().length > 0 ? 'complete' : 'scanning');
  const historyProgress$ = observable<number | null>(null);
  const indexRevision$ = observable(index.getRevision());
  const includesMessagingAlbums$ = account.settings$.includesMessagingAlbums;
  const remoteAssets$ = collections.assets.documents$;

  const isEligible = ({ origin }: IndexEntry) =>
    origin === 'camera' || (origin === 'messaging' && includesMessagingAlbums$.get());

  // Uploads change the remote assets all the time, but only those of other phones affect the ids.
  const foreignAssetCount$ = observable(
    () => remoteAssets$.get().filter((asset) => isFromOtherDevice(asset, account.deviceHash)).length
  );

  // Opaque, so that Legend State does not compare tens of thousands of assets field by field.
  const view$ = observable(() => {
    indexRevision$.get();
    foreignAssetCount$.get();
    const entriesByAssetId = assignAssetIds(
      index.getEntries(),
      remoteAssets$.peek(),
      account.deviceHash
    );
    const assets = buildLibraryAssets(
      [...entriesByAssetId].filter(([, entry]) => isEligible(entry))
    );
    const assetsById = new Map(assets.map((asset) => [asset.id, asset]));
    return ObservableHint.opaque({ entriesByAssetId, assets, assetsById });
  });

  const getRecentStartTime = () => scope.getNow() - RECENT_DURATION_MS;
  const getUnreadEntries = () =>
    index.getEntries().filter((entry) => !entry.details && isEligible(entry));

  /** Reads the details that are needed now, then shows the index to the rest of the app. */
  async function publishIndex(scanState: ScanState) {
    const remoteLocalIds = new Set(remoteAssets$.peek().map((asset) => asset.localId));
    const isNeeded = (entry: IndexEntry) =>
      getTakenAt(entry) >= getRecentStartTime() || remoteLocalIds.has(entry.localId);
    await readDetails(cameraRoll, index, getUnreadEntries().filter(isNeeded));
    batch(() => {
      indexRevision$.set(index.getRevision());
      if (scanState$.peek() !== 'complete') scanState$.set(scanState);
    });
  }

  async function runScan() {
    access$.set(await cameraRoll.getAccess());
    if (!canReadPhotos(access$.peek())) return;
    await scanCameraRoll({
      cameraRoll,
      index,
      signal,
      recentStartTime: getRecentStartTime(),
      onRecentListed: () => publishIndex('recent'),
    });
    await publishIndex('complete');
    await index.save();
  }

  const scanQueue = new PQueue({ concurrency: 1 });

  async function rescan() {
    const isScanWaiting = scanQueue.size > 0;
    if (!isScanWaiting) {
      scanQueue.add(runScan).catch((error) => {
        logFailure('Scanning the camera roll')(error);
        if (scanState$.peek() === 'scanning') scanState$.set('failed');
      });
    }
    await scanQueue.onIdle();
  }

  async function readHistory() {
    await scanQueue.onIdle();
    const batches = chunk(getUnreadEntries(), HISTORY_BATCH_SIZE);
    for (const [batchIndex, entries] of batches.entries()) {
      if (signal.aborted) return;
      historyProgress$.set(batchIndex / batches.length);
      await readDetails(cameraRoll, index, entries);
      await index.save().catch(logFailure('Saving the library index'));
    }
    batch(() => {
      indexRevision$.set(index.getRevision());
      historyProgress$.set(1);
    });
  }

  const historyQueue = new PQueue({ concurrency: 1 });

  disposeOnAbort(signal, cameraRoll.subscribe(rescan));
  disposeOnAbort(signal, includesMessagingAlbums$.onChange(rescan));
  disposeOnAbort(
    signal,
    scope.isForeground$.onChange(({ value }) => value && rescan())
  );
  void rescan();

  return {
    access$,
    scanState$,
    historyProgress$,
    getAssets: () => view$.get().assets,
    getAsset: (assetId) => view$.get().assetsById.get(assetId),
    getLocalId: (assetId) => view$.get().entriesByAssetId.get(assetId)?.localId ?? null,
    getItemCount: () => view$.get().entriesByAssetId.size,
    findHome: () => sampleHome(cameraRoll, index.getEntries().filter(isEligible)),
    rescan,
    scanHistory: () => historyQueue.add(readHistory),
  };
}
