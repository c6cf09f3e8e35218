import { useValue } from '@legendapp/state/react';
import { useNavigation } from '@react-navigation/native';
import { range } from 'es-toolkit';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Skeleton } from '@/components/Skeleton';
import { CoverFan } from '../common/CoverFan';
import { useIsOffline, useSession } from '../common/SessionContext';

const TEXTS = {
  stash: {
    title: 'Nothing stashed yet',
    message: 'Posts you save for later wait here, with any that leave the feed unposted.',
  },
  archive: {
    title: 'Nothing posted yet',
    message: 'Once you post something, it’s kept here with the date.',
  },
};

/** A skeleton until a phone with an empty cache has heard from the server; then the next step. */
export function EmptyList({ listName }: { listName: keyof typeof TEXTS }) {
  const { documents$, isSynced$ } = useSession().collections.posts;
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const isLoading = useValue(() => !isSynced$.get() && documents$.get().length === 0);

  if (isLoading && !isOffline) {
    return (
      <View className="flex-row flex-wrap">
        {range(4).map((index) => (
          <View key={index} className="w-1/2 gap-2 px-1.5 pb-4">
            <Skeleton className="aspect-[4/5] rounded-card" />
            <Skeleton className="h-4 w-2/3" />
          </View>
        ))}
      </View>
    );
  }

  return (
    <View className="-mx-2.5">
      <EmptyState picture={<CoverFan />} {...TEXTS[listName]}>
        <Button
          label="Go to the feed"
          variant="secondary"
          onPress={() => navigation.navigate('Tabs', { screen: 'Feed' })}
        />
      </EmptyState>
    </View>
  );
}
