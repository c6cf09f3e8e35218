import { MAX_JOB_ASSET_COUNT } from '@domain/limits';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import type { ChapterSummary } from '@/systems/chapters/summarizeChapter';
import { formatCount, formatNumber } from '@/utils/formatCount';
import { useCreditBalance, useIsOffline } from '../common/SessionContext';
import { useStartCuration } from '../common/useStartCuration';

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
  const { chapter, chargeableAssets } = summary;
  const assets = chargeableAssets.slice(0, MAX_JOB_ASSET_COUNT);
  const remainingCount = chargeableAssets.length - assets.length;
  const navigation = useNavigation();
  const balance = useCreditBalance();
  const isOffline = useIsOffline();
  const start = useStartCuration(onStarted);
  const price = assets.length;

  function curateChapter() {
    if (price > balance) navigation.navigate('Store', { requiredCredits: price });
    else start.run({ assets, chapter, maxCreditCost: price });
  }

  return (
    <View className="gap-2.5">
      {remainingCount > 0 && (
        <Text tone="accent">
          Dayroll curates up to {formatNumber(MAX_JOB_ASSET_COUNT)} photos and videos at a time.
          Start with the earliest, then come back for the other {formatNumber(remainingCount)}.
        </Text>
      )}
      <Button
        label={`${verb} · up to ${formatCount(price, 'credit')}`}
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
