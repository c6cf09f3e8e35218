import type { Point } from '@domain/crop';
import { type Bounds, getWorldSizePx } from './projection';
import { listTowns, type Town } from './towns';

export const LABEL_HEIGHT_PX = 16;
const CHARACTER_WIDTH_PX = 6;
/** From a pin's center to beyond its badge and its caption. */
const PIN_CLEARANCE_PX = { left: 36, right: 34, top: 38, bottom: 48 };

/** Returns the towns to label in `bounds`, except those that one of `pins` would cover. */
export function listTownLabels(bounds: Bounds, zoom: number, pins: Point[]): Town[] {
  const worldSizePx = getWorldSizePx(zoom);
  const isCovered = (town: Town, pin: Point) => {
    const left = (town.x - pin.x) * worldSizePx;
    const top = (town.y - pin.y) * worldSizePx;
    return (
      left + town.name.length * CHARACTER_WIDTH_PX > -PIN_CLEARANCE_PX.left &&
      left < PIN_CLEARANCE_PX.right &&
      top > -PIN_CLEARANCE_PX.top &&
      top < PIN_CLEARANCE_PX.bottom
    );
  };
  return listTowns(bounds, zoom).filter((town) => !pins.some((pin) => isCovered(town, pin)));
}
