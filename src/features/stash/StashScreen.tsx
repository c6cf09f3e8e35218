import { LegendList } from '@legendapp/list/react-native';
import { useValue } from '@legendapp/state/react';
import { orderBy } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { LargeHeader } from '@/components/LargeHeader';
import { Screen } from '@/components/Screen';
import { formatNumber } from '@/utils/formatCount';
import { CreditChip } from '../common/CreditChip';
import { useSession } from '../common/SessionContext';
import { useAction } from '../common/useAction';
import { useOpenPost } from '../store/useOpenPost';
import { EmptyList } from './EmptyList';
import { isInStash } from './isInStash';
import { SegmentedControl } from './SegmentedControl';
import { StashTile } from './StashTile';

const LISTS = {
  stash: { label: 'Stash', subtitle: 'Ready when you are' },
  archive: { label: 'Archive', subtitle: 'Everything you’ve posted' },
};
const LIST_NAMES = ['stash', 'archive'] as const;
/** A cell's height over the window's width. */
const ESTIMATED_ROW_RATIO = 0.72;

/** With a cell's own padding, this equals the gutter. */
const GRID_PADDING = 10;

export function StashScreen() {
  const { curation, library, posts } = useSession();
  const refresh = useAction(library.rescan);
  const { width } = useWindowDimensions();
  const [listName, setListName] = useState<keyof typeof LISTS>('stash');
  const { openPost, lockedStorySheet } = useOpenPost();
  const allPosts = useValue(posts.posts$);
  const liveWindowStart = useValue(curation.liveWindowStart$);
  const postsByList = useMemo(() => {
    const postedPosts = allPosts.filter((post) => post.state === 'posted');
    return {
      stash: allPosts.filter((post) => isInStash(post, liveWindowStart)),
      archive: orderBy(postedPosts, ['postedAt'], ['desc']),
    };
  }, [allPosts, liveWindowStart]);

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
        data={postsByList[listName]}
        numColumns={2}
        recycleItems
        maintainVisibleContentPosition={false}
        estimatedItemSize={width * ESTIMATED_ROW_RATIO}
        keyExtractor={(post) => post.id}
        renderItem={({ item }) => <StashTile post={item} onOpen={openPost} />}
        style={{ flex: 1 }}
        contentContainerStyle={{
          paddingLeft: GRID_PADDING,
          paddingRight: GRID_PADDING,
          paddingTop: 2,
        }}
        ListEmptyComponent={<EmptyList listName={listName} />}
        refreshing={refresh.isRunning}
        onRefresh={() => refresh.run()}
      />
      {lockedStorySheet}
    </Screen>
  );
}
