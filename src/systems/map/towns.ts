import type { Point } from '@domain/crop';
import { memoize } from 'es-toolkit';
import { loadTile } from './loadTile';
import { type Bounds, containsPoint } from './projection';
import {
  FIELD_SEPARATOR,
  getStoredZoom,
  getTileKey,
  type TileAddress,
  TOWN_SEPARATOR,
  TOWN_ZOOMS,
} from './tileFormat';
import { getWorldPoint, listTiles } from './tileGrid';

export interface Town extends Point {
  name: string;
  /** From this zoom on, the town's label overlaps no other. */
  labelZoom: number;
  population: number;
  /** GeoNames' country and first-level division, such as `GB.SCT`. */
  regionCode: string;
}

function parseTown(record: string, address: TileAddress): Town {
  const [name = '', x, y, labelZoom, thousands, regionCode = ''] = record.split(FIELD_SEPARATOR);
  return {
    ...getWorldPoint(address, { x: Number(x), y: Number(y) }),
    name,
    labelZoom: Number(labelZoom),
    population: Number(thousands) * 1000,
    regionCode,
  };
}

const loadTowns = memoize(
  (address: TileAddress) =>
    (loadTile(address).towns?.split(TOWN_SEPARATOR) ?? []).map((record) =>
      parseTown(record, address)
    ),
  { getCacheKey: getTileKey }
);

/** Returns the towns in `bounds` that have a label at `zoom`, once for each copy of the world. */
export function listTowns(bounds: Bounds, zoom: number): Town[] {
  return listTiles(bounds, getStoredZoom(zoom, TOWN_ZOOMS)).flatMap((address) =>
    loadTowns(address).filter((town) => town.labelZoom <= zoom && containsPoint(bounds, town))
  );
}
