import { FillImage } from '@/components/FillImage';
import { useLocalImageSource } from './useLocalImageSource';

/** Fills its parent with the local original of an asset, if the phone has it. */
export function AssetImage({ assetId }: { assetId: string }) {
  const source = useLocalImageSource(assetId);
  return source && <FillImage source={source} recyclingKey={assetId} />;
}
