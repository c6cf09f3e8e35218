import {
  PACK_IDS,
  type ProductId,
  productIdSchema,
  SUBSCRIPTION_PRODUCT_ID,
} from '@domain/products';
import { uniqBy } from 'es-toolkit';
import { Platform } from 'react-native';
import type { Billing, Purchase, PurchaseResult } from '@/services/Billing';
import type { ProductKind, StoreBilling, StorePurchase } from './StoreBilling';

function getProductKind(productId: ProductId): ProductKind {
  return productId === SUBSCRIPTION_PRODUCT_ID ? 'subscription' : 'consumable';
}

export function createBilling(storeBilling: StoreBilling): Billing {
  const store = Platform.OS === 'ios' ? 'app-store' : 'play-store';

  function toPurchase(
    productId: ProductId,
    { id, token, isAcknowledged }: StorePurchase
  ): Purchase {
    const kind = getProductKind(productId);
    return {
      receipt: { store, productId, token },
      async finish() {
        // Play does not sell a pack again until it is consumed, even if it is acknowledged.
        if (kind === 'consumable' || !isAcknowledged) await storeBilling.finish(id, kind);
      },
    };
  }

  function toPurchaseResult(productId: ProductId, purchase: StorePurchase): PurchaseResult {
    return purchase.isPending
      ? { status: 'pending' }
      : { status: 'purchased', purchase: toPurchase(productId, purchase) };
  }

  async function findOwnedPurchase(productId: ProductId): Promise<StorePurchase> {
    const purchases = await storeBilling.listPurchases();
    const ownedPurchase = purchases.find((purchase) => purchase.productId === productId);
    if (!ownedPurchase) throw new Error(`productId=${productId} is owned but is not listed`);
    return ownedPurchase;
  }

  async function listPaidPurchases(): Promise<Purchase[]> {
    return uniqBy(await storeBilling.listPurchases(), ({ id }) => id).flatMap((purchase) => {
      const { data: productId } = productIdSchema.safeParse(purchase.productId);
      return productId && !purchase.isPending ? [toPurchase(productId, purchase)] : [];
    });
  }

  return {
    async getProducts() {
      const productLists = await Promise.all([
        storeBilling.getProducts(PACK_IDS, 'consumable'),
        storeBilling.getProducts([SUBSCRIPTION_PRODUCT_ID], 'subscription'),
      ]);
      return productLists
        .flat()
        .map(({ id, displayPrice }) => ({ id: productIdSchema.parse(id), displayPrice }));
    },

    async purchase(productId) {
      const result = await storeBilling.purchase(productId, getProductKind(productId));
      if (result.status === 'purchased') return toPurchaseResult(productId, result.purchase);
      if (result.status !== 'already-owned') return { status: result.status };
      return toPurchaseResult(productId, await findOwnedPurchase(productId));
    },

    async restore() {
      await storeBilling.synchronize?.();
      return listPaidPurchases();
    },

    entitlement: listPaidPurchases,
  };
}
