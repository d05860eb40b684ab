import { Mutex } from 'async-mutex';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import type { Clock } from '../../shared/utils/clock';
import { Timer } from './timer';

const FIRST_RETRY_DELAYS_MS = [5_000, 30_000];

/** 5 s, 30 s and 5 min, then doubling up to 1 h. `failureCount` starts at 1. */
export function getRetryDelayMs(failureCount: number): number {
  const doublingCount = failureCount - FIRST_RETRY_DELAYS_MS.length - 1;
  return (
    FIRST_RETRY_DELAYS_MS[failureCount - 1] ??
    Math.min(5 * millisecondsInMinute * 2 ** doublingCount, millisecondsInHour)
  );
}

/** Resolves to whether it succeeded, and never rejects. A retry also covers items that failed. */
type Operation = (isRetry: boolean) => Promise<boolean>;

/** Runs an operation one call at a time, and again on the retry schedule after a failure. */
export class RetryingTask {
  private readonly mutex = new Mutex();
  private readonly retryTimer: Timer;
  private failureCount = 0;
  private queuedRun: Promise<boolean> | null = null;
  private isRetryRequested = false;

  constructor(clock: Clock, signal: AbortSignal, private readonly operation: Operation) {
    this.retryTimer = new Timer(clock, signal, () => this.retry());
  }

  get isWaitingToRetry(): boolean {
    return this.retryTimer.isRunning;
  }

  /** The calls that arrive during a run share one further run. */
  run(): Promise<boolean> {
    this.queuedRun ??= this.mutex.runExclusive(() => this.executeOperation());
    return this.queuedRun;
  }

  retry(): Promise<boolean> {
    this.isRetryRequested = true;
    return this.run();
  }

  resetSchedule(): void {
    this.failureCount = 0;
    this.retryTimer.cancel();
  }

  waitUntilIdle(): Promise<void> {
    return this.mutex.waitForUnlock();
  }

  private async executeOperation(): Promise<boolean> {
    const isRetry = this.isRetryRequested;
    this.isRetryRequested = false;
    this.queuedRun = null;
    const hasSucceeded = await this.operation(isRetry);
    if (hasSucceeded) {
      this.resetSchedule();
    } else if (!this.retryTimer.isRunning) {
      this.failureCount += 1;
      this.retryTimer.start(getRetryDelayMs(this.failureCount));
    }
    return hasSucceeded;
  }
}
