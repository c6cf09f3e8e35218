import { enqueueDayIfSettled } from '../jobs/enqueueDayIfSettled';
import type { MediaContext } from './MediaContext';
import { getAssetPrefix } from './objectKeys';
import { getAssetReferences } from './readAssetState';
import { removeObjects } from './removeObjects';

/**
 * Removes the stored copies and the measurements of one asset. Its document stays, `skipped`, so
 * that the phone does not upload it again and a curated asset is not charged again.
 */
export async function removeAssetMedia(context: MediaContext, assetId: string): Promise<void> {
  const references = getAssetReferences(context, assetId);
  const asset = await context.db.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(references.asset);
    if (!snapshot.exists) return undefined;
    transaction.delete(references.analysis).delete(references.upload);
    transaction.update(references.asset, {
      uploadState: 'skipped',
      isAnalyzed: false,
      hash: null,
      remoteUrl: null,
      storedBytes: 0,
      qualityScore: null,
      updatedAt: context.getNow(),
    });
    return snapshot.data();
  });
  await removeObjects(context.objectStore, getAssetPrefix(context.userId, assetId));
  if (asset?.jobId) await enqueueDayIfSettled(context, context.userId, asset.date);
}
