import { MAX_JOB_ASSET_COUNT } from '@domain/limits';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import type { ChapterSummary } from '@/systems/chapters/summarizeChapter';
import { formatCount, formatNumber } from '@/utils/formatCount';
import { useCreditBalance, useIsOffline } from '../common/SessionContext';
import { useStartCuration } from '../common/useStartCuration';
import { formatPrice } from './describeChapter';

interface CurateActionProps {
  summary: ChapterSummary;
  /** The button's text before the price. */
  verb: string;
  onStarted?(): void;
}

function describeBalance(balance: number, price: number): string {
  const balanceText = `You have ${formatCount(balance, 'credit')}`;
  return price > balance
    ? `${balanceText}, so you’ll need ${formatNumber(price - balance)} more`
    : balanceText;
}

/** Charges for the chapter's remaining assets and starts its job, or opens the Store. */
export function CurateAction({ summary, verb, onStarted }: CurateActionProps) {
  const { chapter, chargeableAssets: assets } = summary;
  const navigation = useNavigation();
  const balance = useCreditBalance();
  const isOffline = useIsOffline();
  const start = useStartCuration(onStarted);
  const price = assets.length;

  if (price > MAX_JOB_ASSET_COUNT) {
    return (
      <Notice
        isError
        icon="alert-circle-outline"
        title="Too many for one chapter"
        message={`A chapter holds up to ${formatNumber(MAX_JOB_ASSET_COUNT)} photos and videos, and this one has ${formatNumber(price)}. Curate a shorter trip or month from these dates first.`}
      />
    );
  }

  function curateChapter() {
    if (price > balance) navigation.navigate('Store', { requiredCredits: price });
    else start.run({ assets, chapter, maxCreditCost: price });
  }

  return (
    <View className="gap-2.5">
      <Button
        label={`${verb} · up to ${formatPrice(summary)}`}
        isLoading={start.isRunning}
        disabled={isOffline || price === 0}
        onPress={curateChapter}
      />
      <Text variant="caption" tone="secondary" className="text-center">
        {isOffline ? 'You can start once you’re back online' : describeBalance(balance, price)}
      </Text>
    </View>
  );
}
