import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FillImage } from '@/components/FillImage';
import { illustrations } from '@/components/illustrations';
import { useColors } from '@/theme/useColors';

const TILE_WIDTH_FRACTION = 0.42;
/** `offset` raises a column by that fraction of a tile's width. */
const COLUMNS = [
  { offset: 0.2, names: ['canyon', 'night', 'dunes'] },
  { offset: 0.35, names: ['coast', 'ridges', 'skyline'] },
  { offset: 0.05, names: ['forest', 'desert', 'lake'] },
] as const;

/** Tilted illustrations that fill the space above the form and fade into it. */
export function Collage() {
  const { background } = useColors();
  const tileWidth = useWindowDimensions().width * TILE_WIDTH_FRACTION;

  return (
    <View aria-hidden className="min-h-[112px] flex-1 items-center overflow-hidden">
      <View className="absolute flex-row gap-2.5" style={{ transform: [{ rotate: '-8deg' }] }}>
        {COLUMNS.map(({ offset, names }) => (
          <View key={offset} className="gap-2.5" style={{ marginTop: -offset * tileWidth }}>
            {names.map((name) => (
              <View
                key={name}
                className="overflow-hidden rounded-card bg-surface"
                style={{ width: tileWidth, height: tileWidth * 1.25 }}
              >
                <FillImage source={illustrations[name]} />
              </View>
            ))}
          </View>
        ))}
      </View>
      {/* The top stop keeps the status bar legible. */}
      <LinearGradient
        colors={[`${background}99`, `${background}00`, `${background}00`, background]}
        locations={[0, 0.2, 0.55, 1]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
