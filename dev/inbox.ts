import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedEmail {
  to: string;
  subject: string;
  html: string;
}

export interface SmtpInbox {
  url: string;
  close(): void;
}

/** Starts an SMTP server on a free loopback port and passes each email to `onEmail`. */
export async function startInbox(onEmail: (email: ReceivedEmail) => void): Promise<SmtpInbox> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, callback) {
      const to = envelope.rcptTo.map(({ address }) => address).join();
      simpleParser(stream)
        .then(({ subject = '', html }) => onEmail({ to, subject, html: html || '' }))
        .then(() => callback(), callback);
    },
  });
  // A client that is killed mid-message resets its connection, which is emitted as an error.
  smtpServer.on('error', () => undefined);
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  return { url: `smtp://127.0.0.1:${port}`, close: () => smtpServer.close() };
}
