import { useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { Touchable } from '@/components/Touchable';
import type { Pin } from '@/systems/map/createPinIndex';
import { formatCount } from '@/utils/formatCount';
import { mergeClasses } from '@/utils/mergeClasses';
import { describePost, getPostTitle } from '../common/describePost';
import { MapAnchor, type MapView } from './MapAnchor';
import { PinCaption, PinPhoto } from './PinContent';

const PIN_SIZE_PX = 48;
const MAX_TAP_DISTANCE_PX = 12;

function describePin({ cover, postCount, expansionZoom }: Pin): string {
  if (postCount === 1) return describePost(cover);
  const picks = formatCount(postCount, 'pick');
  return expansionZoom === null
    ? `${picks} at ${getPostTitle(cover)}. Show them`
    : `${picks} around ${getPostTitle(cover)}. Zoom in`;
}

interface PhotoPinProps {
  view: MapView;
  pin: Pin;
  isSelected: boolean;
  hasCaption: boolean;
  onPress(pin: Pin): void;
}

export function PhotoPin({ view, pin, isSelected, hasCaption, onPress }: PhotoPinProps) {
  const { cover, postCount } = pin;
  const pressStartRef = useRef<{ pageX: number; pageY: number } | null>(null);

  // The pin moves with the map, so a drag that starts on it also ends on it.
  function finishPress(event: GestureResponderEvent) {
    const start = pressStartRef.current;
    pressStartRef.current = null;
    const isDrag =
      start !== null &&
      Math.hypot(event.nativeEvent.pageX - start.pageX, event.nativeEvent.pageY - start.pageY) >
        MAX_TAP_DISTANCE_PX;
    if (!isDrag) onPress(pin);
  }

  return (
    <MapAnchor view={view} x={pin.x} y={pin.y} offsetPx={PIN_SIZE_PX / 2}>
      <Touchable
        aria-label={describePin(pin)}
        className={mergeClasses('rounded-xl p-0.5', isSelected ? 'bg-accent' : 'bg-white')}
        style={{ width: PIN_SIZE_PX, height: PIN_SIZE_PX, boxShadow: '0 3px 10px rgba(0,0,0,0.4)' }}
        onPressIn={({ nativeEvent: { pageX, pageY } }) => {
          pressStartRef.current = { pageX, pageY };
        }}
        onPress={finishPress}
      >
        <PinPhoto cover={cover} postCount={postCount} />
      </Touchable>
      {hasCaption && cover.placeLabel && <PinCaption label={cover.placeLabel} />}
    </MapAnchor>
  );
}
