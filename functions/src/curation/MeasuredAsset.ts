import type { Asset } from '@domain/asset';
import type { ImageAnalysis } from './analysis/ImageAnalysis';

/** An asset with the measurements of its photo or keyframe. */
export interface MeasuredAsset extends Asset {
  analysis: ImageAnalysis;
}
