import { isJobOpen, type Job } from '@domain/job';
import { sumBy } from 'es-toolkit';
import type { IconName } from '@/components/Icon';
import type { UploadStatus } from '@/systems/upload/UploadQueue';
import { formatCount, formatNumber } from '@/utils/formatCount';
import { formatTimeLeft, isStalled, STALLED_PHASES } from './describeUploads';

interface Progress {
  icon: IconName;
  title: string;
  detail: string;
  /** Null when there is nothing to measure. */
  fraction: number | null;
}

/** Returns the most important thing that is happening, or null when all work is done. */
export function describeProgress(status: UploadStatus, jobs: Job[]): Progress | null {
  const { phase, fraction, problems } = status;
  const counts = `${formatNumber(status.uploadedCount)} of ${formatNumber(status.totalCount)}`;
  if (isStalled(phase)) return { ...STALLED_PHASES[phase], detail: counts, fraction };
  if (phase === 'uploading') {
    return {
      icon: 'cloud-upload-outline',
      title: `Uploading ${counts}`,
      detail: formatTimeLeft(status.secondsLeft),
      fraction,
    };
  }

  const openJobs = jobs.filter(isJobOpen);
  const dayCount = sumBy(openJobs, (job) => job.dates.length);
  const curatedDayCount = dayCount - sumBy(openJobs, (job) => job.pendingDates.length);
  if (curatedDayCount < dayCount) {
    // The job arrives a moment before the assets that the queue works from.
    const hasBegun = status.uploadedCount > 0 || openJobs.some((job) => job.state === 'curating');
    return {
      icon: 'sparkles-outline',
      title: hasBegun ? 'Choosing your picks' : 'Getting ready',
      detail: `${curatedDayCount} of ${formatCount(dayCount, 'day')}`,
      fraction: curatedDayCount / dayCount,
    };
  }
  if (problems.length === 0) return null;
  return {
    icon: 'alert-circle-outline',
    title: formatCount(problems.length, 'item needs you', 'items need you'),
    detail: 'Review',
    fraction: null,
  };
}
