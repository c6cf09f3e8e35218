import { type Crop, EXPORT_SIZES, type Point } from '@domain/crop';
import type { Slide } from '@domain/post';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { GUTTER } from '@/theme/layout';
import { SlideImage } from '../common/SlideImage';

const MAX_HEIGHT_FRACTION = 0.44;
const WHOLE_IMAGE: Crop = { x: 0, y: 0, w: 1, h: 1 };
/** Instagram's controls cover 250 px at the top and at the bottom of a story. */
const STORY_INSET_FRACTION = 250 / EXPORT_SIZES['9:16'].height;

interface CropCanvasProps {
  slide: Slide;
  crop: Crop;
  isStory: boolean;
  /** Reports each step of a drag, as fractions of the image. */
  onMove(offset: Point): void;
}

/** The whole image, dimmed outside a draggable frame. */
export function CropCanvas({ slide, crop, isStory, onMove }: CropCanvasProps) {
  const window = useWindowDimensions();
  const imageRatio = slide.width / slide.height;
  const width = Math.min(
    window.width - 2 * GUTTER,
    window.height * MAX_HEIGHT_FRACTION * imageRatio
  );
  const height = width / imageRatio;
  const frame = {
    left: crop.x * width,
    top: crop.y * height,
    width: crop.w * width,
    height: crop.h * height,
  };
  const guideInset = frame.height * (isStory ? STORY_INSET_FRACTION : 1 / 3);

  // Activates without a threshold, before the sheet's own drag can.
  const drag = Gesture.Pan()
    .minDistance(0)
    .runOnJS(true)
    .onChange(({ changeX, changeY }) => onMove({ x: changeX / width, y: changeY / height }));

  return (
    <GestureDetector gesture={drag}>
      <View
        collapsable={false}
        accessible
        role="img"
        aria-label="Crop frame"
        style={{ width, height, alignSelf: 'center' }}
      >
        <View className="pointer-events-none flex-1 overflow-hidden rounded-tile bg-control">
          <SlideImage slide={{ ...slide, crop: WHOLE_IMAGE }} frameRatio={imageRatio} />
          <View className="absolute inset-0 bg-black/60" />
          <View className="absolute overflow-hidden rounded-tile" style={frame}>
            <SlideImage slide={{ ...slide, crop }} frameRatio={frame.width / frame.height} />
            <View
              className="absolute inset-x-0 border-white/50 border-y"
              style={{ top: guideInset, bottom: guideInset }}
            />
            {!isStory && (
              <View className="absolute inset-x-1/3 inset-y-0 border-white/50 border-x" />
            )}
            <View className="absolute inset-0 rounded-tile border-2 border-accent" />
          </View>
        </View>
      </View>
    </GestureDetector>
  );
}
