import { isTransientApiError } from '@domain/apiError';
import type { Post } from '@domain/post';
import { observable, observe } from '@legendapp/state';
import { attemptAsync } from 'es-toolkit';
import uuid from 'react-native-uuid';
import { disposeOnAbort } from '@/utils/disposeOnAbort';
import type { Account } from '../account/createAccount';
import type { SessionScope } from '../session/SessionScope';
import { createPersistedObservable } from '../storage/createPersistedObservable';
import type { OutboxEntry, PostRequest } from './OutboxEntry';

const TYPING_DEBOUNCE_MS = 1000;
const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

interface Reply {
  post: Post;
  summary?: string;
}

interface OutboxDependencies {
  account: Pick<Account, 'user$'>;
  /** Runs before `entry` is removed, so that no observer sees the post without the change. */
  onConfirmed(entry: OutboxEntry, reply: Reply): void;
  onRejected(entry: OutboxEntry, error: unknown): void;
}

/**
 * A persisted queue that sends one request at a time. An entry is resent with the same id until
 * the server confirms or rejects it. Entries of one post are always sent in order; a post whose
 * first entry keeps failing does not delay other posts.
 */
export async function createOutbox(
  scope: SessionScope,
  { account, onConfirmed, onRejected }: OutboxDependencies
) {
  const { services, signal, connection$, isForeground$ } = scope;
  const entries$ = await createPersistedObservable<OutboxEntry[]>(scope, 'outbox', []);
  const isRetrying$ = observable(false);
  let sendingEntry: OutboxEntry | undefined;
  let debouncedEntryId: string | null = null;
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let flushTimer: ReturnType<typeof setTimeout> | undefined;

  function add(postId: string, request: PostRequest): void {
    const mediaEpoch = account.user$.peek()?.mediaEpoch ?? 0;
    const entry = { id: uuid.v4(), postId, request, mediaEpoch };
    const isCaption = request.type === 'caption';
    const entries = entries$.peek();
    const lastEntry = entries.at(-1);
    const isLastEntryObsolete =
      isCaption && lastEntry?.request.type === 'caption' && lastEntry.postId === postId;
    entries$.set([...(isLastEntryObsolete ? entries.slice(0, -1) : entries), entry]);
    debouncedEntryId = isCaption ? entry.id : null;
    scheduleFlush(isCaption ? TYPING_DEBOUNCE_MS : 0);
  }

  function removeEntries(isRemoved: (entry: OutboxEntry) => boolean): void {
    const entries = entries$.peek();
    if (entries.some(isRemoved)) entries$.set(entries.filter((entry) => !isRemoved(entry)));
  }

  function scheduleFlush(delayMs: number): void {
    clearTimeout(flushTimer);
    if (signal.aborted || entries$.peek().length === 0) return;
    flushTimer = setTimeout(() => {
      debouncedEntryId = null;
      if (!sendingEntry) void flush();
    }, delayMs);
  }

  function findNextEntry(failedPostIds: Set<string>): OutboxEntry | undefined {
    if (signal.aborted || connection$.peek() === 'offline') return undefined;
    return entries$
      .peek()
      .find(({ id, postId }) => id !== debouncedEntryId && !failedPostIds.has(postId));
  }

  async function flush(): Promise<void> {
    const failedPostIds = new Set<string>();
    sendingEntry = findNextEntry(failedPostIds);
    while (sendingEntry) {
      const entry = sendingEntry;
      const [error, reply] = await attemptAsync(() => sendEntry(entry));
      if (isTransientApiError(error)) failedPostIds.add(entry.postId);
      else settleEntry(entry, reply, error);
      sendingEntry = findNextEntry(failedPostIds);
    }
    isRetrying$.set(failedPostIds.size > 0);
    if (failedPostIds.size === 0) {
      retryDelayMs = MIN_RETRY_DELAY_MS;
      return;
    }
    scheduleFlush(retryDelayMs);
    retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
  }

  async function sendEntry({ id: changeId, postId, request }: OutboxEntry): Promise<Reply> {
    if (request.type === 'refine') {
      const { slideId, note } = request;
      return services.api.call('refinePost', { changeId, postId, slideId, note });
    }
    return { post: await services.api.call('changePost', { changeId, postId, change: request }) };
  }

  function settleEntry(entry: OutboxEntry, reply: Reply | null, error: unknown): void {
    const isSettledEntry = ({ id }: OutboxEntry) => id === entry.id;
    // During the request, a newer caption or a media deletion can remove the entry.
    if (signal.aborted || !entries$.peek().some(isSettledEntry)) return;
    if (reply) onConfirmed(entry, reply);
    else onRejected(entry, error);
    removeEntries(isSettledEntry);
  }

  function flushWithoutBackoff(): void {
    retryDelayMs = MIN_RETRY_DELAY_MS;
    scheduleFlush(0);
  }

  const disposers = [
    observe(() => {
      const mediaEpoch = account.user$.get()?.mediaEpoch ?? 0;
      removeEntries((entry) => entry.mediaEpoch < mediaEpoch);
    }),
    connection$.onChange(flushWithoutBackoff),
    isForeground$.onChange(flushWithoutBackoff),
    () => clearTimeout(flushTimer),
  ];
  for (const dispose of disposers) disposeOnAbort(signal, dispose);
  scheduleFlush(0);

  return { entries$, isRetrying$, add };
}
