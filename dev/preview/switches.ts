import { z } from 'zod';

/** The state of one stand-in phone. A missing or invalid value falls back to its default. */
export const switchesSchema = z.object({
  /** Names the app's storage, files and session. A new value is a reinstall. */
  installationId: z.string().catch('1'),
  /** A built-in roll, or a directory under the stack's `rolls/`. */
  roll: z.string().catch('default'),
  network: z.enum(['wifi', 'cellular', 'offline']).catch('wifi'),
  permission: z.enum(['undetermined', 'granted', 'limited', 'denied']).catch('undetermined'),
  /** The assets that limited access reveals. */
  selectedLocalIds: z.array(z.string()).catch([]),
  removedLocalIds: z.array(z.string()).catch([]),
  notificationPermission: z.enum(['undetermined', 'granted', 'denied']).catch('undetermined'),
  isPhoneSlow: z.boolean().catch(false),
  isStoreUnavailable: z.boolean().catch(false),
  isStorageFull: z.boolean().catch(false),
  storeOutcome: z.enum(['succeed', 'cancel', 'fail', 'pending']).catch('succeed'),
  uploadFault: z
    .enum(['none', 'slow', 'flaky', 'unavailable', 'refused', 'icloud', 'unreadable'])
    .catch('none'),
  isJobFailing: z.boolean().catch(false),
});
export type Switches = z.infer<typeof switchesSchema>;

// `localStorage` survives a reload, is shared by the panel and its frame, and is private to each
// browser context.
export const CURRENT_PHONE_KEY = 'preview/current-phone';

export function getSwitchesKey(deviceHash: string): string {
  return `preview/switches/${deviceHash}`;
}
