import type { Chapter } from '@domain/job';
import { type LocalDate, shiftDate } from '@domain/localDate';
import { endOfMonth, format, min, parseISO } from 'date-fns';
import { uniq } from 'es-toolkit';
import { detectTrips, type Trip } from './detectTrips';
import { nameTrip } from './nameTrip';
import { getMonth, type RollDay } from './RollDay';

/** Returns the trips that began before the live window, newest first. */
export function listTrips(days: RollDay[], liveWindowStart: LocalDate): Trip[] {
  return detectTrips(days)
    .filter(({ rangeStart }) => rangeStart < liveWindowStart)
    .reverse();
}

/** Naming reads the bundled towns, so call this only for a trip that is shown. */
export function buildTripChapter({ rangeStart, rangeEnd, stops, home }: Trip): Chapter {
  return { title: nameTrip(stops, home) ?? 'Far from home', rangeStart, rangeEnd };
}

/** Returns the months of `items`, newest first. A month ends where the live window starts. */
export function listMonths(items: { date: LocalDate }[], liveWindowStart: LocalDate): Chapter[] {
  const lastDate = shiftDate(liveWindowStart, -1);
  return uniq(items.filter(({ date }) => date <= lastDate).map(getMonth))
    .sort()
    .reverse()
    .map((month) => {
      const firstDay = parseISO(month);
      const lastDay = min([endOfMonth(firstDay), parseISO(lastDate)]);
      return {
        title: format(firstDay, 'MMMM yyyy'),
        rangeStart: `${month}-01`,
        rangeEnd: format(lastDay, 'yyyy-MM-dd'),
      };
    });
}
