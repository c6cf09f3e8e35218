import { groupBy, maxBy, uniq } from 'es-toolkit';
import { type Coordinates, getDistanceKm } from './coordinates';
import { DAY_MS, type LocalDate } from './localDate';

const HOME_RADIUS_KM = 30;
/** About 11 km of latitude. */
const CELL_SIZE_DEGREES = 0.1;
const MIN_HOME_SPAN_DAYS = 7;

interface Visit {
  date: LocalDate;
  location: Coordinates | null;
}

export function isNearHome(location: Coordinates | null, home: Coordinates | null): boolean {
  return location !== null && home !== null && getDistanceKm(location, home) <= HOME_RADIUS_KM;
}

/**
 * Returns a point in the area that was visited in the most distinct weeks, or null if no area's
 * visits span a week. Weeks count before days, so that one long trip does not outweigh home.
 */
export function findHome(visits: Visit[]): Coordinates | null {
  const locatedVisits = visits.flatMap(({ date, location }) =>
    location ? [{ location, dayNumber: Date.parse(date) / DAY_MS }] : []
  );
  const cells = Object.values(groupBy(locatedVisits, ({ location }) => getCellKey(location)));
  const candidates = cells.flatMap((cell) => {
    const dayNumbers = uniq(cell.map(({ dayNumber }) => dayNumber));
    const spanDays = Math.max(...dayNumbers) - Math.min(...dayNumbers);
    if (!cell[0] || spanDays < MIN_HOME_SPAN_DAYS) {
      return [];
    }
    const weekCount = uniq(dayNumbers.map((dayNumber) => Math.floor(dayNumber / 7))).length;
    const tieBreaker = dayNumbers.length / (dayNumbers.length + 1);
    return [{ location: cell[0].location, rank: weekCount + tieBreaker }];
  });
  return maxBy(candidates, ({ rank }) => rank)?.location ?? null;
}

function getCellKey({ lat, lng }: Coordinates): string {
  return `${Math.round(lat / CELL_SIZE_DEGREES)},${Math.round(lng / CELL_SIZE_DEGREES)}`;
}
