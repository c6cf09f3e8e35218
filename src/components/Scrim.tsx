import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

/** Darkens the lower part of its parent, so that white text is legible on any photo. */
export function Scrim({ startFraction = 0.45 }: { startFraction?: number }) {
  return (
    <LinearGradient
      colors={['rgba(0,0,0,0)', 'rgba(0,0,0,0.55)', 'rgba(0,0,0,0.85)']}
      locations={[startFraction, (startFraction + 1) / 2, 1]}
      style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}
    />
  );
}
