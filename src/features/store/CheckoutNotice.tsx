import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { OFFLINE_NOTICE } from './outcomeNotices';
import type { Checkout } from './useCheckout';

/** Says why buying is not possible, or what became of the last purchase. */
export function CheckoutNotice({ checkout }: { checkout: Checkout }) {
  if (checkout.notice) return <Notice {...checkout.notice} />;
  if (checkout.isOffline) return <Notice {...OFFLINE_NOTICE} />;
  if (checkout.catalogStatus !== 'unavailable') return null;
  return (
    <Notice
      icon="alert-circle-outline"
      title="Couldn’t load prices"
      message="Your app store didn’t answer."
      isError
    >
      <Button label="Try again" variant="secondary" size="small" onPress={checkout.reloadCatalog} />
    </Notice>
  );
}
