import type { ApiInput } from '@domain/api';
import { applyPostChange } from '@domain/applyPostChange';
import type { Post } from '@domain/post';
import type { PostChange } from '@domain/postChange';
import type { UserContext } from '../ServerContext';
import { commitChange, type DecisionDetails, readChangeTarget } from './commitChange';

/** Applies one edit. A repeated `changeId` changes nothing and returns the current post. */
export function changePost(context: UserContext, input: ApiInput<'changePost'>): Promise<Post> {
  const { changeId, change } = input;
  return context.db.runTransaction(async (transaction) => {
    const { user, post, appliedChange } = await readChangeTarget(context, input, transaction);
    if (appliedChange) return post;
    return commitChange(
      context,
      {
        changeId,
        user,
        before: post,
        after: applyPostChange(post, change),
        decision: getDecision(change),
        summary: null,
        // Captions arrive as they are typed; one counts when its post is kept, stashed or posted.
        shouldLearn: change.type !== 'caption',
      },
      transaction
    );
  });
}

function getDecision(change: PostChange): DecisionDetails | null {
  switch (change.type) {
    case 'keep':
      return change.isKept ? { action: 'keep', slideId: change.slideId } : null;
    case 'swap': {
      const { slideId, replacementAssetId } = change;
      return { action: 'swap', slideId, replacementAssetId };
    }
    case 'remove':
      return { action: 'remove', slideId: change.slideId };
    case 'state':
      return change.state === 'discarded' ? { action: 'discard', slideId: null } : null;
    default:
      return null;
  }
}
