import { decodeImage } from './decodeImage';
import { detectDocument } from './detectDocument';
import type { ImageAnalysis } from './ImageAnalysis';
import { measureColor } from './measureColor';
import { measureSaliency } from './measureSaliency';
import { measureSharpness } from './measureSharpness';
import { getQuantile } from './plane';
import { encodeSignature } from './signature';

/** Measures one photo or keyframe. Rejects when `jpeg` is undecodable or truncated. */
export async function analyzeImage(jpeg: Buffer): Promise<ImageAnalysis> {
  const { size, luminance, thumbnail } = await decodeImage(jpeg);
  const sharpness = measureSharpness(luminance);
  const color = measureColor(thumbnail);
  const exposure = getQuantile(thumbnail.luminance.values, 0.995) / 160;
  return {
    ...size,
    ...color,
    ...measureSaliency(thumbnail),
    qualityScore: Math.min(Math.sqrt(sharpness) * 0.8, exposure),
    sharpness,
    detail: color.contrast,
    isDocument: detectDocument(luminance),
    signature: encodeSignature(thumbnail),
  };
}
