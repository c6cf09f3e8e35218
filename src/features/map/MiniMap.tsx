import type { Coordinates } from '@domain/coordinates';
import { useMemo } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { getViewPosition, getVisibleBounds } from '@/systems/map/camera';
import { chooseLocatorZoom } from '@/systems/map/chooseLocatorZoom';
import { projectLocation } from '@/systems/map/projection';
import { getTileKey } from '@/systems/map/tileFormat';
import { getTileOrigin, listTiles } from '@/systems/map/tileGrid';
import { MapTile } from './MapTile';
import { useMapColors } from './useMapColors';

const SIZE = { width: 104, height: 68 };
const LABEL_HEIGHT = 18;
/** Locations within one step share a zoom, so that the scale holds between a post's slides. */
const ZOOM_STEP_DEGREES = 0.25;

const roundDegrees = (degrees: number) =>
  Math.round(degrees / ZOOM_STEP_DEGREES) * ZOOM_STEP_DEGREES;

interface MiniMapProps {
  location: Coordinates;
  placeLabel: string | null;
  onPress(): void;
}

export function MiniMap({ location, placeLabel, onPress }: MiniMapProps) {
  const colors = useMapColors();
  const width = SIZE.width;
  const height = placeLabel ? SIZE.height - LABEL_HEIGHT : SIZE.height;
  const lat = roundDegrees(location.lat);
  const lng = roundDegrees(location.lng);
  const zoom = useMemo(
    () => chooseLocatorZoom(projectLocation({ lat, lng }), { width, height }),
    [lat, lng, width, height]
  );
  const camera = { ...projectLocation(location), zoom };

  return (
    <Touchable
      aria-label={`Show ${placeLabel ?? 'this place'} on the map`}
      className="overflow-hidden rounded-tile bg-surface"
      style={SIZE}
      onPress={onPress}
    >
      <View
        className="items-center justify-center overflow-hidden"
        style={{ width, height, backgroundColor: colors.sea }}
      >
        {listTiles(getVisibleBounds(camera, { width, height }), zoom).map((address) => {
          const { x, y } = getViewPosition(getTileOrigin(address), camera, { width, height });
          return (
            <View key={getTileKey(address)} className="absolute" style={{ left: x, top: y }}>
              <MapTile {...address} />
            </View>
          );
        })}
        <View
          className="h-3 w-3 rounded-full border-2 border-white bg-accent"
          style={{ boxShadow: '0 1px 3px rgba(0,0,0,0.45)' }}
        />
      </View>
      {placeLabel && (
        <Text
          className="px-1.5 text-center font-inter-medium text-[11px] leading-[18px]"
          numberOfLines={1}
          maxFontSizeMultiplier={1}
        >
          {placeLabel}
        </Text>
      )}
    </Touchable>
  );
}
