import { useValue } from '@legendapp/state/react';
import { FillImage } from '@/components/FillImage';
import { useSession } from './SessionContext';

/** Fills its parent with the local original of an asset, if the phone has it. */
export function AssetImage({ assetId }: { assetId: string }) {
  const { library, services } = useSession();
  const localId = useValue(() => library.getLocalId(assetId));
  if (!localId) return null;
  return <FillImage source={services.cameraRoll.getDisplayUri(localId)} recyclingKey={assetId} />;
}
