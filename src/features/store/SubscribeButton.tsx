import { SUBSCRIPTION_PRODUCT_ID } from '@domain/products';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import type { Checkout } from './useCheckout';

/** The subscription's button, with the price and renewal terms that the stores require. */
export function SubscribeButton({ checkout }: { checkout: Checkout }) {
  const price = checkout.getPrice(SUBSCRIPTION_PRODUCT_ID);
  return (
    <View className="gap-2">
      {checkout.catalogStatus === 'loading' ? (
        <Skeleton className="h-[50px] rounded-card" />
      ) : (
        <Button
          label={price ? `Subscribe · ${price} a month` : 'Subscribe'}
          isLoading={checkout.activity === SUBSCRIPTION_PRODUCT_ID}
          disabled={checkout.isDisabled || !price}
          onPress={() => checkout.buy(SUBSCRIPTION_PRODUCT_ID)}
        />
      )}
      <Text variant="caption" tone="secondary" className="text-center">
        Renews monthly until you cancel in your app store. Chapters of older photos still use
        credits.
      </Text>
    </View>
  );
}
