import type { Coordinates } from '@domain/coordinates';
import { isNearHome } from '@domain/findHome';
import { compact, uniq } from 'es-toolkit';
import type { CaptionRequest } from '../Curator';
import { findTown, type Town } from './gazetteer';

/** Beyond this distance nobody would say "near". */
const MAX_NAMED_TOWN_DISTANCE_KM = 60;
/** English puts "the" before these: the Dolomites, the Lake District, the Isle of Skye. */
const DEFINITE_ARTICLE_PATTERN = /(s|Coast|District)$|^(Isle of|Grand Canyon)/;

/** Decides which town a caption may name, and which it must not. */
export async function getCaptionPlace(
  location: Coordinates | null,
  homeLocation: Coordinates | null
): Promise<Pick<CaptionRequest, 'town' | 'homeTownNames'>> {
  const town = location && (await findTown(location));
  const homeTown = homeLocation && (await findTown(homeLocation));
  const isHome = isNearHome(location, homeLocation) || town?.name === homeTown?.name;
  const homeTowns = compact([homeTown, isHome && town]);
  return {
    town: town && !isHome ? getNamedPlace(town) : null,
    homeTownNames: uniq(homeTowns.flatMap(({ name, districtName }) => [name, districtName])),
  };
}

function getNamedPlace({ name, isInside, distanceKm, landmarkName }: Town): CaptionRequest['town'] {
  if (!landmarkName) return distanceKm <= MAX_NAMED_TOWN_DISTANCE_KM ? { name, isInside } : null;
  const article = DEFINITE_ARTICLE_PATTERN.test(landmarkName) ? 'the ' : '';
  return { name: `${article}${landmarkName}`, isInside: true };
}
