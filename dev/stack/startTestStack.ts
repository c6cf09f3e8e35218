import { createTemporaryLayout } from './createTemporaryLayout';
import { findChromium } from './prerequisites';
import { runNodeScript } from './runNodeScript';
import { getAdminEnvironment } from './stackLayout';
import { startStack } from './startStack';

export type TestStack = Awaited<ReturnType<typeof startTestStack>>;

/** Starts a stack on free ports, with temporary data and the drawn roll. */
export async function startTestStack() {
  findChromium(process.env);
  // A model that the developer has configured must not receive the tests' photos.
  delete process.env.MODEL_BASE_URL;
  const layout = await createTemporaryLayout();

  console.log('Starting the emulators and bundling the app.');
  const stack = await startStack(layout, { isDevelopment: false, defaultRollDirectory: null });
  if (stack.bundleError) throw new Error(stack.bundleError);

  /** Returns whether the script succeeded. Rejects if the stack fails first. */
  const runScript = (args: string[], env: Record<string, string> = {}) =>
    Promise.race([runNodeScript(args, { ...getAdminEnvironment(layout), ...env }), stack.failure]);

  return {
    directory: layout.directory,
    runJest: (args: string[]) => runScript([require.resolve('jest/bin/jest'), ...args]),
    runPlaywright: (args: string[], env?: Record<string, string>) =>
      runScript([require.resolve('@playwright/test/cli'), 'test', ...args], env),
  };
}
