import { NO_PARTS } from '@fullchair/domain';
import type {
  Acceptance,
  Actor,
  BOOKING_SOURCES,
  BookingStatus,
  DepositStatus,
  EventDetail,
  EventType,
  FeePolicy,
  Parts,
  Plan,
} from '@fullchair/domain';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { users } from './accounts';
import { businesses, services } from './businesses';
import { savedCards } from './cards';
import { clients } from './clients';

// Drizzle can't declare exclusion constraints, so `bookings_never_overlap` is in the migrations alone.
export const bookings = pgTable(
  'bookings',
  {
    id: uuid().primaryKey().defaultRandom(),
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    serviceId: uuid()
      .notNull()
      .references(() => services.id),
    /** Null for a guest, and for a new client until their hold is confirmed. */
    clientId: uuid().references(() => clients.id),
    guestName: text().notNull().default(''),
    /** The account that booked it online. */
    bookedById: uuid().references(() => users.id),
    source: text().$type<(typeof BOOKING_SOURCES)[number]>().notNull(),
    status: text().$type<BookingStatus>().notNull().default('booked'),
    start: instant().notNull(),
    end: instant().notNull(),
    /** The end plus the buffer. */
    busyUntil: instant().notNull(),
    createdAt: instant().notNull(),

    serviceName: text().notNull(),
    servicePriceCents: integer().notNull(),
    depositCents: integer().notNull(),
    policy: jsonb().$type<FeePolicy>().notNull(),
    reminderLeadHours: integer().array().notNull(),

    holdExpiresAt: instant(),
    confirmedAt: instant(),
    acceptance: jsonb().$type<Acceptance>(),
    policyPaused: boolean().notNull().default(false),
    savedCardId: uuid().references(() => savedCards.id, { onDelete: 'set null' }),
    /** Counts the versions of the booking's calendar file. */
    sequence: integer().notNull().default(0),

    outcomeAt: instant(),
    outcomeWarnedAt: instant(),
    visitDate: date(),
    cancellation: jsonb().$type<{ by: Actor; reason: string }>(),
    plan: text().$type<Plan>(),
    billedCents: integer().notNull().default(0),
    tipCents: integer().notNull().default(0),
    taxCents: integer().notNull().default(0),
    credited: jsonb().$type<Parts>().notNull().default(NO_PARTS),

    // These follow from the payments, and are stored so that lists and slots need no join.
    heldUntil: instant(),
    depositStatus: text().$type<DepositStatus>().notNull().default('none'),
    paidCents: integer().notNull().default(0),
    owedCents: integer().notNull().default(0),
  },
  (table) => [
    index().on(table.businessId, table.start),
    index().on(table.clientId, table.start),
    index('bookings_open')
      .on(table.businessId, table.start)
      .where(sql`status in ('booked', 'checked_in')`),
    index('bookings_held')
      .on(table.businessId)
      .where(sql`held_until is not null`),
    index('bookings_booked_by')
      .on(table.bookedById)
      .where(sql`confirmed_at is null`),
    index('bookings_owing')
      .on(table.businessId)
      .where(sql`owed_cents > 0`),
    index('bookings_secured')
      .on(table.savedCardId)
      .where(sql`saved_card_id is not null`),
  ],
);

export const bookingEvents = pgTable(
  'booking_events',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    bookingId: uuid()
      .notNull()
      .references(() => bookings.id),
    at: instant().notNull(),
    actor: text().$type<Actor>().notNull(),
    type: text().$type<EventType>().notNull(),
    detail: jsonb().$type<EventDetail>().notNull().default({}),
    requestId: uuid(),
  },
  (table) => [uniqueIndex().on(table.bookingId, table.requestId)],
);

export const blocks = pgTable(
  'blocks',
  {
    id: uuid().primaryKey(),
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    start: instant().notNull(),
    end: instant().notNull(),
    reason: text().notNull(),
  },
  (table) => [index().on(table.businessId, table.end)],
);

/** Reminders that are still to be sent. */
export const reminders = pgTable(
  'reminders',
  {
    id: uuid().primaryKey().defaultRandom(),
    bookingId: uuid()
      .notNull()
      .references(() => bookings.id),
    dueAt: instant().notNull(),
  },
  (table) => [index().on(table.bookingId)],
);

export type BookingRow = typeof bookings.$inferSelect;
export type EventRow = typeof bookingEvents.$inferSelect;
export type BlockRow = typeof blocks.$inferSelect;
