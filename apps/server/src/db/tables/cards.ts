import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { users } from './accounts';

export const savedCards = pgTable(
  'saved_cards',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Null when it came by link, where we can't know whose card was typed in. */
    payerId: uuid().references(() => users.id),
    ref: text().notNull().unique(),
    customerRef: text().notNull(),
    brand: text().notNull(),
    last4: text().notNull(),
    expMonth: integer().notNull(),
    expYear: integer().notNull(),
    savedAt: instant().notNull(),
  },
  (table) => [index().on(table.payerId)],
);

export type CardRow = typeof savedCards.$inferSelect;
