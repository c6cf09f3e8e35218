import { type Observable, observable } from '@legendapp/state';
import type { Connection } from '@/services/NetworkMonitor';
import type { Services } from '@/services/Services';
import { disposeOnAbort } from '@/utils/disposeOnAbort';
import { createUserStorage, type UserStorage } from '../storage/createUserStorage';

/** What every system of a signed-in user receives. A system stops when `signal` aborts. */
export interface SessionScope {
  services: Services;
  userId: string;
  storage: UserStorage;
  signal: AbortSignal;
  connection$: Observable<Connection>;
  isForeground$: Observable<boolean>;
  getNow(): number;
}

export function createSessionScope(
  services: Services,
  userId: string,
  signal: AbortSignal
): SessionScope {
  // Nothing is sent until the monitor has said whether the connection is metered.
  const connection$ = observable<Connection>('offline');
  const isForeground$ = observable(true);
  disposeOnAbort(
    signal,
    services.network.subscribe((connection) => connection$.set(connection))
  );
  disposeOnAbort(
    signal,
    services.device.subscribeToForeground((value) => isForeground$.set(value))
  );
  return {
    services,
    userId,
    storage: createUserStorage(services.storage, userId, signal),
    signal,
    connection$,
    isForeground$,
    getNow: () => Date.now(),
  };
}
