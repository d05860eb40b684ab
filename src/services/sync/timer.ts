import type { Clock } from '../../shared/utils/clock';

/** A restartable one-shot timer that never fires after `signal` is aborted. */
export class Timer {
  private cancelTimeout: (() => void) | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly signal: AbortSignal,
    private readonly callback: () => void,
  ) {
    signal.addEventListener('abort', () => this.cancel());
  }

  get isRunning(): boolean {
    return this.cancelTimeout !== null;
  }

  start(delayMs: number): void {
    this.cancel();
    if (!this.signal.aborted) {
      this.cancelTimeout = this.clock.setTimer(() => {
        this.cancelTimeout = null;
        this.callback();
      }, delayMs);
    }
  }

  cancel(): void {
    this.cancelTimeout?.();
    this.cancelTimeout = null;
  }
}
