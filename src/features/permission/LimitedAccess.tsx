import { useValue } from '@legendapp/state/react';
import { Button } from '@/components/Button';
import { FillImage } from '@/components/FillImage';
import { illustrations } from '@/components/illustrations';
import { Text } from '@/components/Text';
import { formatCount } from '@/utils/formatCount';
import { AssetImage } from '../common/AssetImage';
import { useSession } from '../common/SessionContext';
import { PermissionLayout } from './PermissionLayout';
import { useLimitedAccess } from './useLimitedAccess';

export function LimitedAccess({ onContinue }: { onContinue(): void }) {
  const { library } = useSession();
  const { selectedCount, addMore } = useLimitedAccess();
  const assets = useValue(() => library.getAssets());
  const renderTile = (index: number, illustration: number) => {
    const asset = assets[index];
    return asset ? <AssetImage assetId={asset.id} /> : <FillImage source={illustration} />;
  };
  return (
    <PermissionLayout
      tiles={[
        renderTile(1, illustrations.forest),
        renderTile(0, illustrations.canyon),
        renderTile(2, illustrations.coast),
      ]}
      title={`You’ve shared ${formatCount(selectedCount, 'item')}`}
      actions={
        <>
          <Button label="Continue" onPress={onContinue} />
          <Button label="Add more" icon="add" variant="secondary" onPress={addMore} />
        </>
      }
    >
      <Text tone="secondary">
        Dayroll sees only the photos and videos you selected. Whole days make the best carousels, so
        add everything from the outings you’d like to post.
      </Text>
    </PermissionLayout>
  );
}
