import type { ClientHistory } from '@fullchair/domain';
import { integer, json, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { businesses } from './businesses';
import type { ClientRow } from './clients';

export interface ImportedPerson extends Pick<
  ClientRow,
  'name' | 'nameKey' | 'email' | 'phone' | 'isBlocked'
> {
  line: number;
  notes: string[];
  history: ClientHistory | null;
  /** Set on a row of one of our own exports. */
  exportedId: string | null;
}

export const clientImports = pgTable('client_imports', {
  id: uuid().primaryKey().defaultRandom(),
  businessId: uuid()
    .notNull()
    .references(() => businesses.id),
  status: text().$type<'running' | 'done' | 'failed'>().notNull().default('running'),
  /** Emptied as soon as the import ends. The file itself is never stored. */
  people: json().$type<ImportedPerson[]>().notNull(),
  percent: integer().notNull().default(0),
  addedCount: integer().notNull().default(0),
  existingCount: integer().notNull().default(0),
  createdAt: instant().notNull(),
});
