import { createMemoryStorage } from '@dev/testing/createMemoryStorage';
import { testOnAndroid, testOnIos } from '@dev/testing/phone/platformTests';
import { setAppState } from '@dev/testing/phone/setAppState';
import notifee, {
  AuthorizationStatus,
  EventType,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { defineTask } from 'expo-task-manager';
import { createBackgroundWork, defineBackgroundTasks } from './createBackgroundWork';
import { createNotifications } from './createNotifications';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({ BackgroundTaskResult: { Success: 1, Failed: 2 } }));

const notifeeMock = jest.mocked(notifee);
let visibleNotification: Notification | null;

function setAuthorization(authorizationStatus: AuthorizationStatus) {
  const settings = { authorizationStatus } as NotificationSettings;
  notifeeMock.getNotificationSettings.mockResolvedValue(settings);
  notifeeMock.requestPermission.mockResolvedValue(settings);
}

beforeEach(() => {
  jest.useFakeTimers();
  setAppState('active');
  visibleNotification = null;
  notifeeMock.displayNotification.mockImplementation(async (notification) => {
    visibleNotification = notification;
    return notification.id ?? '';
  });
  notifeeMock.stopForegroundService.mockImplementation(async () => {
    visibleNotification = null;
  });
});

afterEach(() => jest.useRealTimers());

describe('notifications', () => {
  testOnAndroid('a denial counts only after a request', async () => {
    setAuthorization(AuthorizationStatus.DENIED);
    const notifications = createNotifications(createMemoryStorage());
    expect(await notifications.getPermission()).toBe('undetermined');
    await notifications.requestPermission();
    expect(await notifications.getPermission()).toBe('denied');
  });

  test('a provisional authorization is granted', async () => {
    setAuthorization(AuthorizationStatus.PROVISIONAL);
    expect(await createNotifications(createMemoryStorage()).getPermission()).toBe('granted');
  });

  test('only a press on the picks notification is reported', async () => {
    const notifications = createNotifications(createMemoryStorage());
    let pressCount = 0;
    notifications.subscribeToPress(() => pressCount++);
    await notifications.show({ title: 'New picks are ready', body: 'Lisbon' });

    const handleEvent = notifeeMock.onBackgroundEvent.mock.lastCall?.[0];
    const detail = { notification: visibleNotification ?? {} };
    await handleEvent?.({ type: EventType.DISMISSED, detail });
    await handleEvent?.({ type: EventType.PRESS, detail: { notification: { id: 'uploads' } } });
    await handleEvent?.({ type: EventType.PRESS, detail });
    expect(pressCount).toBe(1);
  });
});

describe('the foreground service', () => {
  const progress = { uploadedCount: 3, totalCount: 10 };

  testOnIos('iOS shows no progress', async () => {
    await createBackgroundWork().setUploadProgress(progress);
    expect(visibleNotification).toBeNull();
  });

  testOnAndroid('it does not start in the background', async () => {
    setAppState('background');
    await createBackgroundWork().setUploadProgress(progress);
    expect(visibleNotification).toBeNull();
  });

  testOnAndroid('once started, it shows progress in the background', async () => {
    const backgroundWork = createBackgroundWork();
    await backgroundWork.setUploadProgress(progress);
    setAppState('background');
    await backgroundWork.setUploadProgress({ ...progress, uploadedCount: 4 });
    expect(visibleNotification).toMatchObject({
      body: '4 of 10',
      android: { asForegroundService: true, progress: { current: 4, max: 10 } },
    });
  });

  testOnAndroid('it stops when the uploads end', async () => {
    const backgroundWork = createBackgroundWork();
    await backgroundWork.setUploadProgress(progress);
    await backgroundWork.setUploadProgress(null);
    expect(visibleNotification).toBeNull();
  });

  testOnAndroid('it stops before Android’s six-hour limit', async () => {
    await createBackgroundWork().setUploadProgress(progress);
    await jest.advanceTimersByTimeAsync(5.9 * 3_600_000);
    expect(visibleNotification).toBeNull();
  });
});

test('the background task reports a failed sync to the system', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  defineBackgroundTasks(() => Promise.reject(new Error('Offline')));
  const runTask = jest.mocked(defineTask).mock.lastCall?.[1];
  const executionInfo = { eventId: '1', taskName: 'sync' };
  expect(await runTask?.({ data: null, error: null, executionInfo })).toBe(2);
});
