import { MAX_JOB_ASSET_COUNT } from '@domain/limits';
import { observe } from '@legendapp/state';
import { disposeOnAbort } from '@/utils/disposeOnAbort';
import type { Account } from '../account/createAccount';
import type { Collections } from '../session/createCollections';
import type { SessionScope } from '../session/SessionScope';
import type { Curation } from './createCuration';

/** Curates a subscriber's new assets without a tap. */
export function startAutomaticCuration(
  { signal, connection$, isForeground$ }: SessionScope,
  {
    account,
    collections,
    curation,
  }: { account: Account; collections: Collections; curation: Curation }
): void {
  // One attempt for each asset, so that a failing job cannot loop. The feed offers what is left.
  const attemptedAssetIds = new Set<string>();
  const allowRetry = () => attemptedAssetIds.clear();
  disposeOnAbort(signal, connection$.onChange(allowRetry, { immediate: true }));
  disposeOnAbort(signal, isForeground$.onChange(allowRetry, { immediate: true }));

  const stopObserving = observe(() => {
    isForeground$.get();
    const canStart =
      account.isSubscribed$.get() &&
      !account.user$.get()?.isAutoCurationPaused &&
      connection$.get() !== 'offline' &&
      collections.assets.isSynced$.get() &&
      !curation.isStarting$.get();
    if (!canStart) return;

    const assets = curation
      .getChargeableAssets(curation.getLiveAssets())
      .filter(({ id }) => !attemptedAssetIds.has(id))
      .slice(0, MAX_JOB_ASSET_COUNT);
    if (assets.length === 0) return;
    for (const { id } of assets) attemptedAssetIds.add(id);
    curation.start({ assets, chapter: null, maxCreditCost: 0, isAutomatic: true }).catch(() => {
      // The assets stay chargeable, so the feed shows them with a button.
    });
  });
  disposeOnAbort(signal, stopObserving);
}
