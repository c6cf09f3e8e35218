import type { AssetKind } from './asset';
import type { Coordinates } from './coordinates';
import type { Aspect, Crop } from './crop';
import type { LocalDate } from './localDate';

/** An asset with everything that a screen or an export needs to use it offline. */
export interface Candidate {
  assetId: string;
  kind: AssetKind;
  takenAt: number;
  utcOffsetMinutes: number;
  location: Coordinates | null;
  /** Upright size of the measured copy. Only its ratio matches the original. */
  width: number;
  height: number;
  durationSec: number | null;
  /** Has the post's aspect. */
  crop: Crop;
  whyLine: string;
  /** Equal for retakes of one shot. */
  takeGroupId: string;
}

export interface Slide extends Candidate {
  /** Stays the same when a swap or a refinement replaces the asset. */
  id: string;
  isKept: boolean;
}

export type PostState = 'ready' | 'stashed' | 'posted' | 'discarded';

/** Document `users/{userId}/posts/{id}`. */
export interface Post {
  id: string;
  source: 'live' | 'chapter';
  /** The job that created the post. */
  jobId: string;
  momentId: string;
  type: 'carousel' | 'story';
  date: LocalDate;
  /** Null when no asset of the moment has coordinates. */
  placeLabel: string | null;
  location: Coordinates | null;
  aspect: Aspect;
  /** In display order; the first is the cover. */
  slides: Slide[];
  /** Unused assets of the same moment, best first, offered by Swap. */
  alternatives: Candidate[];
  /** Assets that the user swapped out, refined away or removed. Curation never picks them again. */
  rejectedAssetIds: string[];
  caption: string;
  isCaptionEdited: boolean;
  state: PostState;
  postedAt: number | null;
  locked: boolean;
  /** True after any change by the user. Curation never overwrites a touched post. */
  isTouched: boolean;
  /** Increases with every write. */
  revision: number;
  createdAt: number;
}

/** Document `users/{userId}/moments/{id}`. */
export interface Moment {
  id: string;
  date: LocalDate;
  placeLabel: string | null;
  centroid: Coordinates | null;
  assetIds: string[];
}
