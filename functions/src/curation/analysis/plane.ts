import type { Size } from '@domain/crop';
import { range } from 'es-toolkit';

const { abs } = Math;

/** One channel of an image, row by row. */
export interface Plane extends Size {
  values: Float32Array;
}

export function createPlane(size: Size, computeValue: (x: number, y: number) => number): Plane {
  const { width, height } = size;
  const values = new Float32Array(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) values[y * width + x] = computeValue(x, y);
  }
  return { width, height, values };
}

/** Coordinates outside `plane` read its nearest edge. */
export function getValue({ width, height, values }: Plane, x: number, y: number): number {
  const column = x < 0 ? 0 : x < width ? x : width - 1;
  const row = y < 0 ? 0 : y < height ? y : height - 1;
  return values[row * width + column] ?? 0;
}

/** Resamples by area averaging. */
export function resizePlane(plane: Plane, size: Size): Plane {
  const columnRanges = splitRange(plane.width, size.width);
  const rowRanges = splitRange(plane.height, size.height);
  return createPlane(size, (x, y) => {
    const [left, right] = columnRanges[x] ?? [0, 1];
    const [top, bottom] = rowRanges[y] ?? [0, 1];
    let total = 0;
    for (let row = top; row < bottom; row++) {
      for (let column = left; column < right; column++) {
        total += plane.values[row * plane.width + column] ?? 0;
      }
    }
    return total / ((right - left) * (bottom - top));
  });
}

/** Returns `count` non-empty ranges that cover 0 to `length`. */
function splitRange(length: number, count: number): [start: number, end: number][] {
  return Array.from({ length: count }, (_, index) => {
    const start = Math.floor((index * length) / count);
    return [start, Math.max(start + 1, Math.floor(((index + 1) * length) / count))];
  });
}

/** Applies a separable box filter. */
export function blurPlane(plane: Plane, radius: number): Plane {
  const blurAlong = (source: Plane, stepX: number, stepY: number) =>
    createPlane(source, (x, y) => {
      let total = 0;
      for (let offset = -radius; offset <= radius; offset++) {
        total += getValue(source, x + offset * stepX, y + offset * stepY);
      }
      return total / (2 * radius + 1);
    });
  return blurAlong(blurAlong(plane, 1, 0), 0, 1);
}

export function getMean(values: Float32Array): number {
  return values.reduce((total, value) => total + value, 0) / values.length;
}

export function getDeviation(values: Float32Array): number {
  const mean = getMean(values);
  return Math.sqrt(getMean(values.map((value) => (value - mean) ** 2)));
}

/** `fraction` is from 0 (minimum) to 1 (maximum). Returns 0 for empty `values`. */
export function getQuantile(values: ArrayLike<number>, fraction: number): number {
  return Float32Array.from(values).sort()[Math.round(fraction * (values.length - 1))] ?? 0;
}

/** A square of a plane, by its top left pixel. */
export interface Tile {
  left: number;
  top: number;
}

/** Returns the whole tiles that lie at least `marginPx` inside the image. */
export function listTiles({ width, height }: Size, edgePx: number, marginPx: number): Tile[] {
  const listStarts = (length: number) => range(marginPx, length - marginPx - edgePx + 1, edgePx);
  return listStarts(height).flatMap((top) => listStarts(width).map((left) => ({ left, top })));
}

/** Returns the mean absolute difference between neighboring pixels in each cell of `size`. */
export function measureEdgeStrength(plane: Plane, size: Size): Plane {
  const { width, height, values } = plane;
  const differences = new Float32Array(values.length);
  for (let y = 1; y < height; y++) {
    for (let index = y * width + 1; index < (y + 1) * width; index++) {
      const value = values[index] ?? 0;
      differences[index] =
        abs(value - (values[index - 1] ?? 0)) + abs(value - (values[index - width] ?? 0));
    }
  }
  return resizePlane({ width, height, values: differences }, size);
}
