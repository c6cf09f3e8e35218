import { applyPostChange } from '@domain/applyPostChange';
import type { Post } from '@domain/post';
import { attempt, groupBy, isEqual } from 'es-toolkit';
import type { OutboxEntry } from './OutboxEntry';

/**
 * Returns a function that applies pending entries to server posts and sorts them newest first.
 * Posts without an entry keep their identity, and so does a changed post while its content stays
 * the same, so rows skip rendering when another post changes.
 */
export function createPostProjection() {
  let previousServerPosts: Post[] = [];
  let sortedPosts: Post[] = [];
  let previousChangedPosts = new Map<string, Post>();

  return (serverPosts: Post[], entries: OutboxEntry[]): Post[] => {
    // No edit changes the order, so a keystroke needs no sort.
    if (serverPosts !== previousServerPosts) sortedPosts = sortNewestFirst(serverPosts);
    previousServerPosts = serverPosts;

    const entriesByPostId = groupBy(entries, (entry) => entry.postId);
    const changedPosts = new Map<string, Post>();
    const posts = sortedPosts.map((serverPost) => {
      const post = entriesByPostId[serverPost.id]?.reduce(applyEntry, serverPost);
      if (!post) return serverPost;
      const previousPost = previousChangedPosts.get(post.id);
      const stablePost = previousPost && isEqual(previousPost, post) ? previousPost : post;
      changedPosts.set(post.id, stablePost);
      return stablePost;
    });
    previousChangedPosts = changedPosts;
    return posts;
  };
}

/** Skips a change that does not apply: the post already has it, or the server will reject it. */
function applyEntry(post: Post, { request }: OutboxEntry): Post {
  if (request.type === 'refine') return post;
  const [, changedPost] = attempt(() => applyPostChange(post, request));
  return changedPost ?? post;
}

function sortNewestFirst(posts: Post[]): Post[] {
  return [...posts].sort((a, b) => {
    if (a.date !== b.date) return a.date < b.date ? 1 : -1;
    return getStartTime(b) - getStartTime(a) || (a.id < b.id ? -1 : 1);
  });
}

/** Includes the alternatives, so that a swap or a removal does not move the post. */
function getStartTime({ slides, alternatives }: Post): number {
  return Math.min(...[...slides, ...alternatives].map((candidate) => candidate.takenAt));
}
