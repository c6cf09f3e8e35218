import { memo } from 'react';
import type { Bounds } from '@/systems/map/projection';
import { getTileKey, type TileAddress } from '@/systems/map/tileFormat';
import { getTileOrigin, listTiles } from '@/systems/map/tileGrid';
import { MapAnchor, type MapView } from './MapAnchor';
import { MapTile } from './MapTile';

const AnchoredTile = memo(function AnchoredTile({
  view,
  ...address
}: TileAddress & { view: MapView }) {
  return (
    <MapAnchor view={view} {...getTileOrigin(address)} nativeZoom={address.zoom}>
      <MapTile {...address} />
    </MapAnchor>
  );
});

export function TileLayer({ view, bounds, zoom }: { view: MapView; bounds: Bounds; zoom: number }) {
  return listTiles(bounds, Math.round(zoom)).map((address) => (
    <AnchoredTile key={getTileKey(address)} view={view} {...address} />
  ));
}
