import type { Size } from '@domain/crop';
import { useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  Easing,
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import {
  type Camera,
  clampCamera,
  interpolateCamera,
  panCamera,
  snapCamera,
  zoomCamera,
} from '@/systems/map/camera';

const ZOOM_DURATION_MS = 280;
const MOVE_DURATION_MS = 600;
const FLING_DURATION_MS = 720;
/** A cubic ease-out starts at three times its mean speed; this matches it to the finger's. */
const FLING_TRAVEL_SEC = FLING_DURATION_MS / 1000 / 3;
const MIN_FLING_PX_PER_SEC = 120;
const MAX_DOUBLE_TAP_DISTANCE_PX = 24;

/**
 * Gestures and animations change `camera` on the UI thread. `snappedCamera` follows it in steps,
 * and only a step renders.
 */
export function useMapCamera(initialCamera: Camera, size: Size) {
  const [start] = useState(() => clampCamera(initialCamera, size));
  const transition = useSharedValue({ from: start, to: start });
  const progress = useSharedValue(1);
  const camera = useDerivedValue(() => interpolateCamera(transition.value, progress.value));
  const [snappedCamera, setSnappedCamera] = useState(() => snapCamera(start));

  useAnimatedReaction(
    () => snapCamera(camera.value),
    (next, previous) => {
      if (next.x === previous?.x && next.y === previous.y && next.zoom === previous.zoom) return;
      scheduleOnRN(setSnappedCamera, next);
    }
  );

  const controls = useMemo(() => {
    // `camera` lags by a frame, and a pan and a pinch both change it within one.
    function getCamera() {
      'worklet';
      return interpolateCamera(transition.value, progress.value);
    }

    function setCamera(target: Camera) {
      'worklet';
      const clampedTarget = clampCamera(target, size);
      transition.value = { from: clampedTarget, to: clampedTarget };
    }

    function animateCamera(target: Camera, duration: number) {
      'worklet';
      transition.value = { from: getCamera(), to: clampCamera(target, size) };
      progress.value = 0;
      progress.value = withTiming(1, { duration, easing: Easing.out(Easing.cubic) });
    }

    function animateToNearestCopy({ x, y, zoom }: Camera) {
      'worklet';
      animateCamera({ x: x + Math.round(getCamera().x - x), y, zoom }, MOVE_DURATION_MS);
    }

    function animateZoom(zoomDelta: number) {
      'worklet';
      const { x, y, zoom } = transition.value.to;
      animateCamera({ x, y, zoom: zoom + zoomDelta }, ZOOM_DURATION_MS);
    }

    const pan = Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) =>
        setCamera(panCamera(getCamera(), { x: changeX, y: changeY }))
      )
      .onEnd(({ velocityX, velocityY }) => {
        if (Math.hypot(velocityX, velocityY) < MIN_FLING_PX_PER_SEC) return;
        const offset = { x: velocityX * FLING_TRAVEL_SEC, y: velocityY * FLING_TRAVEL_SEC };
        animateCamera(panCamera(getCamera(), offset), FLING_DURATION_MS);
      });
    const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) =>
      setCamera(zoomCamera(getCamera(), Math.log2(scaleChange), { x: focalX, y: focalY }, size))
    );
    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(MAX_DOUBLE_TAP_DISTANCE_PX)
      .onStart(({ x, y }) =>
        animateCamera(zoomCamera(getCamera(), 1, { x, y }, size), ZOOM_DURATION_MS)
      );

    return {
      gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pan, pinch)),
      moveCamera: (target: Camera) => scheduleOnUI(animateToNearestCopy, target),
      changeZoom: (zoomDelta: number) => scheduleOnUI(animateZoom, zoomDelta),
    };
  }, [transition, progress, size]);

  return { camera, snappedCamera, ...controls };
}
