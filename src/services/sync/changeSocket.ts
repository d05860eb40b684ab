import { getChangeEventsUrl } from '../api/endpoints/sync.api';
import type { components } from '../api/schema';
import { getRetryDelayMs } from './retryingTask';
import type { SyncContext } from './syncContext';
import { Timer } from './timer';

const UNAUTHORIZED_CLOSE_CODE = 4401;

interface ChangeListeners {
  /** Receives the account's latest cursor on connecting, and after each change. */
  onCursor(cursor: string): void;
  onUnauthorized(): void;
}

/** The WebSocket on which the server announces changes. It reconnects until the session ends. */
export class ChangeSocket {
  private readonly reconnectTimer: Timer;
  private socket: WebSocket | null = null;
  private failureCount = 0;

  constructor(
    private readonly sync: SyncContext,
    private readonly token: string,
    private readonly listeners: ChangeListeners,
  ) {
    this.reconnectTimer = new Timer(sync.clock, sync.signal, () => this.connect());
    sync.signal.addEventListener('abort', () => this.disconnect());
  }

  /** Replaces an open socket, which a network change or a suspension may have broken silently. */
  connect(): void {
    const { apiClient, services, signal } = this.sync;
    this.disconnect();
    if (signal.aborted || !services.network.isOnline()) {
      return;
    }
    const socket = services.createWebSocket(getChangeEventsUrl(apiClient));
    socket.onopen = () => socket.send(JSON.stringify({ token: this.token }));
    socket.onmessage = ({ data }) => {
      const event: components['schemas']['ChangeEvent'] = JSON.parse(data);
      this.failureCount = 0;
      this.listeners.onCursor(event.cursor);
    };
    socket.onclose = ({ code }) => {
      if (code === UNAUTHORIZED_CLOSE_CODE) {
        this.listeners.onUnauthorized();
      } else {
        this.failureCount += 1;
        this.reconnectTimer.start(getRetryDelayMs(this.failureCount));
      }
    };
    this.socket = socket;
  }

  private disconnect(): void {
    this.reconnectTimer.cancel();
    if (this.socket) {
      Object.assign(this.socket, { onopen: null, onmessage: null, onclose: null });
      this.socket.close();
      this.socket = null;
    }
  }
}
