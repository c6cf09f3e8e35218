import { parseCoordinates } from '@domain/coordinates';
import { MINUTE_MS } from '@domain/localDate';
import { Asset, MediaType } from 'expo-media-library';
import { getAssetInfoAsync } from 'expo-media-library/legacy';
import { Platform } from 'react-native';
import { z } from 'zod';
import type { CaptureDetails } from '@/services/CameraRoll';

const OFFSET_STEP_MINUTES = 15;
const MAX_OFFSET_MINUTES = 14 * 60;
const OFFSET_TOLERANCE_MINUTES = 1;

const exifSchema = z.object({ DateTimeOriginal: z.string() });

/**
 * Subtracts the system's capture instant from EXIF's wall clock, because Android does not return
 * `OffsetTimeOriginal`. A difference that is no valid offset means that the date was edited.
 */
function deriveUtcOffset(exif: unknown, capturedAt: number | null): number | null {
  const wallClock = exifSchema.safeParse(exif).data?.DateTimeOriginal;
  if (!wallClock || !capturedAt) return null;
  const isoWallClock = wallClock.replace(/^(\d{4}):(\d\d):(\d\d) /, '$1-$2-$3T');
  const differenceMinutes = (Date.parse(`${isoWallClock}Z`) - capturedAt) / MINUTE_MS;
  // Adding 0 turns -0 into 0.
  const offsetMinutes =
    Math.round(differenceMinutes / OFFSET_STEP_MINUTES) * OFFSET_STEP_MINUTES + 0;
  const isValid =
    Math.abs(offsetMinutes) <= MAX_OFFSET_MINUTES &&
    Math.abs(differenceMinutes - offsetMinutes) <= OFFSET_TOLERANCE_MINUTES;
  return isValid ? offsetMinutes : null;
}

async function readIosDetails(localId: string): Promise<CaptureDetails> {
  const asset = new Asset(localId);
  const position = await asset.getLocation();
  const location = parseCoordinates(position?.latitude, position?.longitude);
  // A location gives the time zone without opening the file. `getExif` would download it.
  const shouldReadExif =
    !location && (await asset.getMediaType()) === MediaType.IMAGE && !(await asset.getIsInCloud());
  if (!shouldReadExif) return { location, utcOffsetMinutes: null };
  const exif = (await asset.getExif())['{Exif}'];
  return { location, utcOffsetMinutes: deriveUtcOffset(exif, await asset.getCreationTime()) };
}

/** Only the legacy call asks Android for the file with its location intact. */
async function readAndroidDetails(localId: string): Promise<CaptureDetails> {
  const mediaStoreId = localId.slice(localId.lastIndexOf('/') + 1);
  const { location, exif, creationTime } = await getAssetInfoAsync(mediaStoreId);
  return {
    location: parseCoordinates(location?.latitude, location?.longitude),
    utcOffsetMinutes: deriveUtcOffset(exif, creationTime),
  };
}

export function readCaptureDetails(localId: string): Promise<CaptureDetails> {
  return Platform.OS === 'ios' ? readIosDetails(localId) : readAndroidDetails(localId);
}
