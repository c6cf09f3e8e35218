import { Button } from '@/components/Button';
import type { UploadStatus } from '@/systems/upload/UploadQueue';
import { formatBytes } from '@/utils/formatCount';
import { useSession } from '../common/SessionContext';

/** Offers mobile data while photos wait for Wi-Fi. Video bodies always wait. */
export function MobileDataButton({ status }: { status: UploadStatus }) {
  const { account } = useSession();
  if (status.phase !== 'waiting-for-wifi' || status.mobileDataBytes === 0) return null;
  return (
    <Button
      label={`Use mobile data · about ${formatBytes(status.mobileDataBytes)}`}
      variant="secondary"
      size="small"
      onPress={() => account.settings$.allowsMobileData.set(true)}
    />
  );
}
