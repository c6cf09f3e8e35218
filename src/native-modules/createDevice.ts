import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';
import { AppState, Linking } from 'react-native';
import { getUniqueId } from 'react-native-device-info';
import type { Device } from '@/services/Device';
import { logFailure } from '@/utils/logFailure';

export function createDevice(): Device {
  return {
    // The id is in the keychain on iOS, and is ANDROID_ID on Android.
    getDeviceHash: async () => digestStringAsync(CryptoDigestAlgorithm.SHA256, await getUniqueId()),
    openSettings: () => Linking.openSettings(),
    openUrl: (url) => Linking.openURL(url),

    playHaptic(kind) {
      const playback =
        kind === 'success' ? notificationAsync(NotificationFeedbackType.Success) : selectionAsync();
      playback.catch(logFailure('Playing a haptic'));
    },

    subscribeToForeground(onChange) {
      // iOS is `inactive` during a launch and under a system sheet, and keeps running.
      const reportState = (state: string | null) => onChange(state !== 'background');
      const subscription = AppState.addEventListener('change', reportState);
      reportState(AppState.currentState);
      return () => subscription.remove();
    },
  };
}
