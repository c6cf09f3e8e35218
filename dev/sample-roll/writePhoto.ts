import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import type { Coordinates } from '@domain/coordinates';
import { type CaptureTime, getWallClock } from '@domain/localDate';
import sharp from 'sharp';

interface PhotoTags extends CaptureTime {
  location?: Coordinates | null;
}

function formatUtcOffset(utcOffsetMinutes: number): string {
  const magnitude = Math.abs(utcOffsetMinutes);
  const fields = [Math.floor(magnitude / 60), magnitude % 60];
  const sign = utcOffsetMinutes < 0 ? '-' : '+';
  return sign + fields.map((value) => String(value).padStart(2, '0')).join(':');
}

function formatGpsTags({ lat, lng }: Coordinates): Record<string, string> {
  const formatDegrees = (degrees: number) =>
    `${Math.round(Math.abs(degrees) * 1e6)}/1000000 0/1 0/1`;
  return {
    GPSLatitudeRef: lat < 0 ? 'S' : 'N',
    GPSLatitude: formatDegrees(lat),
    GPSLongitudeRef: lng < 0 ? 'W' : 'E',
    GPSLongitude: formatDegrees(lng),
  };
}

/** Writes `image` with a camera's EXIF tags, in the format that the extension of `file` names. */
export async function writePhoto(file: string, image: Buffer, tags: PhotoTags): Promise<void> {
  const wallClock = getWallClock(tags).toISOString();
  await mkdir(path.dirname(file), { recursive: true });
  await sharp(image)
    .withExif({
      IFD2: {
        DateTimeOriginal: wallClock.slice(0, 19).replaceAll('-', ':').replace('T', ' '),
        OffsetTimeOriginal: formatUtcOffset(tags.utcOffsetMinutes),
      },
      IFD3: tags.location ? formatGpsTags(tags.location) : {},
    })
    .jpeg({ quality: 90, force: false })
    .toFile(file);
}
