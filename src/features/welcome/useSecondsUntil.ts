import { useEffect, useReducer } from 'react';

/** Counts down to `timestamp` by the clock, so time spent in the mail app counts too. */
export function useSecondsUntil(timestamp: number): number {
  const [, rerender] = useReducer((count: number) => count + 1, 0);
  const secondCount = Math.max(0, Math.ceil((timestamp - Date.now()) / 1000));
  const isCounting = secondCount > 0;

  useEffect(() => {
    if (!isCounting) return;
    const timer = setInterval(rerender, 1000);
    return () => clearInterval(timer);
  }, [isCounting]);

  return secondCount;
}
