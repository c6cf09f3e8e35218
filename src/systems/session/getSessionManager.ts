import { observable, when } from '@legendapp/state';
import { memoize } from 'es-toolkit';
import type { Identity } from '@/services/Authentication';
import type { Services } from '@/services/Services';
import { logFailure } from '@/utils/logFailure';
import { clearUserStorage } from '../storage/createUserStorage';
import { createSession, type Session } from './createSession';

type SessionState =
  | { status: 'loading' | 'signed-out' | 'account-deleted' | 'failed' }
  | { status: 'signed-in'; session: Session };

interface SessionManager {
  /** Reactive. */
  getState(): SessionState;
  /** Stops every system and removes the user's cache and temporary files. */
  signOut(): Promise<void>;
  /** Leaves the `failed` or `account-deleted` state. */
  restart(): void;
}

function createSessionManager(services: Services): SessionManager {
  const { authentication, backgroundWork, files, storage } = services;
  // Kept outside an observable, which would unwrap the observables that a session holds.
  let state: SessionState = { status: 'loading' };
  const revision$ = observable(0);
  let identity: Identity | null = null;
  let controller = new AbortController();

  function getState() {
    revision$.get();
    return state;
  }

  function setState(nextState: SessionState) {
    state = nextState;
    revision$.set((revision) => revision + 1);
  }

  async function signOut() {
    const userId = identity?.userId;
    controller.abort();
    if (userId) await clearUserStorage(storage, userId);
    await Promise.all((await files.list('')).map((name) => files.remove(name)));
    await authentication.signOut();
    backgroundWork.setScheduled(false).catch(logFailure('Cancelling the background task'));
  }

  async function openSession(sessionIdentity: Identity, signal: AbortSignal) {
    const session = await createSession(services, sessionIdentity, signal);
    if (signal.aborted) return;
    setState({ status: 'signed-in', session });
    await when(() => session.account.status$.get() === 'deleted');
    if (signal.aborted) return;
    setState({ status: 'account-deleted' });
    await signOut();
  }

  function restart() {
    controller.abort();
    controller = new AbortController();
    setState({ status: identity ? 'loading' : 'signed-out' });
    if (!identity) return;
    const { signal } = controller;
    openSession(identity, signal).catch((error) => {
      logFailure('Opening the session')(error);
      if (!signal.aborted) setState({ status: 'failed' });
    });
  }

  authentication.subscribe((nextIdentity) => {
    identity = nextIdentity;
    // The confirmation of a deletion stays on screen after its sign-out.
    if (identity || state.status !== 'account-deleted') restart();
  });

  return { getState, signOut, restart };
}

/** The screens and the background task share one manager, so that only one upload queue runs. */
export const getSessionManager = memoize(createSessionManager);
