import type { Coordinates } from '@domain/coordinates';
import { isNearHome } from '@domain/findHome';
import { compact, uniq } from 'es-toolkit';
import type { CaptionRequest } from '../Curator';
import { findTown } from './gazetteer';

/** Beyond this distance nobody would say "near". */
const MAX_NAMED_TOWN_DISTANCE_KM = 60;

/** Decides which town a caption may name, and which it must not. */
export async function getCaptionPlace(
  location: Coordinates | null,
  homeLocation: Coordinates | null
): Promise<Pick<CaptionRequest, 'town' | 'homeTownNames'>> {
  const town = location && (await findTown(location));
  const homeTown = homeLocation && (await findTown(homeLocation));
  const isHome = isNearHome(location, homeLocation) || town?.name === homeTown?.name;
  const homeTowns = compact([homeTown, isHome && town]);
  const canName = town && !isHome && town.distanceKm <= MAX_NAMED_TOWN_DISTANCE_KM;
  return {
    town: canName ? { name: town.name, isInside: town.isInside } : null,
    homeTownNames: uniq(homeTowns.flatMap(({ name, districtName }) => [name, districtName])),
  };
}
