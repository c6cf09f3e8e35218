import type { ApiInput } from '@domain/api';
import { isTransientApiError } from '@domain/apiError';
import { delay } from 'es-toolkit';
import type { SessionScope } from '../session/SessionScope';
import type { UploadPlan } from './createUploadPlan';
import type { UploadRecords } from './createUploadRecords';
import { getBackoffMs } from './retryPolicy';
import { isEdit, type UploadWork } from './UploadWork';

type ReportedState = ApiInput<'setUploadState'>['uploadState'];

/**
 * Tells the server about give-ups, skips and retries, so that a day does not wait for an asset that
 * will not come. A report is any difference between a record and its document, so none can be lost.
 */
export function createStateReporter(
  { services, signal, connection$ }: SessionScope,
  { plan, records, onChange }: { plan: UploadPlan; records: UploadRecords; onChange(): void }
) {
  /** Reports that the listener may not have delivered yet. */
  const sentReports = new Map<string, { workKey: string; state: ReportedState }>();
  let status: 'idle' | 'sending' | 'backing-off' = 'idle';
  let failureCount = 0;

  function getUnreportedState(work: UploadWork): ReportedState | null {
    // The server still has the earlier version of an edited asset.
    if (isEdit(work)) return null;
    const { isSkipped, problem } = records.get(work);
    const state = isSkipped ? 'skipped' : problem ? 'failed' : 'pending';
    const sentReport = sentReports.get(work.asset.id);
    const documentState = work.asset.uploadState === 'failed' ? 'failed' : 'pending';
    const serverState = sentReport?.workKey === work.key ? sentReport.state : documentState;
    return state === serverState ? null : state;
  }

  async function sendReport(work: UploadWork, state: ReportedState) {
    status = 'sending';
    try {
      await services.api.call('setUploadState', { assetId: work.asset.id, uploadState: state });
    } catch (error) {
      if (isTransientApiError(error)) {
        status = 'backing-off';
        onChange();
        return delay(getBackoffMs(++failureCount), { signal }).catch(() => {});
      }
    }
    failureCount = 0;
    sentReports.set(work.asset.id, { workKey: work.key, state });
  }

  return {
    isSending: () => status === 'sending',

    /** Sends one report at a time, so that two about one asset cannot arrive out of order. */
    sendNext() {
      if (status !== 'idle' || connection$.peek() === 'offline') return;
      for (const work of plan.getAll()) {
        const state = getUnreportedState(work);
        if (!state) continue;
        void sendReport(work, state).then(() => {
          status = 'idle';
          onChange();
        });
        return;
      }
    },
  };
}
