import { LegendList } from '@legendapp/list/react-native';
import { useValue } from '@legendapp/state/react';
import { useWindowDimensions, View } from 'react-native';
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
import { getRowHeight } from './feedLayout';
import { StoryRow } from './StoryRow';

const DAY_TITLE_HEIGHT = 50;

export function FeedScreen() {
  const { curation, library, posts } = useSession();
  const { width } = useWindowDimensions();
  const refresh = useAction(library.rescan);
  const { openPost, lockedStorySheet } = useOpenPost();
  const feedPosts = useValue(() => {
    const liveWindowStart = curation.liveWindowStart$.get();
    return posts.posts$.get().filter((post) => isInFeed(post, liveWindowStart));
  });

  function renderRow({ item: row }: { item: FeedRow }) {
    switch (row.type) {
      case 'header':
        return <FeedHeader postCount={row.postCount} />;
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
        style={{ flex: 1 }}
        estimatedItemSize={DAY_TITLE_HEIGHT}
        getFixedItemSize={(row) => getRowHeight(row, width)}
        maintainVisibleContentPosition={false}
        ListFooterComponent={<FeedFooter />}
        showsVerticalScrollIndicator={false}
        refreshing={refresh.isRunning}
        onRefresh={() => refresh.run()}
      />
      {lockedStorySheet}
    </Screen>
  );
}
