import { needsPaperwork } from '@fullchair/domain';
import type { BookingFile } from '@fullchair/domain';
import { and, eq, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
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
import { responsesOf } from '../forms/responses';
import { postedFor } from '../ledger/entries';

export interface StoredFile extends BookingFile {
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

export function paperworkOf(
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
): Pick<StoredFile, 'forms' | 'paperwork'> {
  const consent = forms.find(({ kind }) => kind === 'consent');
  return { forms, paperwork: needsPaperwork(trade) ? paperworkOf(consent) : null };
}

export async function loadFile(ctx: Context, id: string, scope?: SQL): Promise<StoredFile> {
  const head = await ctx.db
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
    .where(and(eq(bookings.id, id), scope))
    .then(only);
  return {
    ...head,
    ...withForms(head.business, await responsesOf(ctx, id)),
    payments: await ctx.db
      .select()
      .from(payments)
      .where(eq(payments.bookingId, id))
      .orderBy(payments.position),
    posted: await postedFor(ctx, id),
  };
}

export function ownFile(ctx: ProContext, id: string): Promise<StoredFile> {
  return loadFile(ctx, id, eq(bookings.businessId, ctx.business.id));
}

export function withPayments(file: StoredFile, written: readonly PaymentRow[]): StoredFile {
  const byId = new Map([...file.payments, ...written].map((payment) => [payment.id, payment]));
  return { ...file, payments: [...byId.values()] };
}

export function clientNameOf({ booking, client }: Pick<StoredFile, 'booking' | 'client'>): string {
  return client?.name ?? booking.guestName;
}

export function clientEmailOf({
  account,
  client,
}: Pick<StoredFile, 'account' | 'client'>): string | null {
  return account?.email ?? client?.email ?? null;
}
