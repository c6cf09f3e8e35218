import { existsSync } from 'node:fs';
import { copyFile, mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { LOOPBACK_HOST } from './BackendAddress';
import { getStackEnvironment, PROJECT_DIRECTORY, type StackLayout } from './stackLayout';
import { type RunningProcess, startProcess } from './startProcess';

const RULES_FILE_NAME = 'firestore.rules';

/** The Firebase CLI refuses a rules file outside the directory of its configuration. */
export async function copyFirestoreRules({ directory }: StackLayout): Promise<void> {
  await copyFile(
    path.join(PROJECT_DIRECTORY, RULES_FILE_NAME),
    path.join(directory, RULES_FILE_NAME)
  );
}

async function writeEmulatorConfig({ ports, directory, functionsDirectory }: StackLayout) {
  const bindTo = (port: number) => ({ host: LOOPBACK_HOST, port });
  const config = {
    firestore: { rules: RULES_FILE_NAME },
    functions: { source: path.relative(directory, functionsDirectory), runtime: 'nodejs20' },
    emulators: {
      // Each emulator test uses a project id of its own.
      singleProjectMode: false,
      ui: { enabled: false },
      auth: bindTo(ports.auth),
      firestore: { ...bindTo(ports.firestore), websocketPort: ports.firestoreWebSocket },
      functions: bindTo(ports.functions),
      tasks: bindTo(ports.tasks),
      eventarc: bindTo(ports.eventarc),
      hub: bindTo(ports.hub),
      logging: bindTo(ports.logging),
    },
  };
  await writeFile(path.join(directory, 'firebase.json'), JSON.stringify(config, null, 2));
}

/** Writes a CLI config store with no account and a fresh message of the day, so none is fetched. */
async function writeConfigStore(configHome: string) {
  const storeDirectory = path.join(configHome, 'configstore');
  await mkdir(storeDirectory, { recursive: true });
  await writeFile(
    path.join(storeDirectory, 'firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() } })
  );
}

function getPersistenceArguments({ emulatorDataDirectory }: StackLayout): string[] {
  const importArguments = existsSync(emulatorDataDirectory)
    ? ['--import', emulatorDataDirectory]
    : [];
  return [...importArguments, '--export-on-exit', emulatorDataDirectory];
}

export async function startEmulators(
  layout: StackLayout,
  { keepsData }: { keepsData: boolean }
): Promise<RunningProcess> {
  const configHome = path.join(layout.directory, 'config');
  await Promise.all([
    copyFirestoreRules(layout),
    writeEmulatorConfig(layout),
    writeConfigStore(configHome),
  ]);

  return startProcess({
    name: 'Firebase emulators',
    command: 'firebase',
    args: [
      'emulators:start',
      '--only=auth,firestore,functions,tasks',
      `--project=${layout.backend.projectId}`,
      ...(keepsData ? getPersistenceArguments(layout) : []),
    ],
    cwd: layout.directory,
    env: {
      ...getStackEnvironment(layout),
      XDG_CONFIG_HOME: configHome,
      NO_UPDATE_NOTIFIER: '1',
      npm_config_offline: 'true',
      // Without this, the CLI discovers the functions through a server on all interfaces.
      FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      // Each concurrent request costs a worker process.
      FUNCTIONS_EMULATOR_PARALLEL: '12',
    },
    logPath: path.join(layout.directory, 'emulators.log'),
    readyPattern: /All emulators ready/,
    errorPattern: /"severity":"ERROR"|functions: (Failed|Error)/,
  });
}
