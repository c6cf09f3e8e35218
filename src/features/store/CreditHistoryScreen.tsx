import type { CreditEntry } from '@domain/creditEntry';
import { LegendList } from '@legendapp/list/react-native';
import { useValue } from '@legendapp/state/react';
import { useNavigation } from '@react-navigation/native';
import { orderBy, range } from 'es-toolkit';
import { View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { CoverFan } from '@/features/common/CoverFan';
import { useCreditBalance, useIsOffline, useSession } from '@/features/common/SessionContext';
import { useBottomPadding } from '@/theme/useBottomPadding';
import { formatCount, formatNumber } from '@/utils/formatCount';
import { formatDay, getPhoneDate } from '@/utils/formatDate';
import { describeCreditEntry } from './describeCreditEntry';

function CreditEntryRow({ entry }: { entry: CreditEntry }) {
  const { collections } = useSession();
  const job = useValue(() =>
    collections.jobs.documents$.get().find(({ id }) => id === entry.refId)
  );
  const { icon, title, subject } = describeCreditEntry(entry, job);
  const isCredit = entry.delta > 0;
  return (
    <View className="mx-4 mb-2 rounded-card bg-surface">
      <ListRow
        icon={icon}
        title={title}
        detail={[subject, formatDay(getPhoneDate(entry.createdAt))].filter(Boolean).join(' · ')}
        accessory={
          <Text variant="headline" tone={isCredit ? 'accent' : 'primary'}>
            {`${isCredit ? '+' : '−'}${formatNumber(Math.abs(entry.delta))}`}
          </Text>
        }
      />
    </View>
  );
}

function EmptyHistory() {
  const isSynced = useValue(useSession().collections.creditEntries.isSynced$);
  const isOffline = useIsOffline();
  if (!isSynced && !isOffline) {
    return range(3).map((index) => (
      <Skeleton key={index} className="mx-4 mb-2 h-[59px] rounded-card" />
    ));
  }
  return isSynced ? (
    <EmptyState
      picture={<CoverFan />}
      title="No credits yet"
      message="Free credits come once for each phone. Packs that you buy and what you spend will be listed here."
    />
  ) : (
    <EmptyState
      picture={<CoverFan />}
      title="You’re offline"
      message="Reconnect to see your credit history."
    />
  );
}

export function CreditHistoryScreen() {
  const navigation = useNavigation();
  const { collections } = useSession();
  const balance = useCreditBalance();
  const entries = useValue(() =>
    orderBy(collections.creditEntries.documents$.get(), ['createdAt'], ['desc'])
  );
  const paddingBottom = useBottomPadding();

  return (
    <Screen>
      <NavigationBar
        title="Credit history"
        subtitle={`Balance: ${formatCount(balance, 'credit')}`}
        onBack={navigation.goBack}
      />
      <LegendList
        data={entries}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <CreditEntryRow entry={item} />}
        recycleItems
        ListEmptyComponent={<EmptyHistory />}
        style={{ flex: 1 }}
        contentContainerStyle={{ paddingTop: 8, paddingBottom }}
      />
    </Screen>
  );
}
