import { appLinks } from '@fullchair/domain';
import { and, eq, lt } from 'drizzle-orm';
import { messages } from '../../db/tables/messages';
import type { MessageRow } from '../../db/tables/messages';
import type { Context } from '../../platform/context';
import { sendEmail } from '../../platform/email';
import type { EmailContent } from '../../platform/email';
import type { JobPayloads } from '../../platform/jobs';
import { buildAppUrl } from '../../platform/settings';
import { loadUser } from '../accounts/profile';
import { buildReplyLink, findMessage } from './conversation';
import { isUnreadBy } from './read';

function describeOptOut({ aiDrafted }: MessageRow, hasAccount: boolean): string | undefined {
  if (aiDrafted) return 'To stop suggestions like this, open the conversation and turn them off.';
  return hasAccount ? 'You can turn off unread message emails in Settings.' : undefined;
}

/** Only a link into this app's own booking pages may become a button. */
function findBookingUrl({ settings }: Context, text: string): string | undefined {
  const prefixes = [appLinks.suggested(''), appLinks.provider('')].map((path) =>
    buildAppUrl(settings, path),
  );
  return text
    .match(/https?:\/\/[\w.:/-]*\w/g)
    ?.find((url) => prefixes.some((prefix) => url.startsWith(prefix)));
}

/** A client with no account gets each message by email. Others get one email until they next read. */
export async function emailMessage(
  ctx: Context,
  { messageId }: JobPayloads['emailMessage'],
): Promise<void> {
  const row = await findMessage(ctx, messageId);
  if (!row || row.message.isRead) return;
  const { message, business, client } = row;
  const recipient =
    message.sender === 'pro'
      ? ({
          side: 'client',
          userId: client.userId,
          from: business.name,
          ref: business.slug,
        } as const)
      : ({ side: 'pro', userId: business.ownerId, from: client.name, ref: client.id } as const);

  const account = recipient.userId && (await loadUser(ctx, recipient.userId));
  if (account) {
    const earlier = and(
      eq(messages.clientId, client.id),
      lt(messages.position, message.position),
      isUnreadBy(recipient.side),
    );
    if (!account.messageEmails || (await ctx.db.$count(messages, earlier)) > 0) return;
  }
  const to = account ? account.email : client.email;
  if (!to) return;
  const reply = {
    label: 'Reply',
    url: account
      ? buildAppUrl(ctx.settings, appLinks.thread(recipient.side, recipient.ref))
      : buildReplyLink(ctx, messageId),
  };
  const bookingUrl = message.aiDrafted && findBookingUrl(ctx, message.text);
  const content: EmailContent = {
    heading: `${recipient.from} sent you a message`,
    paragraphs: [message.text],
    ...(bookingUrl
      ? { action: { label: 'Book now', url: bookingUrl }, secondaryAction: reply }
      : { action: reply }),
    reason: `${recipient.from} messaged you through Fullchair`,
    footerNote: describeOptOut(message, Boolean(account)),
  };
  await sendEmail(ctx, { key: messageId, to }, content);
}
