import { memo } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import { loadTileSection } from '@/systems/map/loadTile';
import { TILE_SIZE_PX } from '@/systems/map/projection';
import type { TileAddress } from '@/systems/map/tileFormat';
import { useMapColors } from './useMapColors';

/** A tile overlaps its neighbors to the right and below, so that no seam shows between them. */
const OVERLAP_PX = 2;
const DRAWN_SIZE_PX = TILE_SIZE_PX + OVERLAP_PX;

/** The land, inland water and borders of one tile. The parent supplies the color of the sea. */
export const MapTile = memo(function MapTile(address: TileAddress) {
  const colors = useMapColors();
  const { tile, left, top, width } = loadTileSection(address);
  const unitsPerPx = width / TILE_SIZE_PX;
  const drawnWidth = DRAWN_SIZE_PX * unitsPerPx;
  return (
    <Svg
      width={DRAWN_SIZE_PX}
      height={DRAWN_SIZE_PX}
      viewBox={`${left} ${top} ${drawnWidth} ${drawnWidth}`}
    >
      <G fill="none" fillRule="evenodd" strokeLinejoin="round" strokeWidth={0.8 * unitsPerPx}>
        {tile.land && <Path d={tile.land} fill={colors.land} stroke={colors.coast} />}
        {tile.rivers && (
          <Path d={tile.rivers} stroke={colors.river} strokeWidth={1.2 * unitsPerPx} />
        )}
        {tile.lakes && <Path d={tile.lakes} fill={colors.sea} stroke={colors.river} />}
        {tile.regionBorders && (
          <Path
            d={tile.regionBorders}
            stroke={colors.regionBorder}
            strokeDasharray={[3 * unitsPerPx, 3 * unitsPerPx]}
          />
        )}
        {tile.countryBorders && <Path d={tile.countryBorders} stroke={colors.countryBorder} />}
      </G>
    </Svg>
  );
});
