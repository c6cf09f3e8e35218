import { delay } from 'es-toolkit';
import type { PreviewPhone } from './PreviewPhone';

const SLOW_CALL_DELAY_MS = 6000;

/** Returns `call` with a delay while the `isPhoneSlow` switch is on, to show loading states. */
export function delayIfSlow<Arguments extends unknown[], Result>(
  switches: PreviewPhone['switches'],
  call: (...args: Arguments) => Promise<Result>
) {
  return async (...args: Arguments) => {
    if (switches.get().isPhoneSlow) await delay(SLOW_CALL_DELAY_MS);
    return call(...args);
  };
}
