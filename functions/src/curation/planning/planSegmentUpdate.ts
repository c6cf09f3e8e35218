import type { Post } from '@domain/post';
import { partition } from 'es-toolkit';
import type { Shot } from '../Curator';

/** New shots that justify a further carousel beside one that the user has touched. */
const MIN_FURTHER_CAROUSEL_SHOT_COUNT = 3;

/** The shots of a moment, or of one part of a very large moment, with their existing posts. */
interface Segment {
  shots: Shot[];
  posts: Post[];
  /** Ids of every asset that shows the shot, including copies and weak takes. */
  getMemberIds(shot: Shot): string[];
  editedAssetIds: ReadonlySet<string>;
}

interface SegmentUpdate {
  /** The shots to make posts from. Empty if nothing is to be curated. */
  shots: Shot[];
  allowsStory: boolean;
  /** Untouched posts that stay as they are. The segment's other untouched posts are replaced. */
  retainedPosts: Post[];
}

export function isTouched(post: Post): boolean {
  return post.isTouched || post.state !== 'ready';
}

export function listOfferedAssetIds({ slides, alternatives }: Post): string[] {
  return [...slides, ...alternatives].map(({ assetId }) => assetId);
}

/** Decides what may be curated without changing or repeating anything that the user has touched. */
export function planSegmentUpdate(segment: Segment): SegmentUpdate {
  const [touchedPosts, untouchedPosts] = partition(segment.posts, isTouched);
  const availableShots = excludeShotsOf(touchedPosts, segment.shots, segment);
  if (segment.posts.length > 0 && isUpToDate(untouchedPosts, availableShots, segment)) {
    return { shots: [], allowsStory: false, retainedPosts: untouchedPosts };
  }
  if (!touchedPosts.some(({ type }) => type === 'carousel')) {
    return { shots: availableShots, allowsStory: touchedPosts.length === 0, retainedPosts: [] };
  }

  const [stories, furtherCarousels] = partition(untouchedPosts, ({ type }) => type === 'story');
  const furtherAssetIds = new Set(furtherCarousels.flatMap(listOfferedAssetIds));
  const lastOfferedTime = Math.max(
    ...touchedPosts
      .flatMap((post) => [...post.slides, ...post.alternatives])
      .map(({ takenAt }) => takenAt)
  );
  // Photos that arrive one at a time are already curated, so capture time identifies them too.
  const newShots = excludeShotsOf(stories, availableShots, segment).filter(({ takes }) =>
    takes.some(
      ({ id, isCurated, takenAt }) =>
        !isCurated || takenAt > lastOfferedTime || furtherAssetIds.has(id)
    )
  );
  const shots = newShots.length >= MIN_FURTHER_CAROUSEL_SHOT_COUNT ? newShots : [];
  return { shots, allowsStory: false, retainedPosts: stories };
}

function excludeShotsOf(posts: Post[], shots: Shot[], { getMemberIds }: Segment): Shot[] {
  const reservedIds = new Set(
    posts.flatMap((post) => [...listOfferedAssetIds(post), ...post.rejectedAssetIds])
  );
  return shots.filter((shot) => !getMemberIds(shot).some((id) => reservedIds.has(id)));
}

function isUpToDate(posts: Post[], shots: Shot[], { editedAssetIds }: Segment): boolean {
  const takes = shots.flatMap((shot) => shot.takes);
  const takeIds = new Set(takes.map(({ id }) => id));
  return (
    takes.every(({ id, isCurated }) => isCurated && !editedAssetIds.has(id)) &&
    posts.flatMap(listOfferedAssetIds).every((id) => takeIds.has(id))
  );
}
