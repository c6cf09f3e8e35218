import { clamp } from 'es-toolkit';
import type { ImageAnalysis } from './ImageAnalysis';
import { blurPlane, createPlane, getValue, type Plane, resizePlane } from './plane';
import { decodeSignature, type Signature } from './signature';

const LUMINANCE_BIN_COUNT = 4;
const CHROMA_BIN_COUNT = 7;
/** Luminance steps well above this value all count the same, so no single edge dominates. */
const SATURATING_STEP = 10;
const LOCAL_MEAN_RADIUS = 2;

/** What two images are compared by. It is derived from the stored signature. */
export interface Descriptor {
  aspectRatio: number;
  signature: Signature;
  /** Sums to 1. */
  colorHistogram: Float32Array;
  /** Luminance minus its local mean. */
  contrast: Plane;
  /** The same at half the size, for finding the shift between two images quickly. */
  coarseContrast: Plane;
  /** Horizontal luminance slope. Vertical slopes are left out: every horizon has the same one. */
  slope: Plane;
}

const descriptorCache = new WeakMap<ImageAnalysis, Descriptor>();

export function getDescriptor(analysis: ImageAnalysis): Descriptor {
  const descriptor = descriptorCache.get(analysis) ?? createDescriptor(analysis);
  descriptorCache.set(analysis, descriptor);
  return descriptor;
}

function createDescriptor(analysis: ImageAnalysis): Descriptor {
  const signature = decodeSignature(analysis.signature);
  const { luminance } = signature;
  const coarseLuminance = resizePlane(luminance, signature.redGreen);
  const slope = createPlane(
    luminance,
    (x, y) => getValue(luminance, x + 1, y) - getValue(luminance, x - 1, y)
  );
  return {
    aspectRatio: analysis.width / analysis.height,
    signature,
    colorHistogram: createColorHistogram({ ...signature, luminance: coarseLuminance }),
    contrast: compressRange(subtractLocalMean(luminance)),
    coarseContrast: compressRange(subtractLocalMean(coarseLuminance)),
    slope: compressRange(slope),
  };
}

function subtractLocalMean(plane: Plane): Plane {
  const localMean = blurPlane(plane, LOCAL_MEAN_RADIUS);
  return createPlane(plane, (x, y) => getValue(plane, x, y) - getValue(localMean, x, y));
}

function compressRange(plane: Plane): Plane {
  const { abs } = Math;
  return { ...plane, values: plane.values.map((value) => value / (abs(value) + SATURATING_STEP)) };
}

/** A pixel is shared between its nearest bins, so a small exposure change moves little weight. */
function createColorHistogram({ luminance, redGreen, yellowBlue }: Signature): Float32Array {
  const histogram = new Float32Array(LUMINANCE_BIN_COUNT * CHROMA_BIN_COUNT ** 2);
  luminance.values.forEach((value, index) => {
    const luminanceBins = splitPosition(
      (value / 255) * (LUMINANCE_BIN_COUNT - 1),
      LUMINANCE_BIN_COUNT
    );
    const redGreenBins = splitChroma(redGreen.values[index] ?? 0);
    const yellowBlueBins = splitChroma(yellowBlue.values[index] ?? 0);
    for (const first of luminanceBins) {
      for (const second of redGreenBins) {
        for (const third of yellowBlueBins) {
          const bin = (first.bin * CHROMA_BIN_COUNT + second.bin) * CHROMA_BIN_COUNT + third.bin;
          histogram[bin] = (histogram[bin] ?? 0) + first.weight * second.weight * third.weight;
        }
      }
    }
  });
  return histogram.map((weight) => weight / luminance.values.length);
}

/** The square root gives the muted colors of most photos narrower bins. */
function splitChroma(chroma: number) {
  const offset = (Math.sign(chroma) * Math.sqrt(Math.abs(chroma))) / 3;
  return splitPosition((CHROMA_BIN_COUNT - 1) / 2 + offset, CHROMA_BIN_COUNT);
}

function splitPosition(position: number, binCount: number) {
  const bin = clamp(Math.floor(position), 0, binCount - 2);
  const upperWeight = clamp(position - bin, 0, 1);
  return [
    { bin, weight: 1 - upperWeight },
    { bin: bin + 1, weight: upperWeight },
  ];
}
