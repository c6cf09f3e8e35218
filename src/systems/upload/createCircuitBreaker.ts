import { getBackoffMs } from './retryPolicy';

const OPENING_FAILURE_COUNT = 2;

/**
 * Detects an outage. While the breaker is open the queue sends one probe at a time, with backoff,
 * instead of spending the attempts of every asset.
 */
export function createCircuitBreaker(getNow: () => number) {
  let failureCount = 0;
  let lastFailureAt = Number.NEGATIVE_INFINITY;
  let probeAt = 0;
  const isOpen = () => failureCount >= OPENING_FAILURE_COUNT;

  return {
    isOpen,
    /** Returns the earliest time at which an attempt may start. */
    getProbeTime: () => (isOpen() ? probeAt : 0),

    /** Attempts that were in flight together count as one failure. */
    recordFailure(startedAt: number) {
      if (startedAt < lastFailureAt) return;
      failureCount++;
      lastFailureAt = getNow();
      probeAt = lastFailureAt + getBackoffMs(failureCount - OPENING_FAILURE_COUNT + 1);
    },

    close() {
      failureCount = 0;
    },

    probeNow() {
      probeAt = 0;
    },
  };
}
