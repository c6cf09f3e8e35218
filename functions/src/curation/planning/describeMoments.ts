import type { LocalDate } from '@domain/localDate';
import type { Moment, Post } from '@domain/post';
import type { MeasuredAsset } from '../MeasuredAsset';
import { labelPlaces } from '../places/labelPlaces';
import { createId } from './createId';
import { getCentroid } from './groupMoments';

/** Gives each group an id and a label, preserving those of its existing posts. */
export async function describeMoments(
  date: LocalDate,
  groups: MeasuredAsset[][],
  existingPosts: Post[]
): Promise<Moment[]> {
  const postsByCoverId = new Map(existingPosts.map((post) => [post.slides[0]?.assetId, post]));
  const usedIds = new Set(existingPosts.map(({ momentId }) => momentId));
  const unclaimedIds = new Set(usedIds);
  const places = groups.map((assets) => {
    const assetIds = assets.map(({ id }) => id);
    const [post] = assetIds.flatMap((id) => postsByCoverId.get(id) ?? []);
    const id =
      post && unclaimedIds.delete(post.momentId)
        ? post.momentId
        : createId(date, assetIds[0] ?? date, usedIds);
    return { id, assetIds, centroid: getCentroid(assets), existingLabel: post?.placeLabel ?? null };
  });
  const labels = await labelPlaces(places);
  return places.map(({ id, assetIds, centroid }, index) => ({
    id,
    date,
    placeLabel: labels[index] ?? null,
    centroid,
    assetIds,
  }));
}
