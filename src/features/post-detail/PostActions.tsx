import type { Post } from '@domain/post';
import { useValue } from '@legendapp/state/react';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { useBottomPadding } from '@/theme/useBottomPadding';
import { useSession } from '../common/SessionContext';
import { useUndoableChange } from '../posting/useUndoableChange';
import { isInStash } from '../stash/isInStash';

/** The buttons share the row equally, and stack when large text needs more width. */
const BUTTON_CLASSES = 'min-w-[48%] grow px-2';

export function PostActions({ post }: { post: Post }) {
  const { curation, posting } = useSession();
  const navigation = useNavigation();
  const applyChanges = useUndoableChange();
  const liveWindowStart = useValue(curation.liveWindowStart$);
  const isPosted = post.state === 'posted';

  function moveToStash() {
    const change = { type: 'state', state: 'stashed', changedAt: Date.now() } as const;
    applyChanges(post.id, [change], isPosted ? 'Restored to Stash' : 'Moved to Stash');
    navigation.goBack();
  }

  return (
    <View
      className="flex-row flex-wrap gap-2 px-4 pt-2"
      style={{ paddingBottom: useBottomPadding() }}
    >
      {isInStash(post, liveWindowStart) ? (
        <Button
          label="Save to Photos"
          variant="secondary"
          className={BUTTON_CLASSES}
          onPress={() => posting.start({ postId: post.id, destination: 'photos' })}
        />
      ) : (
        <Button
          label={isPosted ? 'Restore to Stash' : 'Move to Stash'}
          variant="secondary"
          className={BUTTON_CLASSES}
          onPress={moveToStash}
        />
      )}
      <Button
        label={isPosted ? 'Post again' : 'Post'}
        icon="share-outline"
        className={BUTTON_CLASSES}
        onPress={() => posting.start({ postId: post.id, destination: 'share-sheet' })}
      />
    </View>
  );
}
