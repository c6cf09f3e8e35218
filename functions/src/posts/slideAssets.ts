import type { Post } from '@domain/post';

export function getSlideAssetIds(post: Pick<Post, 'slides'>): string[] {
  return post.slides.map(({ assetId }) => assetId);
}

/** Returns the assets of the slides and of Swap. */
export function listOfferedAssetIds({ slides, alternatives }: Post): string[] {
  return [...slides, ...alternatives].map(({ assetId }) => assetId);
}

/** An asset that is a slide of one post must not be offered by another post's Swap. */
export function removeAlternatives(post: Post, assetIds: string[]): Post {
  const alternatives = post.alternatives.filter(({ assetId }) => !assetIds.includes(assetId));
  return { ...post, alternatives };
}
