import { type Crop, getCropCenter, type Size } from '@domain/crop';
import type { ImageProps } from 'expo-image';
import type { ImageStyle } from 'react-native';
import { FillImage } from './FillImage';

interface CropLayout {
  imageSize: Size;
  crop: Crop;
  /** Width over height of the parent. If it differs from the crop's, the crop's center fills it. */
  frameRatio: number;
}

/** Returns the position of a whole image or video whose `crop` covers its clipping parent. */
export function getCropStyle({ imageSize, crop, frameRatio }: CropLayout) {
  const relativeRatio = frameRatio / (imageSize.width / imageSize.height);
  const visibleWidth = Math.min(crop.w, crop.h * relativeRatio);
  const visibleHeight = visibleWidth / relativeRatio;
  const center = getCropCenter(crop);
  return {
    position: 'absolute',
    width: `${100 / visibleWidth}%`,
    height: `${100 / visibleHeight}%`,
    left: `${50 - (100 * center.x) / visibleWidth}%`,
    top: `${50 - (100 * center.y) / visibleHeight}%`,
  } satisfies ImageStyle;
}

/** Fills a clipping parent with one rectangle of an image. */
export function CroppedImage({ imageSize, crop, frameRatio, ...props }: CropLayout & ImageProps) {
  return <FillImage style={getCropStyle({ imageSize, crop, frameRatio })} {...props} />;
}
