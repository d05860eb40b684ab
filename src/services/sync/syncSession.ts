import { HttpStatusCode, isAxiosError } from 'axios';
import { getHttpStatus } from '../api/httpStatus';
import { enqueueLostPhotos, transferPhotos } from '../photos/photoQueue';
import { getCurrentAccount } from '../records';
import { ChangeSocket } from './changeSocket';
import { exchangeRecords } from './exchangeRecords';
import { watchLocalWrites } from './localWrites';
import { hasUnsentChanges } from './queue';
import { RetryingTask } from './retryingTask';
import type { SyncContext, SyncDependencies } from './syncContext';

/** `failed` lasts until the next attempt, and `unauthorized` until the next sign-in. */
export type SyncActivity = 'idle' | 'syncing' | 'failed' | 'unauthorized';

export interface SessionCredentials {
  accountId: string;
  token: string;
}

/** Keeps one account in sync under one token. Photos have their own task, and never delay records. */
export class SyncSession {
  readonly context: SyncContext;
  private readonly abortController = new AbortController();
  private readonly recordTask: RetryingTask;
  private readonly photoTask: RetryingTask;
  private readonly changeSocket: ChangeSocket;
  private readonly failedPhotoIds = new Set<string>();
  private needsLostPhotoCheck = false;
  private announcedCursor: string | null = null;

  constructor(
    dependencies: SyncDependencies,
    readonly credentials: SessionCredentials,
    private readonly onActivityChange: (activity: SyncActivity) => void,
  ) {
    const { clock } = dependencies;
    const { accountId, token } = credentials;
    const { signal } = this.abortController;
    this.context = { ...dependencies, accountId, signal };
    this.recordTask = new RetryingTask(clock, signal, isRetry => this.syncRecords(isRetry));
    this.photoTask = new RetryingTask(clock, signal, isRetry => this.syncPhotos(isRetry));
    this.changeSocket = new ChangeSocket(this.context, token, {
      onCursor: cursor => this.attemptOperation(() => this.pullToCursor(cursor)),
      onUnauthorized: () => this.expireSession(),
    });
    watchLocalWrites(this.context, () => this.flushChanges());
  }

  /** Syncs if there are unsent changes, unless a failed sync is waiting for its retry. */
  async flushChanges(): Promise<void> {
    const { store, accountId } = this.context;
    await this.attemptOperation(async () => {
      if (
        !this.recordTask.isWaitingToRetry &&
        (await hasUnsentChanges(store.database, accountId))
      ) {
        await this.recordTask.run();
      }
    });
  }

  /** Reconnects and retries everything. Resolves, before the photos, to whether the records synced. */
  async syncNow(): Promise<boolean> {
    this.changeSocket.connect();
    this.needsLostPhotoCheck = true;
    this.failedPhotoIds.clear();
    this.photoTask.resetSchedule();
    this.recordTask.resetSchedule();
    return this.recordTask.retry();
  }

  async waitUntilIdle(): Promise<void> {
    await this.recordTask.waitUntilIdle();
    await this.photoTask.waitUntilIdle();
  }

  stop(): void {
    this.abortController.abort();
  }

  /** Returns a context for the requests of an account change, which run after `stop`. */
  createDetachedContext(): SyncContext {
    return { ...this.context, signal: new AbortController().signal };
  }

  expireIfUnauthorized(error: unknown): void {
    if (getHttpStatus(error) === HttpStatusCode.Unauthorized) {
      this.expireSession();
    }
  }

  private expireSession(): void {
    this.reportActivity('unauthorized');
    this.stop();
  }

  private reportActivity(activity: SyncActivity): void {
    if (!this.context.signal.aborted) {
      this.onActivityChange(activity);
    }
  }

  /** Returns whether `operation` ran and succeeded. */
  private async attemptOperation(operation: () => Promise<void>): Promise<boolean> {
    if (this.context.signal.aborted || !this.context.services.network.isOnline()) {
      return false;
    }
    try {
      await operation();
      return true;
    } catch (error) {
      this.expireIfUnauthorized(error);
      if (!isAxiosError(error) && !this.context.signal.aborted) {
        console.error(error);
      }
      return false;
    }
  }

  /**
   * The server also announces this device's own pushes, which the running sync pulls anyway. After a
   * restore from a backup, its latest cursor may be older than the device's.
   */
  private async pullToCursor(cursor: string): Promise<void> {
    this.announcedCursor = cursor;
    await this.recordTask.waitUntilIdle();
    const account = await getCurrentAccount(this.context.store.database);
    if (this.announcedCursor !== account?.cursor) {
      await this.recordTask.run();
    }
  }

  private async syncRecords(isRetry: boolean): Promise<boolean> {
    this.reportActivity('syncing');
    const hasSucceeded = await this.attemptOperation(async () => {
      await exchangeRecords(this.context, {
        includesRejected: isRetry,
        onHistoryLost: () => (this.needsLostPhotoCheck = true),
      });
      this.photoTask.run();
    });
    this.reportActivity(hasSucceeded ? 'idle' : 'failed');
    return hasSucceeded;
  }

  private async syncPhotos(isRetry: boolean): Promise<boolean> {
    if (isRetry) {
      this.failedPhotoIds.clear();
    }
    const hasCheckedFiles = !this.needsLostPhotoCheck || (await this.checkForLostPhotos());
    const hasFinished = await this.attemptOperation(() =>
      transferPhotos(this.context, this.failedPhotoIds),
    );
    return hasCheckedFiles && hasFinished && this.failedPhotoIds.size === 0;
  }

  /** Returns whether it succeeded. The flag is cleared first, so a request during the check counts. */
  private async checkForLostPhotos(): Promise<boolean> {
    this.needsLostPhotoCheck = false;
    const hasSucceeded = await this.attemptOperation(() => enqueueLostPhotos(this.context));
    this.needsLostPhotoCheck ||= !hasSucceeded;
    return hasSucceeded;
  }
}
