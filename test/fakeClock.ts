/** 10:00 AM CST on Saturday, January 9, 2027. */
export const TEST_START_TIME = '2027-01-09T16:00:00.000Z';

/** A clock that moves only when a test advances it. */
export function createFakeClock(startTime = TEST_START_TIME) {
  let nowMs = Date.parse(startTime);
  const timers = new Set<{ dueMs: number; callback(): void }>();
  return {
    now: () => new Date(nowMs),
    setTimer(callback, delayMs) {
      const timer = { dueMs: nowMs + delayMs, callback };
      timers.add(timer);
      return () => {
        timers.delete(timer);
      };
    },
    /** Moves the time forward and runs the timers that become due. */
    advanceTime(durationMs) {
      nowMs += durationMs;
      for (const timer of [...timers].filter(({ dueMs }) => dueMs <= nowMs)) {
        timers.delete(timer);
        timer.callback();
      }
    },
  };
}
