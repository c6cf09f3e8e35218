import { sum } from 'es-toolkit';
import type { Thumbnail } from './decodeImage';
import { createPlane, getMean, getValue, type Plane, resizePlane } from './plane';

const PROFILE_LENGTH = 32;
const SCAN_COUNT = 3;
const CENTER_PRIOR_SIGMA = 0.3;

export function measureSaliency(thumbnail: Thumbnail) {
  const saliency = createSaliencyMap(thumbnail);
  const columnSaliency = normalizeProfile(
    resizePlane(saliency, { width: PROFILE_LENGTH, height: 1 })
  );
  const rowSaliency = normalizeProfile(resizePlane(saliency, { width: 1, height: PROFILE_LENGTH }));
  const threshold = 1.5 * getMean(saliency.values);
  return {
    columnSaliency,
    rowSaliency,
    subjectCenter: { x: getCentroid(columnSaliency), y: getCentroid(rowSaliency) },
    subjectArea:
      saliency.values.filter((value) => value > threshold).length / saliency.values.length,
  };
}

function createSaliencyMap({ luminance, redGreen, yellowBlue }: Thumbnail): Plane {
  const distances = [luminance, redGreen, yellowBlue].map(measureBarrierDistance);
  return createPlane(luminance, (x, y) => {
    const distance = sum(distances.map((plane) => getValue(plane, x, y)));
    const radius = Math.hypot(
      (x + 0.5) / luminance.width - 0.5,
      (y + 0.5) / luminance.height - 0.5
    );
    return (1 + distance ** 2) * Math.exp(-(radius ** 2) / (2 * CENTER_PRIOR_SIGMA ** 2));
  });
}

/**
 * Minimum barrier distance by raster scans: for each pixel, the smallest range of values on any
 * path to the border. Background connects to the border through similar values; a subject does not.
 */
export function measureBarrierDistance(plane: Plane): Plane {
  const { width, height, values } = plane;
  const isBorder = (x: number, y: number) =>
    x === 0 || y === 0 || x === width - 1 || y === height - 1;
  const distances = createPlane(plane, (x, y) => (isBorder(x, y) ? 0 : Infinity)).values;
  const pathMaxima = values.slice();
  const pathMinima = values.slice();
  const { min, max } = Math;

  function extendPath(index: number, neighborIndex: number) {
    const value = values[index] ?? 0;
    const maximum = max(pathMaxima[neighborIndex] ?? value, value);
    const minimum = min(pathMinima[neighborIndex] ?? value, value);
    if (maximum - minimum >= (distances[index] ?? 0)) return;
    distances[index] = maximum - minimum;
    pathMaxima[index] = maximum;
    pathMinima[index] = minimum;
  }

  for (let scanIndex = 0; scanIndex < SCAN_COUNT; scanIndex++) {
    const step = scanIndex % 2 === 0 ? 1 : -1;
    for (let offset = width; offset < values.length - width; offset++) {
      const index = step === 1 ? offset : values.length - 1 - offset;
      extendPath(index, index - step);
      extendPath(index, index - step * width);
    }
  }
  return { width, height, values: distances };
}

function normalizeProfile({ values }: Plane): number[] {
  const profile = Array.from(values);
  const total = sum(profile);
  return profile.map((value) => value / total);
}

function getCentroid(profile: number[]): number {
  return sum(profile.map((weight, index) => (weight * (index + 0.5)) / profile.length));
}
