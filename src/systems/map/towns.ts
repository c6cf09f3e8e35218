import type { Point } from '@domain/crop';
import { memoize } from 'es-toolkit';
import KDBush from 'kdbush';
import { loadTile } from './loadTile';
import type { Bounds } from './projection';
import {
  FIELD_SEPARATOR,
  getStoredZoom,
  getTileKey,
  type TileAddress,
  TOWN_SEPARATOR,
} from './tileFormat';
import { getWorldPoint, listTiles, wrapTile } from './tileGrid';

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

const loadTownIndex = memoize(
  (address: TileAddress) => {
    const records = loadTile(address).towns?.split(TOWN_SEPARATOR) ?? [];
    const towns = records.map((record) => parseTown(record, address));
    const index = new KDBush(towns.length);
    for (const { x, y } of towns) index.add(x, y);
    return { towns, index: index.finish() };
  },
  { getCacheKey: getTileKey }
);

/** Returns the towns in `bounds` that have a label at `zoom`, once for each copy of the world. */
export function listTowns(bounds: Bounds, zoom: number): Town[] {
  return listTiles(bounds, getStoredZoom(zoom)).flatMap((address) => {
    const { towns, index } = loadTownIndex(wrapTile(address));
    const worldIndex = Math.floor(address.column / 2 ** address.zoom);
    return index
      .range(bounds.left - worldIndex, bounds.top, bounds.right - worldIndex, bounds.bottom)
      .flatMap((townIndex) => {
        const town = towns[townIndex];
        return town && town.labelZoom <= zoom ? { ...town, x: town.x + worldIndex } : [];
      });
  });
}
