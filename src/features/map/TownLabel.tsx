import { memo } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { LABEL_HEIGHT_PX } from '@/systems/map/listTownLabels';
import { MapAnchor, type MapView } from './MapAnchor';
import { useMapColors } from './useMapColors';

interface TownLabelProps {
  view: MapView;
  name: string;
  x: number;
  y: number;
}

export const TownLabel = memo(function TownLabel({ name, ...anchor }: TownLabelProps) {
  const colors = useMapColors();
  return (
    <MapAnchor {...anchor} offsetPx={LABEL_HEIGHT_PX / 2}>
      <View className="flex-row items-center gap-1 pl-1.5" style={{ height: LABEL_HEIGHT_PX }}>
        <View className="h-1 w-1 rounded-full" style={{ backgroundColor: colors.label }} />
        <Text
          className="max-w-[108px] text-[11px] leading-[16px]"
          style={{ color: colors.label }}
          numberOfLines={1}
          maxFontSizeMultiplier={1}
        >
          {name}
        </Text>
      </View>
    </MapAnchor>
  );
});
