import type { Post } from '@domain/post';
import { isEqual } from 'es-toolkit';
import type { MeasuredAsset } from '../curation/MeasuredAsset';
import type { PostDraft } from '../curation/PostDraft';
import type { DayPlan } from '../curation/planDay';
import { recropAsset } from '../curation/recropAsset';
import { getSlideAssetIds, removeAlternatives } from '../posts/slideAssets';
import { shouldLockPost } from '../posts/syncStoryLocks';
import type { PostOrigin } from './documents';

interface Merge {
  /** The day's stored posts. */
  posts: Post[];
  plan: DayPlan;
  editedAssets: MeasuredAsset[];
  hasSubscription: boolean;
  now: number;
  getOrigin(draft: PostDraft): PostOrigin;
}

/**
 * Returns the posts to write. A post that the plan leaves alone changes only where it holds an
 * edited photo, or offers an alternative that has become another post's slide.
 */
export function mergePosts(merge: Merge): Post[] {
  const { posts, plan, editedAssets } = merge;
  const storedById = new Map(posts.map((post) => [post.id, post]));
  const replacedIds = new Set([...plan.removedPostIds, ...plan.posts.map(({ id }) => id)]);
  const pickedAssetIds = plan.posts.flatMap(getSlideAssetIds);

  const plannedPosts = plan.posts.map((draft) => buildPost(draft, storedById.get(draft.id), merge));
  const retainedPosts = posts
    .filter(({ id }) => !replacedIds.has(id))
    .map((post) => removeAlternatives(editedAssets.reduce(recropAsset, post), pickedAssetIds));

  return [...plannedPosts, ...retainedPosts]
    .filter((post) => !isEqual(post, storedById.get(post.id)))
    .map((post) => ({ ...post, revision: post.revision + 1 }));
}

function buildPost(draft: PostDraft, stored: Post | undefined, merge: Merge): Post {
  if (stored?.isTouched) throw new Error(`The plan overwrites touched post ${draft.id}.`);
  return {
    ...merge.getOrigin(draft),
    rejectedAssetIds: [],
    isCaptionEdited: false,
    state: 'ready',
    postedAt: null,
    isTouched: false,
    revision: 0,
    createdAt: merge.now,
    ...stored,
    ...draft,
    locked: shouldLockPost({ type: draft.type, state: 'ready' }, merge.hasSubscription),
  };
}
