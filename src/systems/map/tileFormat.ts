// The format of assets/map, shared by its generator and its reader.

/** Tiles are stored for these zooms. Each also serves the zooms up to the next, magnified. */
export const STORED_ZOOMS = [0, 2, 4, 6];

/** The width of a stored tile in the units of its coordinates. */
export const TILE_EXTENT = 2048;

/** A pack is one file, and holds a square of this many tiles a side. */
const PACK_WIDTH_TILES = 8;

export const TOWN_SEPARATOR = ';';
export const FIELD_SEPARATOR = '|';

export interface TileAddress {
  zoom: number;
  column: number;
  row: number;
}

export type ShapeLayer = 'land' | 'lakes' | 'rivers' | 'regionBorders' | 'countryBorders';

/**
 * A shape layer is SVG path data with the commands `M`, `l` and `z`. `towns` holds the fields
 * name, x, y, label zoom, population in thousands and region code of each town.
 */
export type StoredTile = Partial<Record<ShapeLayer | 'towns', string>>;

export function getTileKey({ zoom, column, row }: TileAddress): string {
  return `${zoom}-${column}-${row}`;
}

export function getPackKey({ zoom, column, row }: TileAddress): string {
  return getTileKey({
    zoom,
    column: Math.floor(column / PACK_WIDTH_TILES),
    row: Math.floor(row / PACK_WIDTH_TILES),
  });
}

export function getStoredZoom(zoom: number): number {
  return Math.max(...STORED_ZOOMS.filter((storedZoom) => storedZoom <= zoom));
}
