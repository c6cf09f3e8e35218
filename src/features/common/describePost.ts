import { getDayPeriod } from '@domain/localDate';
import type { Post, PostState } from '@domain/post';
import { formatCount } from '@/utils/formatCount';
import { formatDate, formatWeekday } from '@/utils/formatDate';

const STATE_LABELS: Record<PostState, string> = {
  ready: 'Ready',
  stashed: 'In Stash',
  posted: 'Posted',
  discarded: 'Discarded',
};

/** Returns the place, or without a location a time such as `Saturday morning`. */
export function getPostTitle({ placeLabel, date, slides: [cover] }: Post): string {
  if (placeLabel) return placeLabel;
  return cover ? `${formatWeekday(date)} ${getDayPeriod(cover)}` : formatWeekday(date);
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
