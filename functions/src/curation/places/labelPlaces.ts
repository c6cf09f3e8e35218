import { type Coordinates, getDistanceKm } from '@domain/coordinates';
import { upperFirst } from 'es-toolkit';
import { MAX_STEP_KM } from '../planning/groupMoments';
import { findTown, type Town } from './gazetteer';

const COMPASS_POINTS = 'north north-east east south-east south south-west west north-west'.split(
  ' '
);

interface Place {
  centroid: Coordinates | null;
  /** The label of the place's existing posts, which is preserved. */
  existingLabel: string | null;
}

/** Returns a label for each place of one day. Only two visits to one place share a label. */
export async function labelPlaces(places: Place[]): Promise<(string | null)[]> {
  const centroidsByLabel = new Map<string, Coordinates>();
  for (const { centroid, existingLabel } of places) {
    if (centroid && existingLabel && !centroidsByLabel.has(existingLabel)) {
      centroidsByLabel.set(existingLabel, centroid);
    }
  }

  async function assignLabel(centroid: Coordinates, existingLabel: string | null) {
    const isAvailable = (label: string) =>
      getDistanceKm(centroidsByLabel.get(label) ?? centroid, centroid) <= MAX_STEP_KM;
    if (existingLabel && isAvailable(existingLabel)) return existingLabel;
    const options = listLabels(await findTown(centroid), centroid);
    let label = options.find(isAvailable);
    for (let number = 2; !label; number++) {
      label = [`${options[0]} (${number})`].find(isAvailable);
    }
    if (!centroidsByLabel.has(label)) centroidsByLabel.set(label, centroid);
    return label;
  }

  const labels: (string | null)[] = [];
  for (const { centroid, existingLabel } of places) {
    labels.push(centroid && (await assignLabel(centroid, existingLabel)));
  }
  return labels;
}

/** Returns labels from the plainest to the most specific. */
function listLabels(town: Town, location: Coordinates): string[] {
  const { name, districtName, landmarkName, isInside } = town;
  const prefix = isInside ? '' : 'Near ';
  const direction = getCompassPoint(town.location, location);
  const distanceKm = Math.max(1, Math.round(town.distanceKm));
  return [
    ...(landmarkName ? [landmarkName] : [`${prefix}${name}`, `${prefix}${districtName}`]),
    isInside ? `${name}, ${direction} side` : `${upperFirst(direction)} of ${name}`,
    `${distanceKm} km ${direction} of ${name}`,
  ];
}

function getCompassPoint(from: Coordinates, to: Coordinates): string {
  const eastward = (to.lng - from.lng) * Math.cos((from.lat * Math.PI) / 180);
  const turns = Math.atan2(eastward, to.lat - from.lat) / (2 * Math.PI);
  return COMPASS_POINTS.at(Math.round(turns * COMPASS_POINTS.length)) ?? 'north';
}
