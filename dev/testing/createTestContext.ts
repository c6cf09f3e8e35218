import { randomBytes, randomUUID } from 'node:crypto';
import type { User } from '@domain/user';
import { readCallerAddress } from '@functions/api/readCallerAddress';
import type { Mailer } from '@functions/auth/Mailer';
import { getUserReferences } from '@functions/references';
import type {
  PublicContext,
  ServerDependencies,
  Task,
  UserContext,
} from '@functions/ServerContext';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { createFakeReceiptVerifier } from '../functions/createFakeReceiptVerifier';
import { createMemoryObjectStore } from './createMemoryObjectStore';
import { buildUser } from './factories';

interface TestControls {
  projectId: string;
  sentMessages: Parameters<Mailer['send']>[0][];
  /** Enqueued and not yet run. */
  tasks: Task[];
  /** Runs tasks, and those that they enqueue, until none is left. Returns the errors they threw. */
  drainTasks(): Promise<unknown[]>;
  /** The clock starts at the real time and moves only through these two methods. */
  setNow(epochMs: number): void;
  advanceClock(durationMs: number): void;
  /** Creates an Auth user and its document. A `creditBalance` gets a matching ledger entry. */
  createUser(overrides?: Partial<User>): Promise<UserContext>;
  /** Returns the context of a request by `userId`, which need not exist. */
  getUserContext(userId: string): UserContext;
  /** Closes the emulator connections, which otherwise keep the process alive. */
  dispose(): Promise<void>;
}

export type TestContext = PublicContext & TestControls;

/** Like Cloud Tasks, `drainTasks` retries a task that throws. */
const MAX_TASK_ATTEMPT_COUNT = 5;

/** Returns a server context on a new, empty project in the running emulators. */
export function createTestContext(overrides: Partial<ServerDependencies> = {}): TestContext {
  for (const name of ['FIRESTORE_EMULATOR_HOST', 'FIREBASE_AUTH_EMULATOR_HOST']) {
    if (!process.env[name]) throw new Error(`${name} is not set; run this through npm test.`);
  }
  // Google's auth library otherwise probes the cloud metadata address for credentials.
  process.env.METADATA_SERVER_DETECTION = 'none';

  const projectId = `demo-${randomBytes(8).toString('hex')}`;
  const app = initializeApp({ projectId }, projectId);
  let now = Date.now();

  const context: TestContext = {
    db: getFirestore(app),
    auth: getAuth(app),
    objectStore: createMemoryObjectStore(() => now),
    mailer: { send: async (message) => void context.sentMessages.push(message) },
    receiptVerifier: createFakeReceiptVerifier(),
    loadCurator: async (request) => {
      const { createCuratorLoader } = await import('@functions/curation/createCuratorLoader');
      return createCuratorLoader(null)(request);
    },
    isModelConfigured: false,
    mediaUrl: 'http://127.0.0.1/media',
    hashKey: 'test-hash-key',
    readCallerAddress,
    callerAddress: '127.0.0.1',
    enqueueTask: async (task) => void context.tasks.push(task),
    getNow: () => now,
    ...overrides,

    projectId,
    sentMessages: [],
    tasks: [],
    drainTasks: () => drainTasks(context),
    setNow: (epochMs) => {
      now = epochMs;
    },
    advanceClock: (durationMs) => {
      now += durationMs;
    },
    createUser: (userOverrides) => createUser(context, userOverrides),
    getUserContext: (userId) => ({ ...context, userId }),
    dispose: async () => {
      await context.db.terminate();
      await deleteApp(app);
    },
  };
  return context;
}

async function createUser(context: TestContext, overrides: Partial<User> = {}) {
  const createdAt = context.getNow();
  const user = buildUser({ id: randomUUID(), createdAt, ...overrides });
  const references = getUserReferences(context.db, user.id);
  const batch = context.db.batch().create(references.user, user);
  if (user.creditBalance > 0) {
    batch.create(references.creditEntries.doc('initial'), {
      id: 'initial',
      delta: user.creditBalance,
      reason: 'grant',
      refId: 'initial',
      createdAt,
    });
  }
  await Promise.all([batch.commit(), context.auth.createUser({ uid: user.id })]);
  return context.getUserContext(user.id);
}

async function drainTasks(context: TestContext): Promise<unknown[]> {
  const { dispatchTask } = await import('@functions/api/dispatchTask');
  const errors: unknown[] = [];
  for (let task = context.tasks.shift(); task; task = context.tasks.shift()) {
    for (let attemptCount = 1; ; attemptCount++) {
      try {
        await dispatchTask(context, task);
        break;
      } catch (error) {
        if (attemptCount === MAX_TASK_ATTEMPT_COUNT) throw error;
        errors.push(error);
      }
    }
  }
  return errors;
}
