import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import { get } from 'node:http';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { LOOPBACK_HOST } from './BackendAddress';
import { PROJECT_DIRECTORY, type StackLayout } from './stackLayout';
import { startProcess } from './startProcess';

/** The script of `dev/preview/public/app.html`. */
const APP_BUNDLE_PATH = '/dev/preview/app/index.bundle?platform=web&dev=true';

/** Builds the bundle before the first page asks for it. Returns Metro's error, or null. */
async function buildAppBundle({ ports }: StackLayout): Promise<string | null> {
  // `fetch` gives up after five minutes, which a cold build on a busy machine can exceed.
  const request = get(`http://${LOOPBACK_HOST}:${ports.metro}${APP_BUNDLE_PATH}`);
  const [response] = await once(request, 'response');
  const body = await text(response);
  return response.statusCode === 200 ? null : `Metro could not bundle the app: ${body}`;
}

export async function startMetro(layout: StackLayout, { isWatching }: { isWatching: boolean }) {
  await mkdir(layout.directory, { recursive: true });
  const metro = startProcess({
    name: 'Metro',
    command: process.execPath,
    args: [require.resolve('expo/bin/cli'), 'start', '--localhost', `--port=${layout.ports.metro}`],
    cwd: PROJECT_DIRECTORY,
    env: {
      // Expo watches files unless CI is set.
      CI: isWatching ? '0' : '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      EXPO_NO_DEPENDENCY_VALIDATION: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
    logPath: path.join(layout.directory, 'metro.log'),
    readyPattern: /Waiting on http/,
    errorPattern: /Bundling failed|Unable to resolve|SyntaxError/,
  });
  await metro.ready;
  return { failure: metro.failure, bundleError: await buildAppBundle(layout) };
}
