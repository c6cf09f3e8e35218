import { ApiError } from '@domain/apiError';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { getFunctions } from 'firebase-admin/functions';
import { type CallableRequest, onCall, onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { onTaskDispatched } from 'firebase-functions/tasks';
import { dispatchPublicMethod, dispatchUserMethod } from './api/dispatchMethod';
import { dispatchTask } from './api/dispatchTask';
import { toHttpsError } from './api/toHttpsError';
import { TASK_TIMEOUT_SEC } from './jobs/dayLease';
import type { PublicContext, ServerContext, ServerDependencies, Task } from './ServerContext';

/** Returns the context of the default Firebase app, which the entry point has initialized. */
function createServerContext(dependencies: ServerDependencies): ServerContext {
  return {
    ...dependencies,
    db: getFirestore(),
    auth: getAuth(),
    enqueueTask: (task) =>
      getFunctions()
        .taskQueue<Task>('runTask')
        .enqueue(task, { dispatchDeadlineSeconds: TASK_TIMEOUT_SEC }),
    getNow: Date.now,
  };
}

/**
 * Returns the deployable functions; an entry point exports each under its key. `getDependencies`
 * runs at the first request, because the CLI loads the entry point without settings or secrets.
 */
export function createFunctions(
  getDependencies: () => ServerDependencies,
  { taskBackoffSec = 15 } = {}
) {
  let serverContext: ServerContext | undefined;
  function getContext(): ServerContext {
    serverContext ??= createServerContext(getDependencies());
    return serverContext;
  }

  function createCallHandler(
    dispatch: (context: PublicContext, request: CallableRequest) => Promise<unknown>
  ) {
    return async (request: CallableRequest) => {
      const context = getContext();
      const callerAddress = context.readCallerAddress(request.rawRequest);
      try {
        return await dispatch({ ...context, callerAddress }, request);
      } catch (error) {
        throw error instanceof ApiError ? toHttpsError(error) : error;
      }
    };
  }

  return {
    publicApi: onCall(
      { memory: '512MiB', timeoutSeconds: 30, maxInstances: 10 },
      createCallHandler((context, { data }) => dispatchPublicMethod(context, data))
    ),

    // The timeout covers a refinement by a model and the start of the largest job.
    userApi: onCall(
      { memory: '1GiB', timeoutSeconds: 300, concurrency: 40 },
      createCallHandler((context, { auth, data }) => {
        if (!auth) throw new ApiError('unauthenticated', 'The request has no session token.');
        return dispatchUserMethod({ ...context, userId: auth.uid }, data);
      })
    ),

    // Image analysis is CPU-bound, and each request body is buffered.
    media: onRequest(
      { invoker: 'public', memory: '2GiB', cpu: 2, timeoutSeconds: 540, concurrency: 16 },
      async (request, response) => {
        const { handleMediaRequest } = await import('./media/handleMediaRequest');
        await handleMediaRequest(getContext(), request, response);
      }
    ),

    runTask: onTaskDispatched<Task>(
      {
        memory: '2GiB',
        timeoutSeconds: TASK_TIMEOUT_SEC,
        concurrency: 8,
        // A day counts its own attempts, and maintenance resumes a deletion that runs out of them.
        retryConfig: { maxAttempts: 10, minBackoffSeconds: taskBackoffSec, maxBackoffSeconds: 300 },
        rateLimits: { maxConcurrentDispatches: 200 },
      },
      ({ data }) => dispatchTask(getContext(), data)
    ),

    storeNotifications: onRequest(
      { invoker: 'public', memory: '512MiB', timeoutSeconds: 60, maxInstances: 10 },
      async (request, response) => {
        const { handleStoreNotification } = await import('./billing/handleStoreNotification');
        await handleStoreNotification(getContext(), request, response);
      }
    ),

    maintenance: onSchedule(
      { schedule: 'every 30 minutes', memory: '1GiB', timeoutSeconds: 1500 },
      async () => {
        const { runMaintenance } = await import('./maintenance/runMaintenance');
        await runMaintenance(getContext());
      }
    ),
  };
}
