import type { ApiInput } from '@domain/api';
import { readMediaOwner } from '../api/readActiveUser';
import { enqueueDayIfSettled } from '../jobs/enqueueDayIfSettled';
import type { UserContext } from '../ServerContext';
import { discardUpload } from './discardUpload';
import { getAssetReferences } from './readAssetState';

/** A report can arrive late, so one about an uploaded or unknown asset succeeds without effect. */
export async function setUploadState(
  context: UserContext,
  { assetId, uploadState }: ApiInput<'setUploadState'>
): Promise<null> {
  const reference = getAssetReferences(context, assetId).asset;
  const asset = await context.db.runTransaction(async (transaction) => {
    await readMediaOwner(context, context.userId, transaction);
    const current = (await transaction.get(reference)).data();
    if (!current || current.uploadState === 'uploaded') return null;
    transaction.update(reference, {
      uploadState: uploadState === 'pending' && current.isAnalyzed ? 'uploading' : uploadState,
      updatedAt: context.getNow(),
    });
    return current;
  });
  if (!asset || uploadState === 'pending') return null;

  if (uploadState === 'skipped' && asset.kind === 'video') await discardUpload(context, assetId);
  if (asset.jobId !== null) await enqueueDayIfSettled(context, context.userId, asset.date);
  return null;
}
