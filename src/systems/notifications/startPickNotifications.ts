import type { Post } from '@domain/post';
import { disposeOnAbort } from '@/utils/disposeOnAbort';
import { formatDay, getPhoneDate } from '@/utils/formatDate';
import { logFailure } from '@/utils/logFailure';
import type { Account } from '../account/createAccount';
import type { Collections } from '../session/createCollections';
import type { SessionScope } from '../session/SessionScope';
import { createPersistedObservable } from '../storage/createPersistedObservable';

function describePost(post: Post): string {
  return `${post.placeLabel ?? formatDay(post.date)}: a ${post.type} is waiting for you.`;
}

/** Announces a post that arrives while the app is in the background, at most once a day. */
export async function startPickNotifications(
  scope: SessionScope,
  { account, collections }: { account: Account; collections: Collections }
): Promise<void> {
  const lastNotifiedDate$ = await createPersistedObservable(scope, 'lastNotifiedDate', '');
  const posts$ = collections.posts.documents$;
  const knownPostIds = new Set(posts$.peek().map((post) => post.id));

  const stopWatching = posts$.onChange(({ value: posts }) => {
    const newPost = posts.find(
      (post) => !knownPostIds.has(post.id) && post.state === 'ready' && !post.locked
    );
    for (const post of posts) knownPostIds.add(post.id);

    const today = getPhoneDate(scope.getNow());
    const canNotify =
      account.settings$.notifiesNewPicks.peek() &&
      !scope.isForeground$.peek() &&
      lastNotifiedDate$.peek() !== today;
    if (!newPost || !canNotify) return;
    lastNotifiedDate$.set(today);
    scope.services.notifications
      .show({ title: 'New picks are ready', body: describePost(newPost) })
      .catch(logFailure('Showing the notification'));
  });
  disposeOnAbort(scope.signal, stopWatching);
}
