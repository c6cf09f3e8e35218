import type { ServerContext } from '../ServerContext';
import { discardUpload } from './discardUpload';
import { getChunkPrefix } from './objectKeys';
import { UPLOAD_IDLE_TIMEOUT_MS } from './openUpload';
import { UPLOADS_COLLECTION, type VideoUpload } from './readAssetState';

const MAX_UPLOADS_PER_RUN = 200;

/** Discards the video uploads that have received no chunk for `UPLOAD_IDLE_TIMEOUT_MS`. */
export async function removeAbandonedChunks(context: ServerContext): Promise<void> {
  const now = context.getNow();
  const uploads = context.db.collectionGroup(UPLOADS_COLLECTION);
  const expired = await uploads.where('expiresAt', '<', now).limit(MAX_UPLOADS_PER_RUN).get();

  for (const snapshot of expired.docs) {
    const userId = snapshot.ref.parent.parent?.id;
    if (userId === undefined) continue;
    const { sha256 } = snapshot.data() as VideoUpload;
    const assetId = snapshot.id;
    const chunks = await context.objectStore.list(getChunkPrefix(userId, { assetId, sha256 }));
    const lastChunkAt = Math.max(0, ...chunks.map(({ modifiedAt }) => modifiedAt));
    const expiresAt = lastChunkAt + UPLOAD_IDLE_TIMEOUT_MS;

    if (expiresAt < now) {
      await discardUpload({ ...context, userId }, assetId, (upload) => upload.sha256 === sha256);
    } else {
      await context.db.runTransaction(async (transaction) => {
        const upload = (await transaction.get(snapshot.ref)).data();
        if (upload && upload.expiresAt !== null) transaction.update(snapshot.ref, { expiresAt });
      });
    }
  }
}
