import type { Identity } from '@/services/Authentication';
import type { Services } from '@/services/Services';
import { createAccount } from '../account/createAccount';
import { createPurchases } from '../billing/createPurchases';
import { createCuration } from '../curation/createCuration';
import { startAutomaticCuration } from '../curation/startAutomaticCuration';
import { createPosting } from '../export/createPosting';
import { createLibrary } from '../library/createLibrary';
import { startPickNotifications } from '../notifications/startPickNotifications';
import { createPostStore } from '../sync/createPostStore';
import { createUploadQueue } from '../upload/createUploadQueue';
import { createCollections } from './createCollections';
import { createSessionScope } from './SessionScope';

export type Session = Awaited<ReturnType<typeof createSession>>;

/** Starts every system of a signed-in user from the phone's cache. It needs no network. */
export async function createSession(services: Services, identity: Identity, signal: AbortSignal) {
  const scope = createSessionScope(services, identity.userId, signal);
  const account = await createAccount(scope);
  const collections = await createCollections(scope, { account });
  const [library, posts, purchases] = await Promise.all([
    createLibrary(scope, { account, collections }),
    createPostStore(scope, { account, collections }),
    createPurchases(scope, { account }),
    startPickNotifications(scope, { account, collections }),
  ]);
  const [uploads, posting] = await Promise.all([
    createUploadQueue(scope, { account, library, collections }),
    createPosting(scope, { posts, library }),
  ]);
  const curation = createCuration(scope, { library, collections });
  startAutomaticCuration(scope, { account, collections, curation });

  return {
    services,
    identity,
    connection$: scope.connection$,
    isForeground$: scope.isForeground$,
    account,
    collections,
    curation,
    library,
    posting,
    posts,
    purchases,
    uploads,
  };
}
