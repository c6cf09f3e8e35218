import type { Coordinates } from '@domain/coordinates';
import { findLandmark } from '@domain/findLandmark';
import { maxBy } from 'es-toolkit';
import { MAX_ZOOM } from '../map/camera';
import { getWorldSizeKm, projectLocation } from '../map/projection';
import { listTowns, type Town } from '../map/towns';

/** The first radius that holds a town is used. */
const SEARCH_RADII_KM = [30, 120, 400];
/** Added to each distance, so that the exact center of a village does not outweigh its city. */
const DISTANCE_OFFSET_KM = 2;
const MIN_CITY_POPULATION = 100_000;
const CITY_RADIUS_KM = 15;

export interface Place {
  name: string;
  location: Coordinates;
  /** Null for a landmark that has no town within reach. */
  regionCode: string | null;
  /** True in a city or a landmark, which is known outside its region. */
  isWellKnown: boolean;
}

/** Returns the town with the most pull on `location`: its population over its squared distance. */
function findTown(location: Coordinates): (Town & { distanceKm: number }) | undefined {
  const { x, y } = projectLocation(location);
  const worldSizeKm = getWorldSizeKm(location);
  const measureDistanceKm = (town: Town) => Math.hypot(town.x - x, town.y - y) * worldSizeKm;
  const getPull = (town: Town) =>
    town.population / (measureDistanceKm(town) + DISTANCE_OFFSET_KM) ** 2;

  for (const radiusKm of SEARCH_RADII_KM) {
    const radius = radiusKm / worldSizeKm;
    const bounds = { left: x - radius, top: y - radius, right: x + radius, bottom: y + radius };
    const town = maxBy(listTowns(bounds, MAX_ZOOM), getPull);
    if (town) return { ...town, distanceKm: measureDistanceKm(town) };
  }
  return undefined;
}

/** Returns the place that a person would name for `location`, or null far from everything. */
export function findPlace(location: Coordinates): Place | null {
  const town = findTown(location);
  const landmarkName = findLandmark(location);
  const name = landmarkName ?? town?.name;
  if (!name) return null;
  const isInCity =
    town !== undefined &&
    town.population >= MIN_CITY_POPULATION &&
    town.distanceKm <= CITY_RADIUS_KM;
  return {
    name,
    location,
    regionCode: town?.regionCode ?? null,
    isWellKnown: landmarkName !== undefined || isInCity,
  };
}
