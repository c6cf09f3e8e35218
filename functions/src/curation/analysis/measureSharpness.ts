import { getQuantile, type Plane } from './plane';

const TILE_EDGE_PX = 32;
const DIRECTIONS = [
  { x: 1, y: 0 },
  { x: 0, y: 1 },
  { x: 1, y: 1 },
  { x: 1, y: -1 },
];
const COARSE_STEP = 2;
const NOISE_ENERGY = 30;
const SHARPEST_TILE_QUANTILE = 0.95;

export function measureSharpness(luminance: Plane): number {
  return Math.min(
    ...DIRECTIONS.map(({ x, y }) =>
      getQuantile(measureTiles(luminance, y * luminance.width + x), SHARPEST_TILE_QUANTILE)
    )
  );
}

function measureTiles({ width, height, values }: Plane, stride: number): number[] {
  const ratios = [];
  for (let top = COARSE_STEP; top + TILE_EDGE_PX + COARSE_STEP <= height; top += TILE_EDGE_PX) {
    for (let left = COARSE_STEP; left + TILE_EDGE_PX + COARSE_STEP <= width; left += TILE_EDGE_PX) {
      let fineEnergy = 0;
      let coarseEnergy = NOISE_ENERGY * TILE_EDGE_PX ** 2;
      for (let y = top; y < top + TILE_EDGE_PX; y++) {
        for (let index = y * width + left; index < y * width + left + TILE_EDGE_PX; index++) {
          const fine =
            (values[index - stride] ?? 0) -
            2 * (values[index] ?? 0) +
            (values[index + stride] ?? 0);
          const coarse =
            (values[index + COARSE_STEP * stride] ?? 0) -
            (values[index - COARSE_STEP * stride] ?? 0);
          fineEnergy += fine * fine;
          coarseEnergy += coarse * coarse;
        }
      }
      ratios.push(Math.min(1, Math.sqrt(fineEnergy / coarseEnergy)));
    }
  }
  return ratios;
}
