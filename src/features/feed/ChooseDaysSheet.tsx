import type { LocalDate } from '@domain/localDate';
import { useNavigation } from '@react-navigation/native';
import { groupBy, xor } from 'es-toolkit';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { LibraryAsset } from '@/systems/library/buildLibraryAssets';
import { formatCount } from '@/utils/formatCount';
import { formatDay } from '@/utils/formatDate';
import { AssetImage } from '../common/AssetImage';
import { useCreditBalance } from '../common/SessionContext';
import { useStartCuration } from '../common/useStartCuration';
import { chooseAffordableDates } from './chooseAffordableDates';

interface ChooseDaysSheetProps {
  assets: LibraryAsset[];
  isOpen: boolean;
  onClose(): void;
}

export function ChooseDaysSheet({ assets, isOpen, onClose }: ChooseDaysSheetProps) {
  const navigation = useNavigation();
  const balance = useCreditBalance();
  const start = useStartCuration(onClose);
  const days = Object.entries(groupBy(assets, (asset) => asset.date)).map(([date, dayAssets]) => ({
    date,
    price: dayAssets.length,
    cover: dayAssets[Math.floor(dayAssets.length / 2)],
  }));
  const [chosenDates, setChosenDates] = useState<LocalDate[] | null>(null);
  const selectedDates = chosenDates ?? chooseAffordableDates(days, balance);
  const selectedAssets = assets.filter((asset) => selectedDates.includes(asset.date));
  const price = selectedAssets.length;

  function openStore() {
    onClose();
    navigation.navigate('Store', { requiredCredits: price });
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Choose days"
      subtitle={`You have ${formatCount(balance, 'credit')}.`}
    >
      <View className="gap-2">
        {days.map(({ date, price: dayPrice, cover }) => {
          const isSelected = selectedDates.includes(date);
          return (
            <Touchable
              key={date}
              role="checkbox"
              aria-checked={isSelected}
              className="flex-row items-center gap-3"
              onPress={() => setChosenDates(xor(selectedDates, [date]))}
            >
              <View className="h-12 w-12 overflow-hidden rounded-tile bg-control">
                {cover && <AssetImage assetId={cover.id} />}
              </View>
              <View className="flex-1">
                <Text variant="label">{formatDay(date)}</Text>
                <Text variant="caption" tone="secondary">
                  Up to {formatCount(dayPrice, 'credit')}
                </Text>
              </View>
              <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                size={26}
                tone={isSelected ? 'accent' : 'tertiary'}
              />
            </Touchable>
          );
        })}
      </View>
      {price > balance ? (
        <Button label={`Get ${formatCount(price - balance, 'more credit')}`} onPress={openStore} />
      ) : (
        <Button
          label={price === 0 ? 'Choose a day' : `Curate · up to ${formatCount(price, 'credit')}`}
          disabled={price === 0}
          isLoading={start.isRunning}
          onPress={() => start.run({ assets: selectedAssets, chapter: null, maxCreditCost: price })}
        />
      )}
    </Sheet>
  );
}
