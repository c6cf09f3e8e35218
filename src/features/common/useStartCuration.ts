import type { Chapter } from '@domain/job';
import type { LibraryAsset } from '@/systems/library/buildLibraryAssets';
import { logFailure } from '@/utils/logFailure';
import { useSession } from './SessionContext';
import { useAction } from './useAction';

interface StartRequest {
  assets: LibraryAsset[];
  chapter: Chapter | null;
  maxCreditCost: number;
}

/** Starts a curation from a tap. The first one is also when notifications become useful. */
export function useStartCuration(onStarted?: () => void) {
  const { curation, services } = useSession();

  async function requestNotificationPermission() {
    const { notifications } = services;
    if ((await notifications.getPermission()) === 'undetermined')
      await notifications.requestPermission();
  }

  return useAction(async (request: StartRequest) => {
    await curation.start(request);
    services.device.playHaptic('success');
    onStarted?.();
    requestNotificationPermission().catch(logFailure('Requesting the notification permission'));
  });
}
