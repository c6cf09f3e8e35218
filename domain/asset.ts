import { z } from 'zod';
import { coordinatesSchema } from './coordinates';
import { identifierSchema } from './identifier';
import type { LocalDate } from './localDate';

const MAX_UTC_OFFSET_MINUTES = 14 * 60;
const MAX_TIMESTAMP = Date.UTC(2200, 0, 1);

/** What the phone knows about an asset without reading its pixels. */
export const assetMetadataSchema = z.object({
  id: identifierSchema,
  localId: z.string().min(1).max(512),
  kind: z.enum(['photo', 'video']),
  takenAt: z.int().min(-MAX_TIMESTAMP).max(MAX_TIMESTAMP),
  utcOffsetMinutes: z.int().min(-MAX_UTC_OFFSET_MINUTES).max(MAX_UTC_OFFSET_MINUTES),
  location: coordinatesSchema.nullable(),
  /** Upright size of the original, in pixels. */
  width: z.int().nonnegative(),
  height: z.int().nonnegative(),
  durationSec: z.number().nonnegative().nullable(),
  /** Modification time. An edit changes it and keeps `id`. */
  version: z.int().nonnegative(),
});
export type AssetMetadata = z.infer<typeof assetMetadataSchema>;
export type AssetKind = AssetMetadata['kind'];

export type UploadState = 'pending' | 'uploading' | 'uploaded' | 'failed' | 'skipped';

/** Document `users/{userId}/assets/{id}`. */
export interface Asset extends AssetMetadata {
  date: LocalDate;
  /** The open job that paid for this asset; null once that job has ended. */
  jobId: string | null;
  /** A video is `uploading` from its keyframes until its body is verified. */
  uploadState: UploadState;
  /** True once the photo, or the video's keyframes, are stored and measured. */
  isAnalyzed: boolean;
  /** True once a curation has judged the asset. It is never charged again. */
  isCurated: boolean;
  hash: string | null;
  remoteUrl: string | null;
  storedBytes: number;
  qualityScore: number | null;
  duplicateOf: string | null;
  /** True for a duplicate, an unpicked retake or a weak shot. */
  excluded: boolean;
  updatedAt: number;
}

/** One credit is due for an asset that no curation has judged and no open job holds. */
export function isChargeable(asset: Pick<Asset, 'isCurated' | 'jobId'> | undefined): boolean {
  return !asset || (!asset.isCurated && asset.jobId === null);
}

const DEVICE_PREFIX_LENGTH = 12;

/** Android's `localId` values repeat between phones, so the id includes the device. */
export function createAssetId(deviceHash: string, localId: string): string {
  const escapedLocalId = localId.replace(
    /[^A-Za-z0-9-]/g,
    (character) => `_${character.charCodeAt(0).toString(16)}_`
  );
  return `${deviceHash.slice(0, DEVICE_PREFIX_LENGTH)}-${escapedLocalId}`;
}
