import { found, HOUR, MINUTE, Refusal } from '@fullchair/domain';
import type { Request } from '@fullchair/domain';
import { and, eq } from 'drizzle-orm';
import { clients } from '../../db/tables/clients';
import { messages } from '../../db/tables/messages';
import type { Context } from '../../platform/context';
import type { PublicContext } from '../../platform/handlers';
import { enqueueJob } from '../../platform/jobs';
import { consumeRateLimit } from '../../platform/rate-limit';
import type { RateLimit } from '../../platform/rate-limit';
import { requireName } from '../accounts/profile';
import { withBusinessLock } from '../businesses/lock';
import { ensureRecordOfAccount } from '../clients/linking';
import { notifyClientsChanged } from '../clients/records';
import { getClosedReason, loadConversation } from './conversation';
import type { Conversation } from './conversation';
import { findPinnedBooking, isUnreadBy } from './read';

const UNREAD_EMAIL_AFTER = 10 * MINUTE;
const MESSAGES_PER_SENDER: RateLimit = { name: 'messages', max: 200, windowMs: HOUR };

type Draft = Pick<typeof messages.$inferInsert, 'id' | 'text' | 'bookingId' | 'aiDrafted'>;

export async function postMessage(
  tx: Context,
  conversation: Conversation,
  draft: Draft,
): Promise<void> {
  const { side, business } = conversation;
  const client = found(conversation.client);
  const closed = getClosedReason(conversation);
  if (closed) throw new Refusal('conflict', closed);

  const posted = await tx.db
    .insert(messages)
    .values({
      ...draft,
      businessId: business.id,
      clientId: client.id,
      sender: side,
      sentAt: tx.now(),
    })
    .onConflictDoNothing()
    .returning({ id: messages.id });
  if (posted.length === 0) return;
  const hasNoApp = side === 'pro' && !client.userId;
  await enqueueJob(
    tx,
    'emailMessage',
    { messageId: draft.id },
    tx.now() + (hasNoApp ? 0 : UNREAD_EMAIL_AFTER),
  );
  tx.live.publish([business.ownerId, client.userId], 'messages');
}

export async function sendMessage(
  ctx: PublicContext,
  { id, text, bookingId, ...address }: Request<'sendMessage'>,
): Promise<void> {
  const { business, client: known } = await loadConversation(ctx, address);
  await consumeRateLimit(ctx, MESSAGES_PER_SENDER, found(ctx.user ?? known).id);
  await withBusinessLock(ctx, business.id, async (tx) => {
    if (!known) {
      requireName(found(tx.user));
      await ensureRecordOfAccount(tx, business.id, found(tx.user));
      await notifyClientsChanged(tx, business);
    }
    const conversation = await loadConversation(tx, address);
    const about = bookingId ? await findPinnedBooking(tx, conversation, bookingId) : undefined;
    await postMessage(tx, conversation, { id, text, bookingId: about?.id });
  });
}

export async function markRead(ctx: PublicContext, address: Request<'markRead'>): Promise<void> {
  const { side, client } = await loadConversation(ctx, address);
  if (!client) return;
  await ctx.db
    .update(messages)
    .set({ isRead: true })
    .where(and(eq(messages.clientId, client.id), isUnreadBy(side)));
  ctx.live.publish([ctx.user?.id], 'messages');
}

export async function setNudges(
  ctx: PublicContext,
  { nudges, ...address }: Request<'setNudges'>,
): Promise<void> {
  const { side, business, client } = await loadConversation(ctx, address);
  await ctx.db
    .update(clients)
    .set({ nudges })
    .where(eq(clients.id, found(side === 'client' ? client : null).id));
  await notifyClientsChanged(ctx, business);
}
