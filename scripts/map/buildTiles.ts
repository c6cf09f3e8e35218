import { groupBy } from 'es-toolkit';
import type { Geometry } from 'geojson';
import GeoJSONVT, { type LegacyFeature } from 'geojson-vt';
import { MAX_ZOOM } from '@/systems/map/camera';
import {
  FIELD_SEPARATOR,
  getStoredZoom,
  getTileKey,
  SHAPE_ZOOMS,
  type ShapeLayer,
  type StoredTile,
  TILE_EXTENT,
  type TileAddress,
  TOWN_SEPARATOR,
  TOWN_ZOOMS,
} from '@/systems/map/tileFormat';
import { listTiles } from '@/systems/map/tileGrid';
import type { Town } from '@/systems/map/towns';

const WORLD_BOUNDS = { left: 0, top: 0, right: 1 - Number.EPSILON, bottom: 1 };
/** In tile units; an eighth of a pixel each. It keeps clipped edges out of the drawn area. */
const BUFFER_UNITS = 32;
const OVERVIEW_TOLERANCE_UNITS = 2.5;

/** `finestTolerance` simplifies the last stored zoom, in tile units of about 300 m. */
const LAYER_OPTIONS: Record<ShapeLayer, { minZoom: number; finestTolerance: number }> = {
  land: { minZoom: 0, finestTolerance: 0.7 },
  countryBorders: { minZoom: 0, finestTolerance: 0.7 },
  lakes: { minZoom: 2, finestTolerance: 0.7 },
  rivers: { minZoom: 4, finestTolerance: 1 },
  // Above the source's grid size, which would otherwise show as steps in a straight border.
  regionBorders: { minZoom: 2, finestTolerance: 10 },
};

function encodePath(features: LegacyFeature[]): string {
  return features
    .flatMap((feature) => {
      if (feature.type === 1) return [];
      return feature.geometry.map((line) => {
        const [start, ...steps] = line
          .map(([x, y], index) => {
            const [previousX, previousY] = line[index - 1] ?? [0, 0];
            return `${x - previousX} ${y - previousY}`;
          })
          .filter((step, index) => index === 0 || step !== '0 0');
        if (steps.length === 0) return '';
        return `M${start}l${steps.join(' ')}${feature.type === 3 ? 'z' : ''}`;
      });
    })
    .join('')
    .replaceAll(' -', '-');
}

function encodeTown(town: Town, { zoom, column, row }: TileAddress): string {
  return [
    town.name,
    Math.floor((town.x * 2 ** zoom - column) * TILE_EXTENT),
    Math.floor((town.y * 2 ** zoom - row) * TILE_EXTENT),
    town.labelZoom,
    Math.max(1, Math.round(town.population / 1000)),
    town.regionCode,
  ].join(FIELD_SEPARATOR);
}

function buildZoomTiles(zoom: number, shapes: Record<ShapeLayer, Geometry>, towns: Town[]) {
  const isFinest = zoom === getStoredZoom(MAX_ZOOM);
  const slicers = Object.entries(LAYER_OPTIONS)
    .filter(([, { minZoom }]) => zoom >= minZoom && SHAPE_ZOOMS.includes(zoom))
    .map(([layer, { finestTolerance }]) => ({
      layer: layer as ShapeLayer,
      slicer: new GeoJSONVT(shapes[layer as ShapeLayer], {
        extent: TILE_EXTENT,
        buffer: BUFFER_UNITS,
        tolerance: isFinest ? finestTolerance : OVERVIEW_TOLERANCE_UNITS,
      }),
    }));
  const townsByTile = groupBy(
    towns.filter(({ labelZoom }) => getStoredZoom(labelZoom, TOWN_ZOOMS) <= zoom),
    ({ x, y }) =>
      getTileKey({ zoom, column: Math.floor(x * 2 ** zoom), row: Math.floor(y * 2 ** zoom) })
  );

  return listTiles(WORLD_BOUNDS, zoom).flatMap((address) => {
    const tile: StoredTile = {};
    for (const { layer, slicer } of slicers) {
      const path = encodePath(slicer.getTile(zoom, address.column, address.row)?.features ?? []);
      if (path) tile[layer] = path;
    }
    const records = townsByTile[getTileKey(address)]?.map((town) => encodeTown(town, address));
    if (records) tile.towns = records.join(TOWN_SEPARATOR);
    return Object.keys(tile).length > 0 ? { address, tile } : [];
  });
}

/** Returns the tiles of every stored zoom, except those of open sea. */
export function buildTiles(shapes: Record<ShapeLayer, Geometry>, towns: Town[]) {
  return TOWN_ZOOMS.flatMap((zoom) => buildZoomTiles(zoom, shapes, towns));
}
