import type { Point } from '@domain/crop';
import { range } from 'es-toolkit';
import type { Bounds } from './projection';
import { TILE_EXTENT, type TileAddress } from './tileFormat';

/** Returns the tiles that cover `bounds`. A column may lie in another copy of the world. */
export function listTiles({ left, top, right, bottom }: Bounds, zoom: number): TileAddress[] {
  const tileCount = 2 ** zoom;
  const columns = range(Math.floor(left * tileCount), Math.floor(right * tileCount) + 1);
  return range(Math.floor(top * tileCount), Math.floor(bottom * tileCount) + 1)
    .filter((row) => row >= 0 && row < tileCount)
    .flatMap((row) => columns.map((column) => ({ zoom, column, row })));
}

/** Returns the same tile in the copy of the world that spans longitudes -180 to 180. */
export function wrapTile({ zoom, column, row }: TileAddress): TileAddress {
  const tileCount = 2 ** zoom;
  return { zoom, column: ((column % tileCount) + tileCount) % tileCount, row };
}

/** Converts a position in the units of a stored tile to a world point. */
export function getWorldPoint({ zoom, column, row }: TileAddress, { x, y }: Point): Point {
  return { x: (column + x / TILE_EXTENT) / 2 ** zoom, y: (row + y / TILE_EXTENT) / 2 ** zoom };
}

export function getTileOrigin(address: TileAddress): Point {
  return getWorldPoint(address, { x: 0, y: 0 });
}
