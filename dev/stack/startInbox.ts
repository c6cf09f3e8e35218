import { once } from 'node:events';
import { SIGN_IN_CODE_LENGTH } from '@domain/api';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST } from './BackendAddress';

const MAX_MESSAGE_COUNT = 200;
const CODE_PATTERN = new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b`);

export interface InboxMessage {
  to: string;
  subject: string;
  /** The sign-in code in the message, if it has one. */
  code: string | null;
  receivedAt: number;
}

export interface Inbox {
  /** Lists newest first. */
  listMessages(): InboxMessage[];
  stop(): Promise<void>;
}

/** Starts an SMTP server that keeps messages in memory and relays nothing. */
export async function startInbox(port: number): Promise<Inbox> {
  let messages: InboxMessage[] = [];

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const code = CODE_PATTERN.exec(text)?.[0] ?? null;
        const received = envelope.rcptTo.map(({ address }) => ({
          to: address,
          subject,
          code,
          receivedAt: Date.now(),
        }));
        messages = [...received, ...messages].slice(0, MAX_MESSAGE_COUNT);
        callback();
      }, callback);
    },
  });
  server.on('error', (error) => console.error(`[Inbox] ${error.message}`));
  await once(server.listen(port, LOOPBACK_HOST), 'listening');

  return {
    listMessages: () => messages,
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
