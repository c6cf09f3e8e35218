import { type ApiErrorReason, getApiErrorReason } from '@domain/apiError';
import type { Post, PostState } from '@domain/post';
import type { PostChange } from '@domain/postChange';
import { type Observable, observable } from '@legendapp/state';
import type { Account } from '../account/createAccount';
import type { Collections } from '../session/createCollections';
import type { SessionScope } from '../session/SessionScope';
import { createPersistedObservable } from '../storage/createPersistedObservable';
import { createOutbox } from './createOutbox';
import { createPostProjection } from './createPostProjection';
import type { OutboxEntry, RefineRequest } from './OutboxEntry';

/** A reply of the server that the user has not seen yet. */
export type SyncNotice =
  | { type: 'refined'; entry: OutboxEntry; summary: string }
  | { type: 'rejected'; entry: OutboxEntry; reason: ApiErrorReason | null };

/** The user's posts and their edits. Each `get` and `is` method is reactive. */
export interface PostStore {
  /** Newest first, with pending changes applied and without discarded posts. */
  posts$: Observable<Post[]>;
  pendingChangeCount$: Observable<number>;
  /** Oldest first. */
  notices$: Observable<SyncNotice[]>;
  /** Returns undefined for a discarded or unknown post. */
  getPost(postId: string): Post | undefined;
  getPendingRefinement(postId: string): RefineRequest | undefined;
  /** True while the post has a pending change and the server cannot be reached. */
  isWaitingToSync(postId: string): boolean;
  change(postId: string, change: PostChange): void;
  changeState(postId: string, state: PostState): void;
  refine(postId: string, refinement: { slideId: string; note: string }): void;
  dismissNotice(notice: SyncNotice): void;
}

interface PostStoreDependencies {
  account: Pick<Account, 'user$'>;
  collections: Pick<Collections, 'posts'>;
}

export async function createPostStore(
  scope: SessionScope,
  { account, collections }: PostStoreDependencies
): Promise<PostStore> {
  const notices$ = await createPersistedObservable<SyncNotice[]>(scope, 'syncNotices', []);
  const addNotice = (notice: SyncNotice) => notices$.set([...notices$.peek(), notice]);

  const outbox = await createOutbox(scope, {
    account,
    onConfirmed(entry, { post, summary }) {
      collections.posts.put(post);
      if (summary) addNotice({ type: 'refined', entry, summary });
    },
    onRejected(entry, error) {
      addNotice({ type: 'rejected', entry, reason: getApiErrorReason(error) });
    },
  });

  const projectPosts = createPostProjection();
  const posts$ = observable(() =>
    projectPosts(collections.posts.documents$.get(), outbox.entries$.get()).filter(
      (post) => post.state !== 'discarded'
    )
  );

  const getPendingRequests = (postId: string) =>
    outbox.entries$.get().flatMap((entry) => (entry.postId === postId ? [entry.request] : []));

  return {
    posts$,
    pendingChangeCount$: observable(() => outbox.entries$.get().length),
    notices$,
    getPost: (postId) => posts$.get().find((post) => post.id === postId),
    getPendingRefinement: (postId) =>
      getPendingRequests(postId).find((request) => request.type === 'refine'),
    isWaitingToSync: (postId) =>
      getPendingRequests(postId).length > 0 &&
      (scope.connection$.get() === 'offline' || outbox.isRetrying$.get()),
    change: outbox.add,
    changeState: (postId, state) =>
      outbox.add(postId, { type: 'state', state, changedAt: scope.getNow() }),
    refine: (postId, refinement) => outbox.add(postId, { type: 'refine', ...refinement }),
    dismissNotice: ({ entry }) =>
      notices$.set(notices$.peek().filter((notice) => notice.entry.id !== entry.id)),
  };
}
