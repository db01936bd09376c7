import type { INVOICE_STATUSES, Plan } from '@fullchair/domain';
import { date, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { businesses } from './businesses';
import { savedCards } from './cards';

/** A business has one from its first choice of plan. The plan in force is on the business itself. */
export const subscriptions = pgTable(
  'subscriptions',
  {
    businessId: uuid()
      .primaryKey()
      .references(() => businesses.id),
    nextPlan: text().$type<Plan>().notNull(),
    renewsOn: date().notNull(),
    cardId: uuid().references(() => savedCards.id, { onDelete: 'set null' }),
  },
  (table) => [index().on(table.cardId)],
);

export const invoices = pgTable(
  'invoices',
  {
    id: uuid().primaryKey().defaultRandom(),
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    plan: text().$type<Plan>().notNull(),
    amountCents: integer().notNull(),
    periodStart: date().notNull(),
    periodEnd: date().notNull(),
    status: text().$type<(typeof INVOICE_STATUSES)[number]>().notNull().default('open'),
    failures: integer().notNull().default(0),
    nextTryAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [uniqueIndex().on(table.businessId, table.periodStart)],
);

export type SubscriptionRow = typeof subscriptions.$inferSelect;
export type InvoiceRow = typeof invoices.$inferSelect;
