import type { Asset } from '@domain/asset';
import { isFromOtherDevice } from '../library/assignAssetIds';
import type { LibraryAsset } from '../library/buildLibraryAssets';
import type { SessionScope } from '../session/SessionScope';
import { createPersistedMap } from './createPersistedMap';
import type { UploadDependencies } from './UploadDependencies';
import { getUploadWork, type UploadWork } from './UploadWork';

export type UploadPlan = Awaited<ReturnType<typeof createUploadPlan>>;

type Confirmation = Pick<Asset, 'isAnalyzed' | 'version' | 'uploadState'>;

function isReflected(confirmation: Confirmation, asset: Asset): boolean {
  if (!asset.isAnalyzed || asset.version < confirmation.version) return false;
  return confirmation.uploadState !== 'uploaded' || asset.uploadState === 'uploaded';
}

/** Orders by day first, so that each day is complete, and curated, as early as possible. */
function compareNewestFirst({ asset: first }: UploadWork, { asset: second }: UploadWork): number {
  if (first.date === second.date) return second.takenAt - first.takenAt;
  return first.date < second.date ? 1 : -1;
}

/**
 * What is left to upload: the server's asset documents joined with the library. No list of pending
 * uploads is stored, so a kill, a reinstall and a new phone need no recovery code.
 */
export async function createUploadPlan(
  scope: SessionScope,
  { account, library, collections }: UploadDependencies,
  onUploaded: () => void
) {
  /** Local versions that show the same pixels as the stored asset, despite a different number. */
  const equivalentVersions = await createPersistedMap<number>(scope.storage, 'uploadVersions/');
  /** Replies that the listener has not delivered yet. */
  const confirmations = new Map<string, Confirmation>();
  let workByAssetId = new Map<string, UploadWork>();
  // A copy, because a reactive read for each of thousands of assets is slow.
  let originals: LibraryAsset[] = [];
  let originalsById = new Map<string, LibraryAsset>();

  const applyConfirmation = (asset: Asset): Asset =>
    confirmations.has(asset.id) ? { ...asset, ...confirmations.get(asset.id) } : asset;

  function findWork(asset: Asset): UploadWork | null {
    const storedVersion = Math.max(asset.version, equivalentVersions.entries.get(asset.id) ?? 0);
    const work = getUploadWork(asset, originalsById.get(asset.id), storedVersion);
    if (!work || work.original) return work;
    const isOnOtherPhone =
      isFromOtherDevice(asset, account.deviceHash) && library.getLocalId(asset.id) === null;
    return isOnOtherPhone ? null : work;
  }

  /** A restore changes modification times, so a relinked asset's first version is no edit. */
  function recordRelinkedVersions(assets: Asset[]) {
    const versions = assets.flatMap((asset): [string, number][] => {
      const isNewLink =
        isFromOtherDevice(asset, account.deviceHash) && !equivalentVersions.entries.has(asset.id);
      const original = isNewLink && originalsById.get(asset.id);
      return original ? [[asset.id, original.version]] : [];
    });
    void equivalentVersions.setAll(versions);
  }

  function replaceWork(asset: Asset) {
    const work = findWork(asset);
    if (work) workByAssetId.set(asset.id, work);
    else workByAssetId.delete(asset.id);
  }

  return {
    /** Newest first. */
    getAll: () => workByAssetId.values(),
    get: (assetId: string) => workByAssetId.get(assetId),

    refresh() {
      if (library.getAssets() !== originals) {
        originals = library.getAssets();
        originalsById = new Map(originals.map((original) => [original.id, original]));
      }
      const assets = collections.assets.documents$.peek();
      const assetsById = new Map(assets.map((asset) => [asset.id, asset]));
      for (const [assetId, confirmation] of confirmations) {
        const asset = assetsById.get(assetId);
        if (!asset || isReflected(confirmation, asset)) confirmations.delete(assetId);
      }
      equivalentVersions.removeWhere((assetId) => !assetsById.has(assetId));
      recordRelinkedVersions(assets);

      const previousWork = [...workByAssetId.values()];
      workByAssetId = new Map(
        assets
          .flatMap((asset) => findWork(applyConfirmation(asset)) ?? [])
          .sort(compareNewestFirst)
          .map((work) => [work.asset.id, work])
      );
      for (const { asset } of previousWork) {
        const isUploaded = assetsById.get(asset.id)?.uploadState === 'uploaded';
        if (isUploaded && !workByAssetId.has(asset.id)) onUploaded();
      }
    },

    /** Records that the server has stored `work`. */
    confirm({ asset: { id }, original, part, key }: UploadWork) {
      const current = workByAssetId.get(id);
      if (current?.key !== key || !original) return;
      const isComplete = part === 'video' || current.asset.kind === 'photo';
      confirmations.set(id, {
        isAnalyzed: true,
        version: part === 'image' ? original.version : current.asset.version,
        uploadState: isComplete ? 'uploaded' : 'uploading',
      });
      replaceWork(applyConfirmation(current.asset));
      if (!workByAssetId.has(id)) onUploaded();
    },

    /** Records that the new version has the stored pixels, as after marking a favorite. */
    confirmUnchanged({ asset: { id }, original }: UploadWork) {
      const current = workByAssetId.get(id);
      if (!current || !original) return;
      void equivalentVersions.setAll([[id, original.version]]);
      replaceWork(current.asset);
    },
  };
}
