import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { AssetImage } from '../common/AssetImage';

/** A row that starts with an asset's picture. An icon shows where the picture cannot be drawn. */
export function AssetRow({ assetId, children }: PropsWithChildren<{ assetId: string }>) {
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1 p-3.5">
      <View className="h-12 w-12 items-center justify-center overflow-hidden rounded-tile bg-control">
        <Icon name="image-outline" tone="secondary" />
        <AssetImage assetId={assetId} />
      </View>
      {children}
    </View>
  );
}
