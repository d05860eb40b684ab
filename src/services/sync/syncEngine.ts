import { Mutex } from 'async-mutex';
import { i18n } from '../../i18n';
import { UserFacingError } from '../../shared/utils/errors';
import { deleteRemoteAccount } from '../api/endpoints/account.api';
import { revokeToken, setBearerToken, type Credentials } from '../api/endpoints/auth.api';
import { deletePhotoFiles, uploadPhoto } from '../photos/photoFiles';
import { downloadAllPhotos } from '../photos/photoQueue';
import { findRecord, getCurrentAccount, type PhotoRow, type WriteContext } from '../records';
import {
  activateAccount,
  deactivateAccount,
  detachAccount,
  removeAccount,
} from './accounts.repository';
import { exchangeRecords } from './exchangeRecords';
import { confirmServerCopy } from './serverCopy';
import type { SyncDependencies } from './syncContext';
import { SyncSession, type SessionCredentials, type SyncActivity } from './syncSession';

/** Owns the signed-in account: its token, its sync session, and every change of account. */
export class SyncEngine {
  private readonly accountMutex = new Mutex();
  private readonly listeners = new Set<() => void>();
  private session: SyncSession | null = null;
  private activity: SyncActivity = 'idle';
  /** Null while the engine is stopped. */
  private unsubscribeFromNetwork: (() => void) | null = null;

  constructor(private readonly dependencies: SyncDependencies) {}

  /** Resumes the stored session, if there is one. */
  start(): Promise<void> {
    const { store, services } = this.dependencies;
    this.unsubscribeFromNetwork = services.network.subscribe(() => this.syncNow());
    return this.accountMutex.runExclusive(async () => {
      const account = await getCurrentAccount(store.database);
      const token = await services.keychain.getToken();
      if (account && token) {
        this.openSession({ accountId: account.id, token });
      } else if (account) {
        // A phone backup restores the database but not the token.
        this.setActivity('unauthorized');
      } else if (token) {
        // The iOS keychain survives a reinstall.
        await services.keychain.clearToken();
      }
    });
  }

  stop(): void {
    this.unsubscribeFromNetwork?.();
    this.unsubscribeFromNetwork = null;
    this.session?.stop();
  }

  getActivity(): SyncActivity {
    return this.activity;
  }

  /** Calls `listener` when the activity changes. Returns a function that unsubscribes. */
  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Resolves to whether the records synced. Photos continue in the background. */
  async syncNow(): Promise<boolean> {
    return this.session?.syncNow() ?? false;
  }

  /** Sends recent edits without the usual delay. */
  async flushChanges(): Promise<void> {
    await this.session?.flushChanges();
  }

  /** Resolves when no record or photo is being transferred. */
  async waitUntilIdle(): Promise<void> {
    await this.session?.waitUntilIdle();
  }

  signIn({ token, user }: Credentials): Promise<void> {
    const { store, services } = this.dependencies;
    return this.changeAccount(async () => {
      // In this order, a crash never leaves one account's records with another's token.
      await services.keychain.clearToken();
      await store.write(context => activateAccount(context, user));
      this.openSession({ accountId: user.id, token });
      await services.keychain.setToken(token);
    });
  }

  /**
   * Works offline too. Resolves to whether the server confirmed that it has the synced records.
   * Without that confirmation, nothing is erased.
   */
  signOut(): Promise<boolean> {
    return this.changeAccount(async () => {
      const hasServerCopy =
        this.session !== null && (await confirmServerCopy(this.session.createDetachedContext()));
      const isRevoked = await revokeToken(this.dependencies.apiClient).then(
        () => true,
        () => false,
      );
      await this.clearCurrentAccount((context, accountId) =>
        deactivateAccount(context, accountId, hasServerCopy && isRevoked),
      );
      return hasServerCopy;
    });
  }

  /** With `keepsLocalData`, it deletes nothing until this device has every record and photo. */
  deleteAccount({ keepsLocalData }: { keepsLocalData: boolean }): Promise<void> {
    return this.runInSession(async session => {
      await this.changeAccount(async () => {
        if (keepsLocalData) {
          await session.waitUntilIdle();
          const context = session.createDetachedContext();
          // The push creates the conflict copies of plans that the pull would skip.
          await exchangeRecords(context, { includesRejected: false });
          await downloadAllPhotos(context);
        }
        await deleteRemoteAccount(this.dependencies.apiClient);
        await this.clearCurrentAccount(keepsLocalData ? detachAccount : removeAccount);
      });
    });
  }

  /** Uploads a photo ahead of the queue. It needs no stored record. */
  uploadPhotoNow({ id, localUri }: Pick<PhotoRow, 'id' | 'localUri'>): Promise<void> {
    return this.runInSession(async ({ context }) => {
      const record = await findRecord(context.store.database, 'photos', id);
      if (localUri !== null && record?.uploadState !== 'uploaded') {
        await uploadPhoto(context, { id, localUri });
      }
    });
  }

  private async runInSession(operation: (session: SyncSession) => Promise<void>): Promise<void> {
    await this.accountMutex.waitForUnlock();
    const { session } = this;
    if (!session || this.activity === 'unauthorized') {
      throw new UserFacingError(i18n.t('auth:errors.signInRequired'));
    }
    try {
      await operation(session);
    } catch (error) {
      session.expireIfUnauthorized(error);
      throw error;
    }
  }

  /** Runs `operation` with sync stopped. If it fails before the account changes, sync resumes. */
  private changeAccount<Result>(operation: () => Promise<Result>): Promise<Result> {
    return this.accountMutex.runExclusive(async () => {
      const previousSession = this.session;
      previousSession?.stop();
      try {
        return await operation();
      } finally {
        if (previousSession && this.session === previousSession) {
          this.openSession(previousSession.credentials);
        }
      }
    });
  }

  /** `updateRows` returns the ids of the photos that it removed. */
  private async clearCurrentAccount(
    updateRows: (context: WriteContext, accountId: string) => Promise<string[] | void>,
  ): Promise<void> {
    const { store, apiClient, services } = this.dependencies;
    const removedPhotoIds = await store.write(async context => {
      const account = await getCurrentAccount(context.transaction);
      return account ? updateRows(context, account.id) : [];
    });
    this.session = null;
    this.setActivity('idle');
    setBearerToken(apiClient, null);
    await services.keychain.clearToken();
    await deletePhotoFiles(services.files, removedPhotoIds ?? []);
  }

  private openSession(credentials: SessionCredentials): void {
    if (this.unsubscribeFromNetwork) {
      setBearerToken(this.dependencies.apiClient, credentials.token);
      this.session = new SyncSession(this.dependencies, credentials, activity =>
        this.setActivity(activity),
      );
      this.setActivity('syncing');
      this.session.syncNow();
    }
  }

  private setActivity(activity: SyncActivity): void {
    this.activity = activity;
    this.listeners.forEach(listener => listener());
  }
}
