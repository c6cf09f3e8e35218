import { Button } from '@/components/Button';
import type { Checkout } from './useCheckout';

export function RestoreButton({ checkout }: { checkout: Checkout }) {
  return (
    <Button
      label="Restore purchases"
      variant="secondary"
      size="small"
      className="grow"
      isLoading={checkout.activity === 'restore'}
      disabled={checkout.isDisabled}
      onPress={checkout.restore}
    />
  );
}
