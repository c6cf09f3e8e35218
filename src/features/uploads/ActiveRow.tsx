import { useValue } from '@legendapp/state/react';
import { View } from 'react-native';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import type { ActiveUpload } from '@/systems/upload/UploadQueue';
import { formatBytes } from '@/utils/formatCount';
import { formatDuration } from '@/utils/formatDate';
import { useSession } from '../common/SessionContext';
import { AssetRow } from './AssetRow';

export function ActiveRow({
  upload: { assetId, stage, sentBytes, totalBytes },
}: {
  upload: ActiveUpload;
}) {
  const { library } = useSession();
  const asset = useValue(() => library.getAsset(assetId));
  const title =
    asset?.kind === 'video' ? `Video · ${formatDuration(asset.durationSec ?? 0)}` : 'Photo';
  const isSending = stage === 'sending';
  return (
    <AssetRow assetId={assetId}>
      <View className="flex-1 gap-0.5">
        <Text className="font-inter-medium">{title}</Text>
        {isSending && <ProgressBar fraction={sentBytes / totalBytes} label={title} />}
        <Text variant="caption" tone="secondary">
          {isSending ? `${formatBytes(sentBytes)} of ${formatBytes(totalBytes)}` : 'Preparing'}
        </Text>
      </View>
    </AssetRow>
  );
}
