import type { SwitchStore } from '../phoneState';
import type { Hardware } from './connectHardware';

/** What the browser's stand-ins share. */
export interface PreviewPhone {
  deviceHash: string;
  /** Names one installation of the app on this device. */
  phoneId: string;
  roll: string;
  switches: SwitchStore;
  hardware: Hardware;
}
