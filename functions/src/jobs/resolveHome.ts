import type { AssetMetadata } from '@domain/asset';
import type { Coordinates } from '@domain/coordinates';
import { findHome } from '@domain/findHome';
import { getLocalDate } from '@domain/localDate';
import { readFields } from '../queries';
import type { UserReferences } from '../references';

const SAMPLE_MOMENT_COUNT = 200;

/** Returns the stored home, else an estimate from `assets` and the user's recent moments. */
export async function resolveHome(
  { home, moments }: UserReferences,
  assets: AssetMetadata[]
): Promise<Coordinates | null> {
  const storedLocation = (await home.get()).data()?.location;
  if (storedLocation) return storedLocation;

  const query = moments.orderBy('date', 'desc').limit(SAMPLE_MOMENT_COUNT);
  const recentMoments = await readFields(query, ['date', 'centroid']);
  return findHome([
    ...recentMoments.map(({ date, centroid }) => ({ date, location: centroid })),
    ...assets.map((asset) => ({ date: getLocalDate(asset), location: asset.location })),
  ]);
}
