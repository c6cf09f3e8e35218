import { type Observable, type ObservableParam, observable } from '@legendapp/state';
import { disposeOnAbort } from '@/utils/disposeOnAbort';
import { logFailure } from '@/utils/logFailure';
import type { SessionScope } from '../session/SessionScope';

/** Returns an observable that starts with its stored value and stores each change. */
export async function createPersistedObservable<Value>(
  { storage, signal }: Pick<SessionScope, 'storage' | 'signal'>,
  name: string,
  initialValue: Value
): Promise<Observable<Value>> {
  const value$ = observable<Value>((await storage.read<Value>(name)) ?? initialValue);
  const stopSaving = (value$ as unknown as ObservableParam<Value>).onChange(({ value }) => {
    storage.write(name, value ?? null).catch(logFailure(`Storing name=${name}`));
  });
  disposeOnAbort(signal, stopSaving);
  return value$;
}
