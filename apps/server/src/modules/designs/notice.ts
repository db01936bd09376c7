import { appLinks, formatDuration, formatMoney } from '@fullchair/domain';
import { eq } from 'drizzle-orm';
import { designRequests } from '../../db/tables/trades';
import type { Context } from '../../platform/context';
import { sendEmail } from '../../platform/email';
import type { EmailContent } from '../../platform/email';
import type { JobPayloads } from '../../platform/jobs';
import { buildAppUrl } from '../../platform/settings';
import { loadUser } from '../accounts/profile';
import { findDesigns } from './read';
import type { Design } from './read';

function buildDesignEmail(
  { settings }: Context,
  { design, business, client, quote }: Design,
): EmailContent {
  if (design.status === 'new') {
    return {
      heading: `${client.name} sent a design request`,
      paragraphs: [design.description],
      reason: `${business.name} takes design requests through Fullchair`,
      action: {
        label: 'Quote or decline',
        url: buildAppUrl(settings, appLinks.designRequest(design.id)),
      },
    };
  }
  const url = buildAppUrl(settings, appLinks.sentDesign(design.id));
  const reason = `you sent ${business.name} a design request through Fullchair`;
  if (!quote)
    return {
      heading: `${business.name} can't take on your design`,
      paragraphs: [
        design.reply || "They didn't leave a note. You're welcome to send another idea.",
      ],
      action: { label: 'Open your request', url },
      reason,
    };
  return {
    heading: `${business.name} quoted your design`,
    paragraphs: [design.reply],
    facts: [
      ['Price', formatMoney(quote.priceCents)],
      ['Deposit', formatMoney(quote.depositValue)],
      ['Length', formatDuration(quote.durationMin)],
    ],
    action: { label: 'Pick a time', url },
    reason,
  };
}

/** Emails the pro about a new request, or the client about its answer. */
export async function sendDesignNotice(
  ctx: Context,
  { designId }: JobPayloads['sendDesignNotice'],
): Promise<void> {
  const [found] = await findDesigns(ctx, eq(designRequests.id, designId));
  if (!found) return;
  const { design, business, client } = found;
  const userId = design.status === 'new' ? business.ownerId : client.userId;
  const to = userId && (await loadUser(ctx, userId)).email;
  const key = `${designId}.${design.quoteId ?? design.status}`;
  if (to) await sendEmail(ctx, { key, to }, buildDesignEmail(ctx, found));
}
