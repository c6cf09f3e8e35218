import { parseCoordinates } from '@domain/coordinates';
import exifr from 'exifr';
import sharp, { type Metadata } from 'sharp';
import type { FileMetadata } from './FileMetadata';
import { parseCaptureTime } from './parseCaptureTime';

const EXIF_HEADER = 'Exif\0\0';
const PHONE_SCREEN = { minWidthPx: 640, maxWidthPx: 1440, minRatio: 1.77, maxRatio: 2.34 };

interface ExifTags {
  DateTimeOriginal?: string;
  SubSecTimeOriginal?: string;
  OffsetTimeOriginal?: string;
  Make?: string;
  userComment?: Uint8Array;
  latitude?: number;
  longitude?: number;
}

/** A damaged EXIF block yields no tags: the pixels may still be intact. */
async function parseExif(exif: Buffer | undefined): Promise<ExifTags> {
  if (!exif) return {};
  const hasHeader = exif.toString('latin1', 0, EXIF_HEADER.length) === EXIF_HEADER;
  const tiff = exif.subarray(hasHeader ? EXIF_HEADER.length : 0);
  const tags = await exifr.parse(tiff, { reviveValues: false, userComment: true }).catch(() => {});
  return tags ?? {};
}

function formatTimestamp(tags: ExifTags): string {
  const fraction = /^\d+/.exec(tags.SubSecTimeOriginal ?? '')?.[0] ?? '0';
  return `${tags.DateTimeOriginal}.${fraction}${tags.OffsetTimeOriginal ?? ''}`;
}

function isScreenshot({ format, width, height }: Metadata, tags: ExifTags): boolean {
  if (Buffer.from(tags.userComment ?? []).includes('Screenshot')) return true;
  const { minWidthPx, maxWidthPx, minRatio, maxRatio } = PHONE_SCREEN;
  const ratio = height / width;
  const hasScreenSize =
    width >= minWidthPx && width <= maxWidthPx && ratio >= minRatio && ratio <= maxRatio;
  return format === 'png' && !tags.Make && hasScreenSize;
}

export async function readPhotoMetadata(file: string): Promise<FileMetadata> {
  const metadata = await sharp(file).metadata();
  const tags = await parseExif(metadata.exif);
  const location = parseCoordinates(tags.latitude, tags.longitude);
  return {
    ...metadata.autoOrient,
    ...parseCaptureTime(formatTimestamp(tags), location),
    location,
    durationSec: null,
    isScreenshot: isScreenshot(metadata, tags),
  };
}
