import { useRef, useState } from 'react';
import { showToast } from '@/components/toast';
import { describeApiError } from './describeApiError';

/** Wraps a request made by a tap: ignores a second tap while it runs, and shows a failure. */
export function useAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => Promise<unknown>
) {
  const [isRunning, setIsRunning] = useState(false);
  const isRunningRef = useRef(false);

  async function run(...args: Arguments) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } catch (error) {
      showToast({ message: describeApiError(error) });
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning };
}
