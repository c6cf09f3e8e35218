import type { Chapter } from '@domain/job';
import { LegendList } from '@legendapp/list/react-native';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { LargeHeader } from '@/components/LargeHeader';
import { Screen } from '@/components/Screen';
import { SectionTitle } from '@/components/SectionTitle';
import type { ChapterSummary } from '@/systems/chapters/summarizeChapter';
import { GUTTER } from '@/theme/layout';
import { CreditChip } from '../common/CreditChip';
import { useSession } from '../common/SessionContext';
import { useAction } from '../common/useAction';
import { ConfirmChapterSheet } from './ConfirmChapterSheet';
import { EmptyChapters } from './EmptyChapters';
import { MonthRow } from './MonthRow';
import { TripRow } from './TripRow';
import { type ChapterRow, useChapterRows } from './useChapterRows';
import { useHistoryScan } from './useHistoryScan';

export function ChaptersScreen() {
  const navigation = useNavigation();
  const refresh = useAction(useSession().library.rescan);
  const isScanned = useHistoryScan();
  const rows = useChapterRows(isScanned);
  const [sheet, setSheet] = useState<{ chapter: Chapter; isOpen: boolean } | null>(null);

  function openChapter({ chapter, state }: ChapterSummary) {
    if (state === 'available') setSheet({ chapter, isOpen: true });
    else navigation.navigate('Chapter', chapter);
  }

  function renderRow({ item: row }: { item: ChapterRow }) {
    switch (row.type) {
      case 'title':
        return <SectionTitle>{row.title}</SectionTitle>;
      case 'trips':
        return <TripRow trips={row.trips} onPress={openChapter} />;
      case 'months':
        return <MonthRow months={row.months} onPress={openChapter} />;
    }
  }

  return (
    <Screen>
      <LegendList
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        // The rows hold the gutter, because a list clips a row that is wider than its container.
        renderItem={(props) => (
          <View className={props.item.type === 'trips' ? undefined : 'px-4'}>
            {renderRow(props)}
          </View>
        )}
        recycleItems={false}
        estimatedItemSize={160}
        maintainVisibleContentPosition={false}
        ListHeaderComponent={
          <View className="-mb-4 px-4">
            <LargeHeader
              title="Chapters"
              subtitle="Turn an old trip or month into posts"
              accessory={<CreditChip />}
            />
          </View>
        }
        ListEmptyComponent={
          <View className="p-4">
            <EmptyChapters isScanned={isScanned} />
          </View>
        }
        contentContainerStyle={{ paddingBottom: GUTTER }}
        showsVerticalScrollIndicator={false}
        refreshing={refresh.isRunning}
        onRefresh={() => refresh.run()}
      />
      {sheet && (
        <ConfirmChapterSheet {...sheet} onClose={() => setSheet({ ...sheet, isOpen: false })} />
      )}
    </Screen>
  );
}
