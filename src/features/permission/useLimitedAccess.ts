import { useValue } from '@legendapp/state/react';
import { useSession } from '../common/SessionContext';
import { useAction } from '../common/useAction';

export function useLimitedAccess() {
  const { library, services } = useSession();
  const addMore = useAction(async () => {
    await services.cameraRoll.presentLimitedPicker();
    await library.rescan();
  });
  return {
    isLimited: useValue(() => library.access$.get() === 'limited'),
    selectedCount: useValue(() => library.getItemCount()),
    addMore: () => addMore.run(),
  };
}
