import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

const HOST = '127.0.0.1';
const CODE_PATTERN = /code is (\d{6})/;

export interface MailCatcherOptions {
  /** The default is a free port. */
  port?: number;
  onCode?: (email: string, code: string) => void;
}

export interface MailCatcher {
  /** The value for the server's SMTP_URL. */
  url: string;
  /** The code is available as soon as `POST /auth/request-code` has answered. */
  getLastCode(email: string): string;
  stop(): Promise<void>;
}

/** Starts an SMTP server that delivers nothing and keeps the sign-in code of each message. */
export async function startMailCatcher({
  port = 0,
  onCode,
}: MailCatcherOptions = {}): Promise<MailCatcher> {
  const codesByEmail = new Map<string, string>();
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, session, callback) {
      text(stream).then(message => {
        const code = CODE_PATTERN.exec(message)?.[1];
        const email = session.envelope.rcptTo[0]?.address;
        if (code !== undefined && email !== undefined) {
          codesByEmail.set(email, code);
          onCode?.(email, code);
        }
        callback();
      }, callback);
    },
  });
  // A killed API server resets its pooled connections, which must not end this process.
  smtpServer.on('error', () => {});
  const listener = smtpServer.listen(port, HOST);
  await once(listener, 'listening');

  return {
    url: `smtp://${HOST}:${(listener.address() as AddressInfo).port}`,
    getLastCode(email) {
      const code = codesByEmail.get(email.trim().toLowerCase());
      if (code === undefined) {
        throw new Error(`No sign-in code was sent to ${email}`);
      }
      return code;
    },
    stop: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
