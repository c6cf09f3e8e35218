import type { Crop, Size } from '@domain/crop';
import type { ImageRef } from 'expo-image-manipulator';

interface VideoRequest {
  /** A camera roll `localId`. */
  sourceUri: string;
  outputUri: string;
  size: Size;
}

export interface ExportRequest extends VideoRequest {
  exportId: string;
  crop: Crop;
  maxDurationSec?: number;
}

/**
 * The native module in modules/media-encoder. Every output is upright, sRGB (SDR) and without the
 * source's metadata. `quality` is from 0 to 1.
 */
export interface MediaEncoder {
  /** Writes a JPEG. expo-image-manipulator's own encoder keeps Display P3 and HDR gain maps. */
  writeImage(image: ImageRef, outputUri: string, quality: number): Promise<void>;
  /**
   * Downloads from iCloud the full-quality, edited version that the video functions read.
   * expo-media-library downloads only the unedited version. Absent on Android.
   */
  downloadVideo?(sourceUri: string): Promise<void>;
  /** Writes a JPEG that fits in `size`. expo-video's thumbnails fail for slow motion on iOS. */
  writeVideoFrame(request: VideoRequest & { timeSec: number; quality: number }): Promise<Size>;
  /**
   * Writes `crop` as an H.264 MP4 of `size`. Rejects with the code `ERR_EXPORT_INTERRUPTED` when iOS
   * stops the export because the app is in the background.
   */
  exportVideo(request: ExportRequest): Promise<void>;
  /** Makes the running `exportVideo` call with this id reject. */
  cancelExport(exportId: string): Promise<void>;
}
