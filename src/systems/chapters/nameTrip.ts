import { getDistanceKm } from '@domain/coordinates';
import { groupBy, orderBy, sumBy, uniq } from 'es-toolkit';
import { loadRegionNames } from '../../../assets/map/loaders';
import { findPlace, type Place } from './findPlace';
import type { Stop } from './RollDay';

/** The share of a trip's located assets that one name, or two, must cover. */
const SINGLE_NAME_SHARE = 0.7;
const DOUBLE_NAME_SHARE = 0.85;
/** Between places this far apart, a small town is called by its region. */
const REGIONAL_DISTANCE_KM = 500;
/** Bounds the lookups for a trip of any length. */
const MAX_SAMPLE_COUNT = 24;

interface Visit extends Place {
  assetCount: number;
}

/** Returns stops at even steps through the assets, each with the assets of its step. */
function sampleStops(stops: Stop[]): Stop[] {
  const stepSize = sumBy(stops, ({ assetCount }) => assetCount) / MAX_SAMPLE_COUNT;
  let endCount = 0;
  return stops.flatMap(({ location, assetCount }) => {
    const firstStep = Math.round(endCount / stepSize);
    endCount += assetCount;
    const stepCount = Math.round(endCount / stepSize) - firstStep;
    return stepCount > 0 ? { location, assetCount: stepCount * stepSize } : [];
  });
}

/** Merges the visits that have one name; the largest comes first. */
function rankVisits(visits: Visit[], getName: (visit: Visit) => string): Visit[] {
  const mergedVisits = Object.entries(groupBy(visits, getName)).flatMap(([name, group]) =>
    group[0] ? { ...group[0], name, assetCount: sumBy(group, ({ assetCount }) => assetCount) } : []
  );
  return orderBy(mergedVisits, ['assetCount'], ['desc']);
}

function getRegionName({ name, regionCode }: Place): string {
  return loadRegionNames()[regionCode ?? ''] ?? name;
}

function getCountryName({ name, regionCode }: Place): string {
  return loadRegionNames()[regionCode?.slice(0, 2) ?? ''] ?? name;
}

function joinNames(names: string[]): string {
  return uniq(names).join(' and ');
}

function namePair(first: Place, second: Place): string {
  const isRegional = getDistanceKm(first.location, second.location) > REGIONAL_DISTANCE_KM;
  return joinNames(
    [first, second].map((place) =>
      isRegional && !place.isWellKnown ? getRegionName(place) : place.name
    )
  );
}

/**
 * Names a trip by its main place, else by its two main places, else by its region or countries.
 * Returns null if it has no place at all, as on open sea.
 */
export function nameTrip(stops: Stop[]): string | null {
  const visits = sampleStops(stops).flatMap(({ location, assetCount }) => {
    const place = findPlace(location);
    return place ? { ...place, assetCount } : [];
  });
  const totalCount = sumBy(visits, ({ assetCount }) => assetCount);
  const getShare = (visit: Visit | undefined) => (visit?.assetCount ?? 0) / totalCount;

  const [place, secondPlace] = rankVisits(visits, ({ name }) => name);
  if (!place) return null;
  if (!secondPlace || getShare(place) >= SINGLE_NAME_SHARE) return place.name;
  if (getShare(place) + getShare(secondPlace) >= DOUBLE_NAME_SHARE) {
    return namePair(place, secondPlace);
  }

  const [region] = rankVisits(visits, getRegionName);
  if (region && getShare(region) >= DOUBLE_NAME_SHARE) return region.name;
  const countries = rankVisits(visits, getCountryName);
  const nameCount = getShare(countries[0]) >= SINGLE_NAME_SHARE ? 1 : 2;
  return joinNames(countries.slice(0, nameCount).map(({ name }) => name));
}
