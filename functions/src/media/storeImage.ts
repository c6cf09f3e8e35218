import type { Asset } from '@domain/asset';
import { UploadError } from '@domain/uploadError';
import { MAX_IMAGE_BYTES } from '@domain/uploadLimits';
import { type AssetRevision, IMAGE_CONTENT_TYPE } from '@domain/uploadProtocol';
import type { ImageAnalysis } from '../curation/analysis/ImageAnalysis';
import { enqueueDayIfSettled } from '../jobs/enqueueDayIfSettled';
import type { MediaContext, RequestContent } from './MediaContext';
import { getChunkPrefix, getImageKey } from './objectKeys';
import { assertWithinQuota, readStoredBytes } from './quota';
import { type AssetState, getAssetReferences, readAssetState } from './readAssetState';
import { removeObjects } from './removeObjects';
import { verifyContent } from './verifyContent';

interface MeasuredImage {
  assetId: string;
  revision: AssetRevision;
  hash: string;
  size: number;
  analysis: ImageAnalysis;
}

/** Stores and measures a photo or a video's keyframe. A greater `version` replaces the asset. */
export async function storeImage(
  context: MediaContext,
  assetId: string,
  revision: AssetRevision,
  content: RequestContent
): Promise<{ remoteUrl: string | null }> {
  verifyContent(content, { contentType: IMAGE_CONTENT_TYPE, maxBytes: MAX_IMAGE_BYTES });
  const [state, storedBytes] = await Promise.all([
    readAssetState(context, assetId),
    readStoredBytes(context),
  ]);

  let { asset } = state;
  if (!isRevisionStored(asset, revision)) {
    assertImageAccepted(asset);
    assertWithinQuota(storedBytes - asset.storedBytes + content.body.length);
    const { inspectImage } = await import('./inspectImage');
    const { jpeg, analysis } = await inspectImage(content.body);
    const image = { assetId, revision, hash: content.sha256, size: jpeg.length, analysis };
    asset = await saveImage(context, image, jpeg, state.mediaEpoch);
  }
  // A repeated request enqueues too, because the first may have ended right after its commit.
  await enqueueDayIfSettled(context, context.userId, asset.date);
  return { remoteUrl: asset.remoteUrl };
}

function isRevisionStored(asset: Asset, revision: AssetRevision): boolean {
  return asset.isAnalyzed && asset.version >= revision.version;
}

function assertImageAccepted(asset: Asset): void {
  const isEdit = asset.isAnalyzed && asset.isCurated;
  if (asset.jobId === null && !isEdit) {
    throw new UploadError('asset-not-accepted', `No open job holds asset ${asset.id}.`);
  }
}

/** Writes the object before the documents, so that a document never names a missing object. */
async function saveImage(
  context: MediaContext,
  image: MeasuredImage,
  jpeg: Buffer,
  mediaEpoch: number
): Promise<Asset> {
  const { objectStore, userId } = context;
  const { assetId } = image;
  const getKey = (hash: string) => getImageKey(userId, assetId, hash);
  await objectStore.put(getKey(image.hash), jpeg);

  const { previous, asset } = await commitImage(context, image, mediaEpoch).catch(async (error) => {
    // A deletion may already have swept the user's objects. After any other failure the commit may
    // have happened, so the object stays for the retry.
    if (error instanceof UploadError) await removeUnreferencedImage(context, image);
    throw error;
  });

  const staleHashes = [previous.asset.hash, image.hash].filter((hash) => hash !== asset.hash);
  await objectStore.remove(staleHashes.flatMap((hash) => (hash === null ? [] : getKey(hash))));
  if (previous.upload && asset.version !== previous.asset.version) {
    await removeObjects(objectStore, getChunkPrefix(userId, { assetId, ...previous.upload }));
  }
  return asset;
}

async function removeUnreferencedImage(context: MediaContext, { assetId, hash }: MeasuredImage) {
  const snapshot = await getAssetReferences(context, assetId).asset.get();
  if (snapshot.data()?.hash === hash) return;
  await context.objectStore.remove([getImageKey(context.userId, assetId, hash)]);
}

function commitImage(
  context: MediaContext,
  { assetId, revision, hash, size, analysis }: MeasuredImage,
  mediaEpoch: number
): Promise<{ previous: AssetState; asset: Asset }> {
  const references = getAssetReferences(context, assetId);
  return context.db.runTransaction(async (transaction) => {
    const previous = await readAssetState(context, assetId, { transaction, mediaEpoch });
    if (isRevisionStored(previous.asset, revision)) return { previous, asset: previous.asset };
    assertImageAccepted(previous.asset);

    const asset: Asset = {
      ...previous.asset,
      ...revision,
      uploadState: previous.asset.kind === 'video' ? 'uploading' : 'uploaded',
      isAnalyzed: true,
      hash,
      // The query changes with each edit, so that an image cache does not serve the old version.
      remoteUrl: `${context.mediaUrl}/assets/${assetId}/image?version=${revision.version}`,
      storedBytes: size,
      qualityScore: analysis.qualityScore,
      updatedAt: context.getNow(),
    };
    transaction.set(references.asset, asset).set(references.analysis, analysis);
    if (previous.upload) transaction.delete(references.upload);
    return { previous, asset };
  });
}
