import type { ImageAnalysis } from './ImageAnalysis';
import { getMean } from './plane';
import { decodeSignature } from './signature';

/** From 0 (unrelated) to 1 (the same picture). */
export function getSimilarity(a: ImageAnalysis, b: ImageAnalysis): number {
  const first = decodeSignature(a.signature).luminance.values;
  const second = decodeSignature(b.signature).luminance.values;
  const difference = getMean(first.map((value, index) => Math.abs(value - (second[index] ?? 0))));
  return Math.max(0, 1 - difference / 64);
}
