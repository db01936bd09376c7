import type { Role } from '@fullchair/domain';
import { sql } from 'drizzle-orm';
import { bigint, boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { bookings } from './bookings';
import { businesses } from './businesses';
import { clients } from './clients';

/** A client record is one pro and one client, so its id is also the thread's. */
export const messages = pgTable(
  'messages',
  {
    id: uuid().primaryKey(),
    position: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    clientId: uuid()
      .notNull()
      .references(() => clients.id),
    sender: text().$type<Role>().notNull(),
    text: text().notNull(),
    bookingId: uuid().references(() => bookings.id),
    aiDrafted: boolean().notNull().default(false),
    sentAt: instant().notNull(),
    isRead: boolean().notNull().default(false),
  },
  (table) => [
    index().on(table.clientId, table.position),
    index().on(table.businessId, table.clientId, table.position),
    index('messages_unread')
      .on(table.businessId, table.sender)
      .where(sql`not is_read`),
  ],
);

export type MessageRow = typeof messages.$inferSelect;
