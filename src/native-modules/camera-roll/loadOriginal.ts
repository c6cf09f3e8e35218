import { Asset } from 'expo-media-library';
import { Platform } from 'react-native';
import { MediaError, type MediaErrorReason } from '@/services/MediaProcessor';
import { rejectOnAbort } from '../rejectOnAbort';

function rejectAs(reason: MediaErrorReason, localId: string) {
  return (error: unknown) =>
    Promise.reject(new MediaError(reason, `localId=${localId}: ${String(error)}`));
}

/** Rejects with `cloud-unavailable` if `download` fails or `signal` aborts first. */
export async function waitForDownload(
  localId: string,
  download: Promise<unknown>,
  signal?: AbortSignal
): Promise<void> {
  await rejectOnAbort(download, signal).catch(rejectAs('cloud-unavailable', localId));
}

/** Returns the asset once its file is on the phone. Rejects with `MediaError`. */
export async function loadOriginal(localId: string, signal?: AbortSignal): Promise<Asset> {
  const asset = new Asset(localId);
  // The library has no test for existence. This call fails only if the asset cannot be fetched.
  await asset.getFilename().catch(rejectAs('missing', localId));

  const isInCloud =
    Platform.OS === 'ios' && (await asset.getIsInCloud().catch(rejectAs('unreadable', localId)));
  // `getUri` downloads the file.
  if (isInCloud) await waitForDownload(localId, asset.getUri(), signal);
  return asset;
}
