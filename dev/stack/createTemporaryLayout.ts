import { randomInt } from 'node:crypto';
import { rmSync } from 'node:fs';
import { mkdir, mkdtemp } from 'node:fs/promises';
import path from 'node:path';
import { findBusyPort } from './ports';
import { createStackLayout, STATE_DIRECTORY, type StackLayout } from './stackLayout';

// The range lies below the ephemeral ports, which the system may assign at any time.
const MIN_PORT_BASE = 20_000;
const PORT_BASE_STEP = 20;
const PORT_BASE_COUNT = 500;

/** Returns a layout on free ports, in a new directory that is removed when the process exits. */
export async function createTemporaryLayout(): Promise<StackLayout> {
  // The functions bundle resolves its packages from the project, so `os.tmpdir()` would not do.
  await mkdir(STATE_DIRECTORY, { recursive: true });
  const directory = await mkdtemp(path.join(STATE_DIRECTORY, 'temporary-'));
  process.once('exit', () => rmSync(directory, { recursive: true, force: true, maxRetries: 3 }));

  let layout: StackLayout;
  do {
    const portBase = MIN_PORT_BASE + randomInt(PORT_BASE_COUNT) * PORT_BASE_STEP;
    layout = createStackLayout(portBase, directory);
  } while (await findBusyPort(layout.ports));
  return layout;
}
