import type { Answers, FormField, FormKind } from '@fullchair/domain';
import { boolean, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { bookings } from './bookings';
import { businesses } from './businesses';

const content = {
  kind: text().$type<FormKind>().notNull(),
  name: text().notNull(),
  intro: text().notNull(),
  fields: jsonb().$type<FormField[]>().notNull(),
  version: integer().notNull().default(1),
};

export const formTemplates = pgTable(
  'form_templates',
  {
    id: uuid().primaryKey().defaultRandom(),
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    ...content,
    /** The consent form for every service that names none. It can't be removed. */
    isStandard: boolean().notNull().default(false),
  },
  (table) => [index().on(table.businessId)],
);

/** Made with its booking, and answered later. Its client is the booking's. */
export const formResponses = pgTable(
  'form_responses',
  {
    id: uuid().primaryKey().defaultRandom(),
    bookingId: uuid()
      .notNull()
      .references(() => bookings.id),
    templateId: uuid().references(() => formTemplates.id, { onDelete: 'set null' }),
    ...content,
    answers: jsonb().$type<Answers>(),
    signedAt: instant(),
    /** On a consent, who gave it. It outlives their account, as the pro's legal record. */
    signerName: text(),
    idCheckedAt: instant(),
  },
  (table) => [index().on(table.bookingId), index().on(table.templateId)],
);

export type TemplateRow = typeof formTemplates.$inferSelect;
export type ResponseRow = typeof formResponses.$inferSelect;
