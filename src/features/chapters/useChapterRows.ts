import type { Chapter } from '@domain/job';
import { useValue } from '@legendapp/state/react';
import { chunk, uniq } from 'es-toolkit';
import { useMemo } from 'react';
import type { Trip } from '@/systems/chapters/detectTrips';
import { listMonths, listTrips } from '@/systems/chapters/listChapters';
import { useSession } from '../common/SessionContext';
import { MONTH_COLUMN_COUNT } from './MonthRow';
import { useRollDays } from './useRollDays';

export type ChapterRow = { key: string } & (
  | { type: 'title'; title: string }
  | { type: 'trips'; trips: Trip[] }
  | { type: 'months'; months: Chapter[] }
);

const getYear = ({ rangeStart }: Chapter) => rangeStart.slice(0, 4);

function buildRows(trips: Trip[], months: Chapter[]): ChapterRow[] {
  const rows: ChapterRow[] = [];
  if (trips.length > 0) {
    rows.push({ key: 'trips-title', type: 'title', title: 'Trips' });
    rows.push({ key: 'trips', type: 'trips', trips });
  }
  for (const year of uniq(months.map(getYear))) {
    rows.push({ key: year, type: 'title', title: year });
    const yearMonths = months.filter((month) => getYear(month) === year);
    for (const [rowIndex, rowMonths] of chunk(yearMonths, MONTH_COLUMN_COUNT).entries()) {
      rows.push({ key: `${year}-${rowIndex}`, type: 'months', months: rowMonths });
    }
  }
  return rows;
}

/** Returns no rows until `isScanned`, because a partial roll would give wrong trips and prices. */
export function useChapterRows(isScanned: boolean): ChapterRow[] {
  const { curation, posts } = useSession();
  const days = useRollDays();
  const allPosts = useValue(posts.posts$);
  const liveWindowStart = useValue(curation.liveWindowStart$);
  const trips = useMemo(
    () => (isScanned ? listTrips(days, liveWindowStart) : []),
    [isScanned, days, liveWindowStart]
  );
  return useMemo(() => {
    if (!isScanned) return [];
    // A month stays listed for its posts after its photos have left the phone.
    return buildRows(trips, listMonths([...days, ...allPosts], liveWindowStart));
  }, [isScanned, trips, days, allPosts, liveWindowStart]);
}
