import { useWindowDimensions, View } from 'react-native';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import type { LibraryAsset } from '@/systems/library/buildLibraryAssets';
import { formatAssetCount, formatCount } from '@/utils/formatCount';
import { AssetMosaic } from './AssetMosaic';
import { OfferActions } from './OfferActions';

const MIN_HEIGHT_FOR_FULL_MOSAIC = 700;

/** Offers to curate the recent assets. On the first run it is the whole feed. */
export function OfferCard({ assets, isFirstRun }: { assets: LibraryAsset[]; isFirstRun: boolean }) {
  const hasRoom = useWindowDimensions().height >= MIN_HEIGHT_FOR_FULL_MOSAIC;
  const dayCount = new Set(assets.map((asset) => asset.date)).size;
  return (
    <Card>
      <AssetMosaic assets={assets} maxRowCount={isFirstRun && hasRoom ? 3 : 1} />
      <View className="gap-4 p-4">
        <View className="gap-1.5">
          <Text variant="heading" role="heading">
            {isFirstRun ? 'Your first picks take a little while' : 'New photos to curate'}
          </Text>
          <Text tone="secondary">
            We found {formatAssetCount(assets)} from {formatCount(dayCount, 'day')}. Repeats and
            blurry shots cost nothing.
          </Text>
        </View>
        <OfferActions assets={assets} />
      </View>
    </Card>
  );
}
