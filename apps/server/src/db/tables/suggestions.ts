import type { Forecast, SuggestionType } from '@fullchair/domain';
import { date, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { businesses, services } from './businesses';
import { clients } from './clients';

export const suggestions = pgTable(
  'suggestions',
  {
    id: uuid().primaryKey().defaultRandom(),
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    type: text().$type<SuggestionType>().notNull(),
    /** With the type and client, what it is about. One that was answered doesn't return for this. */
    cause: text().notNull(),
    clientId: uuid().references(() => clients.id),
    serviceId: uuid().references(() => services.id),
    slotStart: instant(),
    /** Stands for the service and start in the draft's link. */
    linkCode: text(),
    title: text().notNull(),
    body: text().notNull(),
    draftText: text().notNull().default(''),
    forecast: jsonb().$type<Forecast>(),
    status: text().$type<'new' | 'sent' | 'dismissed'>().notNull().default('new'),
    /** The last day on which it was found to hold. */
    reviewedOn: date().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.businessId, table.status),
    index().on(table.clientId),
    index().on(table.linkCode),
  ],
);

export type SuggestionRow = typeof suggestions.$inferSelect;
