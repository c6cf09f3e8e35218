import type { ComponentProps } from 'react';
import type { Notice } from '@/components/Notice';
import type { BillingOutcome } from '@/systems/billing/createPurchases';

export type NoticeContent = Omit<ComponentProps<typeof Notice>, 'children'>;

const ERROR = { icon: 'alert-circle-outline', isError: true } as const;

export const OFFLINE_NOTICE: NoticeContent = {
  icon: 'cloud-offline-outline',
  title: 'You’re offline',
  message: 'Reconnect to buy or to update your balance.',
};

/** Outcomes that stay on screen, because the user has to wait or act. */
export const OUTCOME_NOTICES: Partial<Record<BillingOutcome, NoticeContent>> = {
  pending: {
    icon: 'time-outline',
    title: 'Waiting for approval',
    message: 'Your purchase will appear here once the payment is approved.',
  },
  unrecorded: {
    icon: 'time-outline',
    title: 'Your purchase is safe',
    message: 'We couldn’t add it just yet. We’ll keep trying, so there’s no need to buy it again.',
  },
  failed: {
    ...ERROR,
    title: 'The purchase didn’t go through',
    message: 'Check your payment method and try again.',
  },
  invalid: {
    ...ERROR,
    title: 'We couldn’t confirm that purchase',
    message:
      'Tap Restore purchases to check again. If you were charged, your app store can refund you.',
  },
  'other-account': {
    ...ERROR,
    title: 'That purchase is on another Dayroll account',
    message: 'Sign in to the account that you first bought it with.',
  },
  'restore-failed': {
    ...ERROR,
    title: 'Couldn’t restore your purchases',
    message: 'Your app store didn’t answer. Try again in a moment.',
  },
};
