import type { Post } from '@domain/post';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { LockedStorySheet } from './LockedStorySheet';

/** `openPost` opens Post Detail, or for a locked story `lockedStorySheet`, which must be rendered. */
export function useOpenPost() {
  const navigation = useNavigation();
  const [lockedStory, setLockedStory] = useState<Post | null>(null);
  const openPost = useCallback(
    (post: Post) => {
      if (post.locked) setLockedStory(post);
      else navigation.navigate('PostDetail', { postId: post.id });
    },
    [navigation]
  );
  return {
    openPost,
    lockedStorySheet: <LockedStorySheet post={lockedStory} onClose={() => setLockedStory(null)} />,
  };
}
