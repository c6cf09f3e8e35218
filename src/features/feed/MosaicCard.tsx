import { chunk, range } from 'es-toolkit';
import type { PropsWithChildren } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import type { LibraryAsset } from '@/systems/library/buildLibraryAssets';
import { AssetImage } from '../common/AssetImage';

const COLUMN_COUNT = 4;
const MIN_WINDOW_HEIGHT_FOR_THREE_ROWS = 700;
/** Width over height of a row with fewer tiles than columns. */
const PARTIAL_ROW_RATIO = 2.4;

interface MosaicCardProps extends PropsWithChildren {
  assets: LibraryAsset[];
  isLarge: boolean;
  title: string;
  message: string;
}

/** A message under full rows of tiles, sampled evenly from `assets`. `children` are its actions. */
export function MosaicCard({ assets, isLarge, title, message, children }: MosaicCardProps) {
  const hasRoom = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_THREE_ROWS;
  const rowCount = Math.min(isLarge && hasRoom ? 3 : 1, Math.floor(assets.length / COLUMN_COUNT));
  const tileCount = rowCount * COLUMN_COUNT || assets.length;
  const tiles = range(tileCount).flatMap(
    (index) => assets[Math.floor((index * assets.length) / tileCount)] ?? []
  );
  const aspectRatio = rowCount > 0 ? COLUMN_COUNT : PARTIAL_ROW_RATIO;
  return (
    <Card>
      <View aria-hidden className="gap-0.5">
        {chunk(tiles, COLUMN_COUNT).map((row) => (
          <View key={row[0]?.id} className="flex-row gap-0.5" style={{ aspectRatio }}>
            {row.map((asset) => (
              <View key={asset.id} className="flex-1 bg-raised">
                <AssetImage assetId={asset.id} />
              </View>
            ))}
          </View>
        ))}
      </View>
      <View className="gap-4 p-4">
        <View className="gap-1.5">
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <Text tone="secondary">{message}</Text>
        </View>
        {children}
      </View>
    </Card>
  );
}
