import type { Post } from '@domain/post';
import { difference, partition } from 'es-toolkit';
import { listOfferedAssetIds } from '../../posts/slideAssets';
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
  /** The sets of shots to make posts from, each on its own. */
  selections: { shots: Shot[]; allowsStory: boolean }[];
  /** Untouched posts that stay as they are. The segment's other untouched posts are replaced. */
  retainedPosts: Post[];
}

export function isTouched(post: Post): boolean {
  return post.isTouched || post.state !== 'ready';
}

/** Decides what may be curated without changing or repeating anything that the user has touched. */
export function planSegmentUpdate(segment: Segment): SegmentUpdate {
  const [touchedPosts, untouchedPosts] = partition(segment.posts, isTouched);
  const availableShots = excludeShotsOf(touchedPosts, segment.shots, segment);
  if (segment.posts.length > 0 && isUpToDate(untouchedPosts, availableShots, segment)) {
    return { selections: [], retainedPosts: untouchedPosts };
  }
  if (!touchedPosts.some(({ type }) => type === 'carousel')) {
    const allowsStory = touchedPosts.length === 0;
    return { selections: [{ shots: availableShots, allowsStory }], retainedPosts: [] };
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

  const getStoryShots = (story: Post) =>
    difference(availableShots, excludeShotsOf([story], availableShots, segment));
  const [currentStories, staleStories] = partition(stories, (story) =>
    isUpToDate([story], getStoryShots(story), segment)
  );
  const selections = staleStories.map((story) => ({
    shots: getStoryShots(story),
    allowsStory: true,
  }));
  if (newShots.length >= MIN_FURTHER_CAROUSEL_SHOT_COUNT) {
    selections.push({ shots: newShots, allowsStory: false });
  }
  return { selections, retainedPosts: currentStories };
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
