import { type Aspect, EXPORT_SIZES } from '@domain/crop';
import type { Slide } from '@domain/post';
import { MediaError, type MediaErrorReason, type MediaProcessor } from '@/services/MediaProcessor';
import { runWithTimeout } from '@/services/media/runWithTimeout';

/** Instagram's limit for one video slide. */
export const MAX_VIDEO_DURATION_SEC = 60;

/** Covers the download of an original from the cloud, and its processing. */
const SLIDE_TIMEOUT_MS = { photo: 60_000, video: 300_000 };
const FILE_EXTENSIONS = { photo: 'jpg', video: 'mp4' };

interface SlideSource {
  slide: Slide;
  localId: string;
}

type ExportResult =
  | { status: 'exported'; paths: string[] }
  | { status: 'failed'; slideId: string; reason: Exclude<MediaErrorReason, 'missing'> }
  | { status: 'aborted' };

interface ExportRequest {
  mediaProcessor: MediaProcessor;
  sources: SlideSource[];
  aspect: Aspect;
  outputDirectory: string;
  signal: AbortSignal;
  /** Called before each source is processed. */
  onProgress(completedCount: number): void;
}

/**
 * Writes the crop of each source as `01.jpg`, `02.mp4` and so on, because some apps sort received
 * files by name. A source whose original is missing is omitted and leaves no gap in the numbers.
 */
export async function exportSlides(request: ExportRequest): Promise<ExportResult> {
  const paths: string[] = [];
  for (const [index, source] of request.sources.entries()) {
    request.onProgress(index);
    const baseName = String(paths.length + 1).padStart(2, '0');
    const outputPath = `${request.outputDirectory}/${baseName}.${FILE_EXTENSIONS[source.slide.kind]}`;
    const reason = await cropSource(request, source, outputPath).then(() => null, getFailureReason);
    if (request.signal.aborted) return { status: 'aborted' };
    if (reason === null) paths.push(outputPath);
    else if (reason !== 'missing') return { status: 'failed', slideId: source.slide.id, reason };
  }
  return { status: 'exported', paths };
}

function cropSource(
  { mediaProcessor, aspect, signal }: ExportRequest,
  { slide: { kind, crop }, localId }: SlideSource,
  outputPath: string
): Promise<void> {
  return runWithTimeout(signal, SLIDE_TIMEOUT_MS[kind], (timeout) => {
    const size = EXPORT_SIZES[aspect];
    const request = { localId, outputPath, crop, size, signal: timeout.signal };
    return kind === 'video'
      ? mediaProcessor.cropVideo({ ...request, maxDurationSec: MAX_VIDEO_DURATION_SEC })
      : mediaProcessor.cropPhoto(request);
  });
}

function getFailureReason(error: unknown): MediaErrorReason {
  return error instanceof MediaError ? error.reason : 'unreadable';
}
