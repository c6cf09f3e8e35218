import { useValue } from '@legendapp/state/react';
import { range } from 'es-toolkit';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { ProgressBar } from '@/components/ProgressBar';
import { Skeleton } from '@/components/Skeleton';
import { CoverFan } from '../common/CoverFan';
import { useSession } from '../common/SessionContext';
import { useLimitedAccess } from '../permission/useLimitedAccess';
import { MONTH_COLUMN_COUNT } from './MonthRow';
import { useTripCardSize } from './TripRow';

const SCAN_TITLE = 'Looking through your history';

function HistoryScan() {
  const fraction = useValue(useSession().library.historyProgress$) ?? 0;
  const cardSize = useTripCardSize();
  return (
    <View className="gap-4">
      <Notice icon="search-outline" title={SCAN_TITLE} message="It all stays on your phone.">
        <ProgressBar fraction={fraction} label={SCAN_TITLE} />
      </Notice>
      <View className="-mr-4 flex-row gap-3 overflow-hidden">
        <Skeleton className="rounded-card" style={cardSize} />
        <Skeleton className="rounded-card" style={cardSize} />
      </View>
      <View className="flex-row gap-3">
        {range(MONTH_COLUMN_COUNT).map((column) => (
          <Skeleton key={column} className="aspect-square flex-1" />
        ))}
      </View>
    </View>
  );
}

/** What the screen shows while it has no chapter to list. */
export function EmptyChapters({ isScanned }: { isScanned: boolean }) {
  const { library } = useSession();
  const hasScanFailed = useValue(() => library.scanState$.get() === 'failed');
  const { isLimited, addMore } = useLimitedAccess();
  if (hasScanFailed) {
    return (
      <EmptyState
        picture={<CoverFan />}
        title="Couldn’t read your photos"
        message="Your trips and months appear once your phone answers."
      >
        <Button label="Try again" onPress={library.rescan} />
      </EmptyState>
    );
  }
  if (!isScanned) return <HistoryScan />;
  return (
    <EmptyState
      picture={<CoverFan />}
      title="No chapters yet"
      message={
        isLimited
          ? 'Chapters come from photos older than two weeks. Add some to the ones Dayroll can see.'
          : 'Chapters come from photos older than two weeks. Until then, your picks are in the feed.'
      }
    >
      {isLimited && <Button label="Add more" onPress={addMore} />}
    </EmptyState>
  );
}
