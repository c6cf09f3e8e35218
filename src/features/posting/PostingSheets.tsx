import { useValue } from '@legendapp/state/react';
import { View } from 'react-native';
import { Sheet } from '@/components/Sheet';
import { useSession } from '../common/SessionContext';
import { describePosting } from './describePosting';
import { PostingActions } from './PostingActions';
import { PostingSummary } from './PostingSummary';
import { useSyncNotices } from './useSyncNotices';

/** Mounted once above the navigator, because the question can return after a restart. */
export function PostingSheets() {
  const { posting, posts } = useSession();
  const state = useValue(posting.state$);
  const post = useValue(() => {
    const currentState = posting.state$.get();
    return currentState.phase === 'idle' ? undefined : posts.getPost(currentState.request.postId);
  });
  useSyncNotices();

  const active = state.phase !== 'idle' && post ? { state, post } : null;
  const isSaving = state.phase === 'delivering' && state.request.destination === 'photos';
  const text = active && describePosting(active.state, active.post);
  return (
    <Sheet
      isOpen={active !== null}
      onClose={posting.dismiss}
      isDismissible={state.phase !== 'exporting' && !isSaving}
      title={text?.title ?? ''}
      subtitle={text?.message}
    >
      {active && (
        <>
          <PostingSummary {...active} />
          <View className="gap-2">
            <PostingActions {...active} />
          </View>
        </>
      )}
    </Sheet>
  );
}
