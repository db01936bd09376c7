import { appLinks, DAY, fields, found, Refusal } from '@fullchair/domain';
import type { Channel, Role, ThreadAddress } from '@fullchair/domain';
import { eq } from 'drizzle-orm';
import { first, only } from '../../db/rows';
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
import { loadUser } from '../accounts/profile';
import { matchSlug } from '../businesses/business';
import { findRecordOfAccount } from '../clients/linking';
import { loadOwnClient } from '../clients/records';

const REPLY_LINK_TTL_MS = 30 * DAY;

/** One pro and one client, from one side. A new client has no record until their first message. */
export interface Conversation {
  side: Role;
  business: BusinessRow;
  client: ClientRow | undefined;
  /** Set from when the client deletes their account until it is erased. */
  isClientDeleted?: boolean;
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
    const client = await loadOwnClient(ctx as ProContext, found(fields.id.safeParse(ref).data));
    const account = client.userId ? await loadUser(ctx, client.userId) : null;
    return { side: as, business, client, isClientDeleted: Boolean(account?.deletedAt) };
  }
  // A closed business's thread stays readable until it is erased.
  const business = await ctx.db.select().from(businesses).where(matchSlug(ref)).then(only);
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
export function getClosedReason({
  side,
  business,
  client,
  isClientDeleted,
}: Conversation): string | null {
  if (business.closedAt !== null) return 'This business has closed.';
  if (isClientDeleted) return 'This client has deleted their account.';
  if (side === 'client')
    return client?.isBlocked ? `${business.name} isn't taking messages.` : null;
  return {
    app: null,
    email: null,
    sms: 'This client has only a phone number.',
    none: 'Add an email or phone number to message this client.',
  }[getChannel(client)];
}
