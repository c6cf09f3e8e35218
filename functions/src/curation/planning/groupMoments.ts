import type { AssetMetadata } from '@domain/asset';
import { type Coordinates, getDistanceKm } from '@domain/coordinates';
import { HOUR_MS } from '@domain/localDate';
import { compact, minBy, partition, sortBy, sumBy } from 'es-toolkit';

export const MAX_STEP_KM = 2;
const MAX_GAP_MS = 3 * HOUR_MS;

type Groupable = Pick<AssetMetadata, 'id' | 'takenAt' | 'location'>;

/** Groups one day's assets into moments. Moments and their assets are in time order. */
export function groupMoments<T extends Groupable>(assets: T[]): T[][] {
  const runs = splitBetween(
    sortByTime(assets),
    (previous, next) => next.takenAt - previous.takenAt > MAX_GAP_MS
  );
  const hasAnyLocation = assets.some(({ location }) => location);
  const [isolatedRuns, otherRuns] = partition(
    runs,
    (run) => hasAnyLocation && run.length === 1 && !run[0]?.location
  );
  return joinNearestGroups(otherRuns.flatMap(splitByDistance), isolatedRuns.flat());
}

/** Returns the mean position. Longitudes are averaged as angles, to work across 180°. */
export function getCentroid(assets: Groupable[]): Coordinates | null {
  const locations = compact(assets.map(({ location }) => location));
  if (locations.length === 0) return null;
  const radiansPerDegree = Math.PI / 180;
  const sineSum = sumBy(locations, ({ lng }) => Math.sin(lng * radiansPerDegree));
  const cosineSum = sumBy(locations, ({ lng }) => Math.cos(lng * radiansPerDegree));
  return {
    lat: sumBy(locations, ({ lat }) => lat) / locations.length,
    lng: Math.atan2(sineSum, cosineSum) / radiansPerDegree,
  };
}

function splitByDistance<T extends Groupable>(run: T[]): T[][] {
  const [located, unlocated] = partition(run, ({ location }) => location !== null);
  if (located.length === 0) return [run];
  const groups = splitBetween(
    located,
    ({ location: from }, { location: to }) =>
      !!from && !!to && getDistanceKm(from, to) > MAX_STEP_KM
  );
  return joinNearestGroups(groups, unlocated);
}

/** Each group must be in time order. */
function joinNearestGroups<T extends Groupable>(groups: T[][], assets: T[]): T[][] {
  const spans = groups.map((group) => ({
    start: group[0]?.takenAt ?? 0,
    end: group.at(-1)?.takenAt ?? 0,
    members: [...group],
  }));
  for (const asset of assets) {
    const { takenAt } = asset;
    const nearest = minBy(spans, ({ start, end }) => Math.max(start - takenAt, takenAt - end, 0));
    nearest?.members.push(asset);
  }
  return spans.map(({ members }) => sortByTime(members));
}

function splitBetween<T>(items: T[], isBoundary: (previous: T, next: T) => boolean): T[][] {
  const groups: T[][] = [];
  for (const item of items) {
    const group = groups.at(-1);
    const previous = group?.at(-1);
    if (group && previous && !isBoundary(previous, item)) group.push(item);
    else groups.push([item]);
  }
  return groups;
}

function sortByTime<T extends Groupable>(assets: T[]): T[] {
  return sortBy(assets, ['takenAt', 'id']);
}
