import { Asset } from 'expo-media-library';
import { Platform } from 'react-native';
import { MediaError, type MediaErrorReason } from '@/services/MediaProcessor';
import { rejectOnAbort } from '../rejectOnAbort';

/** Returns the asset once its file is on the phone. Rejects with `MediaError`. */
export async function loadOriginal(localId: string, signal?: AbortSignal): Promise<Asset> {
  const rejectAs = (reason: MediaErrorReason) => (error: unknown) =>
    Promise.reject(new MediaError(reason, `localId=${localId}: ${String(error)}`));

  const asset = new Asset(localId);
  // The library has no test for existence. This call fails only if the asset cannot be fetched.
  await asset.getFilename().catch(rejectAs('missing'));

  if (Platform.OS === 'ios' && (await asset.getIsInCloud().catch(rejectAs('unreadable')))) {
    // `getUri` downloads the file.
    await rejectOnAbort(asset.getUri(), signal).catch(rejectAs('cloud-unavailable'));
  }
  return asset;
}
