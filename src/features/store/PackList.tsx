import { PACK_CREDITS, PACK_IDS, type PackId } from '@domain/products';
import { ActivityIndicator, View } from 'react-native';
import { SectionTitle } from '@/components/SectionTitle';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useColors } from '@/theme/useColors';
import { formatCount, formatNumber } from '@/utils/formatCount';
import { mergeClasses } from '@/utils/mergeClasses';
import type { Checkout } from './useCheckout';

interface PackButtonProps {
  packId: PackId;
  checkout: Checkout;
  isSuggested: boolean;
}

function PackButton({ packId, checkout, isSuggested }: PackButtonProps) {
  const colors = useColors();
  const price = checkout.getPrice(packId);
  const isBuying = checkout.activity === packId;
  const credits = formatCount(PACK_CREDITS[packId], 'credit');
  return (
    <Touchable
      aria-label={price ? `Buy ${credits} for ${price}` : `${credits}, unavailable`}
      aria-busy={isBuying}
      disabled={checkout.isDisabled || !price}
      className={mergeClasses(
        'flex-1 items-center rounded-card border bg-surface p-2 pt-3',
        isSuggested ? 'border-accent' : 'border-raised',
        isBuying && 'opacity-100'
      )}
      onPress={() => checkout.buy(packId)}
    >
      <Text variant="heading">{formatNumber(PACK_CREDITS[packId])}</Text>
      <Text variant="caption" tone="secondary" maxFontSizeMultiplier={1.5}>
        credits
      </Text>
      <View className="mt-2 min-h-9 grow items-center justify-center self-stretch rounded-tile bg-raised px-1">
        {isBuying ? (
          <ActivityIndicator color={colors.primary} />
        ) : (
          <Text variant="label" className="text-center" maxFontSizeMultiplier={1.3}>
            {price ?? '–'}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

/** Marks the smallest pack that covers `missingCredits`, if any are missing. */
export function PackList({
  checkout,
  missingCredits,
}: {
  checkout: Checkout;
  missingCredits: number;
}) {
  const suggestedId =
    missingCredits > 0 ? PACK_IDS.find((id) => PACK_CREDITS[id] >= missingCredits) : null;
  return (
    <View>
      <View className="flex-row flex-wrap items-end justify-between gap-x-3">
        <SectionTitle>Credit packs</SectionTitle>
        <Text variant="caption" tone="secondary" className="pb-2.5">
          Credits never expire
        </Text>
      </View>
      <View className="flex-row gap-2">
        {PACK_IDS.map((packId) =>
          checkout.catalogStatus === 'loading' ? (
            <Skeleton key={packId} className="h-[116px] flex-1 rounded-card" />
          ) : (
            <PackButton
              key={packId}
              packId={packId}
              checkout={checkout}
              isSuggested={packId === suggestedId}
            />
          )
        )}
      </View>
    </View>
  );
}
