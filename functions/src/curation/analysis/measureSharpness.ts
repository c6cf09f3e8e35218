import { sumBy } from 'es-toolkit';
import { listTiles, type Plane, type Tile } from './plane';

const TILE_EDGE_PX = 16;
const COARSE_STEP = 2;
/** A diagonal step is longer, which raises the ratio of the same texture by about this factor. */
const DIAGONAL_GAIN = 1.25;
const DIRECTIONS = [
  { x: 1, y: 0, gain: 1 },
  { x: 0, y: 1, gain: 1 },
  { x: 1, y: 1, gain: DIAGONAL_GAIN },
  { x: 1, y: -1, gain: DIAGONAL_GAIN },
];
/** Only the most detailed tiles are judged, so a soft background or an empty sky costs nothing. */
const DETAILED_TILE_FRACTION = 0.05;
/** Per pixel. Keeps sensor noise and JPEG artifacts on a blank image from counting as detail. */
const NOISE_ENERGY = 10;

/**
 * Returns the ratio of fine to coarse detail: about 0.2 for a blurred photo and 0.8 for a sharp one.
 * A ratio does not depend on contrast, so fog and night keep their value. The worst direction
 * decides, because motion leaves the edges along its path sharp.
 */
export function measureSharpness(luminance: Plane): number {
  const tiles = listTiles(luminance, TILE_EDGE_PX, COARSE_STEP);
  if (tiles.length === 0) return 0;

  const ratios = DIRECTIONS.map(({ x, y, gain }) => {
    const energies = tiles
      .map((tile) => measureEnergy(luminance, tile, y * luminance.width + x))
      .sort((a, b) => b.fine - a.fine)
      .slice(0, Math.ceil(tiles.length * DETAILED_TILE_FRACTION));
    const fineEnergy = sumBy(energies, ({ fine }) => fine);
    const coarseEnergy = sumBy(energies, ({ coarse }) => coarse + NOISE_ENERGY * TILE_EDGE_PX ** 2);
    return Math.sqrt(fineEnergy / coarseEnergy) / gain;
  });
  return Math.min(...ratios);
}

/** `stride` is the index distance between neighbors in the measured direction. */
function measureEnergy({ width, values }: Plane, { left, top }: Tile, stride: number) {
  const coarseStride = COARSE_STEP * stride;
  let fine = 0;
  let coarse = 0;
  for (let y = top; y < top + TILE_EDGE_PX; y++) {
    const start = y * width + left;
    for (let index = start; index < start + TILE_EDGE_PX; index++) {
      const curvature =
        (values[index - stride] ?? 0) - 2 * (values[index] ?? 0) + (values[index + stride] ?? 0);
      const slope = (values[index + coarseStride] ?? 0) - (values[index - coarseStride] ?? 0);
      fine += curvature * curvature;
      coarse += slope * slope;
    }
  }
  return { fine, coarse };
}
