import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';
import { createErrorResponse, type FakeEndpoint } from './fakeApi';
import { createFakeClock } from './fakeClock';
import { createFakeSyncRecords } from './fakeSyncRecords';

const NO_CONTENT = { status: 204 };
const HISTORY_LOST = createErrorResponse(409, 'history_lost');

/** An in-memory server with the auth, account, sync and photo routes, and the change events. */
export function createFakeSyncServer(clock = createFakeClock()) {
  const accountsByEmail = new Map();
  const accountsByToken = new Map();
  const codesByEmail = new Map();
  let lastCode = 123_455;

  /** Creates the account if it does not exist. */
  function getAccount(email) {
    if (!accountsByEmail.has(email)) {
      const records = createFakeSyncRecords(clock);
      accountsByEmail.set(email, {
        id: randomUUID(),
        email,
        photoFiles: new Map(),
        sockets: new Set(),
        ...records,
      });
    }
    return accountsByEmail.get(email);
  }

  function createSession(email) {
    const token = randomUUID();
    accountsByToken.set(token, getAccount(email));
    return { token, user: { id: getAccount(email).id, email } };
  }

  function announceCursor(account) {
    const data = JSON.stringify({ cursor: account.getCursor() });
    account.sockets.forEach(socket => socket.onmessage({ data }));
  }

  const publicRoutes = {
    'post /auth/request-code'({ email }) {
      lastCode += 1;
      codesByEmail.set(email, String(lastCode));
      return NO_CONTENT;
    },
    'post /auth/verify'({ email, code }) {
      if (code !== codesByEmail.get(email)) {
        return createErrorResponse(401, codesByEmail.has(email) ? 'invalid_code' : 'code_expired');
      }
      codesByEmail.delete(email);
      return { status: 200, data: createSession(email) };
    },
  };

  const protectedRoutes = {
    'post /auth/sign-out'({ token }) {
      accountsByToken.delete(token);
      return NO_CONTENT;
    },
    'delete /account'({ account }) {
      accountsByEmail.delete(account.email);
      return NO_CONTENT;
    },
    'post /sync/push'({ account, request, token }) {
      const { changes, checkpoint } = JSON.parse(request.data);
      if (!account.hasHistory(checkpoint)) {
        return HISTORY_LOST;
      }
      const results = changes.map(({ changeId, ...change }) => {
        const message = server.rejectionsByRecordId.get(change.record.id);
        const rejection = { status: 'rejected', error: { code: 'invalid_record', message } };
        return { changeId, ...(message ? rejection : account.applyChange(change)) };
      });
      announceCursor(account);
      return { status: 200, data: { results, checkpoint: account.issueCheckpoint(token) } };
    },
    'get /sync/pull'({ account, request: { params }, token }) {
      if (!account.hasHistory(params.checkpoint)) {
        return HISTORY_LOST;
      }
      const page = account.readPage(params.since, server.pageSize);
      return { status: 200, data: { ...page, checkpoint: account.issueCheckpoint(token) } };
    },
    'get /sync/photos': ({ account }) => ({
      status: 200,
      data: { ids: [...account.photoFiles.keys()] },
    }),
    async 'post /photos'({ account, request }) {
      const id = request.data.get('id');
      account.photoFiles.set(id, Buffer.from(await request.data.get('file').arrayBuffer()));
      return { status: 200, data: { id, remoteUrl: `/photos/${id}` } };
    },
    'get /photos/{id}'({ account, request }) {
      const data = account.photoFiles.get(request.url.split('/').at(-1));
      return data ? { status: 200, data } : createErrorResponse(404, 'not_found');
    },
  };

  const handleRequest: FakeEndpoint = request => {
    const route = `${request.method} ${request.url.replace(/[0-9a-f-]{36}/, '{id}')}`;
    if (!(route in protectedRoutes)) {
      return publicRoutes[route]?.(JSON.parse(request.data)) ?? null;
    }
    const token = String(request.headers.Authorization).replace('Bearer ', '');
    const account = accountsByToken.get(token);
    return account && account === accountsByEmail.get(account.email)
      ? protectedRoutes[route]({ account, request, token })
      : createErrorResponse(401, 'unauthorized');
  };

  const server = {
    handleRequest,
    createSession,
    getAccount,
    pageSize: 1000,
    /** A push of one of these records is rejected with the mapped message. */
    rejectionsByRecordId: new Map(),
    getLastCode: email => codesByEmail.get(email),
    expireCodes: () => codesByEmail.clear(),
    revokeTokens: () => accountsByToken.clear(),
    /** Assign it to `services.createWebSocket` to receive change events. */
    createWebSocket() {
      const socket = {
        onopen: null,
        send: message => accountsByToken.get(JSON.parse(message).token)?.sockets.add(socket),
        close: () => accountsByEmail.forEach(account => account.sockets.delete(socket)),
      };
      queueMicrotask(() => socket.onopen?.());
      return socket;
    },
  };
  return server;
}
