import { useValue } from '@legendapp/state/react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import type { UploadStatus } from '@/systems/upload/UploadQueue';
import { formatBytes, formatNumber } from '@/utils/formatCount';
import { useSession } from '../common/SessionContext';
import { describeProgress } from './describeProgress';
import { formatTimeLeft, isStalled } from './describeUploads';
import { useStoredBytes } from './useStoredBytes';

/** The running batch, or the whole account once the queue is idle. */
export function UploadSummary({ status }: { status: UploadStatus }) {
  const { collections } = useSession();
  const storedBytes = useStoredBytes();
  const storedCount = useValue(
    () =>
      collections.assets.documents$.get().filter((asset) => asset.uploadState === 'uploaded').length
  );
  const isIdle = status.phase === 'idle';
  const progress = describeProgress(status, useValue(collections.jobs.documents$));
  const isAllDone = progress === null;
  const idleLabel = progress?.title ?? 'All done';
  return (
    <Card className="gap-3 p-4">
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <Text variant="figure" className="text-[48px] leading-[54px]">
          {formatNumber(isIdle ? storedCount : status.uploadedCount)}
        </Text>
        <Text tone="secondary" className="grow">
          {isIdle ? 'uploaded' : `of ${formatNumber(status.totalCount)} uploaded`}
        </Text>
        <Text
          variant={isAllDone ? 'captionStrong' : 'caption'}
          tone={isAllDone ? 'accent' : 'secondary'}
        >
          {isIdle ? idleLabel : formatTimeLeft(status.secondsLeft)}
        </Text>
      </View>
      <ProgressBar
        fraction={progress?.fraction ?? 1}
        label="Upload progress"
        isStalled={isStalled(status.phase)}
      />
      <View className="flex-row items-center gap-1.5">
        <Icon name="lock-closed" size={12} tone="secondary" />
        <Text variant="caption" tone="secondary" className="flex-1">
          Private to you{storedBytes > 0 && ` · ${formatBytes(storedBytes)} of small copies`}
        </Text>
      </View>
    </Card>
  );
}
