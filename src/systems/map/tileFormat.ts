// The format of assets/map, shared by its generator and its reader.

/** Shapes are stored for these zooms. Each also serves the zooms up to the next, magnified. */
export const SHAPE_ZOOMS = [0, 2, 4, 6];
/** Towns have one more, so that a close view parses hundreds of them and not thousands. */
export const TOWN_ZOOMS = [...SHAPE_ZOOMS, 8];

/** The width of a stored tile in the units of its coordinates. */
export const TILE_EXTENT = 2048;

/** A pack is one file: a square of one zoom's tiles. The world is at most this many packs wide. */
const MAX_PACK_COLUMN_COUNT = 8;
const MIN_PACK_WIDTH_TILES = 8;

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
  const width = Math.max(MIN_PACK_WIDTH_TILES, 2 ** zoom / MAX_PACK_COLUMN_COUNT);
  return getTileKey({
    zoom,
    column: Math.floor(column / width),
    row: Math.floor(row / width),
  });
}

export function getStoredZoom(zoom: number, storedZooms = SHAPE_ZOOMS): number {
  return Math.max(...storedZooms.filter((storedZoom) => storedZoom <= zoom));
}
