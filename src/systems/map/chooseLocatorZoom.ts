import type { Point, Size } from '@domain/crop';
import { range, sumBy, windowed } from 'es-toolkit';
import { getVisibleBounds, MIN_ZOOM } from './camera';
import { loadTile } from './loadTile';
import { containsPoint, getWorldSizePx } from './projection';
import { getStoredZoom, type ShapeLayer, TILE_EXTENT } from './tileFormat';
import { getWorldPoint, listTiles } from './tileGrid';

const MAX_LOCATOR_ZOOM = 5;
const SAMPLE_SPACING_PX = 4;
const TILE_BOUNDS = { left: 0, top: 0, right: TILE_EXTENT, bottom: TILE_EXTENT };

/** A coast is recognized more easily than a border of the same length. */
const LAYER_WEIGHTS: [ShapeLayer, number][] = [
  ['land', 1],
  ['countryBorders', 0.7],
  ['regionBorders', 0.3],
];

function parseLines(path: string): Point[][] {
  return path.split('M').map((line) => {
    const numbers = line.match(/-?\d+/g)?.map(Number) ?? [];
    let position = { x: 0, y: 0 };
    return windowed(numbers, 2, 2).map(([deltaX = 0, deltaY = 0]) => {
      position = { x: position.x + deltaX, y: position.y + deltaY };
      return position;
    });
  });
}

/** Returns the weighted length in pixels of the coasts and borders in the view. */
export function measureOutlineLength(center: Point, zoom: number, size: Size): number {
  const bounds = getVisibleBounds({ ...center, zoom }, size);
  const storedZoom = getStoredZoom(zoom);
  const unitPx = getWorldSizePx(zoom - storedZoom) / TILE_EXTENT;

  return sumBy(listTiles(bounds, storedZoom), (address) => {
    // Outside its tile, the outline of the land is the edge that it was clipped along.
    const isVisible = (point: Point) =>
      containsPoint(TILE_BOUNDS, point) && containsPoint(bounds, getWorldPoint(address, point));

    function measureSegment(start: Point, end: Point) {
      const lengthPx = Math.hypot(end.x - start.x, end.y - start.y) * unitPx;
      const sampleCount = Math.ceil(lengthPx / SAMPLE_SPACING_PX);
      let visibleLengthPx = 0;
      for (let index = 0.5; index < sampleCount; index++) {
        const x = start.x + ((end.x - start.x) * index) / sampleCount;
        const y = start.y + ((end.y - start.y) * index) / sampleCount;
        if (isVisible({ x, y })) visibleLengthPx += lengthPx / sampleCount;
      }
      return visibleLengthPx;
    }

    const measureLine = (line: Point[]) =>
      sumBy(line, (point, index) => measureSegment(line[index - 1] ?? point, point));
    const tile = loadTile(address);
    return sumBy(
      LAYER_WEIGHTS,
      ([layer, weight]) => weight * sumBy(parseLines(tile[layer] ?? ''), measureLine)
    );
  });
}

/** Returns the closest zoom at which the view's coasts and borders are as long as it is wide. */
export function chooseLocatorZoom(center: Point, size: Size): number {
  const hasOutline = (zoom: number) => measureOutlineLength(center, zoom, size) >= size.width;
  return range(MAX_LOCATOR_ZOOM, MIN_ZOOM, -1).find(hasOutline) ?? MIN_ZOOM;
}
