import type { NotificationAndroid } from '@notifee/react-native';
import { colorsByScheme } from '@/theme/colors';

export const ANDROID_NOTIFICATION_STYLE: NotificationAndroid = {
  smallIcon: 'ic_notification',
  color: colorsByScheme.light.accent,
  // Without this action, a press does not open the app.
  pressAction: { id: 'default' },
};
