import type { Post } from '@domain/post';
import { memo } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { formatNumber } from '@/utils/formatCount';
import { SlideImage } from '../common/SlideImage';

// Both are memoized, because every step of the camera renders every pin.

export const PinPhoto = memo(function PinPhoto({
  cover,
  postCount,
}: {
  cover: Post;
  postCount: number;
}) {
  const [slide] = cover.slides;
  return (
    <>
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
    </>
  );
});

export const PinCaption = memo(function PinCaption({ label }: { label: string }) {
  return (
    <View
      aria-hidden
      className="pointer-events-none absolute -inset-x-8 top-full mt-[3px] items-center"
    >
      <View className="max-w-full rounded-full bg-black/70 px-1.5">
        <Text
          tone="onImage"
          className="font-inter-medium text-[11px] leading-[17px]"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
        >
          {label}
        </Text>
      </View>
    </View>
  );
});
