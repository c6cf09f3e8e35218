import type { Size } from '@domain/crop';
import type { Post } from '@domain/post';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitCamera, getVisibleBounds, SNAP_DISTANCE_PX } from '@/systems/map/camera';
import { getPostBounds, type Pin, type PinIndex } from '@/systems/map/createPinIndex';
import { listTownLabels } from '@/systems/map/listTownLabels';
import { projectLocation } from '@/systems/map/projection';
import { MapControls } from './MapControls';
import { PhotoPin } from './PhotoPin';
import { TileLayer } from './TileLayer';
import { TownLabel } from './TownLabel';
import { useMapCamera } from './useMapCamera';

const WORLD_CAMERA = { ...projectLocation({ lat: 20, lng: -15 }), zoom: 2 };
/** Close enough to tell towns apart, and wide enough to show a coast or a border. */
const PLACE_ZOOM = 7;
const MAX_CLUSTER_FIT_ZOOM = 10;
const MIN_CAPTION_ZOOM = 6;
/** Keeps pins clear of the title and the controls. */
const PADDING_PX = { left: 48, top: 124, right: 96, bottom: 64 };

interface PickMapProps {
  size: Size;
  pinIndex: PinIndex;
  /** Whenever this changes, the map centers on `post`, or for null fits all picks. */
  focus: { post: Post } | null;
  onOpen(posts: Post[]): void;
}

export function PickMap({ size, pinIndex, focus, onOpen }: PickMapProps) {
  const paddingPx = { ...PADDING_PX, top: PADDING_PX.top + useSafeAreaInsets().top };
  const fitOptions = { size, paddingPx, maxZoom: PLACE_ZOOM };
  const overviewCamera = pinIndex.bounds ? fitCamera(pinIndex.bounds, fitOptions) : WORLD_CAMERA;
  const focusLocation = focus?.post.location;
  const homeCamera = focusLocation
    ? { ...projectLocation(focusLocation), zoom: PLACE_ZOOM }
    : overviewCamera;

  const { camera, snappedCamera, gesture, moveCamera, changeZoom } = useMapCamera(homeCamera, size);
  const view = useMemo(() => ({ camera, size }), [camera, size]);

  const hasPins = pinIndex.postCount > 0;
  const showHomeCamera = useEffectEvent(() => moveCamera(homeCamera));
  useEffect(() => {
    if (hasPins || focus) showHomeCamera();
  }, [hasPins, focus]);

  function pressPin(pin: Pin) {
    const posts = pinIndex.listPosts(pin);
    const postBounds = getPostBounds(posts);
    if (pin.expansionZoom === null || !postBounds) return onOpen(posts);
    const zoomRange = { minZoom: pin.expansionZoom, maxZoom: MAX_CLUSTER_FIT_ZOOM };
    moveCamera(fitCamera(postBounds, { ...fitOptions, ...zoomRange }));
  }

  const { zoom } = snappedCamera;
  const bounds = getVisibleBounds(snappedCamera, size, SNAP_DISTANCE_PX);
  const pins = pinIndex.listPins(bounds, zoom);
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} className="absolute inset-0 select-none overflow-hidden">
          <View aria-hidden className="pointer-events-none absolute inset-0">
            <TileLayer view={view} bounds={bounds} zoom={zoom} />
            {listTownLabels(bounds, zoom, pins).map(({ name, x, y }) => (
              <TownLabel key={`${x},${y}`} view={view} name={name} x={x} y={y} />
            ))}
          </View>
          {pins.map((pin) => (
            <PhotoPin
              key={pin.key}
              view={view}
              pin={pin}
              isSelected={pin.cover.id === focus?.post.id}
              hasCaption={zoom >= MIN_CAPTION_ZOOM && pin.expansionZoom === null}
              onPress={pressPin}
            />
          ))}
        </View>
      </GestureDetector>
      {hasPins && (
        <MapControls zoom={zoom} onZoom={changeZoom} onFit={() => moveCamera(overviewCamera)} />
      )}
    </>
  );
}
