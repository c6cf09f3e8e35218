import path from 'node:path';
import { z } from 'zod';
import { type BackendAddress, LOOPBACK_HOST } from './BackendAddress';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const STATE_DIRECTORY = path.join(PROJECT_DIRECTORY, '.dev');

const DEFAULT_PORT_BASE = 4700;
const portBaseSchema = z.coerce.number().int().min(1024).max(65_000);

/** The ports and directories of one stack. Stacks with different port bases share nothing. */
export type StackLayout = ReturnType<typeof createStackLayout>;

export function createStackLayout(
  portBase: number,
  directory = path.join(STATE_DIRECTORY, `stack-${portBase}`)
) {
  const ports = {
    preview: portBase,
    metro: portBase + 1,
    auth: portBase + 2,
    firestore: portBase + 3,
    firestoreWebSocket: portBase + 4,
    functions: portBase + 5,
    tasks: portBase + 6,
    eventarc: portBase + 7,
    hub: portBase + 8,
    logging: portBase + 9,
    smtp: portBase + 10,
    /** Stays closed. Google's libraries are sent here instead of the cloud metadata address. */
    metadata: portBase + 11,
  };
  // The Firebase CLI locates a running emulator hub by project id.
  const backend: BackendAddress = {
    projectId: `demo-dayroll-${portBase}`,
    authPort: ports.auth,
    firestorePort: ports.firestore,
    functionsPort: ports.functions,
  };
  return {
    ports,
    backend,
    previewUrl: `http://${LOOPBACK_HOST}:${ports.preview}`,
    directory,
    functionsDirectory: path.join(directory, 'functions'),
    emulatorDataDirectory: path.join(directory, 'emulator-data'),
    objectsDirectory: path.join(directory, 'objects'),
    phoneFilesDirectory: path.join(directory, 'phone-files'),
    rollsDirectory: path.join(directory, 'rolls'),
    jobFailuresDirectory: path.join(directory, 'job-failures'),
  };
}

export function readStackLayout(env: NodeJS.ProcessEnv): StackLayout {
  const portBase = portBaseSchema.safeParse(env.DAYROLL_PORT_BASE || DEFAULT_PORT_BASE);
  if (!portBase.success) {
    throw new Error(
      `DAYROLL_PORT_BASE must be an integer from 1024 to 65000, not "${env.DAYROLL_PORT_BASE}".`
    );
  }
  return createStackLayout(portBase.data, env.DAYROLL_STACK_DIRECTORY || undefined);
}

/** Returns the variables that point a process at the stack and keep it off the network. */
export function getStackEnvironment({ ports, directory }: StackLayout) {
  return {
    DAYROLL_PORT_BASE: String(ports.preview),
    DAYROLL_STACK_DIRECTORY: directory,
    GCE_METADATA_HOST: `${LOOPBACK_HOST}:${ports.metadata}`,
    METADATA_SERVER_DETECTION: 'none',
    AWS_EC2_METADATA_DISABLED: 'true',
  };
}

/** Returns the variables that make the Admin SDK use the stack's emulators. */
export function getAdminEnvironment(layout: StackLayout) {
  return {
    ...getStackEnvironment(layout),
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${layout.ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${layout.ports.auth}`,
  };
}
