import type { Chapter } from '@domain/job';
import { format, parseISO } from 'date-fns';
import { range } from 'es-toolkit';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { ChapterSummary } from '@/systems/chapters/summarizeChapter';
import { ChapterCover } from './ChapterCover';
import { describeAssets, describeChapter, getStateLabel } from './describeChapter';
import { useChapterSummary } from './useChapterSummary';

export const MONTH_COLUMN_COUNT = 3;

const STATE_TONES = {
  available: 'secondary',
  queued: 'accent',
  curating: 'accent',
  failed: 'danger',
  ready: 'secondary',
} as const;

function MonthTile({ month, onPress }: { month: Chapter; onPress(summary: ChapterSummary): void }) {
  const summary = useChapterSummary(month);
  return (
    <Touchable aria-label={describeChapter(summary)} onPress={() => onPress(summary)}>
      <View className="aspect-square overflow-hidden rounded-tile bg-surface">
        <ChapterCover summary={summary} frameRatio={1} />
      </View>
      <Text variant="label" className="mt-2" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {format(parseISO(month.rangeStart), 'MMMM')}
      </Text>
      <Text variant="caption" tone="secondary">
        {describeAssets(summary)}
      </Text>
      <Text variant="caption" tone={STATE_TONES[summary.state]}>
        {getStateLabel(summary)}
      </Text>
    </Touchable>
  );
}

interface MonthRowProps {
  months: Chapter[];
  onPress(summary: ChapterSummary): void;
}

export function MonthRow({ months, onPress }: MonthRowProps) {
  return (
    <View className="flex-row gap-3 pb-3">
      {range(MONTH_COLUMN_COUNT).map((column) => (
        <View key={column} className="flex-1">
          {months[column] && <MonthTile month={months[column]} onPress={onPress} />}
        </View>
      ))}
    </View>
  );
}
