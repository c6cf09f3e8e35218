import { getApiErrorReason } from '@domain/apiError';
import { isSubscribed, type User } from '@domain/user';
import { type Observable, observable, when } from '@legendapp/state';
import { disposeOnAbort } from '@/utils/disposeOnAbort';
import type { SessionScope } from '../session/SessionScope';
import { createPersistedObservable } from '../storage/createPersistedObservable';

/** Choices that apply to this phone only. */
interface PhoneSettings {
  allowsMobileData: boolean;
  includesMessagingAlbums: boolean;
  notifiesNewPicks: boolean;
}

type AccountStatus = 'opening' | 'open' | 'unreachable' | 'deleted';

export interface Account {
  /** The last known user document; null until the first sign-in on this phone completes. */
  user$: Observable<User | null>;
  status$: Observable<AccountStatus>;
  isSubscribed$: Observable<boolean>;
  isDeletingMedia$: Observable<boolean>;
  isModelConfigured$: Observable<boolean>;
  settings$: Observable<PhoneSettings>;
  deviceHash: string;
  /** Creates the account on the server if it is new. Reports through `status$`. */
  open(): Promise<void>;
  /** Rejects when the server is unreachable. */
  setAiConsent(hasAiConsent: boolean): Promise<void>;
}

export async function createAccount(scope: SessionScope): Promise<Account> {
  const { services, userId, signal, connection$ } = scope;
  const [deviceHash, user$, isModelConfigured$, settings$] = await Promise.all([
    services.device.getDeviceHash(),
    createPersistedObservable<User | null>(scope, 'user', null),
    createPersistedObservable(scope, 'isModelConfigured', false),
    createPersistedObservable<PhoneSettings>(scope, 'settings', {
      allowsMobileData: false,
      includesMessagingAlbums: false,
      notifiesNewPicks: true,
    }),
  ]);
  const status$ = observable<AccountStatus>('opening');

  async function open() {
    status$.set('opening');
    try {
      const { isModelConfigured } = await services.api.call('openAccount', { deviceHash });
      isModelConfigured$.set(isModelConfigured);
      if (status$.peek() !== 'deleted') status$.set('open');
    } catch (error) {
      status$.set(getApiErrorReason(error) === 'account-deleted' ? 'deleted' : 'unreachable');
    }
  }

  function watchUser() {
    if (signal.aborted) return;
    const stopWatching = services.userData.watchUser(userId, (user) => {
      if (user?.deletedAt === null) user$.set(user);
      else status$.set('deleted');
    });
    disposeOnAbort(signal, stopWatching);
  }

  // A listener that starts while the server creates the document can miss the creation.
  void when(() => user$.get() !== null || status$.get() === 'open', watchUser);
  const stopRetrying = connection$.onChange(({ value }) => {
    if (value !== 'offline' && status$.peek() === 'unreachable') void open();
  });
  disposeOnAbort(signal, stopRetrying);
  void open();

  return {
    user$,
    status$,
    isSubscribed$: observable(() => {
      const user = user$.get();
      return user ? isSubscribed(user.entitlement, scope.getNow()) : false;
    }),
    isDeletingMedia$: observable(() => user$.get()?.isDeletingMedia ?? false),
    isModelConfigured$,
    settings$,
    deviceHash,
    open,
    async setAiConsent(hasAiConsent) {
      await services.userData.savePreferences(userId, { hasAiConsent });
      // The listener reports the write later, and until then the question would count as open.
      user$.set((user) => user && { ...user, preferences: { hasAiConsent } });
    },
  };
}
