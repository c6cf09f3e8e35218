import { watchFile } from 'node:fs';
import path from 'node:path';
import { debounce, range } from 'es-toolkit';
import { getFunctionUrl, LOOPBACK_HOST } from './BackendAddress';
import { bundleFunctions } from './bundleFunctions';
import { assertPortsFree } from './ports';
import { assertEmulatorPrerequisites } from './prerequisites';
import { stopOnShutdown } from './shutdown';
import { PROJECT_DIRECTORY, type StackLayout } from './stackLayout';
import { copyFirestoreRules, startEmulators } from './startEmulators';
import { startInbox } from './startInbox';

const RELOAD_DEBOUNCE_MS = 2000;
const WARM_WORKER_COUNTS = { publicApi: 1, userApi: 2, media: 3, runTask: 1 };

/** The emulator starts a worker for each request that finds none idle, which takes seconds. */
async function warmWorkers({ backend }: StackLayout): Promise<void> {
  const warmWorker = async (functionName: string) => {
    const response = await fetch(getFunctionUrl(backend, functionName), { method: 'OPTIONS' });
    const body = await response.text();
    if (/^Function \S+ does not exist/.test(body)) {
      throw new Error(`The emulator did not load the function ${functionName}.`);
    }
  };
  await Promise.all(
    Object.entries(WARM_WORKER_COUNTS).flatMap(([functionName, workerCount]) =>
      range(workerCount).map(() => warmWorker(functionName))
    )
  );
}

/** The emulator's own watcher ignores `.dev/`. This hub endpoint reloads every function. */
async function reloadFunctions({ ports }: StackLayout): Promise<void> {
  await fetch(`http://${LOOPBACK_HOST}:${ports.hub}/functions/enableBackgroundTriggers`, {
    method: 'PUT',
  });
  console.log('Reloaded the functions.');
}

/**
 * Starts the emulators, the functions and the mail inbox. With `isDevelopment`, data is kept between
 * runs, and the functions and rules are reloaded when their source changes.
 */
export async function startBackend(layout: StackLayout, { isDevelopment = false } = {}) {
  const { preview: _preview, metro: _metro, ...backendPorts } = layout.ports;
  assertEmulatorPrerequisites();
  await assertPortsFree(backendPorts);

  const bundle = await bundleFunctions(layout);
  // esbuild's service process crashes if Node exits while a context is open.
  const stopBundler = stopOnShutdown(bundle.stop);
  const inbox = await startInbox(layout.ports.smtp);
  const emulators = await startEmulators(layout, { keepsData: isDevelopment });
  const stop = async () => {
    await Promise.all([emulators.stop(), inbox.stop(), stopBundler()]);
  };

  try {
    await emulators.ready;
    await warmWorkers(layout);
  } catch (error) {
    await stop();
    throw error;
  }

  if (isDevelopment) {
    await bundle.watch(
      debounce(() => reloadFunctions(layout).catch(console.error), RELOAD_DEBOUNCE_MS)
    );
    watchFile(path.join(PROJECT_DIRECTORY, 'firestore.rules'), () =>
      copyFirestoreRules(layout).catch(console.error)
    );
  }
  return { inbox, failure: emulators.failure, stop };
}
