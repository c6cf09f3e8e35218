import type { PostChange } from '@domain/postChange';

export interface RefineRequest {
  type: 'refine';
  slideId: string;
  note: string;
}

export type PostRequest = PostChange | RefineRequest;

/** A request that the server has not confirmed. */
export interface OutboxEntry {
  /** The idempotency key. It is never reused for another request. */
  id: string;
  postId: string;
  request: PostRequest;
  /** The user's `mediaEpoch` when the entry was made. */
  mediaEpoch: number;
}
