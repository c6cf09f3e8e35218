import type { LocalDate } from '@domain/localDate';
import type { Post } from '@domain/post';

/** True for a stashed post, and for a ready live post that has aged out of the feed. */
export function isInStash({ state, source, date }: Post, liveWindowStart: LocalDate): boolean {
  if (state === 'stashed') return true;
  return state === 'ready' && source === 'live' && date < liveWindowStart;
}
