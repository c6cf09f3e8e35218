import type { Point } from '@domain/crop';

/** Measurements of one upright photo or keyframe. All of it is storable in Firestore. */
export interface ImageAnalysis {
  width: number;
  height: number;
  /** From 0 to 1. Below `WEAK_QUALITY_SCORE` the image is a weak shot. */
  qualityScore: number;
  /** From 0 to 1; orders the takes of one shot. */
  sharpness: number;
  /** Mean luminance, from 0 to 1. */
  brightness: number;
  /** Deviation of luminance, from 0 to 1. A typical photo has 0.45. */
  contrast: number;
  /** From 0 (gray) to 1. A typical photo has 0.35; above 0.6 is vivid. */
  colorfulness: number;
  /** From -1 (blue) to 1 (orange). */
  warmth: number;
  /** From 0 (plain) to 1 (busy). */
  detail: number;
  /** Fraction of pixels in each named color; the values sum to 1. */
  colorFractions: Record<ColorName, number>;
  /** Saliency centroid. */
  subjectCenter: Point;
  /** Fraction of the image that the subject covers. */
  subjectArea: number;
  /** Saliency summed over each column and each row; each profile sums to 1. */
  columnSaliency: number[];
  rowSaliency: number[];
  /** True for a receipt, a printed page or a similar sheet of text. */
  isDocument: boolean;
  /** Base64 thumbnail; see `signature.ts`. */
  signature: string;
}

export type ColorName =
  | 'red'
  | 'orange'
  | 'yellow'
  | 'green'
  | 'turquoise'
  | 'blue'
  | 'purple'
  | 'pink'
  | 'brown'
  | 'white'
  | 'grey'
  | 'black';
