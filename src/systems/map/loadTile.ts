import { packLoaders } from '../../../assets/map/loaders';
import {
  getPackKey,
  getStoredZoom,
  getTileKey,
  type StoredTile,
  TILE_EXTENT,
  type TileAddress,
} from './tileFormat';
import { wrapTile } from './tileGrid';

/** Evaluates the tile's pack on first use. Open sea has no stored tile. */
export function loadTile(storedAddress: TileAddress): StoredTile {
  const address = wrapTile(storedAddress);
  return packLoaders[getPackKey(address)]?.()[getTileKey(address)] ?? {};
}

/** Returns the stored tile that contains `address`, and the square that `address` takes of it. */
export function loadTileSection({ zoom, column, row }: TileAddress) {
  const storedZoom = getStoredZoom(zoom);
  const magnification = 2 ** (zoom - storedZoom);
  const storedAddress = {
    zoom: storedZoom,
    column: Math.floor(column / magnification),
    row: Math.floor(row / magnification),
  };
  const width = TILE_EXTENT / magnification;
  return {
    tile: loadTile(storedAddress),
    left: (column - storedAddress.column * magnification) * width,
    top: (row - storedAddress.row * magnification) * width,
    width,
  };
}
