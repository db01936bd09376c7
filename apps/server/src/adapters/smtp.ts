import { createTransport } from 'nodemailer';
import type { Mail } from '../interfaces/mail';

// The app gives up on a sign-in code after 15 seconds.
const TIMEOUT_MS = 10_000;

export function createSmtpMail({ url, from }: { url: string; from: string }): Mail {
  const transport = createTransport({
    url,
    pool: true,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  const [, domain] = from.split('@');

  return {
    async send({ key, to, calendar, ...content }) {
      await transport.sendMail({
        ...content,
        from: { name: 'Fullchair', address: from },
        to: { name: '', address: to },
        messageId: `<${key}@${domain}>`,
        icalEvent: calendar && { ...calendar, filename: 'booking.ics' },
      });
    },
  };
}
