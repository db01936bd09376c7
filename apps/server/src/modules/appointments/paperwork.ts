import { found, Refusal } from '@fullchair/domain';
import type { FormResponse, Output, Request } from '@fullchair/domain';
import { and, desc, eq, gt, isNotNull, isNull, or } from 'drizzle-orm';
import { bookings } from '../../db/tables/bookings';
import { clients } from '../../db/tables/clients';
import { formResponses } from '../../db/tables/forms';
import type { ProContext } from '../../platform/handlers';
import { answerForm } from '../bookings/answer-form';
import { loadOwnBookingFile, toPaperwork } from '../bookings/booking-file';
import { withBusinessLock } from '../businesses/lock';
import { loadOwnClient } from '../clients/records';
import { toFormResponse } from '../forms/responses';
import { toAppointmentSummary } from './read';

const LIST_LIMIT = 50;

export function answerAppointmentForm(
  ctx: ProContext,
  { id, ...filled }: Request<'answerAppointmentForm'>,
): Promise<void> {
  return withBusinessLock(ctx, ctx.business.id, async (tx) =>
    answerForm(tx, await loadOwnBookingFile(tx, id), filled),
  );
}

export function setIdChecked(
  ctx: ProContext,
  { id, idChecked }: Request<'setIdChecked'>,
): Promise<void> {
  return withBusinessLock(ctx, ctx.business.id, async (tx) => {
    const { booking, forms } = await loadOwnBookingFile(tx, id);
    const consent = found(forms.find(({ kind }) => kind === 'consent'));
    if (booking.status !== 'booked') throw new Refusal('action_closed');
    await tx.db
      .update(formResponses)
      .set({ idCheckedAt: idChecked ? tx.now() : null })
      .where(eq(formResponses.id, consent.id));
    tx.live.publish([tx.user.id], 'bookings');
  });
}

export async function listPaperwork(ctx: ProContext): Promise<Output<'listPaperwork'>> {
  const rows = await ctx.db
    .select({
      booking: bookings,
      client: clients,
      consent: { signedAt: formResponses.signedAt, idCheckedAt: formResponses.idCheckedAt },
    })
    .from(bookings)
    .innerJoin(
      formResponses,
      and(eq(formResponses.bookingId, bookings.id), eq(formResponses.kind, 'consent')),
    )
    .leftJoin(clients, eq(clients.id, bookings.clientId))
    .where(
      and(
        eq(bookings.businessId, ctx.business.id),
        eq(bookings.status, 'booked'),
        gt(bookings.end, ctx.now()),
        isNotNull(bookings.confirmedAt),
        or(isNull(formResponses.signedAt), isNull(formResponses.idCheckedAt)),
      ),
    )
    .orderBy(bookings.start)
    .limit(LIST_LIMIT);
  return rows.map((row) => ({ ...toAppointmentSummary(ctx, row), ...toPaperwork(row.consent) }));
}

export async function listClientForms(
  ctx: ProContext,
  { id }: Request<'listClientForms'>,
): Promise<FormResponse[]> {
  await loadOwnClient(ctx, id);
  const rows = await ctx.db
    .select({ response: formResponses })
    .from(bookings)
    .innerJoin(formResponses, eq(formResponses.bookingId, bookings.id))
    .where(
      and(
        eq(bookings.clientId, id),
        isNotNull(bookings.confirmedAt),
        isNotNull(formResponses.signedAt),
      ),
    )
    .orderBy(desc(formResponses.signedAt))
    .limit(LIST_LIMIT);
  return rows.map(({ response }) => toFormResponse(response, ctx.business.timezone));
}
