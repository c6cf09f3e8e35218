import { useValue } from '@legendapp/state/react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import type { UploadProblem } from '@/systems/upload/UploadQueue';
import { formatCaptureTime } from '@/utils/formatDate';
import { useSession } from '../common/SessionContext';
import { AssetRow } from './AssetRow';
import { PROBLEM_MESSAGES } from './describeUploads';

export function ProblemRow({ problem: { assetId, reason } }: { problem: UploadProblem }) {
  const { library, uploads } = useSession();
  const asset = useValue(() => library.getAsset(assetId));
  return (
    <AssetRow assetId={assetId}>
      <View className="min-w-[130px] flex-1">
        <Text className="font-inter-medium">{PROBLEM_MESSAGES[reason]}</Text>
        {asset && (
          <Text variant="caption" tone="secondary">
            {formatCaptureTime(asset)}
          </Text>
        )}
      </View>
      <View className="-mr-2 ml-auto flex-row">
        <Button
          label="Retry"
          variant="secondary"
          size="small"
          onPress={() => uploads.retry(assetId)}
        />
        <Button label="Skip" variant="quiet" size="small" onPress={() => uploads.skip(assetId)} />
      </View>
    </AssetRow>
  );
}
