import { isJobOpen } from '@domain/job';
import { useValue } from '@legendapp/state/react';
import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { CoverFan } from '../common/CoverFan';
import { useSession } from '../common/SessionContext';
import { CuratingCard } from './CuratingCard';
import { FeedSkeleton } from './FeedSkeleton';

/** What the feed shows when it has neither posts nor assets to offer. */
export function EmptyFeed() {
  const { account, collections, connection$, curation, library } = useSession();
  const navigation = useNavigation();
  const reason = useValue(() => {
    const scanState = library.scanState$.get();
    const isSynced = collections.assets.isSynced$.get() && collections.posts.isSynced$.get();
    if (account.isDeletingMedia$.get()) return 'deleting';
    if (scanState === 'failed') return 'scan-failed';
    if (scanState === 'scanning' || (!isSynced && connection$.get() !== 'offline'))
      return 'scanning';
    if (collections.jobs.documents$.get().some((job) => isJobOpen(job) && !job.chapter))
      return 'curating';
    return curation.getLiveAssets().length === 0 ? 'no-photos' : 'caught-up';
  });
  const openChapters = () => navigation.navigate('Tabs', { screen: 'Chapters' });

  switch (reason) {
    case 'scanning':
      return <FeedSkeleton />;
    case 'curating':
      return <CuratingCard />;
    case 'deleting':
      return (
        <EmptyState
          picture={<CoverFan />}
          title="Deleting your media"
          message="The photos on your phone are untouched."
        />
      );
    case 'scan-failed':
      return (
        <EmptyState
          picture={<CoverFan />}
          title="Couldn’t read your photos"
          message="Your phone didn’t answer. It usually does the second time."
        >
          <Button label="Try again" onPress={library.rescan} />
        </EmptyState>
      );
    case 'no-photos':
      return (
        <EmptyState
          picture={<CoverFan />}
          title="Not much to work with yet"
          message="There are no photos from the last two weeks, and screenshots don’t count. Take a few, or go back to an older trip."
        >
          <Button label="Browse chapters" onPress={openChapters} />
        </EmptyState>
      );
    case 'caught-up':
      return (
        <EmptyState
          picture={<CoverFan />}
          title="You’re all caught up"
          message="New picks appear here as your days fill up."
        >
          <Button label="Browse chapters" onPress={openChapters} />
        </EmptyState>
      );
  }
}
