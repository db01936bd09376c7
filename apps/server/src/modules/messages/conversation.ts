import { appLinks, DAY, fields, found, Refusal } from '@fullchair/domain';
import type { Channel, Role, ThreadAddress } from '@fullchair/domain';
import { eq } from 'drizzle-orm';
import { first } from '../../db/rows';
import { businesses } from '../../db/tables/businesses';
import type { BusinessRow } from '../../db/tables/businesses';
import { clients } from '../../db/tables/clients';
import type { ClientRow } from '../../db/tables/clients';
import { messages } from '../../db/tables/messages';
import type { MessageRow } from '../../db/tables/messages';
import type { Context } from '../../platform/context';
import type { ProContext, PublicContext } from '../../platform/handlers';
import { buildAppUrl } from '../../platform/settings';
import { sign, unsign } from '../../platform/signing';
import { loadBusinessBySlug } from '../businesses/business';
import { findRecordOfAccount } from '../clients/linking';
import { loadOwnClient } from '../clients/records';

const REPLY_LINK_TTL_MS = 30 * DAY;

/** One pro and one client, from one side. A new client has no record until their first message. */
export interface Conversation {
  side: Role;
  business: BusinessRow;
  client: ClientRow | undefined;
}

/** It names a message, not the client, so that it still works after a merge. */
export function buildReplyLink({ settings }: Context, messageId: string): string {
  return buildAppUrl(settings, appLinks.thread('link', sign(settings, 'reply', messageId)));
}

export function findMessage(
  ctx: Context,
  id: string,
): Promise<{ message: MessageRow; business: BusinessRow; client: ClientRow } | undefined> {
  return ctx.db
    .select({ message: messages, business: businesses, client: clients })
    .from(messages)
    .innerJoin(businesses, eq(businesses.id, messages.businessId))
    .innerJoin(clients, eq(clients.id, messages.clientId))
    .where(eq(messages.id, id))
    .then(first);
}

async function loadConversationByReplyLink(ctx: Context, token: string): Promise<Conversation> {
  const messageId = found(unsign(ctx.settings, 'reply', token));
  const { message, ...parties } = found(await findMessage(ctx, messageId));
  if (ctx.now() > message.sentAt + REPLY_LINK_TTL_MS) throw new Refusal('link_expired');
  return { side: 'client', ...parties };
}

export async function loadConversation(
  ctx: PublicContext,
  { as, ref }: ThreadAddress,
): Promise<Conversation> {
  if (as === 'link') return loadConversationByReplyLink(ctx, ref);
  if (!ctx.user) throw new Refusal('signed_out');
  if (as === 'pro') {
    const business = found(ctx.business);
    return {
      side: as,
      business,
      client: await loadOwnClient(ctx as ProContext, found(fields.id.safeParse(ref).data)),
    };
  }
  const business = await loadBusinessBySlug(ctx, ref);
  return { side: as, business, client: await findRecordOfAccount(ctx, business.id, ctx.user.id) };
}

export function getChannel(
  client: Pick<ClientRow, 'userId' | 'email' | 'phone'> | null | undefined,
): Channel {
  if (client?.userId) return 'app';
  if (client?.email) return 'email';
  return client?.phone ? 'sms' : 'none';
}

/** Why this side can't send through Fullchair. */
export function getClosedReason({ side, business, client }: Conversation): string | null {
  if (side === 'client')
    return client?.isBlocked ? `${business.name} isn't taking messages.` : null;
  return {
    app: null,
    email: null,
    sms: 'This client has only a phone number.',
    none: 'Add an email or phone number to message this client.',
  }[getChannel(client)];
}
