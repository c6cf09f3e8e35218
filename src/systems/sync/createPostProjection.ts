import { applyPostChange } from '@domain/applyPostChange';
import type { Post } from '@domain/post';
import { attempt, groupBy, isEqual } from 'es-toolkit';
import type { OutboxEntry } from './OutboxEntry';

/**
 * Returns a function that applies pending entries to server posts and sorts them newest first.
 * A post whose content equals that of the previous call keeps its identity, so its rows skip
 * rendering when another post changes or when the server confirms a change.
 */
export function createPostProjection() {
  let previousPosts = new Map<string, Post>();

  return (serverPosts: Post[], entries: OutboxEntry[]): Post[] => {
    const entriesByPostId = groupBy(entries, (entry) => entry.postId);
    const posts = serverPosts.map((serverPost) => {
      const post = (entriesByPostId[serverPost.id] ?? []).reduce(applyEntry, serverPost);
      const previousPost = previousPosts.get(post.id);
      return previousPost && isEqual(previousPost, post) ? previousPost : post;
    });
    previousPosts = new Map(posts.map((post) => [post.id, post]));
    return posts.sort(compareNewestFirst);
  };
}

/** Skips a change that does not apply: the post already has it, or the server will reject it. */
function applyEntry(post: Post, { request }: OutboxEntry): Post {
  if (request.type === 'refine') return post;
  const [, changedPost] = attempt(() => applyPostChange(post, request));
  return changedPost ?? post;
}

function compareNewestFirst(a: Post, b: Post): number {
  if (a.date !== b.date) return a.date < b.date ? 1 : -1;
  return getStartTime(b) - getStartTime(a) || (a.id < b.id ? -1 : 1);
}

/** Includes the alternatives, so that no edit of a post changes its position. */
function getStartTime({ slides, alternatives }: Post): number {
  return Math.min(...[...slides, ...alternatives].map((candidate) => candidate.takenAt));
}
