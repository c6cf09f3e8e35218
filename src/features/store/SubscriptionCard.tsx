import { useValue } from '@legendapp/state/react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useSession } from '@/features/common/SessionContext';
import { formatDate, getPhoneDate } from '@/utils/formatDate';
import { BenefitList } from './BenefitList';
import { SubscribeButton } from './SubscribeButton';
import { SubscriptionCover } from './SubscriptionCover';
import type { Checkout } from './useCheckout';

function ManageButton() {
  const { account, services } = useSession();
  const expiresAt = useValue(() => account.user$.get()?.entitlement.expiresAt);
  return (
    <View className="gap-2">
      <Button
        label="Manage subscription"
        variant="secondary"
        onPress={() => services.device.openUrl(services.links.subscriptionsUrl)}
      />
      {expiresAt != null && (
        <Text variant="caption" tone="secondary" className="text-center">
          Paid until {formatDate(getPhoneDate(expiresAt))}
        </Text>
      )}
    </View>
  );
}

export function SubscriptionCard({ checkout }: { checkout: Checkout }) {
  return (
    <Card>
      <SubscriptionCover isSubscribed={checkout.isSubscribed} />
      <View className="gap-3.5 p-3.5">
        <BenefitList />
        {checkout.isSubscribed ? <ManageButton /> : <SubscribeButton checkout={checkout} />}
      </View>
    </Card>
  );
}
