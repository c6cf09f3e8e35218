import { range } from 'es-toolkit';
import { View } from 'react-native';
import { AssetImage } from '../common/AssetImage';

const TILE_COUNT = 5;

/** The next assets in the queue. */
export function WaitingStrip({ assetIds }: { assetIds: string[] }) {
  return (
    <View aria-hidden className="flex-row gap-1.5">
      {range(TILE_COUNT).map((index) => {
        const assetId = assetIds[index];
        return (
          <View
            key={assetId ?? index}
            className="aspect-square flex-1 overflow-hidden rounded-tile opacity-70"
          >
            {assetId && <AssetImage assetId={assetId} />}
          </View>
        );
      })}
    </View>
  );
}
