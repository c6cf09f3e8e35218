import type { Coordinates } from '@domain/coordinates';
import { findHome, isNearHome } from '@domain/findHome';
import { compact, groupBy, mapValues, memoize, range } from 'es-toolkit';
import { getMonth, type RollDay } from './RollDay';

const WINDOW_MONTH_COUNT = 6;
/** A stay that touches fewer of a window's months is a long trip. */
const MIN_HOME_MONTH_COUNT = 4;

function getMonthNumber(month: string): number {
  return Number(month.slice(0, 4)) * 12 + Number(month.slice(5));
}

/**
 * Returns the user's homes by month. People move, so a month takes the homes of the half year
 * before it and of the half year after it. Where those are too sparse, it takes the whole roll's.
 */
export function findMonthlyHomes(days: RollDay[]): Record<string, Coordinates[]> {
  const visits = days.flatMap(({ date, stops }) =>
    stops.map(({ location }) => ({ date, location }))
  );
  const visitsByMonthNumber = groupBy(visits, (visit) => getMonthNumber(getMonth(visit)));
  const overallHome = findHome(visits);

  const findWindowHome = memoize((firstMonthNumber: number) => {
    const months = range(firstMonthNumber, firstMonthNumber + WINDOW_MONTH_COUNT).map(
      (monthNumber) => visitsByMonthNumber[monthNumber] ?? []
    );
    const home = findHome(months.flat());
    const homeMonths = months.filter((month) =>
      month.some(({ location }) => isNearHome(location, home))
    );
    return homeMonths.length >= MIN_HOME_MONTH_COUNT ? home : null;
  });

  return mapValues(groupBy(days, getMonth), (_, month) => {
    const monthNumber = getMonthNumber(month);
    const homes = compact([
      findWindowHome(monthNumber - WINDOW_MONTH_COUNT + 1),
      findWindowHome(monthNumber),
    ]);
    return homes.length > 0 ? homes : compact([overallHome]);
  });
}
