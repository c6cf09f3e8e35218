import { memo } from 'react';
import { View } from 'react-native';
import { type Bounds, TILE_SIZE_PX } from '@/systems/map/projection';
import { getTileKey, type TileAddress } from '@/systems/map/tileFormat';
import { getTileOrigin, listTiles } from '@/systems/map/tileGrid';
import { MapAnchor, type MapView } from './MapAnchor';
import { MapTile } from './MapTile';
import { useMapColors } from './useMapColors';

/** Continues Antarctica, over its outline, when the world is shorter than the view. */
const SOUTH_POLE_STYLE = { height: 2 * TILE_SIZE_PX, marginTop: -4 };

const AnchoredTile = memo(function AnchoredTile({
  view,
  ...address
}: TileAddress & { view: MapView }) {
  const { land } = useMapColors();
  const isLastRow = address.row === 2 ** address.zoom - 1;
  return (
    <MapAnchor view={view} {...getTileOrigin(address)} nativeZoom={address.zoom}>
      <MapTile {...address} />
      {isLastRow && <View style={{ ...SOUTH_POLE_STYLE, backgroundColor: land }} />}
    </MapAnchor>
  );
});

export function TileLayer({ view, bounds, zoom }: { view: MapView; bounds: Bounds; zoom: number }) {
  return listTiles(bounds, Math.round(zoom)).map((address) => (
    <AnchoredTile key={getTileKey(address)} view={view} {...address} />
  ));
}
