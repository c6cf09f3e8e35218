import type { Post } from '@domain/post';

/** The fields of a post that curation decides. */
export type PostDraft = Pick<
  Post,
  | 'id'
  | 'momentId'
  | 'type'
  | 'date'
  | 'placeLabel'
  | 'location'
  | 'aspect'
  | 'slides'
  | 'alternatives'
  | 'caption'
>;
