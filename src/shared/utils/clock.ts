import { createRequiredContext } from './context';

/** The source of time and timers, which tests replace. */
export interface Clock {
  now(): Date;
  /** Runs `callback` once after `delayMs`. Returns a function that cancels it. */
  setTimer(callback: () => void, delayMs: number): () => void;
}

export const systemClock: Clock = {
  now: () => new Date(),
  setTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

export const [ClockContext, useClock] = createRequiredContext<Clock>('ClockContext');
