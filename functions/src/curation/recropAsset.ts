import type { Candidate, Post } from '@domain/post';
import { listOfferedAssetIds } from '../posts/slideAssets';
import { chooseCrop } from './analysis/chooseCrop';
import type { MeasuredAsset } from './MeasuredAsset';

/** Updates the size and crop of an edited photo. Returns `post` itself if it lacks the asset. */
export function recropAsset(post: Post, { id, analysis }: MeasuredAsset): Post {
  if (!listOfferedAssetIds(post).includes(id)) return post;
  const { width, height } = analysis;
  const crop = chooseCrop(analysis, post.aspect);
  const recrop = <T extends Candidate>(candidate: T): T =>
    candidate.assetId === id ? { ...candidate, width, height, crop } : candidate;
  return { ...post, slides: post.slides.map(recrop), alternatives: post.alternatives.map(recrop) };
}
