import notifee, {
  AuthorizationStatus,
  type Event,
  EventType,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { KeyValueStorage } from '@/services/KeyValueStorage';
import type { NotificationPermission, Notifications } from '@/services/Notifications';
import { ANDROID_NOTIFICATION_STYLE } from './notificationStyle';

const PICKS_ID = 'picks';
const HAS_REQUESTED_KEY = 'device/hasRequestedNotifications';

/** Call it once, before the app renders: notifee takes one background handler. */
export function createNotifications(storage: KeyValueStorage): Notifications {
  const pressListeners = new Set<() => void>();

  async function handleEvent({ type, detail }: Event) {
    if (type !== EventType.PRESS || detail.notification?.id !== PICKS_ID) return;
    for (const onPress of pressListeners) onPress();
  }
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  async function toPermission({
    authorizationStatus,
  }: NotificationSettings): Promise<NotificationPermission> {
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
    if (authorizationStatus !== AuthorizationStatus.DENIED) return 'granted';
    // Android also reports DENIED before the first request.
    const isUnasked = Platform.OS === 'android' && !(await storage.getItem(HAS_REQUESTED_KEY));
    return isUnasked ? 'undetermined' : 'denied';
  }

  return {
    getPermission: async () => toPermission(await notifee.getNotificationSettings()),

    async requestPermission() {
      const settings = await notifee.requestPermission({ badge: false });
      await storage.setItem(HAS_REQUESTED_KEY, 'true');
      return toPermission(settings);
    },

    async show({ title, body }) {
      const channelId = await notifee.createChannel({ id: PICKS_ID, name: 'New picks' });
      const android = { ...ANDROID_NOTIFICATION_STYLE, channelId };
      await notifee.displayNotification({ id: PICKS_ID, title, body, android });
    },

    subscribeToPress(onPress) {
      pressListeners.add(onPress);
      return () => void pressListeners.delete(onPress);
    },
  };
}
