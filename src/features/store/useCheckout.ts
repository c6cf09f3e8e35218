import { PACK_CREDITS, type ProductId, SUBSCRIPTION_PRODUCT_ID } from '@domain/products';
import { useValue } from '@legendapp/state/react';
import { useEffect, useState } from 'react';
import { showToast } from '@/components/toast';
import { useCreditBalance, useIsOffline, useSession } from '@/features/common/SessionContext';
import type { BillingOutcome } from '@/systems/billing/createPurchases';
import { formatCount } from '@/utils/formatCount';
import { type NoticeContent, OUTCOME_NOTICES } from './outcomeNotices';

export type Checkout = ReturnType<typeof useCheckout>;

function describePurchase(productId: ProductId): string {
  return productId === SUBSCRIPTION_PRODUCT_ID
    ? 'Welcome to Dayroll Live'
    : `${formatCount(PACK_CREDITS[productId], 'credit')} added`;
}

/** Prices, purchases and their outcomes, for a screen or a sheet that sells. */
export function useCheckout() {
  const { account, purchases, services } = useSession();
  const catalog = useValue(purchases.catalog$);
  const activity = useValue(purchases.activity$);
  const isSubscribed = useValue(account.isSubscribed$);
  const isOffline = useIsOffline();
  const [notice, setNotice] = useState<NoticeContent | null>(null);

  useEffect(() => {
    if (!isOffline) void purchases.loadCatalog();
  }, [isOffline, purchases]);

  // A purchase that arrives later answers the notice about it.
  const holdings = `${useCreditBalance()}:${isSubscribed}`;
  const [previousHoldings, setPreviousHoldings] = useState(holdings);
  if (holdings !== previousHoldings) {
    setPreviousHoldings(holdings);
    setNotice(null);
  }

  async function reportOutcome(request: Promise<BillingOutcome>, successMessage: string) {
    setNotice(null);
    const outcome = await request;
    const toastMessages: Partial<Record<BillingOutcome, string>> = {
      recorded: successMessage,
      cancelled: 'Purchase cancelled. Nothing was charged.',
      'nothing-to-restore': 'There are no purchases to restore.',
    };
    const message = toastMessages[outcome];
    if (message) showToast({ message });
    if (outcome === 'recorded') services.device.playHaptic('success');
    setNotice(OUTCOME_NOTICES[outcome] ?? null);
  }

  return {
    activity,
    notice,
    isOffline,
    isSubscribed,
    isDisabled: isOffline || activity !== null,
    catalogStatus: isOffline && catalog.status !== 'ready' ? 'unavailable' : catalog.status,
    getPrice: (productId: ProductId) =>
      catalog.status === 'ready' ? catalog.prices[productId] : undefined,
    reloadCatalog: purchases.loadCatalog,
    buy: (productId: ProductId) =>
      reportOutcome(purchases.buy(productId), describePurchase(productId)),
    restore: () => reportOutcome(purchases.restore(), 'Your purchases are restored'),
  };
}
