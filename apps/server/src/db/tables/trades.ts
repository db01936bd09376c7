import type { WALK_IN_STATUSES } from '@fullchair/domain';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { bookings } from './bookings';
import { businesses, services } from './businesses';
import { clients } from './clients';
import { photos } from './photos';

export const walkIns = pgTable(
  'walk_ins',
  {
    id: uuid().primaryKey().defaultRandom(),
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    clientId: uuid().references(() => clients.id),
    /** Empty for a client, whose record has it. */
    name: text().notNull(),
    serviceId: uuid()
      .notNull()
      .references(() => services.id),
    position: integer().notNull(),
    status: text().$type<(typeof WALK_IN_STATUSES)[number]>().notNull().default('waiting'),
    bookingId: uuid().references(() => bookings.id),
    addedAt: instant().notNull(),
  },
  (table) => [
    index().on(table.businessId, table.status),
    index().on(table.bookingId),
    index().on(table.clientId),
  ],
);

export const lookbookItems = pgTable(
  'lookbook_items',
  {
    id: uuid().primaryKey().defaultRandom(),
    position: integer().generatedAlwaysAsIdentity(),
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    photoId: uuid()
      .notNull()
      .references(() => photos.id, { onDelete: 'cascade' }),
    caption: text().notNull(),
  },
  (table) => [index().on(table.businessId), index().on(table.photoId)],
);

export const designRequests = pgTable(
  'design_requests',
  {
    id: uuid().primaryKey().defaultRandom(),
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    clientId: uuid()
      .notNull()
      .references(() => clients.id),
    description: text().notNull(),
    placement: text().notNull(),
    sizeCm: integer().notNull(),
    photoIds: uuid().array().notNull(),
    /** A quote reads as booked while its service has a booking, so cancelling opens it again. */
    status: text().$type<'new' | 'quoted' | 'declined'>().notNull().default('new'),
    reply: text().notNull().default(''),
    /** The quote, as a service that is never listed. */
    quoteId: uuid().references(() => services.id),
    sentAt: instant().notNull(),
  },
  (table) => [index().on(table.businessId), index().on(table.clientId)],
);

export type DesignRow = typeof designRequests.$inferSelect;
