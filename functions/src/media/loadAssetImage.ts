import type { Asset } from '@domain/asset';
import type { ServerContext } from '../ServerContext';
import { getImageKey } from './objectKeys';

/** Returns the stored JPEG of a photo, or of a video's keyframe; null if there is none. */
export async function loadAssetImage(
  context: ServerContext,
  userId: string,
  { id, hash }: Pick<Asset, 'id' | 'hash'>
): Promise<Buffer | null> {
  return hash === null ? null : context.objectStore.get(getImageKey(userId, id, hash));
}
