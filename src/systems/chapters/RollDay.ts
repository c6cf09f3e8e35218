import type { Coordinates } from '@domain/coordinates';
import type { LocalDate } from '@domain/localDate';
import { groupBy, sortBy } from 'es-toolkit';
import type { LibraryAsset } from '../library/buildLibraryAssets';

/** About 5 km. */
const STOP_SIZE_DEGREES = 0.05;

/** Consecutive assets from one spot. */
export interface Stop {
  location: Coordinates;
  assetCount: number;
}

/** One local day of the camera roll. Both lists are in time order. */
export interface RollDay {
  date: LocalDate;
  assets: LibraryAsset[];
  stops: Stop[];
}

function listStops(assets: LibraryAsset[]): Stop[] {
  const stops: Stop[] = [];
  for (const { location } of assets) {
    if (!location) continue;
    const stop = stops.at(-1);
    const isSameSpot =
      stop &&
      Math.abs(stop.location.lat - location.lat) < STOP_SIZE_DEGREES &&
      Math.abs(stop.location.lng - location.lng) < STOP_SIZE_DEGREES;
    if (isSameSpot) stop.assetCount++;
    else stops.push({ location, assetCount: 1 });
  }
  return stops;
}

/** Returns the days of `assets`, oldest first. `assets` is newest first, as the library has it. */
export function groupRollDays(assets: LibraryAsset[]): RollDay[] {
  const days = Object.entries(groupBy([...assets].reverse(), ({ date }) => date)).map(
    ([date, dayAssets]) => ({ date, assets: dayAssets, stops: listStops(dayAssets) })
  );
  return sortBy(days, ['date']);
}

/** Returns `YYYY-MM`. */
export function getMonth({ date }: { date: LocalDate }): string {
  return date.slice(0, 7);
}
