import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface Received {
  to: string;
  subject: string;
  html: string;
}

export interface Inbox {
  url: string;
  mail: Received[];
  close(): void;
}

/** A loopback SMTP server that keeps what it is sent. */
export async function startInbox(
  onMail: (mail: Received) => void = () => undefined,
): Promise<Inbox> {
  const mail: Received[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', html }) => {
        const received = {
          to: envelope.rcptTo.map(({ address }) => address).join(),
          subject,
          html: html || '',
        };
        mail.push(received);
        onMail(received);
        done();
      }, done);
    },
  });
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    mail,
    close: () => smtp.close(),
  };
}
