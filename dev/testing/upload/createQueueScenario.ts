import { type Asset, createAssetId } from '@domain/asset';
import { MINUTE_MS } from '@domain/localDate';
import { debounce, range } from 'es-toolkit';
import type { BackgroundWork } from '@/services/BackgroundWork';
import type { UploadStatus } from '@/systems/upload/UploadQueue';
import { FakeMediaStore } from '../../FakeMediaStore';
import { buildCameraRollItem, type FakeItem } from '../createFakeCameraRoll';
import {
  createFakeServices,
  FAKE_DEVICE_HASH,
  FAKE_IDENTITY,
  type FakeServicesOptions,
} from '../createFakeServices';
import { buildAsset } from '../factories';
import { createSimulatedMedia } from './createSimulatedMedia';
import { type LaunchedApp, launchApp } from './launchApp';

const launchedApps: LaunchedApp[] = [];
beforeEach(() => void jest.useFakeTimers());
afterEach(() => {
  for (const app of launchedApps.splice(0)) app.signOut();
  jest.useRealTimers();
});

export const advanceTime = (durationMs: number) => jest.advanceTimersByTimeAsync(durationMs);
export const getAssetId = (localId: string) => createAssetId(FAKE_DEVICE_HASH, localId);

/** Returns `photo-0` to `photo-N`, newest first, `intervalMs` apart. */
export function buildPhotos(count: number, intervalMs = MINUTE_MS): FakeItem[] {
  return range(count).map((index) =>
    buildCameraRollItem({ localId: `photo-${index}`, capturedAt: Date.now() - index * intervalMs })
  );
}

export function buildVideo(localId = 'video'): FakeItem {
  return buildCameraRollItem({ localId, kind: 'video', durationSec: 10, capturedAt: Date.now() });
}

export function buildAssetOfItem(item: FakeItem, overrides: Partial<Asset> = {}): Asset {
  const { localId, kind, width, height, durationSec, capturedAt, modifiedAt: version } = item;
  const metadata = { localId, kind, width, height, durationSec, version };
  return buildAsset({
    id: getAssetId(localId),
    takenAt: capturedAt ?? 0,
    ...metadata,
    ...overrides,
  });
}

/** A phone on fake timers whose `items` an open job holds, and a server of `FakeMediaStore`. */
export function createQueueScenario(items: FakeItem[], options: FakeServicesOptions = {}) {
  const { state: media, files, mediaProcessor } = createSimulatedMedia();
  const store = new FakeMediaStore({
    onStored(assetId, { sha256 }, { part, ...revision }) {
      const isComplete = part === 'video' || revision.durationSec === null;
      updateAsset(assetId, {
        ...(part === 'image' && { ...revision, isAnalyzed: true, hash: sha256 }),
        uploadState: isComplete ? 'uploaded' : 'uploading',
      });
    },
  });
  const background = {
    isScheduled: false,
    progress: null as Parameters<BackgroundWork['setUploadProgress']>[0],
  };
  const backgroundWork: BackgroundWork = {
    setScheduled: async (isScheduled) => void Object.assign(background, { isScheduled }),
    setUploadProgress: async (progress) => void Object.assign(background, { progress }),
  };
  const fakes = createFakeServices({
    items,
    documents: { assets: items.map((item) => buildAssetOfItem(item)) },
    handlers: {
      setUploadState({ assetId, uploadState }) {
        updateAsset(assetId, { uploadState });
        return null;
      },
    },
    ...options,
    overrides: { files, mediaProcessor, mediaStore: store, backgroundWork, ...options.overrides },
  });
  const { server } = fakes;
  const statuses: UploadStatus[] = [];
  // As in Firestore, a burst of writes reaches the listener as one snapshot.
  const notifyListener = debounce(() => server.update({ assets: server.documents.assets }), 0);

  function updateAsset(assetId: string, changes: Partial<Asset>) {
    const applyChanges = (asset: Asset) =>
      asset.id === assetId ? { ...asset, ...changes } : asset;
    server.documents.assets = server.documents.assets.map(applyChanges);
    notifyListener();
  }

  return {
    ...fakes,
    store,
    media,
    background,
    statuses,
    updateAsset,
    getUploadStates: () => server.documents.assets.map(({ uploadState }) => uploadState),
    /** Returns each call of the store as `localId part`. */
    getAttempts: () =>
      store.attempts.map(({ assetId, part }) => `${assetId.replace(getAssetId(''), '')} ${part}`),

    /** Starts the app and lets it run for `durationMs`. */
    async launch(durationMs = 1_000) {
      const app = await launchApp(fakes.services, FAKE_IDENTITY.userId);
      launchedApps.push(app);
      app.uploads.status$.onChange(({ value }) => statuses.push(structuredClone(value)));
      await advanceTime(durationMs);
      return { ...app, getStatus: () => app.uploads.status$.peek() };
    },
  };
}
