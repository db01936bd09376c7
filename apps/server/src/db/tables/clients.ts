import type { ClientHistory } from '@fullchair/domain';
import {
  bigint,
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { users } from './accounts';
import { businesses } from './businesses';

export const clients = pgTable(
  'clients',
  {
    id: uuid().primaryKey().defaultRandom(),
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    userId: uuid().references(() => users.id),
    name: text().notNull(),
    /** The name, folded for searching, sorting and matching. */
    nameKey: text().notNull(),
    phone: text(),
    email: text(),
    isBlocked: boolean().notNull().default(false),
    /** The client's own choice: whether this pro's assistant may suggest asking them back. */
    nudges: boolean().notNull().default(true),
    /** What happened before Fullchair. */
    imported: jsonb().$type<ClientHistory>(),
    createdAt: instant().notNull(),

    // From here on, each column is recounted from `imported`, the bookings and the ledger.
    completedCount: integer().notNull().default(0),
    datedVisitCount: integer().notNull().default(0),
    noShowCount: integer().notNull().default(0),
    lateCancelCount: integer().notNull().default(0),
    totalSpendCents: bigint({ mode: 'number' }).notNull().default(0),
    owedCents: integer().notNull().default(0),
    firstVisit: date(),
    lastVisit: date(),
    dueOn: date(),
  },
  (table) => [
    index().on(table.businessId, table.nameKey, table.id),
    index().on(table.email),
    uniqueIndex().on(table.userId, table.businessId),
  ],
);

export const clientNotes = pgTable(
  'client_notes',
  {
    id: uuid().primaryKey().defaultRandom(),
    clientId: uuid()
      .notNull()
      .references(() => clients.id, { onDelete: 'cascade' }),
    text: text().notNull(),
    isPinned: boolean().notNull().default(false),
    isFormula: boolean().notNull().default(false),
    at: instant().notNull(),
  },
  (table) => [index().on(table.clientId)],
);

/** Pairs that look alike, which the pro has said are two people. The lower id comes first. */
export const distinctClients = pgTable(
  'distinct_clients',
  {
    oneId: uuid()
      .notNull()
      .references(() => clients.id, { onDelete: 'cascade' }),
    otherId: uuid()
      .notNull()
      .references(() => clients.id, { onDelete: 'cascade' }),
  },
  (table) => [primaryKey({ columns: [table.oneId, table.otherId] }), index().on(table.otherId)],
);

export type ClientRow = typeof clients.$inferSelect;
