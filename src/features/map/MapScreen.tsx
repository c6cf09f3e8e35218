import type { Size } from '@domain/crop';
import type { Post } from '@domain/post';
import { observe } from '@legendapp/state';
import { type RouteProp, useFocusEffect, useIsFocused, useRoute } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';
import type { TabRoutes } from '@/navigation/routes';
import { createPinIndex } from '@/systems/map/createPinIndex';
import { useSession } from '../common/SessionContext';
import { useOpenPost } from '../store/useOpenPost';
import { MapHeader } from './MapHeader';
import { NoPicksCard } from './NoPicksCard';
import { PickMap } from './PickMap';
import { PinPostsSheet } from './PinPostsSheet';
import { useMapColors } from './useMapColors';

/** Each change clusters all posts again, so a hidden map does not follow them. */
function useFocusedPosts(): Post[] {
  const { posts$ } = useSession().posts;
  const [posts, setPosts] = useState(() => posts$.peek());
  useFocusEffect(useCallback(() => observe(() => setPosts(posts$.get())), [posts$]));
  return posts;
}

export function MapScreen() {
  const { posts$ } = useSession().posts;
  const posts = useFocusedPosts();
  const { params } = useRoute<RouteProp<TabRoutes, 'Map'>>();
  const isFocused = useIsFocused();
  const colors = useMapColors();
  const { openPost, lockedStorySheet } = useOpenPost();
  const [size, setSize] = useState<Size | null>(null);
  const [listedIds, setListedIds] = useState<Set<string> | null>(null);

  // Each navigation makes new `params`, so a second request for one post centers it again.
  const focus = useMemo(() => {
    const post = posts$.peek().find(({ id }) => id === params?.postId);
    return post ? { post } : null;
  }, [posts$, params]);

  // The first post of a cluster is its cover.
  const pinIndex = useMemo(() => {
    const getRank = ({ id, type }: Post) => (id === focus?.post.id ? 0 : type === 'story' ? 2 : 1);
    return createPinIndex([...posts].sort((first, second) => getRank(first) - getRank(second)));
  }, [posts, focus]);

  function measureView({ nativeEvent }: LayoutChangeEvent) {
    const { width, height } = nativeEvent.layout;
    const isChanged = width !== size?.width || height !== size.height;
    if (isChanged && width > 0 && height > 0) setSize({ width, height });
  }

  function openPosts(pinPosts: Post[]) {
    if (pinPosts.length > 1) setListedIds(new Set(pinPosts.map(({ id }) => id)));
    else if (pinPosts[0]) openPost(pinPosts[0]);
  }

  return (
    <View
      testID="map"
      className="flex-1"
      style={{ backgroundColor: colors.sea }}
      onLayout={measureView}
    >
      {size && (
        <PickMap
          key={size.width}
          size={size}
          pinIndex={pinIndex}
          focus={focus}
          onOpen={openPosts}
        />
      )}
      <MapHeader posts={posts} />
      {pinIndex.postCount === 0 && <NoPicksCard hasPosts={posts.length > 0} />}
      <PinPostsSheet
        posts={isFocused && listedIds ? posts.filter(({ id }) => listedIds.has(id)) : []}
        onOpen={openPost}
        onClose={() => setListedIds(null)}
      />
      {lockedStorySheet}
    </View>
  );
}
