import type { Output } from '@fullchair/domain';
import { and, isNotNull } from 'drizzle-orm';
import { isUpcomingBooking } from '../../db/booking-conditions';
import { bookings } from '../../db/tables/bookings';
import type { ProContext } from '../../platform/handlers';
import { listClientForms } from '../appointments/paperwork';
import { findAppointments, toAppointmentSummary } from '../appointments/read';
import { listNotes } from '../clients/notes';

const NOTES_SHOWN = 2;

export async function getPrep(ctx: ProContext): Promise<Output<'getPrep'>> {
  const isComing = and(
    isUpcomingBooking(ctx.now()),
    isNotNull(bookings.confirmedAt),
    isNotNull(bookings.clientId),
  );
  const [next] = await findAppointments(ctx, isComing, 1);
  if (!next?.client) return { next: null, notes: [], formula: null, intake: null };

  const [notes, forms] = await Promise.all([
    listNotes(ctx, [next.client.id]),
    listClientForms(ctx, next.client),
  ]);
  const [formula = null] = notes
    .filter(({ isFormula }) => isFormula)
    .sort((a, b) => Date.parse(b.at) - Date.parse(a.at));
  return {
    next: toAppointmentSummary(ctx, next),
    notes: notes.filter(({ isFormula }) => !isFormula).slice(0, NOTES_SHOWN),
    formula,
    intake: forms.find(({ kind }) => kind === 'intake') ?? null,
  };
}
