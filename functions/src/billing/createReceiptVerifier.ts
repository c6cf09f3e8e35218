import type { Store } from '@domain/products';
import { once } from 'es-toolkit';
import type { BillingSettings } from './billingSettings';
import type { ReceiptVerifier, StoreVerifier } from './ReceiptVerifier';

/** Loads each store's library on first use, so that other requests start without it. */
export function createReceiptVerifier({ appStore, playStore }: BillingSettings): ReceiptVerifier {
  const loaders: Record<Store, () => Promise<StoreVerifier>> = {
    'app-store': once(async () => {
      if (!appStore) throw new Error('APP_STORE_BUNDLE_ID is not set');
      const { createAppStoreVerifier } = await import('./createAppStoreVerifier');
      return createAppStoreVerifier(appStore);
    }),
    'play-store': once(async () => {
      if (!playStore) throw new Error('PLAY_PACKAGE_NAME is not set');
      const { createPlayClient, createPlayStoreVerifier } = await import(
        './createPlayStoreVerifier'
      );
      return createPlayStoreVerifier(createPlayClient(playStore), playStore.packageName);
    }),
  };

  return {
    verifyReceipt: async (receipt) => (await loaders[receipt.store]()).verifyReceipt(receipt),
    verifyNotification: async (store, body) => (await loaders[store]()).verifyNotification(body),
  };
}
