import type { Post } from '@domain/post';
import { LegendList } from '@legendapp/list/react-native';
import { useValue } from '@legendapp/state/react';
import { useNavigation } from '@react-navigation/native';
import { orderBy } from 'es-toolkit';
import { useCallback, useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { LargeHeader } from '@/components/LargeHeader';
import { Screen } from '@/components/Screen';
import { formatNumber } from '@/utils/formatCount';
import { getPhoneDate } from '@/utils/formatDate';
import { CoverFan } from '../common/CoverFan';
import { CreditChip } from '../common/CreditChip';
import { useSession } from '../common/SessionContext';
import { LockedStorySheet } from '../store/LockedStorySheet';
import { isInStash } from './isInStash';
import { SegmentedControl } from './SegmentedControl';
import { StashTile } from './StashTile';

const LISTS = {
  stash: {
    label: 'Stash',
    subtitle: 'Ready when you are',
    emptyTitle: 'Nothing stashed yet',
    emptyMessage: 'Posts you save for later wait here, with any that leave the feed unposted.',
  },
  archive: {
    label: 'Archive',
    subtitle: 'Everything you’ve posted',
    emptyTitle: 'Nothing posted yet',
    emptyMessage: 'Once you post something, it’s kept here with the date.',
  },
};
const LIST_NAMES = ['stash', 'archive'] as const;
/** A cell's height over the window's width. */
const ESTIMATED_ROW_RATIO = 0.72;

export function StashScreen() {
  const { posts } = useSession();
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const [listName, setListName] = useState<keyof typeof LISTS>('stash');
  const [lockedPostId, setLockedPostId] = useState<string | null>(null);
  const allPosts = useValue(posts.posts$);
  const today = getPhoneDate();
  const postsByList = useMemo(() => {
    const postedPosts = allPosts.filter((post) => post.state === 'posted');
    return {
      stash: allPosts.filter((post) => isInStash(post, today)),
      archive: orderBy(postedPosts, ['postedAt'], ['desc']),
    };
  }, [allPosts, today]);

  const openPost = useCallback(
    (post: Post) => {
      if (post.locked) setLockedPostId(post.id);
      else navigation.navigate('PostDetail', { postId: post.id });
    },
    [navigation]
  );

  const list = LISTS[listName];
  return (
    <Screen>
      <View className="px-4 pb-3">
        <LargeHeader title={list.label} subtitle={list.subtitle} accessory={<CreditChip />} />
        <SegmentedControl
          segments={LIST_NAMES.map((name) => ({
            value: name,
            label: `${LISTS[name].label} · ${formatNumber(postsByList[name].length)}`,
          }))}
          selectedValue={listName}
          onSelect={(name) => setListName(name)}
        />
      </View>
      <LegendList
        key={listName}
        testID="post-grid"
        data={postsByList[listName]}
        numColumns={2}
        recycleItems
        maintainVisibleContentPosition={false}
        estimatedItemSize={width * ESTIMATED_ROW_RATIO}
        keyExtractor={(post) => post.id}
        renderItem={({ item }) => <StashTile post={item} onOpen={openPost} />}
        style={{ flex: 1 }}
        contentContainerStyle={{ paddingHorizontal: 10, paddingTop: 2 }}
        ListEmptyComponent={
          <EmptyState picture={<CoverFan />} title={list.emptyTitle} message={list.emptyMessage}>
            <Button
              label="Go to the feed"
              variant="secondary"
              onPress={() => navigation.navigate('Tabs', { screen: 'Feed' })}
            />
          </EmptyState>
        }
      />
      <LockedStorySheet
        post={allPosts.find(({ id }) => id === lockedPostId) ?? null}
        onClose={() => setLockedPostId(null)}
      />
    </Screen>
  );
}
