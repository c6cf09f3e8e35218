import { MINUTE_MS } from '@domain/localDate';
import notifee, { AndroidForegroundServiceType, AndroidImportance } from '@notifee/react-native';
import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { AppState, Platform } from 'react-native';
import type { BackgroundWork } from '@/services/BackgroundWork';
import { logFailure } from '@/utils/logFailure';
import { ANDROID_NOTIFICATION_STYLE } from './notificationStyle';

const TASK_NAME = 'sync';
/** The system treats this as a lower bound. */
const TASK_INTERVAL_MINUTES = 60;
const UPLOADS_ID = 'uploads';
/** Android 15 crashes an app whose `dataSync` service has run for six hours. */
const MAX_SERVICE_DURATION_MS = 5 * 60 * MINUTE_MS;

type UploadProgress = Parameters<BackgroundWork['setUploadProgress']>[0];

/** Call it at module scope: the system can start the app for these tasks without rendering it. */
export function defineBackgroundTasks(runSync: () => Promise<void>): void {
  defineTask(TASK_NAME, async () => {
    try {
      await runSync();
      return BackgroundTaskResult.Success;
    } catch (error) {
      logFailure('The background task')(error);
      return BackgroundTaskResult.Failed;
    }
  });
  // The service only keeps the process and its timers running, until `stopForegroundService`.
  notifee.registerForegroundService(() => new Promise(() => {}));
}

async function displayProgress({ uploadedCount, totalCount }: NonNullable<UploadProgress>) {
  const channelId = await notifee.createChannel({
    id: UPLOADS_ID,
    name: 'Uploads',
    importance: AndroidImportance.LOW,
  });
  await notifee.displayNotification({
    id: UPLOADS_ID,
    title: 'Uploading your photos',
    body: `${uploadedCount} of ${totalCount}`,
    android: {
      ...ANDROID_NOTIFICATION_STYLE,
      channelId,
      asForegroundService: true,
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_DATA_SYNC],
      autoCancel: false,
      ongoing: true,
      onlyAlertOnce: true,
      progress: { current: uploadedCount, max: totalCount },
    },
  });
}

export function createBackgroundWork(): BackgroundWork {
  /** Defined while the foreground service runs. */
  let serviceTimer: ReturnType<typeof setTimeout> | undefined;

  async function stopService() {
    if (serviceTimer === undefined) return;
    clearTimeout(serviceTimer);
    serviceTimer = undefined;
    await notifee.stopForegroundService();
  }

  return {
    setScheduled: (isScheduled) =>
      isScheduled
        ? registerTaskAsync(TASK_NAME, { minimumInterval: TASK_INTERVAL_MINUTES })
        : unregisterTaskAsync(TASK_NAME),

    async setUploadProgress(progress) {
      if (Platform.OS !== 'android') return;
      if (!progress) return stopService();
      // Android 12 and later crash an app that starts the service from the background.
      if (serviceTimer === undefined && AppState.currentState !== 'active') return;
      await displayProgress(progress);
      serviceTimer ??= setTimeout(
        () => stopService().catch(logFailure('Stopping the foreground service')),
        MAX_SERVICE_DURATION_MS
      );
    },
  };
}
