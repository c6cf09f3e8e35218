import type { CreditEntry } from '@domain/creditEntry';
import type { Job } from '@domain/job';
import type { IconName } from '@/components/Icon';

interface EntryDescription {
  icon: IconName;
  title: string;
  /** The chapter that the entry concerns. */
  subject?: string;
}

function describeRefund(job: Job | undefined): string {
  if (job?.state === 'failed') return 'Refund: curation failed';
  if (job?.state === 'cancelled') return 'Refund: curation cancelled';
  return job ? 'Refund: repeats and unused shots' : 'Refund';
}

/** `job` is the one that `entry.refId` names; it is gone after "Delete all media". */
export function describeCreditEntry(entry: CreditEntry, job: Job | undefined): EntryDescription {
  const subject = job?.chapter?.title;
  switch (entry.reason) {
    case 'grant':
      return { icon: 'gift-outline', title: 'Free credits' };
    case 'pack':
      return {
        icon: 'bag-outline',
        title: entry.delta > 0 ? 'Credit pack' : 'Credit pack refunded',
      };
    case 'chapter':
      return { icon: 'book-outline', title: 'Chapter', subject };
    case 'live':
      return { icon: 'sparkles-outline', title: 'Recent photos curated' };
    case 'refund':
      return { icon: 'arrow-undo-outline', title: describeRefund(job), subject };
  }
}
