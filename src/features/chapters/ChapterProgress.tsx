import type { Job } from '@domain/job';
import { useValue } from '@legendapp/state/react';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { formatCount, formatNumber } from '@/utils/formatCount';
import { useSession } from '../common/SessionContext';
import { CancelJobSheet } from '../uploads/CancelJobSheet';
import { isStalled, STALLED_PHASES } from '../uploads/describeUploads';
import { MobileDataButton } from '../uploads/MobileDataButton';

interface StepProps {
  icon: IconName;
  title: string;
  detail: string;
  fraction: number;
  isStalled?: boolean;
}

function Step({ icon, title, detail, ...barProps }: StepProps) {
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Icon name={icon} size={19} tone="accent" />
        <Text className="shrink grow font-inter-medium">{title}</Text>
        <Text variant="caption" tone="secondary">
          {detail}
        </Text>
      </View>
      <ProgressBar label={title} {...barProps} />
    </View>
  );
}

/** The uploads and the curation of one open job. */
export function ChapterProgress({ job }: { job: Job }) {
  const { collections, uploads } = useSession();
  const navigation = useNavigation();
  const [isCancelling, setIsCancelling] = useState(false);
  const status = useValue(uploads.status$);
  const assets = useValue(collections.assets.documents$).filter(({ jobId }) => jobId === job.id);

  const totalCount =
    job.assetCount - assets.filter((asset) => asset.uploadState === 'skipped').length;
  const uploadedCount = assets.filter((asset) => asset.isAnalyzed).length;
  const failedCount = assets.filter((asset) => asset.uploadState === 'failed').length;
  const isUploaded = uploadedCount >= totalCount;
  const stall = !isUploaded && isStalled(status.phase) ? STALLED_PHASES[status.phase] : null;
  const curatedDayCount = job.dates.length - job.pendingDates.length;

  return (
    <Card className="gap-4 p-3.5">
      <Step
        icon={stall?.icon ?? (isUploaded ? 'checkmark-circle' : 'cloud-upload-outline')}
        title={stall?.title ?? (isUploaded ? 'Uploaded' : 'Uploading')}
        detail={`${formatNumber(uploadedCount)} of ${formatNumber(totalCount)}`}
        fraction={isUploaded ? 1 : uploadedCount / totalCount}
        isStalled={stall !== null}
      />
      <Step
        icon={job.state === 'queued' ? 'time-outline' : 'sparkles-outline'}
        title={job.state === 'queued' ? 'Queued' : 'Choosing your picks'}
        detail={`${curatedDayCount} of ${formatCount(job.dates.length, 'day')}`}
        fraction={curatedDayCount / job.dates.length}
      />
      <Text variant="caption" tone={failedCount > 0 ? 'danger' : 'secondary'}>
        {failedCount > 0
          ? `${formatCount(failedCount, 'item needs', 'items need')} you in Uploads.`
          : (stall?.message ?? 'You can leave this page. Posts appear as each day is done.')}
      </Text>
      <View className="gap-2">
        {stall && <MobileDataButton status={status} />}
        <View className="flex-row flex-wrap gap-2">
          <Button
            label="Open Uploads"
            variant="secondary"
            size="small"
            className="grow"
            onPress={() => navigation.navigate('Uploads')}
          />
          <Button
            label="Stop"
            variant="secondary"
            size="small"
            className="grow"
            onPress={() => setIsCancelling(true)}
          />
        </View>
      </View>
      <CancelJobSheet job={isCancelling ? job : null} onClose={() => setIsCancelling(false)} />
    </Card>
  );
}
