import type { IconName } from '@/components/Icon';
import type { UploadPhase, UploadProblemReason } from '@/systems/upload/UploadQueue';
import { formatCount } from '@/utils/formatCount';

type StalledPhase = Exclude<UploadPhase, 'idle' | 'uploading'>;

export const STALLED_PHASES: Record<
  StalledPhase,
  { icon: IconName; title: string; message: string }
> = {
  paused: {
    icon: 'pause-circle-outline',
    title: 'Paused',
    message: 'Nothing uploads until you resume.',
  },
  'waiting-for-wifi': {
    icon: 'wifi-outline',
    title: 'Waiting for Wi-Fi',
    message: 'Uploads carry on once you’re on Wi-Fi.',
  },
  offline: {
    icon: 'cloud-offline-outline',
    title: 'You’re offline',
    message: 'Uploads carry on once you’re back online.',
  },
  'storage-full': {
    icon: 'warning-outline',
    title: 'Your phone is full',
    message: 'Dayroll needs a little free space to make its small copies.',
  },
};

export function isStalled(phase: UploadPhase): phase is StalledPhase {
  return phase in STALLED_PHASES;
}

export const PROBLEM_MESSAGES: Record<UploadProblemReason, string> = {
  missing: 'Couldn’t find it on your phone',
  'cloud-unavailable': 'Couldn’t get it from iCloud',
  unreadable: 'This file can’t be opened',
  'too-large': 'Too large to upload',
  'quota-exceeded': 'Your Dayroll storage is full',
  refused: 'Dayroll couldn’t accept this file',
  unreachable: 'Couldn’t reach Dayroll',
};

export function formatTimeLeft(secondsLeft: number | null): string {
  if (secondsLeft === null) return '';
  if (secondsLeft < 30) return 'A few seconds';
  if (secondsLeft < 90) return 'About a minute';
  if (secondsLeft < 90 * 60) return `About ${formatCount(Math.round(secondsLeft / 60), 'minute')}`;
  return `About ${formatCount(Math.round(secondsLeft / 3600), 'hour')}`;
}
