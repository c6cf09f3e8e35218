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
import type { OutboxEntry } from './OutboxEntry';

/** A reply of the server that the user has not seen yet. */
export type SyncNotice =
  | { type: 'refined'; entry: OutboxEntry; summary: string }
  | { type: 'rejected'; entry: OutboxEntry; reason: ApiErrorReason | null };

export interface PostStore {
  /** Newest first, with pending changes applied and without discarded posts. */
  posts$: Observable<Post[]>;
  /** The requests that the server has not confirmed, oldest first. */
  pendingEntries$: Observable<OutboxEntry[]>;
  pendingChangeCount$: Observable<number>;
  /** Oldest first. */
  notices$: Observable<SyncNotice[]>;
  /** Reactive. Returns undefined for a discarded or unknown post. */
  getPost(postId: string): Post | undefined;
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

  return {
    posts$,
    pendingEntries$: outbox.entries$,
    pendingChangeCount$: observable(() => outbox.entries$.get().length),
    notices$,
    getPost: (postId) => posts$.get().find((post) => post.id === postId),
    change: outbox.add,
    changeState: (postId, state) =>
      outbox.add(postId, { type: 'state', state, changedAt: scope.getNow() }),
    refine: (postId, refinement) => outbox.add(postId, { type: 'refine', ...refinement }),
    dismissNotice: ({ entry }) =>
      notices$.set(notices$.peek().filter((notice) => notice.entry.id !== entry.id)),
  };
}
