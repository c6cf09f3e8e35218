import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Pin } from '@/systems/map/createPinIndex';
import { formatCount, formatNumber } from '@/utils/formatCount';
import { mergeClasses } from '@/utils/mergeClasses';
import { describePost, getPostTitle } from '../common/describePost';
import { SlideImage } from '../common/SlideImage';
import { MapAnchor, type MapView } from './MapAnchor';

const PIN_SIZE_PX = 48;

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
  const [slide] = cover.slides;
  return (
    <MapAnchor view={view} x={pin.x} y={pin.y} offsetPx={PIN_SIZE_PX / 2}>
      <Touchable
        aria-label={describePin(pin)}
        className={mergeClasses('rounded-xl p-0.5', isSelected ? 'bg-accent' : 'bg-white')}
        style={{ width: PIN_SIZE_PX, height: PIN_SIZE_PX, boxShadow: '0 3px 10px rgba(0,0,0,0.4)' }}
        onPress={() => onPress(pin)}
      >
        <View className="pointer-events-none flex-1 overflow-hidden rounded-tile bg-raised">
          {slide && <SlideImage slide={slide} frameRatio={1} isCompact />}
        </View>
        {(postCount > 1 || cover.locked) && (
          <View className="absolute -top-2 -right-2 h-5 min-w-5 items-center justify-center rounded-full bg-accent px-1">
            {postCount > 1 ? (
              <Text
                tone="onAccent"
                className="font-inter-semibold text-[11px] leading-[16px]"
                maxFontSizeMultiplier={1.2}
              >
                {formatNumber(postCount)}
              </Text>
            ) : (
              <Icon name="lock-closed" size={11} tone="onAccent" />
            )}
          </View>
        )}
      </Touchable>
      {hasCaption && cover.placeLabel && (
        <View
          aria-hidden
          className="pointer-events-none absolute -inset-x-8 items-center"
          style={{ top: PIN_SIZE_PX + 3 }}
        >
          <View className="max-w-full rounded-full bg-black/70 px-1.5">
            <Text
              tone="onImage"
              className="font-inter-medium text-[11px] leading-[17px]"
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {cover.placeLabel}
            </Text>
          </View>
        </View>
      )}
    </MapAnchor>
  );
}
