import {
  breakdownOf,
  canCompleteOnCard,
  formatInZone,
  formatMoney,
  proActions,
  zonedTime,
  zoneName,
} from '@fullchair/domain';
import type {
  Acceptance,
  Appointment,
  AppointmentSummary,
  HistoryLine,
  Request,
} from '@fullchair/domain';
import { and, eq, gt, isNotNull, or } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { bookings } from '../../db/tables/bookings';
import type { EventRow } from '../../db/tables/bookings';
import { clients } from '../../db/tables/clients';
import type { ProContext } from '../../platform/handlers';
import { getClientEmail, getClientName, loadOwnBookingFile } from '../bookings/booking-file';
import type { StoredBookingFile } from '../bookings/booking-file';
import { listEvents } from '../bookings/history';
import { buildBookingLink } from '../bookings/links';
import { toBookingDetail, toBookingSummary } from '../bookings/views';
import { getToday } from '../businesses/today';
import { toClientSummary } from '../clients/summary';

export type AppointmentRow = Pick<StoredBookingFile, 'booking' | 'client'>;

export function toAppointmentSummary(ctx: ProContext, row: AppointmentRow): AppointmentSummary {
  const { timezone } = ctx.business;
  return {
    ...toBookingSummary(row.booking, timezone, ctx.now()),
    source: row.booking.source,
    clientName: getClientName(row),
    client: row.client && toClientSummary(row.client, getToday(ctx)),
  };
}

/** The business's bookings and live holds that match, earliest first. Released holds never show. */
export function findAppointments(
  ctx: ProContext,
  matching: SQL | undefined,
  limit = 5000,
): Promise<AppointmentRow[]> {
  const isShown = or(isNotNull(bookings.confirmedAt), gt(bookings.heldUntil, ctx.now()));
  return ctx.db
    .select({ booking: bookings, client: clients })
    .from(bookings)
    .leftJoin(clients, eq(clients.id, bookings.clientId))
    .where(and(eq(bookings.businessId, ctx.business.id), isShown, matching))
    .orderBy(bookings.start)
    .limit(limit);
}

function formatAcceptanceRecord(file: StoredBookingFile, acceptance: Acceptance): string {
  const { booking, business } = file;
  const how =
    acceptance.via === 'account'
      ? 'signed in to their account'
      : "through the booking's private link";
  return [
    `Record of policy acceptance for ${business.name}`,
    `Booking: ${booking.id}`,
    `Client: ${[getClientName(file), getClientEmail(file)].filter(Boolean).join(', ')}`,
    `Service: ${booking.serviceName}, ${formatMoney(booking.servicePriceCents)}`,
    `For: ${formatInZone(acceptance.start, business.timezone)} (${zonedTime(acceptance.start, business.timezone)})`,
    `Accepted: ${zonedTime(acceptance.at, business.timezone)}, ${how}`,
    '',
    ...acceptance.terms.map(({ title, detail }) => `${title}. ${detail}`),
    ...(acceptance.cardTerms ? ['', acceptance.cardTerms] : []),
  ].join('\n');
}

function toHistoryLine({ id, at, actor, type, detail }: EventRow, timezone: string): HistoryLine {
  return {
    id,
    actor,
    type,
    at: zonedTime(at, timezone),
    amountCents: type === 'refunded' ? detail.amounts?.refundCents : detail.amountCents,
    method: detail.method,
    reason: detail.reason,
    movedFrom: detail.movedFrom === undefined ? undefined : zonedTime(detail.movedFrom, timezone),
  };
}

export async function getAppointment(
  ctx: ProContext,
  { id }: Request<'getAppointment'>,
): Promise<Appointment> {
  const file = await loadOwnBookingFile(ctx, id);
  const { acceptance, plan } = file.booking;
  const { timezone } = file.business;
  const idCheckedAt = file.forms.find(({ kind }) => kind === 'consent')?.idCheckedAt;
  const history = await listEvents(ctx, id);
  return {
    ...(await toBookingDetail(ctx, file)),
    ...toAppointmentSummary(ctx, file),
    zoneName: zoneName(timezone),
    payLink: buildBookingLink(ctx, file.booking.id),
    canCompleteOnCard: canCompleteOnCard(file, ctx.now()),
    breakdown: breakdownOf(plan, file.posted),
    acceptance: acceptance && {
      at: zonedTime(acceptance.at, timezone),
      record: formatAcceptanceRecord(file, acceptance),
    },
    // A try at collecting is told by the payment or failure that follows it.
    history: history
      .filter(({ type }) => type !== 'collecting')
      .map((event) => toHistoryLine(event, timezone)),
    idCheck: file.paperwork && { at: idCheckedAt ? zonedTime(idCheckedAt, timezone) : null },
    actions: proActions(file, ctx.now()),
  };
}
