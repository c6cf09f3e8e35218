import type { Slide } from '@domain/post';
import { useEffect, useRef } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Icon } from '@/components/Icon';
import { SelectionRing } from '@/components/SelectionRing';
import { Touchable } from '@/components/Touchable';
import { GUTTER } from '@/theme/layout';
import { SlideImage } from '../common/SlideImage';

/** The touch target; the thumbnail inside it is narrower. */
const CELL_WIDTH = 44;

interface FilmstripProps {
  slides: Slide[];
  selectedIndex: number;
  onSelect(index: number): void;
}

export function Filmstrip({ slides, selectedIndex, onSelect }: FilmstripProps) {
  const scrollRef = useRef<ScrollView>(null);
  const { width } = useWindowDimensions();
  const isAnimated = !useReducedMotion();

  useEffect(() => {
    const cellCenter = GUTTER + (selectedIndex + 0.5) * CELL_WIDTH;
    scrollRef.current?.scrollTo({ x: Math.max(0, cellCenter - width / 2), animated: isAnimated });
  }, [selectedIndex, width, isAnimated]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      className="grow-0"
      contentContainerClassName="grow justify-center px-4 pt-2.5 pb-1"
    >
      {slides.map((slide, index) => (
        <Touchable
          key={slide.id}
          role="tab"
          aria-label={`Slide ${index + 1}${slide.isKept ? ', kept' : ''}`}
          aria-selected={index === selectedIndex}
          className="h-11 w-11 items-center"
          onPress={() => onSelect(index)}
        >
          <View className="h-11 w-[35px]">
            <View className="flex-1 overflow-hidden rounded-md bg-surface">
              <SlideImage slide={slide} frameRatio={4 / 5} isCompact />
            </View>
            {slide.kind === 'video' && (
              <View className="absolute top-0.5 left-0.5 rounded-full bg-black/60 p-0.5">
                <Icon name="play" size={9} tone="onImage" />
              </View>
            )}
            {slide.isKept && (
              <View className="absolute right-0.5 bottom-0.5 h-3.5 w-3.5 items-center justify-center rounded-full bg-white">
                <Icon name="checkmark" size={11} tone="onAccent" />
              </View>
            )}
            <SelectionRing isSelected={index === selectedIndex} tileRadius={6} />
          </View>
        </Touchable>
      ))}
    </ScrollView>
  );
}
