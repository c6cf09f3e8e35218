import { LegendList } from '@legendapp/list/react-native';
import { useValue } from '@legendapp/state/react';
import { View } from 'react-native';
import { Screen } from '@/components/Screen';
import { SectionTitle } from '@/components/SectionTitle';
import { formatDay } from '@/utils/formatDate';
import { useSession } from '../common/SessionContext';
import { useAction } from '../common/useAction';
import { useOpenPost } from '../store/useOpenPost';
import { buildFeedRows, type FeedRow, isInFeed } from './buildFeedRows';
import { CarouselCard } from './CarouselCard';
import { FeedFooter } from './FeedFooter';
import { FeedHeader } from './FeedHeader';
import { StoryRow } from './StoryRow';

/** A day's title. A larger estimate leaves the list short of containers. */
const MIN_ROW_HEIGHT = 50;

export function FeedScreen() {
  const { curation, library, posts } = useSession();
  const refresh = useAction(library.rescan);
  const { openPost, lockedStorySheet } = useOpenPost();
  const feedPosts = useValue(() => {
    const liveWindowStart = curation.liveWindowStart$.get();
    return posts.posts$.get().filter((post) => isInFeed(post, liveWindowStart));
  });

  function renderRow({ item: row }: { item: FeedRow }) {
    switch (row.type) {
      case 'day':
        return (
          <View className="px-4">
            <SectionTitle>{formatDay(row.date)}</SectionTitle>
          </View>
        );
      case 'carousel':
        return <CarouselCard post={row.post} onPress={() => openPost(row.post)} />;
      case 'stories':
        return <StoryRow posts={row.posts} onPress={openPost} />;
    }
  }

  return (
    <Screen>
      <LegendList
        data={buildFeedRows(feedPosts)}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={renderRow}
        recycleItems={false}
        estimatedItemSize={MIN_ROW_HEIGHT}
        maintainVisibleContentPosition={false}
        ListHeaderComponent={<FeedHeader postCount={feedPosts.length} />}
        ListFooterComponent={<FeedFooter />}
        showsVerticalScrollIndicator={false}
        refreshing={refresh.isRunning}
        onRefresh={() => refresh.run()}
      />
      {lockedStorySheet}
    </Screen>
  );
}
