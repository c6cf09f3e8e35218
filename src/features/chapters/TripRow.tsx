import { LegendList } from '@legendapp/list/react-native';
import { useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Pill } from '@/components/Pill';
import { Scrim } from '@/components/Scrim';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Trip } from '@/systems/chapters/detectTrips';
import { buildTripChapter } from '@/systems/chapters/listChapters';
import type { ChapterSummary } from '@/systems/chapters/summarizeChapter';
import { GUTTER } from '@/theme/layout';
import { ChapterCover } from './ChapterCover';
import { describeChapter, describeContents, getStateLabel } from './describeChapter';
import { useChapterSummary } from './useChapterSummary';

const CARD_RATIO = 5 / 6;
const CARD_GAP = 12;
/** Leaves part of the next card in view, which shows that the row scrolls. */
const CARD_WIDTH_FRACTION = 0.62;

const STATE_ICONS = {
  available: 'flash',
  queued: 'time-outline',
  curating: 'sparkles',
  failed: 'alert-circle',
  ready: undefined,
} as const;

export function useTripCardSize() {
  const width = Math.round(useWindowDimensions().width * CARD_WIDTH_FRACTION);
  return { width, height: Math.round(width / CARD_RATIO) };
}

function TripCard({ trip, onPress }: { trip: Trip; onPress(summary: ChapterSummary): void }) {
  const chapter = useMemo(() => buildTripChapter(trip), [trip]);
  const summary = useChapterSummary(chapter);
  return (
    <Touchable
      aria-label={describeChapter(summary)}
      className="overflow-hidden rounded-card bg-surface active:opacity-90"
      style={useTripCardSize()}
      onPress={() => onPress(summary)}
    >
      <ChapterCover summary={summary} frameRatio={CARD_RATIO} />
      <Scrim />
      <Pill icon={STATE_ICONS[summary.state]} label={getStateLabel(summary)} className="m-3" />
      <View className="mt-auto gap-0.5 p-4">
        <Text variant="heading" tone="onImage" numberOfLines={2}>
          {chapter.title}
        </Text>
        <Text variant="caption" tone="onImage" maxFontSizeMultiplier={1.3}>
          {describeContents(summary)}
        </Text>
      </View>
    </Touchable>
  );
}

interface TripRowProps {
  trips: Trip[];
  onPress(summary: ChapterSummary): void;
}

export function TripRow({ trips, onPress }: TripRowProps) {
  const { width, height } = useTripCardSize();
  return (
    <LegendList
      horizontal
      data={trips}
      keyExtractor={(trip) => trip.rangeStart}
      renderItem={({ item }) => (
        <View style={{ paddingRight: CARD_GAP }}>
          <TripCard trip={item} onPress={onPress} />
        </View>
      )}
      recycleItems={false}
      estimatedItemSize={width + CARD_GAP}
      maintainVisibleContentPosition={false}
      showsHorizontalScrollIndicator={false}
      style={{ height }}
      contentContainerStyle={{ paddingLeft: GUTTER, paddingRight: GUTTER - CARD_GAP }}
    />
  );
}
