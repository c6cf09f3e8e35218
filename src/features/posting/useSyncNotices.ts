import type { ApiErrorReason } from '@domain/apiError';
import { useValue } from '@legendapp/state/react';
import { useEffect } from 'react';
import { showToast, toast$ } from '@/components/toast';
import type { SyncNotice } from '@/systems/sync/createPostStore';
import type { PostRequest } from '@/systems/sync/OutboxEntry';
import { useSession } from '../common/SessionContext';

const SUBJECTS: Record<PostRequest['type'], string> = {
  keep: 'save your Keep',
  swap: 'swap that slide',
  crop: 'save your crop',
  aspect: 'save your crop',
  cover: 'change the cover',
  move: 'change the cover',
  remove: 'remove that slide',
  restore: 'bring that slide back',
  caption: 'save your caption',
  state: 'move that post',
  refine: 'refine that slide',
};

const EXPLANATIONS: Partial<Record<ApiErrorReason, string>> = {
  'not-found': 'The post no longer exists.',
  'post-locked': 'The story is locked until you subscribe.',
  'change-conflict': 'The post changed in the meantime.',
  'rate-limited': 'That’s a lot at once. Try again in a little while.',
  'curator-unavailable': 'Our AI provider isn’t answering.',
  'deletion-in-progress': 'Your media is being deleted.',
};

const RETRYABLE_REASONS: (ApiErrorReason | null)[] = ['rate-limited', 'curator-unavailable'];

function describeNotice(notice: SyncNotice): string {
  if (notice.type === 'refined') return notice.summary;
  const explanation = (notice.reason && EXPLANATIONS[notice.reason]) ?? 'Nothing was changed.';
  return `Couldn’t ${SUBJECTS[notice.entry.request.type]}. ${explanation}`;
}

/** Shows refinement results and rejected changes as toasts, each after the previous has gone. */
export function useSyncNotices(): void {
  const { posts } = useSession();
  const notice = useValue(() => (toast$.get() ? undefined : posts.notices$.get()[0]));

  useEffect(() => {
    if (!notice) return;
    const message = describeNotice(notice);
    const { postId, request } = notice.entry;
    const canRetry = notice.type === 'rejected' && RETRYABLE_REASONS.includes(notice.reason);
    const retry = () =>
      request.type === 'refine' ? posts.refine(postId, request) : posts.change(postId, request);
    showToast({ message, action: canRetry ? { label: 'Retry', onPress: retry } : undefined });
    for (const other of posts.notices$.peek()) {
      if (describeNotice(other) === message) posts.dismissNotice(other);
    }
  }, [notice, posts]);
}
