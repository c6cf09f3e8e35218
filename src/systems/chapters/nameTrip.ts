import { type Coordinates, getDistanceKm } from '@domain/coordinates';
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

function joinFirstNames(places: { name: string }[]): string {
  return uniq(places.slice(0, 2).map(({ name }) => name)).join(' and ');
}

function namePair(first: Place, second: Place): string {
  const isRegional = getDistanceKm(first.location, second.location) > REGIONAL_DISTANCE_KM;
  return joinFirstNames(
    [first, second].map((place) =>
      isRegional && !place.isWellKnown ? { name: getRegionName(place) } : place
    )
  );
}

/**
 * Names a trip by its main place, else by its two main places, else by its region or countries.
 * The country of `home` is never a name. Returns null for a trip far from every town.
 */
export function nameTrip(stops: Stop[], home: Coordinates | null): string | null {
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

  const regions = rankVisits(visits, getRegionName);
  if (regions[0] && getShare(regions[0]) >= DOUBLE_NAME_SHARE) return regions[0].name;

  const countries = rankVisits(visits, getCountryName);
  const [country] = countries;
  if (!country || getShare(country) < SINGLE_NAME_SHARE) return joinFirstNames(countries);
  const homePlace = home && findPlace(home);
  const isDomestic = homePlace !== null && getCountryName(homePlace) === country.name;
  return isDomestic ? joinFirstNames(regions) : country.name;
}
