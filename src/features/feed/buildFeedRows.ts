import type { LocalDate } from '@domain/localDate';
import type { Post } from '@domain/post';
import { groupBy, partition } from 'es-toolkit';

export type FeedRow = { key: string } & (
  | { type: 'day'; date: LocalDate }
  | { type: 'carousel'; post: Post }
  | { type: 'stories'; posts: Post[] }
);

/** The feed holds the live window's posts until they are posted. */
export function isInFeed(post: Post, liveWindowStart: LocalDate): boolean {
  return post.date >= liveWindowStart && post.state !== 'posted';
}

/** Each day is a title, its carousels, and one row of its stories. `posts` is newest first. */
export function buildFeedRows(posts: Post[]): FeedRow[] {
  return Object.entries(groupBy(posts, (post) => post.date)).flatMap(([date, dayPosts]) => {
    const [stories, carousels] = partition(dayPosts, (post) => post.type === 'story');
    const rows: FeedRow[] = [
      { key: `day-${date}`, type: 'day', date },
      ...carousels.map((post) => ({ key: post.id, type: 'carousel' as const, post })),
    ];
    if (stories.length > 0) rows.push({ key: `stories-${date}`, type: 'stories', posts: stories });
    return rows;
  });
}
