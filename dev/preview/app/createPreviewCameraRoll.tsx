import type { CameraRoll, CameraRollItem } from '@/services/CameraRoll';
import { MediaError } from '@/services/MediaProcessor';
import { getRollMediaPath } from '../urls';
import { delayIfSlow } from './delayIfSlow';
import { PhotoPicker } from './dialogs/PhotoPicker';
import { showAlert } from './dialogs/showAlert';
import { showBanner } from './dialogs/showBanner';
import { showDialog } from './dialogs/showDialog';
import type { PreviewPhone } from './PreviewPhone';

export function createPreviewCameraRoll({ roll, switches, hardware }: PreviewPhone): CameraRoll {
  let visibleItems: Promise<CameraRollItem[]> | undefined;

  const getMediaUri = (form: 'thumbnail' | 'video', localId: string) =>
    location.origin + getRollMediaPath(roll, form, localId);

  async function listItemsOnDevice() {
    const items = await hardware.rpc.listItems({ offset: 0, limit: Number.MAX_SAFE_INTEGER });
    const { removedLocalIds } = switches.get();
    return items.filter(({ localId }) => !removedLocalIds.includes(localId));
  }

  async function listVisibleItems() {
    const items = await listItemsOnDevice();
    const { permission, selectedLocalIds } = switches.get();
    if (permission === 'granted') return items;
    if (permission !== 'limited') return [];
    return items.filter(({ localId }) => selectedLocalIds.includes(localId));
  }

  async function presentLimitedPicker() {
    const items = await listItemsOnDevice();
    const selectedLocalIds = await showDialog<string[]>((close) => (
      <PhotoPicker
        roll={roll}
        items={items}
        initialLocalIds={switches.get().selectedLocalIds}
        onDone={close}
      />
    ));
    switches.update({ selectedLocalIds });
  }

  return {
    getAccess: async () => switches.get().permission,

    async requestAccess() {
      if (switches.get().permission !== 'undetermined') return switches.get().permission;
      const permission = await showAlert({
        title: '“Dayroll” would like to access your Photo Library',
        message: 'Dayroll looks through your photos to pick carousels and stories.',
        choices: { limited: 'Limit Access…', granted: 'Allow Full Access', denied: 'Don’t Allow' },
      });
      if (permission === 'limited') await presentLimitedPicker();
      switches.update({ permission });
      return permission;
    },

    presentLimitedPicker,

    async listItems({ offset, limit }) {
      if (offset === 0 || !visibleItems) visibleItems = listVisibleItems();
      return (await visibleItems).slice(offset, offset + limit);
    },

    readDetails: delayIfSlow(switches, hardware.rpc.readDetails),
    getDisplayUri: (localId) => getMediaUri('thumbnail', localId),

    async getPlaybackUri(localId) {
      if (switches.get().removedLocalIds.includes(localId)) {
        throw new MediaError('missing', `No asset has localId "${localId}".`);
      }
      return getMediaUri('video', localId);
    },

    async saveFiles(paths) {
      const fileNames = paths.map((path) => path.split('/').at(-1));
      showBanner({ title: 'Photos', body: `Added ${fileNames.join(', ')}` });
    },

    subscribe: (onChange) =>
      switches.subscribe(['permission', 'selectedLocalIds', 'removedLocalIds'], () => onChange()),
  };
}
