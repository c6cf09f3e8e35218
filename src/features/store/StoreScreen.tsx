import { type RouteProp, useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '@/components/Button';
import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { LegalLinks } from '@/features/common/LegalLinks';
import { useCreditBalance } from '@/features/common/SessionContext';
import type { StackRoutes } from '@/navigation/routes';
import { useBottomPadding } from '@/theme/useBottomPadding';
import { formatCount, formatNumber } from '@/utils/formatCount';
import { CheckoutNotice } from './CheckoutNotice';
import { PackList } from './PackList';
import { RestoreButton } from './RestoreButton';
import { SubscriptionCard } from './SubscriptionCard';
import { useCheckout } from './useCheckout';

export function StoreScreen() {
  const navigation = useNavigation();
  const requiredCredits = useRoute<RouteProp<StackRoutes, 'Store'>>().params?.requiredCredits;
  const isFocused = useIsFocused();
  const checkout = useCheckout();
  const balance = useCreditBalance();
  const paddingBottom = useBottomPadding();
  const missingCredits = Math.max(0, (requiredCredits ?? 0) - balance);
  // A new subscription can change the price, which only the previous screen knows.
  const [wasSubscribed] = useState(checkout.isSubscribed);
  const hasJustSubscribed = checkout.isSubscribed && !wasSubscribed;
  const shouldReturn = requiredCredits !== undefined && (missingCredits === 0 || hasJustSubscribed);

  useEffect(() => {
    if (shouldReturn && isFocused) navigation.goBack();
  }, [shouldReturn, isFocused, navigation]);

  const packs = <PackList checkout={checkout} missingCredits={missingCredits} />;
  return (
    <Screen>
      <NavigationBar title="Store" onBack={navigation.goBack} />
      {/* Outside the scroll view, so that it is seen whichever button caused it. */}
      <View className="px-4">
        <CheckoutNotice checkout={checkout} />
      </View>
      <ScrollView contentContainerStyle={{ paddingBottom }}>
        <View className="px-4 pt-3">
          <Text
            variant="figure"
            aria-label={`Balance: ${formatCount(balance, 'credit')}`}
            className="text-center"
          >
            {formatNumber(balance)}
          </Text>
          <Text tone="secondary" className="text-center">
            {balance === 1 ? 'credit' : 'credits'} · one curates a photo or video
          </Text>
          {missingCredits > 0 && (
            <Text variant="label" tone="accent" className="pt-2 text-center">
              You need {formatCount(missingCredits, 'more credit')} to curate this
            </Text>
          )}
          {requiredCredits !== undefined && packs}
          <View className="pt-4">
            <SubscriptionCard checkout={checkout} />
          </View>
          {requiredCredits === undefined && packs}
          <View className="flex-row flex-wrap gap-2 pt-3">
            <RestoreButton checkout={checkout} />
            <Button
              label="Credit history"
              variant="secondary"
              size="small"
              className="grow"
              onPress={() => navigation.navigate('CreditHistory')}
            />
          </View>
          <LegalLinks />
        </View>
      </ScrollView>
    </Screen>
  );
}
