import { HttpStatusCode, isAxiosError } from 'axios';
import { getHttpStatus } from '../api/httpStatus';
import { transferPhotos } from '../photos/photoQueue';
import { getCurrentAccount } from '../records';
import { ChangeSocket } from './changeSocket';
import { watchLocalWrites } from './localWrites';
import { pullChanges } from './pull';
import { pushChanges } from './push';
import { hasUnsentChanges } from './queue';
import { RetryingTask } from './retryingTask';
import type { SyncContext, SyncDependencies } from './syncContext';
import { applyTombstones } from './tombstones';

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

  /** The server also announces this device's own pushes, which the running sync pulls anyway. */
  private async pullToCursor(cursor: string): Promise<void> {
    await this.recordTask.waitUntilIdle();
    const account = await getCurrentAccount(this.context.store.database);
    if (cursor > (account?.cursor ?? '')) {
      await this.recordTask.run();
    }
  }

  private async syncRecords(isRetry: boolean): Promise<boolean> {
    this.reportActivity('syncing');
    const hasSucceeded = await this.attemptOperation(async () => {
      await pushChanges(this.context, isRetry);
      await pullChanges(this.context);
      await applyTombstones(this.context);
      this.photoTask.run();
    });
    this.reportActivity(hasSucceeded ? 'idle' : 'failed');
    return hasSucceeded;
  }

  private async syncPhotos(isRetry: boolean): Promise<boolean> {
    if (isRetry) {
      this.failedPhotoIds.clear();
    }
    const hasFinished = await this.attemptOperation(() =>
      transferPhotos(this.context, this.failedPhotoIds),
    );
    return hasFinished && this.failedPhotoIds.size === 0;
  }
}
