import type { Plane } from './plane';

const BLOCKS_PER_SIDE = 3;
const { max, min, round, sqrt } = Math;

/** In pixels, from the first plane to the second. */
interface Shift {
  x: number;
  y: number;
}

interface Region {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Returns the shift within `radius` of `center` at which `region` of `a` best matches `b`. */
export function findBestShift(
  a: Plane,
  b: Plane,
  center: Shift,
  radius: number,
  region: Region = { left: 0, top: 0, right: a.width, bottom: a.height }
): Shift & { correlation: number } {
  let best = { x: center.x, y: center.y, correlation: 0 };
  for (let y = center.y - radius; y <= center.y + radius; y++) {
    for (let x = center.x - radius; x <= center.x + radius; x++) {
      const correlation = correlateRegion(a, b, { x, y }, region);
      if (correlation > best.correlation) best = { x, y, correlation };
    }
  }
  return best;
}

/**
 * Returns the mean correlation, from 0 to 1, of the blocks in the overlap at `shift`. Each block may
 * move one more pixel, which absorbs a slight zoom, a tilt or a subject that moved.
 */
export function correlateBlocks(a: Plane, b: Plane, shift: Shift): number {
  const getBound = (index: number, length: number, offset: number) =>
    max(0, -offset) + round((index * (length - max(offset, -offset))) / BLOCKS_PER_SIDE);
  let total = 0;
  for (let row = 0; row < BLOCKS_PER_SIDE; row++) {
    for (let column = 0; column < BLOCKS_PER_SIDE; column++) {
      total += findBestShift(a, b, shift, 1, {
        left: getBound(column, a.width, shift.x),
        right: getBound(column + 1, a.width, shift.x),
        top: getBound(row, a.height, shift.y),
        bottom: getBound(row + 1, a.height, shift.y),
      }).correlation;
    }
  }
  return total / BLOCKS_PER_SIDE ** 2;
}

function correlateRegion(a: Plane, b: Plane, shift: Shift, region: Region): number {
  const { width, height } = a;
  const left = max(region.left, -shift.x);
  const right = min(region.right, width - shift.x);
  const bottom = min(region.bottom, height - shift.y);
  const offset = shift.y * width + shift.x;
  let product = 0;
  let energyA = 0;
  let energyB = 0;
  for (let y = max(region.top, -shift.y); y < bottom; y++) {
    for (let index = y * width + left; index < y * width + right; index++) {
      const valueA = a.values[index] ?? 0;
      const valueB = b.values[index + offset] ?? 0;
      product += valueA * valueB;
      energyA += valueA * valueA;
      energyB += valueB * valueB;
    }
  }
  return product === 0 ? 0 : product / sqrt(energyA * energyB);
}
