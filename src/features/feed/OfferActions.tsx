import { useValue } from '@legendapp/state/react';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import type { LibraryAsset } from '@/systems/library/buildLibraryAssets';
import { formatCount } from '@/utils/formatCount';
import { useCreditBalance, useIsOffline, useSession } from '../common/SessionContext';
import { useStartCuration } from '../common/useStartCuration';
import { ChooseDaysSheet } from './ChooseDaysSheet';

/** The price of curating `assets`, and the ways to pay it. */
export function OfferActions({ assets }: { assets: LibraryAsset[] }) {
  const { account, collections, curation } = useSession();
  const navigation = useNavigation();
  const balance = useCreditBalance();
  const isOffline = useIsOffline();
  const isSubscribed = useValue(account.isSubscribed$);
  const isStarting = useValue(curation.isStarting$);
  const hasOnlyFreeCredits = useValue(() =>
    collections.creditEntries.documents$.get().every((entry) => entry.reason === 'grant')
  );
  const [isChoosingDays, setIsChoosingDays] = useState(false);
  const start = useStartCuration();
  const price = isSubscribed ? 0 : assets.length;

  if (price > balance) {
    const openStore = () => navigation.navigate('Store', { requiredCredits: price });
    return (
      <View className="gap-2">
        {balance > 0 && <Button label="Choose days" onPress={() => setIsChoosingDays(true)} />}
        <Button
          label="Get more credits"
          variant={balance > 0 ? 'secondary' : 'primary'}
          onPress={openStore}
        />
        <Text variant="caption" tone="secondary" className="pt-1 text-center">
          All of them cost up to {formatCount(price, 'credit')}. You have {balance || 'none'}.
        </Text>
        <ChooseDaysSheet
          assets={assets}
          isOpen={isChoosingDays}
          onClose={() => setIsChoosingDays(false)}
        />
      </View>
    );
  }

  const balanceText = isSubscribed
    ? 'Included in Dayroll Live'
    : `You have ${formatCount(balance, hasOnlyFreeCredits ? 'free credit' : 'credit')}`;
  const verb = assets.length === 1 ? 'Curate it' : 'Curate them';
  return (
    <View className="gap-3">
      <Button
        label={isSubscribed ? verb : `${verb} · up to ${formatCount(price, 'credit')}`}
        isLoading={isStarting}
        disabled={isOffline}
        onPress={() => start.run({ assets, chapter: null, maxCreditCost: price })}
      />
      <Text variant="caption" tone="secondary" className="text-center">
        {isOffline ? 'You can start once you’re back online' : balanceText}
      </Text>
    </View>
  );
}
