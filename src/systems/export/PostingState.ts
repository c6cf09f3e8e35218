import type { MediaErrorReason } from '@/services/MediaProcessor';

export interface PostingRequest {
  postId: string;
  destination: 'share-sheet' | 'photos';
  /** Slides that the user chose to leave out after they failed. */
  skippedSlideIds?: string[];
}

export type PostingFailure =
  | { reason: Exclude<MediaErrorReason, 'missing'>; slideId: string }
  | { reason: 'no-slides' | 'delivery-failed'; slideId?: undefined };

/** A finished export. It is persisted until the user answers "Did you post it?". */
export interface Delivery {
  request: PostingRequest;
  paths: string[];
  /** The number of slides that are not in `paths`. */
  omittedCount: number;
}

export type PostingState =
  | { phase: 'idle' }
  | { phase: 'exporting'; request: PostingRequest; completedCount: number; totalCount: number }
  | ({ phase: 'delivering' | 'share-cancelled' | 'confirming' } & Delivery)
  | ({ phase: 'failed'; request: PostingRequest } & PostingFailure);

export type ActivePostingState = Exclude<PostingState, { phase: 'idle' }>;
