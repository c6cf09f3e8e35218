import { correlateBlocks, findBestShift } from './correlatePlanes';
import { getDescriptor } from './descriptor';
import type { ImageAnalysis } from './ImageAnalysis';

/** In layout pixels: a quarter of the frame. */
const MAX_SHIFT = 4;
/** Signature levels by which compression and resizing alone change a value. */
const MAX_COPY_DIFFERENCE = 4;
const MAX_COPY_ASPECT_DIFFERENCE = 0.01;
const { abs, min } = Math;

/**
 * Returns 0 to 1: how well the structure matches after alignment, times the overlap of the colors.
 * Unrelated photos score about 0.1, retakes 0.35 to 0.8 and copies nearly 1.
 */
export function getSimilarity(a: ImageAnalysis, b: ImageAnalysis): number {
  if (a.signature === b.signature) return 1;
  const first = getDescriptor(a);
  const second = getDescriptor(b);
  const coarseShift = findBestShift(first.layout, second.layout, { x: 0, y: 0 }, MAX_SHIFT);
  const scale = first.edges.width / first.layout.width;
  const shift = findBestShift(
    first.edges,
    second.edges,
    { x: coarseShift.x * scale, y: coarseShift.y * scale },
    1
  );
  const slopeMatch = correlateBlocks(first.slope, second.slope, shift);
  const edgeMatch = correlateBlocks(first.edges, second.edges, shift);
  return min(1, ((slopeMatch + edgeMatch) / 2) * getColorOverlap(a, b));
}

/** Returns 0 to 1. It bounds `getSimilarity` from above and costs under a hundredth as much. */
export function getColorOverlap(a: ImageAnalysis, b: ImageAnalysis): number {
  const first = getDescriptor(a).colorHistogram;
  const second = getDescriptor(b).colorHistogram;
  let overlap = 0;
  for (let bin = 0; bin < first.length; bin++) overlap += min(first[bin] ?? 0, second[bin] ?? 0);
  return overlap;
}

/** True for a re-saved or resized copy. The largest difference decides, so a smile is a retake. */
export function isSamePicture(a: ImageAnalysis, b: ImageAnalysis): boolean {
  const first = getDescriptor(a);
  const second = getDescriptor(b);
  if (abs(first.aspectRatio / second.aspectRatio - 1) > MAX_COPY_ASPECT_DIFFERENCE) return false;
  return (['luminance', 'redGreen', 'yellowBlue'] as const).every((channel) => {
    const otherValues = second.signature[channel].values;
    const limit = channel === 'luminance' ? MAX_COPY_DIFFERENCE : 2 * MAX_COPY_DIFFERENCE;
    return first.signature[channel].values.every(
      (value, index) => abs(value - (otherValues[index] ?? 0)) <= limit
    );
  });
}
