import type { Crop, Size } from '@domain/crop';
import { clamp } from 'es-toolkit';

const FULL_HD_LONG_EDGE_PX = 1920;
const FULL_HD_SHORT_EDGE_PX = 1080;

function scaleSize({ width, height }: Size, scale: number, multiplePx = 1): Size {
  const scaleEdge = (edgePx: number) =>
    Math.max(1, Math.round((edgePx * Math.min(1, scale)) / multiplePx)) * multiplePx;
  return { width: scaleEdge(width), height: scaleEdge(height) };
}

/** Never enlarges. */
export function limitLongEdge(size: Size, maxEdgePx: number): Size {
  return scaleSize(size, maxEdgePx / Math.max(size.width, size.height));
}

/** Fits 1080p in either orientation, with the even edges that H.264 requires. */
export function limitToFullHd(size: Size): Size {
  const scale = Math.min(
    FULL_HD_LONG_EDGE_PX / Math.max(size.width, size.height),
    FULL_HD_SHORT_EDGE_PX / Math.min(size.width, size.height)
  );
  return scaleSize(size, scale, 2);
}

/** Returns whole pixels inside the image; Android throws for a rectangle one pixel outside it. */
export function toPixelRectangle(crop: Crop, imageSize: Size) {
  const width = clamp(Math.round(crop.w * imageSize.width), 1, imageSize.width);
  const height = clamp(Math.round(crop.h * imageSize.height), 1, imageSize.height);
  return {
    originX: clamp(Math.round(crop.x * imageSize.width), 0, imageSize.width - width),
    originY: clamp(Math.round(crop.y * imageSize.height), 0, imageSize.height - height),
    width,
    height,
  };
}

/** Ends with `outputSize`. Android scales bilinearly, which aliases when it more than halves. */
export function listResizeSteps(inputSize: Size, outputSize: Size): Size[] {
  if (inputSize.width <= 2 * outputSize.width) return [outputSize];
  const halfSize = scaleSize(inputSize, 0.5);
  return [halfSize, ...listResizeSteps(halfSize, outputSize)];
}
