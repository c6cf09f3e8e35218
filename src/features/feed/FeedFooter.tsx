import { View } from 'react-native';
import { Text } from '@/components/Text';
import { formatCount, formatNumber } from '@/utils/formatCount';
import { useLatestLiveJob } from './useLatestLiveJob';

/** The net cost of the last paid curation. */
export function FeedFooter() {
  const job = useLatestLiveJob();
  if (job?.state !== 'ready' || job.creditCost === 0) return null;
  const cost = `Your last curation cost ${formatCount(job.creditCost - job.refundedCredits, 'credit')}.`;
  return (
    <View className="px-8 pt-3 pb-6">
      <Text variant="caption" tone="secondary" className="text-center">
        {job.refundedCredits > 0
          ? `${cost} We returned ${formatNumber(job.refundedCredits)} for shots we left out.`
          : cost}
      </Text>
    </View>
  );
}
