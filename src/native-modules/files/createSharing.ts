import Clipboard from '@react-native-clipboard/clipboard';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import type { Sharing } from '@/services/Sharing';
import { getFileUri } from './paths';

export function createSharing(): Sharing {
  return {
    copyText: (text) => Clipboard.setString(text),

    async shareFiles(paths) {
      const urls = paths.map(getFileUri);
      // On Android, `urls` sends ACTION_SEND_MULTIPLE, which Instagram Stories does not accept.
      const content = urls.length === 1 ? { url: urls[0] } : { urls };
      const { success } = await Share.open({ ...content, failOnCancel: false });
      // On Android, `success` is also false after a share to an app that sets no activity result.
      return success || Platform.OS === 'android' ? 'shared' : 'cancelled';
    },
  };
}
