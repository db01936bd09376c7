import type { Role } from '@fullchair/domain';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  /** Null once a deleted account has been erased. */
  email: text().unique(),
  displayName: text().notNull().default(''),
  /** The name, folded for matching with client records. */
  nameKey: text().notNull().default(''),
  roles: text().array().$type<Role[]>().notNull().default([]),
  activeRole: text().$type<Role>().notNull().default('client'),
  reminderEmails: boolean().notNull().default(true),
  messageEmails: boolean().notNull().default(true),
  nudges: boolean().notNull().default(true),
  createdAt: instant().notNull(),
  deletedAt: instant(),
});

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    /** The reminders that this device has scheduled for itself. */
    heldReminderIds: uuid().array().notNull().default([]),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  triesLeft: integer().notNull(),
  expiresAt: instant().notNull(),
});

export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  count: integer().notNull(),
  resetsAt: instant().notNull(),
});

export type UserRow = typeof users.$inferSelect;
