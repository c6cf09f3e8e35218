import type { Size } from '@domain/crop';
import type { Slide } from '@domain/post';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  interpolate,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const SLIDE_GAP = 10;
/** Slides further than this from the selected one are not mounted. */
const MOUNTED_DISTANCE = 2;
/** A release selects the slide that the swipe would reach after this time. */
const MOMENTUM_SEC = 0.2;
const OVERSCROLL_SLIDES = 0.15;
/** Left to the system's back swipe. */
const EDGE_WIDTH = 20;
const SPRING = { damping: 32, stiffness: 300, mass: 0.9 };

interface SlidePagerProps {
  slides: Slide[];
  slideSize: Size;
  selectedIndex: number;
  onSelect(index: number): void;
  renderSlide(slide: Slide, index: number): ReactNode;
}

/** Centers the selected slide between the dimmed edges of its neighbors. */
export function SlidePager(props: SlidePagerProps) {
  const { slides, slideSize, selectedIndex, onSelect, renderSlide } = props;
  const stride = slideSize.width + SLIDE_GAP;
  const lastIndex = slides.length - 1;
  /** The fractional index of the slide at the center. */
  const position = useSharedValue(selectedIndex);

  useEffect(() => {
    position.set(withSpring(selectedIndex, SPRING));
  }, [position, selectedIndex]);

  const swipe = Gesture.Pan()
    .enabled(lastIndex > 0)
    .hitSlop({ left: -EDGE_WIDTH })
    .activeOffsetX([-10, 10])
    .failOffsetY([-14, 14])
    .onChange(({ changeX }) => {
      const nextPosition = position.get() - changeX / stride;
      position.set(clamp(nextPosition, -OVERSCROLL_SLIDES, lastIndex + OVERSCROLL_SLIDES));
    })
    .onEnd(({ velocityX }) => {
      const projectedIndex = Math.round(position.get() - (velocityX * MOMENTUM_SEC) / stride);
      const index = clamp(
        projectedIndex,
        Math.max(0, selectedIndex - 1),
        Math.min(lastIndex, selectedIndex + 1)
      );
      position.set(withSpring(index, SPRING));
      scheduleOnRN(onSelect, index);
    });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View
        collapsable={false}
        style={{ height: slideSize.height, alignItems: 'center', overflow: 'hidden' }}
      >
        {slides.map(
          (slide, index) =>
            Math.abs(index - selectedIndex) <= MOUNTED_DISTANCE && (
              <Page
                key={slide.id}
                index={index}
                isSelected={index === selectedIndex}
                position={position}
                size={slideSize}
              >
                {renderSlide(slide, index)}
              </Page>
            )
        )}
      </View>
    </GestureDetector>
  );
}

interface PageProps extends PropsWithChildren {
  index: number;
  isSelected: boolean;
  position: SharedValue<number>;
  size: Size;
}

function Page({ index, isSelected, position, size, children }: PageProps) {
  const animatedStyle = useAnimatedStyle(() => {
    const offset = index - position.get();
    return {
      opacity: interpolate(Math.abs(offset), [0, 1], [1, 0.45], 'clamp'),
      transform: [{ translateX: offset * (size.width + SLIDE_GAP) }],
    };
  });
  return (
    <Animated.View
      aria-hidden={!isSelected}
      style={[{ position: 'absolute' }, size, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}
