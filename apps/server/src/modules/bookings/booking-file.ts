import { needsPaperwork, Refusal } from '@fullchair/domain';
import type { BookingFile } from '@fullchair/domain';
import { eq, sql } from 'drizzle-orm';
import { defineQuery, defineRowWriter } from '../../db/prepared';
import { only } from '../../db/rows';
import { users } from '../../db/tables/accounts';
import type { UserRow } from '../../db/tables/accounts';
import { bookings } from '../../db/tables/bookings';
import type { BookingRow } from '../../db/tables/bookings';
import { businesses } from '../../db/tables/businesses';
import type { BusinessRow } from '../../db/tables/businesses';
import { savedCards } from '../../db/tables/cards';
import type { CardRow } from '../../db/tables/cards';
import { clients } from '../../db/tables/clients';
import type { ClientRow } from '../../db/tables/clients';
import type { ResponseRow } from '../../db/tables/forms';
import { payments } from '../../db/tables/payments';
import type { PaymentRow } from '../../db/tables/payments';
import type { Context } from '../../platform/context';
import type { ProContext } from '../../platform/handlers';
import { listResponses } from '../forms/responses';
import { sumPostedEntries } from '../ledger/entries';

export interface StoredBookingFile extends BookingFile {
  booking: BookingRow;
  business: BusinessRow;
  client: ClientRow | null;
  /** The client's account, if they have one. */
  account: UserRow | null;
  card: CardRow | null;
  /** Oldest first. */
  payments: PaymentRow[];
  forms: ResponseRow[];
}

export function toPaperwork(
  consent?: Pick<ResponseRow, 'signedAt' | 'idCheckedAt'>,
): NonNullable<BookingFile['paperwork']> {
  return {
    isConsentSigned: Boolean(consent?.signedAt),
    isIdChecked: Boolean(consent?.idCheckedAt),
  };
}

export function withForms(
  { trade }: BusinessRow,
  forms: ResponseRow[],
): Pick<StoredBookingFile, 'forms' | 'paperwork'> {
  const consent = forms.find(({ kind }) => kind === 'consent');
  return { forms, paperwork: needsPaperwork(trade) ? toPaperwork(consent) : null };
}

export const bookingWriter = defineRowWriter(bookings);

const selectBooking = defineQuery((db) =>
  db
    .select({
      booking: bookings,
      business: businesses,
      client: clients,
      account: users,
      card: savedCards,
    })
    .from(bookings)
    .innerJoin(businesses, eq(businesses.id, bookings.businessId))
    .leftJoin(clients, eq(clients.id, bookings.clientId))
    .leftJoin(users, eq(users.id, sql`coalesce(${bookings.bookedById}, ${clients.userId})`))
    .leftJoin(savedCards, eq(savedCards.id, bookings.savedCardId))
    .where(eq(bookings.id, sql.placeholder('id'))),
);

const selectPayments = defineQuery((db) =>
  db
    .select()
    .from(payments)
    .where(eq(payments.bookingId, sql.placeholder('id')))
    .orderBy(payments.position),
);

export async function loadBookingFile(ctx: Context, id: string): Promise<StoredBookingFile> {
  const row = await selectBooking(ctx.db).execute({ id }).then(only);
  return {
    ...row,
    ...withForms(row.business, await listResponses(ctx, id)),
    payments: await selectPayments(ctx.db).execute({ id }),
    posted: await sumPostedEntries(ctx, id),
  };
}

/** Throws `not_found` unless the booking belongs to the caller's business. */
export async function loadOwnBookingFile(ctx: ProContext, id: string): Promise<StoredBookingFile> {
  const file = await loadBookingFile(ctx, id);
  if (file.business.id !== ctx.business.id) throw new Refusal('not_found');
  return file;
}

export function withPayments(
  file: StoredBookingFile,
  written: readonly PaymentRow[],
): StoredBookingFile {
  const byId = new Map([...file.payments, ...written].map((payment) => [payment.id, payment]));
  return { ...file, payments: [...byId.values()] };
}

export function getClientName({
  booking,
  client,
}: Pick<StoredBookingFile, 'booking' | 'client'>): string {
  return client?.name ?? booking.guestName;
}

export function getClientEmail({
  account,
  client,
}: Pick<StoredBookingFile, 'account' | 'client'>): string | null {
  return account?.email ?? client?.email ?? null;
}

export function isCancelled({ status }: BookingRow): boolean {
  return status === 'cancelled' || status === 'late_cancelled';
}
