import { useValue } from '@legendapp/state/react';
import { type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';
import type { StackRoutes } from '@/navigation/routes';
import { CoverFan } from '../common/CoverFan';
import { useSession } from '../common/SessionContext';
import { useUndoableChange } from '../posting/useUndoableChange';
import { PostEditor } from './PostEditor';

export function PostDetailScreen() {
  const { postId } = useRoute<RouteProp<StackRoutes, 'PostDetail'>>().params;
  const { posts } = useSession();
  const navigation = useNavigation();
  const applyChanges = useUndoableChange();
  const currentPost = useValue(() => posts.getPost(postId));
  // A discarded post stays on the screen during the back transition.
  const [discardedPost, setDiscardedPost] = useState<typeof currentPost>();
  const post = currentPost ?? discardedPost;

  function discardPost() {
    setDiscardedPost(post);
    const change = { type: 'state', state: 'discarded', changedAt: Date.now() } as const;
    applyChanges(postId, [change], 'Post discarded');
    navigation.goBack();
  }

  if (post && !post.locked) {
    return (
      <Screen>
        <PostEditor key={post.id} post={post} onDiscard={discardPost} />
      </Screen>
    );
  }

  return (
    <Screen>
      <NavigationBar onBack={navigation.goBack} />
      <ScrollView>
        {post ? (
          <EmptyState
            picture={<CoverFan />}
            title="Ready — subscribe to unlock"
            message="Stories are part of Dayroll Live."
          >
            <Button label="See Dayroll Live" onPress={() => navigation.navigate('Store')} />
          </EmptyState>
        ) : (
          <EmptyState
            picture={<CoverFan />}
            title="This post is gone"
            message="It was discarded, or its day was curated again. Your photos are untouched."
          >
            <Button label="Go back" onPress={navigation.goBack} />
          </EmptyState>
        )}
      </ScrollView>
    </Screen>
  );
}
