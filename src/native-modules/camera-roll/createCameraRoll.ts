import { observable, observe } from '@legendapp/state';
import { debounce } from 'es-toolkit';
import {
  addListener,
  type GranularPermission,
  getPermissionsAsync,
  MediaSubtype,
  type PermissionResponse,
  presentPermissionsPicker,
  requestPermissionsAsync,
} from 'expo-media-library';
import { Platform } from 'react-native';
import type { CameraRoll, PhotoAccess } from '@/services/CameraRoll';
import type { KeyValueStorage } from '@/services/KeyValueStorage';
import { createExportAlbum } from './createExportAlbum';
import { createItemLister } from './createItemLister';
import { loadOriginal } from './loadOriginal';
import { readCaptureDetails } from './readCaptureDetails';

const MEDIA_PERMISSIONS: GranularPermission[] = ['photo', 'video'];
/** A burst or an iCloud sync sends many events, and each rescan lists the whole library. */
const CHANGE_DEBOUNCE_MS = 500;

function toAccess({ granted, status, accessPrivileges }: PermissionResponse): PhotoAccess {
  if (granted) return accessPrivileges === 'limited' ? 'limited' : 'granted';
  return status === 'undetermined' ? 'undetermined' : 'denied';
}

async function getPlaybackUri(localId: string): Promise<string> {
  const asset = await loadOriginal(localId);
  // expo-video cannot open a slow-motion asset, but plays its file, at normal speed.
  const isSlowMotion =
    Platform.OS === 'ios' &&
    (await asset.getMediaSubtypes()).includes(MediaSubtype.HIGH_FRAME_RATE);
  return isSlowMotion ? asset.getUri() : localId;
}

export function createCameraRoll(storage: KeyValueStorage): CameraRoll {
  const access$ = observable<PhotoAccess>('undetermined');
  const isReadable$ = observable(() => access$.get() === 'granted' || access$.get() === 'limited');
  const canUseAlbums = () => access$.peek() === 'granted';
  const exportAlbum = createExportAlbum(storage);

  function recordAccess(response: PermissionResponse): PhotoAccess {
    access$.set(toAccess(response));
    return access$.peek();
  }

  return {
    getAccess: async () => recordAccess(await getPermissionsAsync(false, MEDIA_PERMISSIONS)),
    requestAccess: async () =>
      recordAccess(await requestPermissionsAsync(false, MEDIA_PERMISSIONS)),
    // On iOS this resolves when the picker opens, and the new selection arrives as a change.
    presentLimitedPicker: () => presentPermissionsPicker(),
    listItems: createItemLister({ canUseAlbums, loadSavedIds: exportAlbum.loadSavedIds }),
    readDetails: readCaptureDetails,
    getDisplayUri: (localId) => localId,
    getPlaybackUri,
    saveFiles: (paths) => exportAlbum.saveFiles(paths, canUseAlbums()),

    subscribe(onChange) {
      const reportChange = debounce(onChange, CHANGE_DEBOUNCE_MS);
      let subscription: ReturnType<typeof addListener> | undefined;
      // On iOS, a listener added before the user has answered would show the permission prompt.
      const stopObserving = observe(() => {
        if (isReadable$.get()) subscription ??= addListener(() => reportChange());
      });
      return () => {
        stopObserving();
        subscription?.remove();
        reportChange.cancel();
      };
    },
  };
}
