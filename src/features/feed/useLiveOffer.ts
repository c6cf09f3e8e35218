import { MAX_JOB_ASSET_COUNT } from '@domain/limits';
import { useValue } from '@legendapp/state/react';
import { useSession } from '../common/SessionContext';

/** Returns the recent assets that no curation covers. Empty until the server's list is known. */
export function useLiveOffer() {
  const { account, collections, connection$, curation } = useSession();
  return useValue(() => {
    const isKnown = collections.assets.isSynced$.get() || connection$.get() === 'offline';
    if (!isKnown || account.isDeletingMedia$.get()) return [];
    return curation.getChargeableAssets(curation.getLiveAssets()).slice(0, MAX_JOB_ASSET_COUNT);
  });
}
