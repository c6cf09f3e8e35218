import { MAX_COPY_EDGE_PX } from '@domain/limits';
import { UploadError } from '@domain/uploadError';
import sharp from 'sharp';
import { analyzeImage } from '../curation/analysis/analyzeImage';
import type { ImageAnalysis } from '../curation/analysis/ImageAnalysis';
import { hasJpegSignature, stripJpegMetadata } from './stripJpegMetadata';

/** Returns the copy to store, which is upright and has no metadata, with its measurements. */
export async function inspectImage(
  body: Buffer
): Promise<{ jpeg: Buffer; analysis: ImageAnalysis }> {
  if (!hasJpegSignature(body)) throw new UploadError('unsupported-type', 'The body is not a JPEG.');

  try {
    // Reads the header only, so a decompression bomb is refused before any pixel is allocated.
    const { width, height, orientation } = await sharp(body, {
      limitInputPixels: false,
    }).metadata();
    if (Math.max(width, height) > MAX_COPY_EDGE_PX) {
      throw new UploadError(
        'too-large',
        `The image is ${width}x${height} pixels; the limit is ${MAX_COPY_EDGE_PX} on each edge.`
      );
    }
    const isUpright = (orientation ?? 1) === 1;
    const jpeg = isUpright ? stripJpegMetadata(body) : await sharp(body).autoOrient().toBuffer();
    return { jpeg, analysis: await analyzeImage(jpeg) };
  } catch (error) {
    if (error instanceof UploadError) throw error;
    throw new UploadError('invalid-image', 'The JPEG is truncated or cannot be decoded.');
  }
}
