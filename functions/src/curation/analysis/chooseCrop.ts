import { type Aspect, type Crop, fitCrop } from '@domain/crop';
import { clamp, sum } from 'es-toolkit';
import type { ImageAnalysis } from './ImageAnalysis';

export function chooseCrop(analysis: ImageAnalysis, aspect: Aspect): Crop {
  return fitCrop(analysis, aspect, analysis.subjectCenter);
}

/** Returns the fraction of the image's saliency inside `crop`, from 0 to 1. */
export function getSubjectRetention(analysis: ImageAnalysis, crop: Crop): number {
  return (
    sumProfile(analysis.columnSaliency, crop.x, crop.w) *
    sumProfile(analysis.rowSaliency, crop.y, crop.h)
  );
}

function sumProfile(profile: number[], start: number, length: number): number {
  const sumBelow = (position: number) =>
    sum(profile.map((weight, index) => weight * clamp(position * profile.length - index, 0, 1)));
  return clamp(sumBelow(start + length) - sumBelow(start), 0, 1);
}
