import { correlateBlocks, findBestShift } from './correlatePlanes';
import { type Descriptor, getDescriptor } from './descriptor';
import type { ImageAnalysis } from './ImageAnalysis';

/** Images that share less color are not takes of one shot, and their structure is not compared. */
export const MIN_COLOR_OVERLAP = 0.6;
/** Below it the images do not line up at any shift, and the finer comparison is skipped. */
const MIN_COARSE_CORRELATION = 0.3;
/** What chance alone gives two unrelated photos. */
const UNRELATED_STRUCTURE_MATCH = 0.2;
/** In pixels of `coarseContrast`: a quarter of the frame. */
const MAX_SHIFT = 4;
/** Signature levels by which compression and resizing alone change a value. */
const MAX_COPY_DIFFERENCE = 4;
const MAX_COPY_ASPECT_DIFFERENCE = 0.01;
const { abs, max, min } = Math;

/**
 * Returns 0 to 1: how well the structure matches after alignment, times the overlap of the colors.
 * Unrelated photos score about 0.1, retakes 0.35 to 0.8 and copies nearly 1.
 */
export function getSimilarity(a: ImageAnalysis, b: ImageAnalysis): number {
  if (a.signature === b.signature) return 1;
  const colorOverlap = getColorOverlap(a, b);
  const hasSameOrientation = a.width > a.height === b.width > b.height;
  const structureMatch =
    hasSameOrientation && colorOverlap >= MIN_COLOR_OVERLAP
      ? matchStructure(getDescriptor(a), getDescriptor(b))
      : UNRELATED_STRUCTURE_MATCH;
  return min(1, structureMatch * colorOverlap);
}

function matchStructure(a: Descriptor, b: Descriptor): number {
  const { x, y, correlation } = findBestShift(
    a.coarseContrast,
    b.coarseContrast,
    { x: 0, y: 0 },
    MAX_SHIFT
  );
  if (correlation < MIN_COARSE_CORRELATION) return UNRELATED_STRUCTURE_MATCH;

  const scale = a.contrast.width / a.coarseContrast.width;
  const shift = findBestShift(a.contrast, b.contrast, { x: x * scale, y: y * scale }, 1);
  return (
    (correlateBlocks(a.contrast, b.contrast, shift) + correlateBlocks(a.slope, b.slope, shift)) / 2
  );
}

/** Returns the intersection of the color histograms, from 0 to 1. Far cheaper than `getSimilarity`. */
export function getColorOverlap(a: ImageAnalysis, b: ImageAnalysis): number {
  return intersectHistograms(getDescriptor(a).colorHistogram, getDescriptor(b).colorHistogram);
}

/** Both histograms sum to 1, so their intersection follows from their L1 distance. */
export function intersectHistograms(a: Float32Array, b: Float32Array): number {
  let distance = 0;
  for (let bin = 0; bin < a.length; bin++) distance += abs((a[bin] ?? 0) - (b[bin] ?? 0));
  return max(0, 1 - distance / 2);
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
