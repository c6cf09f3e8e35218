import { createRollCatalog } from '../server/createRollCatalog';
import { startPreviewServer } from '../server/startPreviewServer';
import { assertPortsFree } from './ports';
import { assertEmulatorPrerequisites } from './prerequisites';
import type { StackLayout } from './stackLayout';
import { startBackend } from './startBackend';
import { startMetro } from './startMetro';

interface StackOptions {
  /** Keeps data between runs and reloads changed code. */
  isDevelopment: boolean;
  /** Null selects the drawn roll. */
  defaultRollDirectory: string | null;
}

/** Starts the backend, Metro and the preview server. They run until the command ends. */
export async function startStack(
  layout: StackLayout,
  { isDevelopment, defaultRollDirectory }: StackOptions
) {
  assertEmulatorPrerequisites();
  await assertPortsFree(layout.ports);

  const loadRoll = createRollCatalog(layout, defaultRollDirectory);
  const [backend, metro] = await Promise.all([
    startBackend(layout, { isDevelopment }),
    startMetro(layout, { isWatching: isDevelopment }),
    isDevelopment && loadRoll('default'),
  ]);
  // Seeding runs the app's systems here. As on a phone, their stray rejections must not be fatal.
  process.on('unhandledRejection', (reason) => console.error(reason));
  await startPreviewServer({ layout, inbox: backend.inbox, loadRoll });

  return {
    bundleError: metro.bundleError,
    failure: Promise.race([backend.failure, metro.failure]),
  };
}
