import { View } from 'react-native';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { CAROUSEL_CARD_RATIO } from './feedLayout';

/** The shape of the first card, with what the app is doing written where its title will be. */
export function FeedSkeleton() {
  return (
    <View className="justify-end gap-1.5 p-4" style={{ aspectRatio: CAROUSEL_CARD_RATIO }}>
      <Skeleton className="absolute inset-0 rounded-card" />
      <Text variant="heading" role="heading">
        Looking through your photos
      </Text>
      <Text tone="secondary">This takes a moment.</Text>
      <View className="mt-2 flex-row gap-1.5">
        {[1, 2, 3, 4, 5].map((key) => (
          <Skeleton key={key} className="h-[50px] w-10 rounded-md bg-raised" />
        ))}
      </View>
    </View>
  );
}
