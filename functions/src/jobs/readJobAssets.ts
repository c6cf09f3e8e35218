import type { ApiInput } from '@domain/api';
import { ApiError } from '@domain/apiError';
import { type AssetMetadata, isChargeable } from '@domain/asset';
import type { Transaction } from 'firebase-admin/firestore';
import { readByIds, readFields } from '../queries';
import { getUserReferences } from '../references';
import type { UserContext } from '../ServerContext';

/** Returns the registered pages of a job that is starting, and the assets that it will hold. */
export async function readJobAssets(
  context: UserContext,
  { jobId, isAutomatic }: ApiInput<'startCuration'>,
  transaction: Transaction
) {
  const { assets, registrations } = getUserReferences(context.db, context.userId);
  const [{ docs: pageDocuments }, startedPages] = await Promise.all([
    transaction.get(registrations.where('jobId', '==', jobId)),
    readFields(registrations.where('isStarted', '==', true), ['reservedAssetIds'], transaction),
  ]);
  const registeredPages = pageDocuments.map((page) => ({ ...page.data(), reference: page.ref }));
  if (registeredPages.length === 0) {
    throw new ApiError('not-found', `No assets are registered for jobId ${jobId}.`);
  }
  if (registeredPages.some(({ pageIndex }) => pageIndex >= registeredPages.length)) {
    throw new ApiError('invalid-input', `A pageIndex of jobId ${jobId} is not registered.`);
  }

  const assetIds = registeredPages.flatMap((page) => page.assets.map(({ id }) => id));
  const storedAssets = await readByIds(assets, assetIds, transaction);
  const takenIds = new Set(startedPages.flatMap((page) => page.reservedAssetIds));
  const chargeableAssets: AssetMetadata[] = [];

  const pages = registeredPages.map((page) => {
    const reservedAssetIds: string[] = [];
    for (const asset of page.assets) {
      const stored = storedAssets.get(asset.id);
      // Only a tap overrides the user's decision to skip an asset.
      const isSkipped = isAutomatic && stored?.uploadState === 'skipped';
      if (takenIds.has(asset.id) || isSkipped || !isChargeable(stored)) continue;
      takenIds.add(asset.id);
      reservedAssetIds.push(asset.id);
      chargeableAssets.push(stored?.isAnalyzed ? stored : asset);
    }
    return { reference: page.reference, reservedAssetIds };
  });
  return { pages, chargeableAssets };
}
