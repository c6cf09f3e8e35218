import type { Post, PostState } from '@domain/post';
import { formatCount } from '@/utils/formatCount';
import { formatDate, formatDay } from '@/utils/formatDate';

const STATE_LABELS: Record<PostState, string> = {
  ready: 'Ready',
  stashed: 'In Stash',
  posted: 'Posted',
  discarded: 'Discarded',
};

/** Returns the place, or the day for a post without a location. */
export function getPostTitle(post: Post): string {
  return post.placeLabel ?? formatDay(post.date);
}

export function getPostStateLabel(post: Post): string {
  return post.locked ? 'Locked' : STATE_LABELS[post.state];
}

/** Returns what a screen reader says for a card. */
export function describePost(post: Post): string {
  const type =
    post.type === 'story' ? 'Story' : `Carousel of ${formatCount(post.slides.length, 'slide')}`;
  return [type, post.placeLabel, formatDate(post.date), getPostStateLabel(post)]
    .filter(Boolean)
    .join(', ');
}
