import { type ProductId, SUBSCRIPTION_PRODUCT_ID } from '@domain/products';
import { type Observable, observable, observe } from '@legendapp/state';
import { delay, noop } from 'es-toolkit';
import type { Purchase } from '@/services/Billing';
import type { Account } from '@/systems/account/createAccount';
import type { SessionScope } from '@/systems/session/SessionScope';
import { disposeOnAbort } from '@/utils/disposeOnAbort';
import { type Redemption, redeemPurchase } from './redeemPurchase';

/** The stores do not announce an approval, so the app asks again after each of these delays. */
const RECHECK_DELAYS_MS = [5000, 10_000, 30_000, 60_000, 120_000, 300_000];

type Catalog =
  | { status: 'loading' | 'unavailable' }
  | { status: 'ready'; prices: Partial<Record<ProductId, string>> };

export type BillingOutcome =
  Redemption | 'busy' | 'cancelled' | 'failed' | 'nothing-to-restore' | 'restore-failed';

interface Purchases {
  catalog$: Observable<Catalog>;
  /** The purchase or restore in progress. The stores allow one at a time. */
  activity$: Observable<ProductId | 'restore' | null>;
  /** Asks the store for its prices, unless they are loaded. */
  loadCatalog(): Promise<void>;
  buy(productId: ProductId): Promise<BillingOutcome>;
  restore(): Promise<BillingOutcome>;
}

export async function createPurchases(
  scope: Pick<SessionScope, 'services' | 'signal' | 'connection$' | 'isForeground$'>,
  { account }: { account: Pick<Account, 'user$' | 'isSubscribed$'> }
): Promise<Purchases> {
  const { api, billing } = scope.services;
  const catalog$ = observable<Catalog>({ status: 'loading' });
  const activity$ = observable<ProductId | 'restore' | null>(null);
  const recordedTokens = new Set<string>();

  async function redeem(purchase: Purchase): Promise<Redemption> {
    // After a sign-out, the request would carry the next user's session.
    if (scope.signal.aborted) return 'unrecorded';
    const redemption = await redeemPurchase(api, purchase);
    if (redemption === 'recorded') recordedTokens.add(purchase.receipt.token);
    return redemption;
  }

  async function redeemOutstandingPurchases(): Promise<void> {
    for (const purchase of await billing.entitlement()) {
      // The store lists an active subscription every time; the server needs it once a session.
      const { productId, token } = purchase.receipt;
      const isKnown =
        productId === SUBSCRIPTION_PRODUCT_ID &&
        recordedTokens.has(token) &&
        account.isSubscribed$.peek();
      if (!isKnown) await redeem(purchase);
    }
  }

  async function recheckPurchases(): Promise<void> {
    for (const delayMs of RECHECK_DELAYS_MS) {
      await delay(delayMs, { signal: scope.signal });
      await redeemOutstandingPurchases().catch(noop);
    }
  }

  async function runActivity(
    activity: ProductId | 'restore',
    run: () => Promise<BillingOutcome>
  ): Promise<BillingOutcome> {
    if (activity$.peek() !== null) return 'busy';
    activity$.set(activity);
    try {
      const outcome = await run();
      if (outcome === 'pending' || outcome === 'unrecorded') recheckPurchases().catch(noop);
      return outcome;
    } catch {
      return activity === 'restore' ? 'restore-failed' : 'failed';
    } finally {
      activity$.set(null);
    }
  }

  // Becomes true at launch, on each return to the foreground and on each reconnection.
  const canRedeem$ = observable(
    () =>
      account.user$.get() !== null &&
      scope.isForeground$.get() &&
      scope.connection$.get() !== 'offline'
  );
  const stopObserving = observe(() => {
    // A store failure here needs no message: the next trigger retries.
    if (canRedeem$.get()) redeemOutstandingPurchases().catch(noop);
  });
  disposeOnAbort(scope.signal, stopObserving);

  return {
    catalog$,
    activity$,
    async loadCatalog() {
      if (catalog$.status.peek() === 'ready') return;
      catalog$.set({ status: 'loading' });
      const products = await billing.getProducts().catch(() => []);
      const prices = Object.fromEntries(products.map(({ id, displayPrice }) => [id, displayPrice]));
      catalog$.set(products.length > 0 ? { status: 'ready', prices } : { status: 'unavailable' });
    },
    buy: (productId) =>
      runActivity(productId, async () => {
        const result = await billing.purchase(productId);
        return result.status === 'purchased' ? redeem(result.purchase) : result.status;
      }),
    restore: () =>
      runActivity('restore', async () => {
        const redemptions = await Promise.all((await billing.restore()).map(redeem));
        if (redemptions.length === 0) return 'nothing-to-restore';
        return redemptions.find((redemption) => redemption !== 'recorded') ?? 'recorded';
      }),
  };
}
