import { parseCoordinates } from '@domain/coordinates';
import { z } from 'zod';
import type { FileMetadata } from './FileMetadata';
import { runProgram } from './ffmpeg';
import { parseCaptureTime } from './parseCaptureTime';

const HDR_TRANSFER_FUNCTIONS = ['arib-std-b67', 'smpte2084'];
const ISO_6709_PATTERN = /^([+-][\d.]+)([+-][\d.]+)/;

const probeSchema = z.object({
  streams: z.tuple([
    z.object({
      width: z.int(),
      height: z.int(),
      nb_frames: z.coerce.number().default(Number.POSITIVE_INFINITY),
      color_transfer: z.string().default(''),
      side_data_list: z.array(z.object({ rotation: z.number().default(0) })).default([]),
    }),
  ]),
  format: z.object({
    duration: z.coerce.number(),
    tags: z.record(z.string(), z.string()).default({}),
  }),
});

export interface VideoMetadata extends FileMetadata {
  durationSec: number;
  frameDurationSec: number;
  isHdr: boolean;
}

export async function readVideoMetadata(file: string): Promise<VideoMetadata> {
  const probeOptions = '-select_streams v:0 -show_streams -show_format -of json'.split(' ');
  const output = await runProgram('ffprobe', [...probeOptions, file]);
  const { streams, format } = probeSchema.parse(JSON.parse(output.toString()));
  const [stream] = streams;
  const { tags } = format;

  const isSideways = stream.side_data_list.some(({ rotation }) => Math.abs(rotation) % 180 === 90);
  const position = tags['com.apple.quicktime.location.ISO6709'] ?? tags.location ?? '';
  const [, lat, lng] = ISO_6709_PATTERN.exec(position) ?? [];
  const location = parseCoordinates(Number(lat), Number(lng));
  const timestamp = tags['com.apple.quicktime.creationdate'] ?? tags.creation_time ?? '';

  return {
    ...parseCaptureTime(timestamp, location),
    location,
    width: isSideways ? stream.height : stream.width,
    height: isSideways ? stream.width : stream.height,
    durationSec: format.duration,
    frameDurationSec: format.duration / stream.nb_frames,
    isScreenshot: false,
    isHdr: HDR_TRANSFER_FUNCTIONS.includes(stream.color_transfer),
  };
}
