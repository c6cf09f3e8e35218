import { createPlane, type Plane } from './plane';

const SCAN_COUNT = 3;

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
