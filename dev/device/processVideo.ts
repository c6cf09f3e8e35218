import type { Crop, Size } from '@domain/crop';
import { clamp } from 'es-toolkit';
import { runProgram } from './ffmpeg';
import { readVideoMetadata, type VideoMetadata } from './readVideoMetadata';

const MAX_LONG_EDGE_PX = 1920;
const MAX_SHORT_EDGE_PX = 1080;
/** A seek past the last frame yields nothing, and the audio track may outlast the video track. */
const END_MARGIN_SEC = 0.2;

const TONE_MAPPING_FILTERS = [
  'zscale=transfer=linear:npl=203',
  'format=gbrpf32le',
  'zscale=primaries=bt709',
  'tonemap=mobius:desat=0',
  'zscale=transfer=bt709:matrix=bt709:range=limited',
  'format=yuv420p',
];
const FRAME_OPTIONS = '-frames:v 1 -pix_fmt rgb24 -c:v png -compression_level 0 -f image2pipe -';
const ENCODER_OPTIONS = [
  '-map 0:v:0 -map 0:a:0? -map_metadata -1 -map_chapters -1',
  '-c:v libx264 -preset veryfast -crf 23 -pix_fmt yuv420p -c:a aac',
  '-colorspace bt709 -color_primaries bt709 -color_trc bt709 -movflags +faststart -f mp4 -y',
].join(' ');

interface VideoRequest {
  file: string;
  signal: AbortSignal;
}

/** Scaling comes first because tone mapping is slow. H.264 needs even dimensions. */
function getScaleFilters({ width, height }: Size, { isHdr }: VideoMetadata): string[] {
  const toEven = (lengthPx: number) => Math.max(2, 2 * Math.floor(Math.round(lengthPx) / 2));
  const scale = `scale=${toEven(width)}:${toEven(height)}`;
  return isHdr ? [scale, ...TONE_MAPPING_FILTERS] : [`${scale}:out_color_matrix=bt709`];
}

function fitSize({ width, height }: Size, maxLongEdgePx: number, maxShortEdgePx: number): Size {
  const factor = Math.min(
    1,
    maxLongEdgePx / Math.max(width, height),
    maxShortEdgePx / Math.min(width, height)
  );
  return { width: width * factor, height: height * factor };
}

/** Returns the frame at `timeSec` as a PNG. */
export async function readFrame(
  request: VideoRequest & { timeSec: number; maxEdgePx: number }
): Promise<Buffer> {
  const { file, timeSec, maxEdgePx, signal } = request;
  const video = await readVideoMetadata(file);
  const lastFrameSec = video.durationSec - video.frameDurationSec - END_MARGIN_SEC;
  const seekSec = clamp(timeSec, 0, Math.max(0, lastFrameSec));
  const filters = getScaleFilters(fitSize(video, maxEdgePx, maxEdgePx), video);
  const options = ['-ss', seekSec.toFixed(3), '-i', file, '-vf', filters.join()];
  return runProgram('ffmpeg', [...options, ...FRAME_OPTIONS.split(' ')], signal);
}

/** Writes the whole video at up to 1080p, or only `excerpt` where one is given. */
export async function encodeVideo(
  request: VideoRequest & { outputFile: string },
  excerpt?: { crop: Crop; size: Size; maxDurationSec: number }
): Promise<void> {
  const { file, outputFile, signal } = request;
  const video = await readVideoMetadata(file);
  const { x, y, w, h } = excerpt?.crop ?? { x: 0, y: 0, w: 1, h: 1 };
  const size = excerpt?.size ?? fitSize(video, MAX_LONG_EDGE_PX, MAX_SHORT_EDGE_PX);
  const filters = [
    `crop=iw*${w}:ih*${h}:iw*${x}:ih*${y}`,
    ...getScaleFilters(size, video),
    'setsar=1',
  ];
  const durationOptions = excerpt ? ['-t', String(excerpt.maxDurationSec)] : [];
  const options = ['-nostdin', '-i', file, ...durationOptions, '-vf', filters.join()];
  await runProgram('ffmpeg', [...options, ...ENCODER_OPTIONS.split(' '), outputFile], signal);
}
