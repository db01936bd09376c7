import { bigserial, pgTable, timestamp } from 'drizzle-orm/pg-core';
import { bytes } from '../columns';

/** As socket.io's PostgreSQL adapter expects it. */
export const socketAttachments = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).unique(),
  createdAt: timestamp({ withTimezone: true }).defaultNow(),
  payload: bytes(),
});
