import type { Point, Size } from '@domain/crop';
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { type Camera, getViewPosition } from '@/systems/map/camera';

export interface MapView {
  camera: Readonly<SharedValue<Camera>>;
  size: Size;
}

interface MapAnchorProps extends PropsWithChildren, Point {
  view: MapView;
  /** The position inside the children that lies on the world point. */
  offsetPx?: number;
  /** The zoom at which the children have their own size. Without it they never scale. */
  nativeZoom?: number;
}

/** Keeps its children on the world point `x`, `y`, on the UI thread. */
export function MapAnchor({ view, x, y, offsetPx = 0, nativeZoom, children }: MapAnchorProps) {
  const { camera, size } = view;
  const animatedStyle = useAnimatedStyle(() => {
    const position = getViewPosition({ x, y }, camera.value, size);
    return {
      transform: [
        { translateX: position.x - offsetPx },
        { translateY: position.y - offsetPx },
        { scale: nativeZoom === undefined ? 1 : 2 ** (camera.value.zoom - nativeZoom) },
      ],
    };
  });
  return <Animated.View style={[styles.anchor, animatedStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', left: 0, top: 0, transformOrigin: 'left top' },
});
