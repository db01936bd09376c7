import type { LedgerKind, Plan } from '@fullchair/domain';
import { sql } from 'drizzle-orm';
import { bigint, date, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { bookings } from './bookings';
import { businesses } from './businesses';

/** Append-only: a trigger in the migrations refuses updates and deletes. */
export const ledgerEntries = pgTable(
  'ledger_entries',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    bookingId: uuid().references(() => bookings.id),
    kind: text().$type<LedgerKind>().notNull(),
    at: instant().notNull(),
    /** In the business's zone. */
    date: date().notNull(),
    /** The plan whose rates applied. */
    plan: text().$type<Plan>(),
    serviceCents: integer().notNull(),
    tipCents: integer().notNull(),
    taxCents: integer().notNull(),
    cashCents: integer().notNull(),
    disputedCents: integer().notNull(),
    processingFeeCents: integer().notNull(),
    platformFeeCents: integer().notNull(),
    commissionCents: integer().notNull(),
    subscriptionCents: integer().notNull().default(0),
    takingsCents: integer().notNull(),
    payableCents: integer().notNull(),
  },
  (table) => [
    // Covers every column that reports sum, so they are index-only scans.
    index('ledger_entries_report').on(
      table.businessId,
      table.date,
      table.id,
      table.kind,
      table.plan,
      table.serviceCents,
      table.tipCents,
      table.taxCents,
      table.cashCents,
      table.disputedCents,
      table.processingFeeCents,
      table.platformFeeCents,
      table.commissionCents,
      table.subscriptionCents,
      table.takingsCents,
      table.payableCents,
    ),
    index().on(table.bookingId),
  ],
);

export const transfers = pgTable(
  'transfers',
  {
    id: uuid().primaryKey().defaultRandom(),
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    entryId: bigint({ mode: 'number' })
      .notNull()
      .references(() => ledgerEntries.id),
    amountCents: integer().notNull(),
    /** Null until the provider has sent it. */
    providerRef: text(),
    attempt: integer().notNull().default(0),
    refusedBecause: text(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.businessId, table.entryId),
    index('transfers_unsent')
      .on(table.businessId)
      .where(sql`provider_ref is null`),
  ],
);

export type TransferRow = typeof transfers.$inferSelect;
