import { decodeImage } from './decodeImage';
import { detectDocument } from './detectDocument';
import type { ImageAnalysis } from './ImageAnalysis';
import { measureColor } from './measureColor';
import { measureSaliency } from './measureSaliency';
import { measureSharpness } from './measureSharpness';
import { getMean, measureEdgeStrength } from './plane';
import { scoreQuality } from './scoreQuality';
import { encodeSignature } from './signature';

/** Mean edge strength of an image filled with foliage or gravel. */
const MAX_EDGE_STRENGTH = 40;

/** Measures one photo or keyframe. Rejects when `jpeg` is undecodable or truncated. */
export async function analyzeImage(jpeg: Buffer): Promise<ImageAnalysis> {
  const image = await decodeImage(jpeg);
  const { size, luminance, thumbnail } = image;
  const sharpnessRatio = measureSharpness(luminance);
  const edgeStrength = measureEdgeStrength(luminance, thumbnail.luminance);
  return {
    width: size.width,
    height: size.height,
    qualityScore: scoreQuality(sharpnessRatio, thumbnail.luminance),
    sharpness: Math.tanh(sharpnessRatio),
    detail: Math.min(1, getMean(edgeStrength.values) / MAX_EDGE_STRENGTH),
    ...measureColor(thumbnail),
    ...measureSaliency(thumbnail, edgeStrength),
    isDocument: detectDocument(image),
    signature: encodeSignature(thumbnail),
  };
}
