import { isJobOpen } from '@domain/job';
import { LOW_CONTENT_ASSET_COUNT } from '@domain/limits';
import { useValue } from '@legendapp/state/react';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { formatCount } from '@/utils/formatCount';
import { useIsOffline, useSession } from '../common/SessionContext';
import { useLimitedAccess } from '../permission/useLimitedAccess';
import { useLatestLiveJob } from './useLatestLiveJob';

/** An empty window has its own, larger message. */
function useIsLowOnContent(): boolean {
  const { collections, curation } = useSession();
  return useValue(() => {
    const liveAssets = curation.getLiveAssets();
    const excludedIds = new Set(
      collections.assets.documents$.get().flatMap((asset) => (asset.excluded ? asset.id : []))
    );
    const usableCount = liveAssets.filter((asset) => !excludedIds.has(asset.id)).length;
    return liveAssets.length > 0 && usableCount < LOW_CONTENT_ASSET_COUNT;
  });
}

export function FeedNotices({ hasOffer }: { hasOffer: boolean }) {
  const { collections } = useSession();
  const isOffline = useIsOffline();
  const hasOpenJob = useValue(() => collections.jobs.documents$.get().some(isJobOpen));
  const isLowOnContent = useIsLowOnContent();
  const latestJob = useLatestLiveJob();
  const { isLimited, selectedCount, addMore } = useLimitedAccess();
  return (
    <>
      {isOffline && !hasOpenJob && (
        <Notice
          icon="cloud-offline-outline"
          title="You’re offline"
          message="You can still review and post. Changes sync when you’re back."
        />
      )}
      {hasOffer && latestJob?.state === 'failed' && (
        <Notice
          isError
          icon="alert-circle-outline"
          title="We couldn’t finish your picks"
          message={
            latestJob.refundedCredits > 0
              ? `We’ve refunded ${formatCount(latestJob.refundedCredits, 'credit')}. You can try again below.`
              : 'You can try again below.'
          }
        />
      )}
      {isLimited && (
        <Notice
          icon="images-outline"
          title={`Dayroll sees ${formatCount(selectedCount, 'selected item')}`}
        >
          <Button label="Add more" variant="secondary" size="small" onPress={addMore} />
        </Notice>
      )}
      {isLowOnContent && (
        <Notice
          icon="camera-outline"
          title="Not much to work with yet"
          message="Picks get better with ten or more photos from the last two weeks."
        />
      )}
    </>
  );
}
