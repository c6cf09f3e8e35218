import type { Job } from '@domain/job';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { showToast } from '@/components/toast';
import { useSession } from '../common/SessionContext';
import { useAction } from '../common/useAction';

export function CancelJobSheet({ job, onClose }: { job: Job | null; onClose(): void }) {
  const { curation } = useSession();
  const cancel = useAction(async (jobId: string) => {
    await curation.cancel(jobId);
    onClose();
    showToast({ message: 'Curation stopped' });
  });
  return (
    <ConfirmSheet
      isOpen={job !== null}
      title="Stop this curation?"
      message="You keep the picks that are ready. Credits for photos we haven’t curated come back to you."
      confirmLabel="Stop curating"
      cancelLabel="Keep going"
      isRunning={cancel.isRunning}
      onConfirm={() => job && cancel.run(job.id)}
      onClose={onClose}
    />
  );
}
