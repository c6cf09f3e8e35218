import type { Asset } from '@domain/asset';
import { UploadError } from '@domain/uploadError';
import type { User } from '@domain/user';
import type { CollectionReference, Transaction } from 'firebase-admin/firestore';
import { getUserReferences } from '../references';
import type { MediaContext } from './MediaContext';

/** Document `users/{userId}/uploads/{assetId}`: the manifest of a video's chunks. */
export interface VideoUpload {
  sha256: string;
  size: number;
  /** When the chunks count as abandoned; null once the whole file is verified. */
  expiresAt: number | null;
}

export interface AssetState {
  mediaEpoch: number;
  asset: Asset;
  upload: VideoUpload | null;
}

export const UPLOADS_COLLECTION = 'uploads';

export function getAssetReferences({ db, userId }: MediaContext, assetId: string) {
  const { user, assets, analyses } = getUserReferences(db, userId);
  const uploads = user.collection(UPLOADS_COLLECTION) as CollectionReference<VideoUpload>;
  return {
    user,
    asset: assets.doc(assetId),
    analysis: analyses.doc(assetId),
    upload: uploads.doc(assetId),
  };
}

/**
 * Reads an asset with its owner and manifest in one round trip. Refuses an unregistered asset, a
 * deletion in progress, and a deletion since the read that returned `mediaEpoch`.
 */
export async function readAssetState(
  context: MediaContext,
  assetId: string,
  { transaction, mediaEpoch }: { transaction?: Transaction; mediaEpoch?: number } = {}
): Promise<AssetState> {
  const { user, asset, upload } = getAssetReferences(context, assetId);
  const snapshots = await (transaction
    ? transaction.getAll<unknown, object>(user, asset, upload)
    : context.db.getAll(user, asset, upload));
  const [userData, assetData, uploadData] = snapshots.map((snapshot) => snapshot.data()) as [
    User?,
    Asset?,
    VideoUpload?,
  ];

  if (!userData || userData.deletedAt !== null) {
    throw new UploadError('account-deleted', 'The user document is missing or deletedAt is set.');
  }
  if (userData.isDeletingMedia || userData.mediaEpoch !== (mediaEpoch ?? userData.mediaEpoch)) {
    throw new UploadError('deletion-in-progress', 'isDeletingMedia is true or mediaEpoch changed.');
  }
  if (!assetData) throw new UploadError('not-found', `Asset ${assetId} is not registered.`);
  return { mediaEpoch: userData.mediaEpoch, asset: assetData, upload: uploadData ?? null };
}
