import type { Category, Plan, Policy, Schedule, Timezone, Trade } from '@fullchair/domain';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { users } from './accounts';
import { photos } from './photos';

export const businesses = pgTable(
  'businesses',
  {
    id: uuid().primaryKey().defaultRandom(),
    ownerId: uuid()
      .notNull()
      .unique('businesses_owner_id_unique')
      .references(() => users.id),
    slug: text().notNull().unique(),
    name: text().notNull(),
    nameKey: text().notNull(),
    trade: text().$type<Trade>().notNull(),
    description: text().notNull(),
    photoId: uuid().references(() => photos.id, { onDelete: 'set null' }),
    address: text().notNull(),
    city: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    geohash: text().notNull(),
    timezone: text().$type<Timezone>().notNull(),
    /** Whether it has an active service, and so appears in Discover. */
    isListed: boolean().notNull().default(false),
    policy: jsonb().$type<Policy>().notNull(),
    taxRatePct: doublePrecision().notNull().default(0),
    plan: text().$type<Plan>().notNull().default('foundation'),
    payoutAccountId: text().unique('businesses_payout_account_id_unique'),
    payoutsEnabled: boolean().notNull().default(false),
    completedBookingCount: integer().notNull().default(0),
    createdAt: instant().notNull(),
    /** The day it was made, fixed so that a change of zone can't shift its billing periods. */
    openedOn: date().notNull(),
    closedAt: instant(),
  },
  (table) => [
    index('businesses_nearby')
      .on(table.geohash.op('text_pattern_ops'))
      .where(sql`is_listed`),
    index().on(table.photoId),
  ],
);

export const services = pgTable(
  'services',
  {
    id: uuid().primaryKey().defaultRandom(),
    position: integer().generatedAlwaysAsIdentity(),
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    name: text().notNull(),
    nameKey: text().notNull(),
    category: text().$type<Category>().notNull(),
    durationMin: integer().notNull(),
    bufferMin: integer().notNull(),
    priceCents: integer().notNull(),
    depositType: text().$type<'fixed' | 'percent'>().notNull(),
    depositValue: integer().notNull(),
    schedule: jsonb().$type<Schedule>().notNull(),
    formTemplateId: uuid(),
    consentTemplateId: uuid(),
    active: boolean().notNull(),
    /** A removed service stays for the bookings that were made with it. */
    removedAt: instant(),
  },
  (table) => [index().on(table.businessId)],
);

export type BusinessRow = typeof businesses.$inferSelect;
export type ServiceRow = typeof services.$inferSelect;
