import { type Asset, type AssetMetadata, createAssetId } from '@domain/asset';
import { groupBy, sortBy } from 'es-toolkit';
import { getTakenAt, type IndexEntry } from './IndexEntry';

function getFingerprint(asset: Pick<AssetMetadata, 'kind' | 'takenAt' | 'width' | 'height'>) {
  return `${asset.kind}/${Math.floor(asset.takenAt / 1000)}/${asset.width}x${asset.height}`;
}

export function isFromOtherDevice(asset: Asset, deviceHash: string): boolean {
  return !asset.id.startsWith(createAssetId(deviceHash, ''));
}

/**
 * Returns the entries by asset id. A photo restored from another phone takes the id of the asset
 * that has its kind, capture time and size, so it is neither uploaded nor charged again. Shots of
 * one second pair up in order.
 */
export function assignAssetIds(
  entries: IndexEntry[],
  remoteAssets: Asset[],
  deviceHash: string
): Map<string, IndexEntry> {
  const remoteIds = new Set(remoteAssets.map((asset) => asset.id));
  const foreignAssets = remoteAssets.filter((asset) => isFromOtherDevice(asset, deviceHash));
  const unlinkedAssets = groupBy(sortBy(foreignAssets, ['takenAt', 'localId']), getFingerprint);

  const getOwnId = (entry: IndexEntry) => createAssetId(deviceHash, entry.localId);
  if (foreignAssets.length === 0) return new Map(entries.map((entry) => [getOwnId(entry), entry]));

  const entriesByAssetId = new Map<string, IndexEntry>();
  for (const entry of sortBy(entries, [getTakenAt, 'localId'])) {
    const ownId = getOwnId(entry);
    const fingerprint = getFingerprint({ ...entry, takenAt: getTakenAt(entry) });
    const linkedAsset = remoteIds.has(ownId) ? undefined : unlinkedAssets[fingerprint]?.shift();
    entriesByAssetId.set(linkedAsset?.id ?? ownId, entry);
  }
  return entriesByAssetId;
}
