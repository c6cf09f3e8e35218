import type { Device } from '@/services/Device';
import { showAlert } from './dialogs/showAlert';
import { showBanner } from './dialogs/showBanner';
import type { PreviewPhone } from './PreviewPhone';

export function createPreviewDevice({ deviceHash, switches }: PreviewPhone): Device {
  return {
    getDeviceHash: async () => deviceHash,

    async openSettings() {
      const permission = await showAlert({
        title: 'Settings',
        message: 'Photo Library access for Dayroll',
        choices: { denied: 'None', limited: 'Limited Access', granted: 'Full Access' },
      });
      switches.update({ permission });
    },

    openUrl: async (url) => showBanner({ title: 'Browser', body: url }),
    playHaptic: () => {},

    subscribeToForeground(onChange) {
      const reportVisibility = () => onChange(!document.hidden);
      document.addEventListener('visibilitychange', reportVisibility);
      // On a phone, these change while the user is in another app.
      const unsubscribe = switches.subscribe(
        ['permission', 'isStorageFull', 'storeOutcome'],
        () => {
          onChange(false);
          onChange(true);
        }
      );
      return () => {
        document.removeEventListener('visibilitychange', reportVisibility);
        unsubscribe();
      };
    },
  };
}
