import { isJobOpen } from '@domain/job';
import { when } from '@legendapp/state';
import { withTimeout } from 'es-toolkit';
import type { Services } from '@/services/Services';
import { getSessionManager } from './getSessionManager';

const SERVER_TIMEOUT_MS = 20_000;

/** The body of the system's background task: finds new assets, uploads, and waits for picks. */
export async function runBackgroundSync(services: Services): Promise<void> {
  const { getState } = getSessionManager(services);
  await when(() => getState().status !== 'loading');
  const state = getState();
  if (state.status !== 'signed-in') return;

  const { collections, curation, library, uploads } = state.session;
  const waitForServer = (isDone: () => boolean) =>
    withTimeout(() => when(isDone), SERVER_TIMEOUT_MS).catch(() => false);

  await library.rescan();
  if (!(await waitForServer(() => collections.assets.isSynced$.get()))) return;
  await when(() => !curation.isStarting$.get());
  await uploads.waitUntilIdle();
  await waitForServer(() => !collections.jobs.documents$.get().some(isJobOpen));
}
