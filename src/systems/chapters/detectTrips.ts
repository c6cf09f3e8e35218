import type { Coordinates } from '@domain/coordinates';
import { isNearHome } from '@domain/findHome';
import { DAY_MS, type LocalDate } from '@domain/localDate';
import { findMonthlyHomes } from './findMonthlyHomes';
import { getMonth, type RollDay, type Stop } from './RollDay';

/** A trip survives two days without any asset, and a week without a located one. */
const MAX_ASSET_INTERVAL_DAYS = 3;
const MAX_LOCATED_INTERVAL_DAYS = 8;

export interface Trip {
  rangeStart: LocalDate;
  rangeEnd: LocalDate;
  /** Only those away from home. */
  stops: Stop[];
  /** Null if the roll does not show one. */
  home: Coordinates | null;
}

function countDays(from: LocalDate, to: LocalDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/**
 * Returns the runs of two or more days away from home, oldest first. A night at home ends a run:
 * a day's last stop, or its first, is there. Days without coordinates can lie inside a run.
 */
export function detectTrips(days: RollDay[]): Trip[] {
  const homesByMonth = findMonthlyHomes(days);
  const trips: Trip[] = [];
  let trip: Trip | null = null;

  for (const [dayIndex, day] of days.entries()) {
    const { date, stops } = day;
    const previousDate = days[dayIndex - 1]?.date ?? date;
    const homes = homesByMonth[getMonth(day)] ?? [];
    const awayStops = stops.filter(
      ({ location }) => !homes.some((home) => isNearHome(location, home))
    );
    const startsAtHome = stops[0] !== awayStops[0];
    const endsAtHome = stops.at(-1) !== awayStops.at(-1);
    if (
      startsAtHome ||
      countDays(previousDate, date) > MAX_ASSET_INTERVAL_DAYS ||
      (trip && countDays(trip.rangeEnd, date) > MAX_LOCATED_INTERVAL_DAYS)
    ) {
      trip = null;
    }
    if (awayStops.length === 0) continue;

    if (!trip) {
      trip = { rangeStart: date, rangeEnd: date, stops: [], home: homes[0] ?? null };
      trips.push(trip);
    }
    trip.rangeEnd = date;
    trip.stops.push(...awayStops);
    if (endsAtHome) trip = null;
  }
  return trips.filter(({ rangeStart, rangeEnd }) => rangeStart < rangeEnd);
}
