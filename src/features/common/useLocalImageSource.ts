import { useValue } from '@legendapp/state/react';
import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';
import { useSession } from './SessionContext';

/** Returns null if the phone does not have the asset. */
export function useLocalImageSource(assetId: string): ImageSource | null {
  const { library, services } = useSession();
  const localId = useValue(() => library.getLocalId(assetId));
  const version = useValue(() => library.getAsset(assetId)?.version);
  return useMemo(() => {
    if (!localId) return null;
    // An edit keeps the URI, so the cache key includes the version.
    return { uri: services.cameraRoll.getDisplayUri(localId), cacheKey: `${localId}/${version}` };
  }, [services, localId, version]);
}
