import type { AssetMetadata } from '@domain/asset';
import { getLocalDate, type LocalDate } from '@domain/localDate';
import { resolveUtcOffsets } from '@domain/resolveUtcOffsets';
import { getTakenAt, type IndexEntry } from './IndexEntry';

export interface LibraryAsset extends AssetMetadata {
  date: LocalDate;
}

/** Returns the entries whose details are known as assets, newest first. */
export function buildLibraryAssets(entries: [assetId: string, IndexEntry][]): LibraryAsset[] {
  const assets = entries.flatMap(([id, entry]) => {
    const { details, localId, kind, width, height, durationSec } = entry;
    if (!details) return [];
    const version = Math.max(0, Math.round(entry.modifiedAt));
    return {
      id,
      localId,
      kind,
      width,
      height,
      durationSec,
      version,
      takenAt: getTakenAt(entry),
      ...details,
    };
  });
  return resolveUtcOffsets(assets)
    .map((asset) => ({ ...asset, date: getLocalDate(asset) }))
    .reverse();
}
