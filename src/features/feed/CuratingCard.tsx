import { useValue } from '@legendapp/state/react';
import { useSession } from '../common/SessionContext';
import { MosaicCard } from './MosaicCard';

/** Fills the feed between the start of a curation and its first post. */
export function CuratingCard() {
  const { curation } = useSession();
  return (
    <MosaicCard
      assets={useValue(() => curation.getLiveAssets())}
      isLarge
      title="Your first picks take a little while"
      message="The newest day comes first. You don’t have to wait here."
    />
  );
}
