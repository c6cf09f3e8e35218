import { clamp } from 'es-toolkit';
import { z } from 'zod';

export type Aspect = '4:5' | '1:1' | '9:16';

export interface Size {
  width: number;
  height: number;
}

/** A position as fractions of the upright image. */
export const pointSchema = z.object({ x: z.number().min(0).max(1), y: z.number().min(0).max(1) });
export type Point = z.infer<typeof pointSchema>;

/** A rectangle as fractions of the upright image. */
export interface Crop {
  x: number;
  y: number;
  w: number;
  h: number;
}

/** Instagram's pixel size for each aspect. */
export const EXPORT_SIZES: Record<Aspect, Size> = {
  '4:5': { width: 1080, height: 1350 },
  '1:1': { width: 1080, height: 1080 },
  '9:16': { width: 1080, height: 1920 },
};

/** Returns width divided by height. */
export function getAspectRatio(aspect: Aspect): number {
  return EXPORT_SIZES[aspect].width / EXPORT_SIZES[aspect].height;
}

/** Returns the largest crop of `aspect` inside the image whose center is nearest to `center`. */
export function fitCrop(imageSize: Size, aspect: Aspect, center: Point): Crop {
  const relativeRatio = getAspectRatio(aspect) / (imageSize.width / imageSize.height);
  const w = Math.min(1, relativeRatio);
  const h = Math.min(1, 1 / relativeRatio);
  return { x: clamp(center.x - w / 2, 0, 1 - w), y: clamp(center.y - h / 2, 0, 1 - h), w, h };
}

export function getCropCenter(crop: Crop): Point {
  return { x: crop.x + crop.w / 2, y: crop.y + crop.h / 2 };
}
