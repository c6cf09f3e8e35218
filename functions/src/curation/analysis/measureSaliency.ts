import type { Size } from '@domain/crop';
import { sum } from 'es-toolkit';
import type { Thumbnail } from './decodeImage';
import { measureBarrierDistance } from './measureBarrierDistance';
import { blurPlane, createPlane, getMean, getValue, type Plane, resizePlane } from './plane';

const PROFILE_LENGTH = 32;
/** Standard deviations of the two center priors, as fractions of the image. */
const POSITION_PRIOR_SIGMA = 0.6;
const COLOR_PRIOR_SIGMA = 0.25;
const LUMINANCE_BIN_WIDTH = 43;
const CHROMA_BIN_WIDTH = 16;
/** Added to a color's pixel count, so that a few stray pixels do not count as a subject. */
const COLOR_PSEUDOCOUNT = 3;

/** Locates the subject. `edgeStrength` has the size of `thumbnail`. */
export function measureSaliency(thumbnail: Thumbnail, edgeStrength: Plane) {
  const saliency = createSaliencyMap(thumbnail, edgeStrength);
  const columnSaliency = normalizeProfile(
    resizePlane(saliency, { width: PROFILE_LENGTH, height: 1 })
  );
  const rowSaliency = normalizeProfile(resizePlane(saliency, { width: 1, height: PROFILE_LENGTH }));
  const meanSaliency = getMean(saliency.values);
  return {
    columnSaliency,
    rowSaliency,
    subjectCenter: { x: getCentroid(columnSaliency), y: getCentroid(rowSaliency) },
    subjectArea: getMean(saliency.values.map((value) => (value > meanSaliency ? 1 : 0))),
  };
}

/** A subject is cut off from the border, has colors of its own, and is in focus. */
function createSaliencyMap(thumbnail: Thumbnail, edgeStrength: Plane): Plane {
  const luminanceBarrier = measureBarrierDistance(thumbnail.luminance);
  const redGreenBarrier = measureBarrierDistance(thumbnail.redGreen);
  const yellowBlueBarrier = measureBarrierDistance(thumbnail.yellowBlue);
  const colorCentrality = measureColorCentrality(thumbnail);
  const focus = blurPlane(edgeStrength, 2);
  const positionPrior = createCenterPrior(edgeStrength, POSITION_PRIOR_SIGMA);
  return createPlane(edgeStrength, (x, y) => {
    const chromaBarrier = getValue(redGreenBarrier, x, y) + getValue(yellowBlueBarrier, x, y);
    const barrier = getValue(luminanceBarrier, x, y) + 2 * chromaBarrier;
    // The added ones keep the map positive, so a blank image has a centered subject.
    return (
      (1 + barrier) *
      (1 + getValue(focus, x, y)) ** 0.5 *
      getValue(colorCentrality, x, y) ** 2 *
      getValue(positionPrior, x, y)
    );
  });
}

/** For each pixel, how central the pixels of its color are on average. */
function measureColorCentrality({ luminance, redGreen, yellowBlue }: Thumbnail): Plane {
  const prior = createCenterPrior(luminance, COLOR_PRIOR_SIGMA);
  const bins = new Map<number, { weight: number; pixelCount: number }>();
  const { floor, round } = Math;
  const pixelBins = Array.from(luminance.values, (value, index) => {
    const key =
      floor(value / LUMINANCE_BIN_WIDTH) * 10_000 +
      round((redGreen.values[index] ?? 0) / CHROMA_BIN_WIDTH) * 100 +
      round((yellowBlue.values[index] ?? 0) / CHROMA_BIN_WIDTH);
    const bin = bins.get(key) ?? { weight: 0, pixelCount: COLOR_PSEUDOCOUNT };
    bin.weight += prior.values[index] ?? 0;
    bin.pixelCount++;
    bins.set(key, bin);
    return bin;
  });
  return {
    ...luminance,
    values: new Float32Array(pixelBins.map((bin) => bin.weight / bin.pixelCount)),
  };
}

function createCenterPrior(size: Size, sigma: number): Plane {
  const { exp } = Math;
  return createPlane(size, (x, y) => {
    const squaredRadius =
      ((x + 0.5) / size.width - 0.5) ** 2 + ((y + 0.5) / size.height - 0.5) ** 2;
    return exp(-squaredRadius / (2 * sigma ** 2));
  });
}

function normalizeProfile({ values }: Plane): number[] {
  const profile = Array.from(values);
  const total = sum(profile);
  return profile.map((value) => value / total);
}

function getCentroid(profile: number[]): number {
  return sum(profile.map((weight, index) => (weight * (index + 0.5)) / profile.length));
}
