import { chunk, range } from 'es-toolkit';
import { View } from 'react-native';
import type { LibraryAsset } from '@/systems/library/buildLibraryAssets';
import { AssetImage } from '../common/AssetImage';

const COLUMN_COUNT = 4;

/** Full rows of tiles, sampled evenly from `assets`. */
export function AssetMosaic({
  assets,
  maxRowCount,
}: {
  assets: LibraryAsset[];
  maxRowCount: number;
}) {
  const rowCount = Math.min(maxRowCount, Math.floor(assets.length / COLUMN_COUNT));
  const tileCount = rowCount * COLUMN_COUNT || assets.length;
  const tiles = range(tileCount).flatMap(
    (index) => assets[Math.floor((index * assets.length) / tileCount)] ?? []
  );
  return (
    <View aria-hidden className="gap-0.5">
      {chunk(tiles, COLUMN_COUNT).map((row) => (
        <View
          key={row[0]?.id}
          className="flex-row gap-0.5"
          style={{ aspectRatio: rowCount > 0 ? COLUMN_COUNT : 2.4 }}
        >
          {row.map((asset) => (
            <View key={asset.id} className="flex-1 bg-raised">
              <AssetImage assetId={asset.id} />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
