import { boolean, pgTable, uuid } from 'drizzle-orm/pg-core';
import { bytes } from '../columns';

export const photos = pgTable('photos', {
  id: uuid().primaryKey().defaultRandom(),
  full: bytes().notNull(),
  thumbnail: bytes().notNull(),
  /** Served only under a signed address that expires. */
  isPrivate: boolean().notNull().default(false),
});
