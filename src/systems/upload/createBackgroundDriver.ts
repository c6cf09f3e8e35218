import { isEqual } from 'es-toolkit';
import type { BackgroundWork } from '@/services/BackgroundWork';
import { logFailure } from '@/utils/logFailure';

interface BackgroundState {
  isScheduled: boolean;
  progress: Parameters<BackgroundWork['setUploadProgress']>[0];
}

/** Returns a function that passes each change of state to the system, in order. */
export function createBackgroundDriver(backgroundWork: BackgroundWork) {
  let previous: Partial<BackgroundState> = {};
  let lastCall = Promise.resolve();

  function enqueueCall(call: () => Promise<void>) {
    lastCall = lastCall.then(call).catch(logFailure('Updating the background work'));
  }

  return ({ isScheduled, progress }: BackgroundState) => {
    if (isScheduled !== previous.isScheduled) {
      enqueueCall(() => backgroundWork.setScheduled(isScheduled));
    }
    if (!isEqual(progress, previous.progress)) {
      enqueueCall(() => backgroundWork.setUploadProgress(progress));
    }
    previous = { isScheduled, progress };
  };
}
