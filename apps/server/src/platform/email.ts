import type { Email } from '../interfaces/mail';
import type { Context } from './context';
import { renderHtml, renderText } from './layout';
import type { LayoutContent } from './layout';

export interface EmailContent extends Omit<LayoutContent, 'footer'> {
  /** Defaults to `heading`. */
  subject?: string;
  /** Completes the footer's sentence "You're getting this email because …". */
  reason: string;
  /** A sentence that follows `reason`, such as how to opt out. */
  footerNote?: string;
}

export function sendEmail(
  ctx: Context,
  envelope: Pick<Email, 'key' | 'to' | 'calendar'>,
  content: EmailContent,
): Promise<void> {
  const { heading, subject = heading, reason, footerNote = '' } = content;
  const footer = `You're getting this email because ${reason}. ${footerNote}`.trimEnd();
  const layoutContent = { ...content, footer };
  return ctx.mail.send({
    ...envelope,
    subject,
    text: renderText(layoutContent),
    html: renderHtml(subject, layoutContent),
  });
}
