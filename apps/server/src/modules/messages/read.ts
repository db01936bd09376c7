import { localDate, toPage, zonedTime, zoneName } from '@fullchair/domain';
import type { Message, Output, Request, Role, Thread } from '@fullchair/domain';
import { and, desc, eq, isNotNull, lt, ne, not, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { isUpcomingBooking } from '../../db/booking-conditions';
import { first } from '../../db/rows';
import { bookings } from '../../db/tables/bookings';
import type { BookingRow } from '../../db/tables/bookings';
import { businesses } from '../../db/tables/businesses';
import { clients } from '../../db/tables/clients';
import { messages } from '../../db/tables/messages';
import type { MessageRow } from '../../db/tables/messages';
import type { Context } from '../../platform/context';
import type { PublicContext, UserContext } from '../../platform/handlers';
import { toBookingSummary } from '../bookings/views';
import { toProvider } from '../businesses/business';
import { isLinkedToAccount } from '../clients/linking';
import { getChannel, getClosedReason, loadConversation } from './conversation';
import type { Conversation } from './conversation';

const PAGE_SIZE = 30;

export function isUnreadBy(side: Role): SQL | undefined {
  return and(not(messages.isRead), ne(messages.sender, side));
}

function toMessage(message: MessageRow, { side, business }: Conversation): Message {
  return {
    ...message,
    isMine: message.sender === side,
    sentAt: zonedTime(message.sentAt, business.timezone),
    aiDrafted: side === 'pro' && message.aiDrafted,
  };
}

function describeCounterpart(
  ctx: Context,
  { side, business, client }: Conversation,
): Pick<Thread, 'name' | 'photo' | 'today' | 'zoneName'> {
  const { name, photo } =
    side === 'pro' ? { name: client?.name ?? '', photo: null } : toProvider(ctx, business);
  return {
    name,
    photo,
    today: localDate(ctx.now(), business.timezone),
    zoneName: zoneName(business.timezone),
  };
}

/** The booking that the thread was opened from, or else the next one. */
export async function findPinnedBooking(
  ctx: Context,
  { client }: Conversation,
  bookingId?: string,
): Promise<BookingRow | undefined> {
  if (!client) return undefined;
  const which = bookingId ? eq(bookings.id, bookingId) : isUpcomingBooking(ctx.now());
  return ctx.db
    .select()
    .from(bookings)
    .where(and(eq(bookings.clientId, client.id), isNotNull(bookings.confirmedAt), which))
    .orderBy(bookings.start)
    .limit(1)
    .then(first);
}

export async function getThread(
  ctx: PublicContext,
  { bookingId, ...address }: Request<'getThread'>,
): Promise<Thread> {
  const conversation = await loadConversation(ctx, address);
  const { side, business, client } = conversation;
  const pinned = await findPinnedBooking(ctx, conversation, bookingId);
  return {
    ...describeCounterpart(ctx, conversation),
    channel: side === 'pro' ? getChannel(client) : 'app',
    phone: side === 'pro' ? (client?.phone ?? null) : null,
    closedBecause: getClosedReason(conversation),
    pinned: pinned ? toBookingSummary(pinned, business.timezone, ctx.now()) : null,
    nudges: client?.nudges ?? true,
  };
}

export async function listMessages(
  ctx: PublicContext,
  { before, ...address }: Request<'listMessages'>,
): Promise<Output<'listMessages'>> {
  const conversation = await loadConversation(ctx, address);
  if (!conversation.client) return { messages: [], nextBefore: null };
  const rows = await ctx.db
    .select()
    .from(messages)
    .where(
      and(
        eq(messages.clientId, conversation.client.id),
        before === undefined ? undefined : lt(messages.position, before),
      ),
    )
    .orderBy(desc(messages.position))
    .limit(PAGE_SIZE + 1);
  return {
    messages: rows.slice(0, PAGE_SIZE).map((row) => toMessage(row, conversation)),
    nextBefore: rows.length > PAGE_SIZE ? (rows[PAGE_SIZE - 1]?.position ?? null) : null,
  };
}

export async function listThreads(
  ctx: UserContext,
  { as: side, offset }: Request<'listThreads'>,
): Promise<Output<'listThreads'>> {
  const isInOwnThread =
    side === 'pro'
      ? sql`business_id = ${ctx.business?.id ?? null}`
      : isLinkedToAccount(messages.clientId, ctx.user.id);
  const isLatestInThread = sql`(messages.client_id, messages.position) in (
    select client_id, max(position) from messages where ${isInOwnThread}
    group by client_id order by 2 desc offset ${offset} limit ${PAGE_SIZE + 1})`;
  const rows = await ctx.db
    .select({
      last: messages,
      business: businesses,
      client: clients,
      unreadCount: sql<number>`(select count(*)::int from messages where client_id = clients.id and ${isUnreadBy(side)})`,
    })
    .from(messages)
    .innerJoin(clients, eq(clients.id, messages.clientId))
    .innerJoin(businesses, eq(businesses.id, messages.businessId))
    .where(isLatestInThread)
    .orderBy(desc(messages.position));
  const threads = rows.map(({ last, unreadCount, ...parties }) => ({
    ...describeCounterpart(ctx, { side, ...parties }),
    ref: side === 'pro' ? parties.client.id : parties.business.slug,
    last: toMessage(last, { side, ...parties }),
    unreadCount,
  }));
  return toPage(threads, offset, PAGE_SIZE);
}

export async function countUnread({
  db,
  user,
  business,
}: UserContext): Promise<Output<'countUnread'>> {
  return {
    pro: business
      ? await db.$count(messages, and(eq(messages.businessId, business.id), isUnreadBy('pro')))
      : 0,
    client: await db.$count(
      messages,
      and(isLinkedToAccount(messages.clientId, user.id), isUnreadBy('client')),
    ),
  };
}
