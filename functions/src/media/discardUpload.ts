import { FieldValue } from 'firebase-admin/firestore';
import type { MediaContext } from './MediaContext';
import { getChunkPrefix } from './objectKeys';
import { getAssetReferences, type VideoUpload } from './readAssetState';
import { removeObjects } from './removeObjects';

/**
 * Removes a video's unfinished upload if it satisfies `predicate`, and releases its quota. The
 * manifest goes first: a chunk that arrives after that removes itself.
 */
export async function discardUpload(
  context: MediaContext,
  assetId: string,
  predicate: (upload: VideoUpload) => boolean = () => true
): Promise<void> {
  const references = getAssetReferences(context, assetId);
  const sha256 = await context.db.runTransaction(async (transaction) => {
    const [asset, snapshot] = await Promise.all([
      transaction.get(references.asset),
      transaction.get(references.upload),
    ]);
    const upload = snapshot.data();
    if (!upload || upload.expiresAt === null || !predicate(upload)) return null;
    transaction.delete(references.upload);
    if (asset.exists) {
      transaction.update(references.asset, { storedBytes: FieldValue.increment(-upload.size) });
    }
    return upload.sha256;
  });
  if (sha256 === null) return;
  await removeObjects(context.objectStore, getChunkPrefix(context.userId, { assetId, sha256 }));
}
