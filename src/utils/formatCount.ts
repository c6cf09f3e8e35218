import type { AssetKind } from '@domain/asset';

export function formatNumber(value: number): string {
  return value.toLocaleString('en-GB');
}

/** Returns `1 photo` or `2,000 photos`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Returns `3 photos`, `1 video` or `82 photos and videos`. */
export function formatAssetCount(assets: readonly { kind: AssetKind }[]): string {
  const kinds = new Set(assets.map((asset) => asset.kind));
  return kinds.size > 1
    ? `${formatNumber(assets.length)} photos and videos`
    : formatCount(assets.length, assets[0]?.kind ?? 'photo');
}

export function formatBytes(byteCount: number): string {
  if (byteCount >= 1e9) return `${(byteCount / 1e9).toFixed(1)} GB`;
  if (byteCount >= 1e6) return `${Math.round(byteCount / 1e6)} MB`;
  return `${Math.round(byteCount / 1e3)} KB`;
}
