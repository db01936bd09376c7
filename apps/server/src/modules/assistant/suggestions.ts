import {
  ASSISTANT_AFTER_BOOKINGS,
  dateOf,
  found,
  Refusal,
  SUGGESTION_TYPES,
  zonedTime,
} from '@fullchair/domain';
import type { Output, Request, ZonedTime } from '@fullchair/domain';
import { and, eq, ne } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { first, only } from '../../db/rows';
import { clients } from '../../db/tables/clients';
import type { ClientRow } from '../../db/tables/clients';
import { suggestions } from '../../db/tables/suggestions';
import type { SuggestionRow } from '../../db/tables/suggestions';
import type { ProContext, PublicContext } from '../../platform/handlers';
import { getAvailability } from '../bookings/offer';
import { loadBusiness } from '../businesses/business';
import { withBusinessLock } from '../businesses/lock';
import { scheduleReview } from '../businesses/schedule-review';
import { getToday } from '../businesses/today';
import { getChannel } from '../messages/conversation';
import { postMessage } from '../messages/send';
import { findNudges } from './nudges';
import { loadReview, reviewBusiness, withReviewLock } from './review';

function findSuggestions(
  ctx: ProContext,
  matching: SQL,
): Promise<{ suggestion: SuggestionRow; client: ClientRow | null }[]> {
  return ctx.db
    .select({ suggestion: suggestions, client: clients })
    .from(suggestions)
    .leftJoin(clients, eq(clients.id, suggestions.clientId))
    .where(and(eq(suggestions.businessId, ctx.business.id), matching))
    .orderBy(suggestions.slotStart, suggestions.title);
}

export async function getAssistant(ctx: ProContext): Promise<Output<'getAssistant'>> {
  const { id: businessId, completedBookingCount: completedCount } = ctx.business;
  if (completedCount < ASSISTANT_AFTER_BOOKINGS)
    return { completedCount, isActive: false, suggestions: [] };

  const isNew = eq(suggestions.status, 'new');
  // Drafts say "tomorrow", so yesterday's must never show while the daily review is still to come.
  const isCurrent = and(
    eq(suggestions.businessId, businessId),
    isNew,
    eq(suggestions.reviewedOn, getToday(ctx)),
  );
  if ((await ctx.db.$count(suggestions, isCurrent)) === 0)
    await reviewBusiness(ctx, { businessId });

  const all = (await findSuggestions(ctx, isNew)).map(({ suggestion, client }) => ({
    ...suggestion,
    channel: getChannel(client),
    phone: client?.phone ?? null,
  }));
  return {
    completedCount,
    isActive: true,
    suggestions: SUGGESTION_TYPES.flatMap((type) =>
      all.filter((suggestion) => suggestion.type === type),
    ),
  };
}

async function isStartAvailable(
  ctx: PublicContext,
  serviceId: string,
  start: ZonedTime,
): Promise<boolean> {
  const { days } = await getAvailability(ctx, { serviceId, from: dateOf(start), days: 1 });
  return days.some(({ starts }) => starts.includes(start));
}

/** Checks that the draft's cause still holds for its client, and that the time it names is free. */
async function isDraftCurrent(tx: ProContext, draft: SuggestionRow): Promise<boolean> {
  const findings = await findNudges(await loadReview(tx, tx.business), found(draft.clientId));
  if (!findings.some(({ type, cause }) => type === draft.type && cause === draft.cause))
    return false;
  if (draft.slotStart === null) return true;
  if (!findings.some(({ serviceId }) => serviceId === draft.serviceId)) return false;
  return isStartAvailable(
    tx,
    found(draft.serviceId),
    zonedTime(draft.slotStart, tx.business.timezone),
  );
}

/** Returns whether the suggestion has been sent. A stale one is withdrawn instead. */
async function sendIfCurrent(
  tx: ProContext,
  { id, text }: Request<'sendSuggestion'>,
): Promise<boolean> {
  const { business } = tx;
  const { suggestion, client } = first(await findSuggestions(tx, eq(suggestions.id, id))) ?? {};
  if (!suggestion || !client || suggestion.status !== 'new') return suggestion?.status === 'sent';
  if (!(await isDraftCurrent(tx, suggestion))) {
    await reviewBusiness(tx, { businessId: business.id });
    return false;
  }

  await tx.db
    .update(suggestions)
    .set({ status: 'sent', draftText: text })
    .where(eq(suggestions.id, id));
  if (getChannel(client) !== 'sms')
    await postMessage(tx, { side: 'pro', business, client }, { id, text, aiDrafted: true });
  await scheduleReview(tx, business);
  return true;
}

export async function sendSuggestion(
  ctx: ProContext,
  request: Request<'sendSuggestion'>,
): Promise<void> {
  const isSent = await withReviewLock(ctx, ctx.business.id, (tx) =>
    withBusinessLock(tx, tx.business.id, (lockedTx) => sendIfCurrent(lockedTx, request)),
  );
  if (!isSent)
    throw new Refusal(
      'not_found',
      'Things have changed since this was drafted, so nothing was sent.',
    );
}

export async function dismissSuggestion(
  ctx: ProContext,
  { id }: Request<'dismissSuggestion'>,
): Promise<void> {
  const canGo = and(
    eq(suggestions.id, id),
    eq(suggestions.businessId, ctx.business.id),
    ne(suggestions.status, 'sent'),
    ne(suggestions.type, 'forecast'),
  );
  await withBusinessLock(ctx, ctx.business.id, (tx) =>
    tx.db.update(suggestions).set({ status: 'dismissed' }).where(canGo).returning().then(only),
  );
}

export async function getSuggestedTime(
  ctx: PublicContext,
  { code }: Request<'getSuggestedTime'>,
): Promise<Output<'getSuggestedTime'>> {
  const suggestion = await ctx.db
    .select()
    .from(suggestions)
    .where(eq(suggestions.linkCode, code))
    .limit(1)
    .then(only);
  const { slug, timezone } = await loadBusiness(ctx, suggestion.businessId);
  const serviceId = found(suggestion.serviceId);
  const start = zonedTime(found(suggestion.slotStart), timezone);
  return { slug, serviceId, start, isAvailable: await isStartAvailable(ctx, serviceId, start) };
}
