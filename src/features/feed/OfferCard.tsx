import type { LibraryAsset } from '@/systems/library/buildLibraryAssets';
import { formatAssetCount, formatCount } from '@/utils/formatCount';
import { MosaicCard } from './MosaicCard';
import { OfferActions } from './OfferActions';

/** Offers to curate the recent assets. On the first run it is the whole feed. */
export function OfferCard({ assets, isFirstRun }: { assets: LibraryAsset[]; isFirstRun: boolean }) {
  const dayCount = new Set(assets.map((asset) => asset.date)).size;
  return (
    <MosaicCard
      assets={assets}
      isLarge={isFirstRun}
      title={isFirstRun ? 'Your first picks take a little while' : 'New photos to curate'}
      message={`We found ${formatAssetCount(assets)} from ${formatCount(dayCount, 'day')}. Repeats and blurry shots cost nothing.`}
    >
      <OfferActions assets={assets} />
    </MosaicCard>
  );
}
