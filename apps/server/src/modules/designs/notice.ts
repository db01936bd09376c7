import { appLinks, formatDuration, formatMoney } from '@fullchair/domain';
import { eq } from 'drizzle-orm';
import { designRequests } from '../../db/tables/trades';
import type { Context } from '../../platform/context';
import type { JobPayloads } from '../../platform/jobs';
import { renderLetter } from '../../platform/letter';
import type { Letter } from '../../platform/letter';
import { appUrl } from '../../platform/settings';
import { emailOf } from '../accounts/profile';
import { findDesigns } from './read';
import type { Design } from './read';

function letterAbout(
  { settings }: Context,
  { design, business, client, quote }: Design,
): Omit<Letter, 'subject'> {
  if (design.status === 'new') {
    return {
      heading: `${client.name} sent a design request`,
      paragraphs: [design.description],
      action: {
        label: 'Quote or decline',
        url: appUrl(settings, appLinks.designRequest(design.id)),
      },
    };
  }
  const url = appUrl(settings, appLinks.sentDesign(design.id));
  if (!quote)
    return {
      heading: `${business.name} can't take on your design`,
      paragraphs: [design.reply],
      action: { label: 'Open your request', url },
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
  };
}

/** Tells whichever side has the next move. */
export async function sendDesignNotice(
  ctx: Context,
  { designId }: JobPayloads['sendDesignNotice'],
): Promise<void> {
  const [found] = await findDesigns(ctx, eq(designRequests.id, designId));
  if (!found) return;
  const { design, business, client } = found;
  const userId = design.status === 'new' ? business.ownerId : client.userId;
  const to = userId && (await emailOf(ctx, userId));
  const letter = letterAbout(ctx, found);
  if (to)
    await ctx.mail.send({
      key: `${designId}.${design.quoteId ?? design.status}`,
      to,
      ...renderLetter({ ...letter, subject: letter.heading }),
    });
}
