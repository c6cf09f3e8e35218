/** A choice by the user that taste is learned from. `id` is the id of the change. */
export interface Decision {
  id: string;
  userId: string;
  postId: string;
  /** Null for `discard`, which concerns the whole post. */
  slideId: string | null;
  action: 'keep' | 'swap' | 'refine' | 'remove' | 'discard';
  note: string | null;
  replacementAssetId: string | null;
  createdAt: number;
}

/** Marks a change id as applied, so that a repeated request changes nothing. */
export interface AppliedChange {
  /** The reply of a refinement; null for other changes. */
  summary: string | null;
  expiresAt: number;
}
