import type { Sharing } from '@/services/Sharing';
import { getPhoneFilePath } from '../urls';
import { ShareSheet } from './dialogs/ShareSheet';
import { showDialog } from './dialogs/showDialog';
import type { PreviewPhone } from './PreviewPhone';

export function createPreviewSharing({ phoneId }: PreviewPhone): Sharing {
  let copiedText: string | null = null;

  return {
    copyText(text) {
      copiedText = text;
      // The browser refuses while the page has no focus. The share sheet shows the text either way.
      navigator.clipboard.writeText(text).catch(() => {});
    },

    shareFiles(paths) {
      const files = paths.map((path) => ({
        name: path.split('/').at(-1) ?? path,
        url: getPhoneFilePath(phoneId, path),
      }));
      return showDialog((close) => (
        <ShareSheet files={files} copiedText={copiedText} onClose={close} />
      ));
    },
  };
}
