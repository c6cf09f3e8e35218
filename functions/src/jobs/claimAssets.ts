import type { Asset, AssetMetadata } from '@domain/asset';
import { getLocalDate } from '@domain/localDate';
import { uniqBy } from 'es-toolkit';
import type { DocumentReference } from 'firebase-admin/firestore';
import { readByIds, readFields } from '../queries';
import { getUserReferences } from '../references';
import type { ServerContext } from '../ServerContext';
import type { Registration } from './documents';
import { enqueueSettledDays } from './enqueueDayIfSettled';

/**
 * Turns a started job's reservations into asset documents, which tell the phone to upload. The
 * largest job exceeds Firestore's transaction size, so each page has its own. Resumable.
 */
export async function claimAssets(context: ServerContext, userId: string, jobId: string) {
  const { assets, registrations } = getUserReferences(context.db, userId);
  const pages = await registrations.where('jobId', '==', jobId).select().get();
  for (const page of pages.docs) await claimPage(context, userId, registrations.doc(page.id));

  // No upload will arrive to enqueue the assets that an earlier job already uploaded.
  const uploadedAssets = await readFields(
    assets
      .where('jobId', '==', jobId)
      .where('isCurated', '==', false)
      .where('isAnalyzed', '==', true),
    ['date']
  );
  await enqueueSettledDays(
    context,
    userId,
    uploadedAssets.map(({ date }) => date)
  );
}

function claimPage(context: ServerContext, userId: string, page: DocumentReference<Registration>) {
  const references = getUserReferences(context.db, userId);
  return context.db.runTransaction(async (transaction) => {
    const registration = (await transaction.get(page)).data();
    if (!registration) return;
    const { jobId, reservedAssetIds } = registration;
    const [user, job, storedAssets] = await Promise.all([
      transaction.get(references.user),
      transaction.get(references.jobs.doc(jobId)),
      readByIds(references.assets, reservedAssetIds, transaction),
    ]);
    transaction.delete(page);
    if (user.data()?.isDeletingMedia !== false || job.data()?.finalState !== null) return;

    for (const metadata of uniqBy(registration.assets, ({ id }) => id)) {
      if (!reservedAssetIds.includes(metadata.id)) continue;
      const stored = storedAssets.get(metadata.id);
      transaction.set(references.assets.doc(metadata.id), {
        ...(stored?.isAnalyzed ? stored : buildPendingAsset(metadata)),
        jobId,
        updatedAt: context.getNow(),
      });
    }
  });
}

function buildPendingAsset(metadata: AssetMetadata): Omit<Asset, 'jobId' | 'updatedAt'> {
  return {
    ...metadata,
    date: getLocalDate(metadata),
    uploadState: 'pending',
    isAnalyzed: false,
    isCurated: false,
    hash: null,
    remoteUrl: null,
    storedBytes: 0,
    qualityScore: null,
    duplicateOf: null,
    excluded: false,
  };
}
