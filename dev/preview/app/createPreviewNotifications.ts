import type { Notifications } from '@/services/Notifications';
import { showAlert } from './dialogs/showAlert';
import { showBanner } from './dialogs/showBanner';
import type { PreviewPhone } from './PreviewPhone';

export function createPreviewNotifications({ switches }: PreviewPhone): Notifications {
  const presses = new EventTarget();
  const getPermission = async () => switches.get().notificationPermission;

  return {
    getPermission,

    async requestPermission() {
      if ((await getPermission()) === 'undetermined') {
        const notificationPermission = await showAlert({
          title: '“Dayroll” would like to send you notifications',
          message: 'Notifications may include alerts, sounds and icon badges.',
          choices: { denied: 'Don’t Allow', granted: 'Allow' },
        });
        switches.update({ notificationPermission });
      }
      return getPermission();
    },

    async show(notification) {
      if ((await getPermission()) !== 'granted') return;
      showBanner({ ...notification, onPress: () => presses.dispatchEvent(new Event('press')) });
    },

    subscribeToPress(onPress) {
      presses.addEventListener('press', onPress);
      return () => presses.removeEventListener('press', onPress);
    },
  };
}
