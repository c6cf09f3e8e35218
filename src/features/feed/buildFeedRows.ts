import type { LocalDate } from '@domain/localDate';
import type { Post } from '@domain/post';
import { groupBy, partition } from 'es-toolkit';

export type FeedRow = { key: string } & (
  | { type: 'header'; postCount: number }
  | { type: 'day'; date: LocalDate }
  | { type: 'carousel'; post: Post }
  | { type: 'stories'; posts: Post[] }
);

/** The feed holds the live window's posts until they are posted. */
export function isInFeed(post: Post, liveWindowStart: LocalDate): boolean {
  return post.date >= liveWindowStart && post.state !== 'posted';
}

/**
 * Each day is a title, its carousels, and one row of its stories. `posts` is newest first. The header
 * is a row because the list sizes its container pool from its first data, and one post is too few.
 */
export function buildFeedRows(posts: Post[]): FeedRow[] {
  const dayRows = Object.entries(groupBy(posts, (post) => post.date)).flatMap(
    ([date, dayPosts]) => {
      const [stories, carousels] = partition(dayPosts, (post) => post.type === 'story');
      const rows: FeedRow[] = [
        { key: `day-${date}`, type: 'day', date },
        ...carousels.map((post) => ({ key: post.id, type: 'carousel' as const, post })),
      ];
      if (stories.length > 0)
        rows.push({ key: `stories-${date}`, type: 'stories', posts: stories });
      return rows;
    }
  );
  return [{ key: 'header', type: 'header', postCount: posts.length }, ...dayRows];
}
