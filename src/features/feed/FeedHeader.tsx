import { useValue } from '@legendapp/state/react';
import { View } from 'react-native';
import { LargeHeader } from '@/components/LargeHeader';
import { formatCount } from '@/utils/formatCount';
import { CreditChip } from '../common/CreditChip';
import { useSession } from '../common/SessionContext';
import { ProgressBanner } from '../uploads/ProgressBanner';
import { EmptyFeed } from './EmptyFeed';
import { FeedNotices } from './FeedNotices';
import { OfferCard } from './OfferCard';
import { useLiveOffer } from './useLiveOffer';

/** Everything above the posts. */
export function FeedHeader({ postCount }: { postCount: number }) {
  const { collections } = useSession();
  const offeredAssets = useLiveOffer();
  const isFirstRun = useValue(() => collections.posts.documents$.get().length === 0);
  const hasOffer = offeredAssets.length > 0;
  return (
    <View className={postCount > 0 ? 'px-4' : 'px-4 pb-4'}>
      <LargeHeader
        title="Feed"
        subtitle={
          postCount > 0
            ? `The last two weeks · ${formatCount(postCount, 'pick')}`
            : 'The last two weeks'
        }
        accessory={<CreditChip />}
      />
      <View className="gap-2.5">
        <ProgressBanner />
        <FeedNotices hasOffer={hasOffer} />
        {hasOffer && <OfferCard assets={offeredAssets} isFirstRun={isFirstRun} />}
        {!hasOffer && postCount === 0 && <EmptyFeed />}
      </View>
    </View>
  );
}
