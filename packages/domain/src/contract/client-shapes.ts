import { z } from 'zod';
import { cents, day, email, id, INVALID_EMAIL, line, personName } from './fields';

export const clientInput = z.object({
  name: personName,
  phone: line(40),
  email: z.union([z.string().trim().length(0, INVALID_EMAIL), email], INVALID_EMAIL),
});

/** A client wherever the pro meets them. No response to a client may hold one. */
export const clientSummary = z.object({
  id,
  name: z.string(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  isRegular: z.boolean(),
  isNoShow: z.boolean(),
  isBlocked: z.boolean(),
  completedCount: z.number(),
  noShowCount: z.number(),
  lastVisit: day.nullable(),
  avgIntervalDays: z.number().nullable(),
  totalSpendCents: cents,
  owedCents: cents,
});

export type ClientInput = z.infer<typeof clientInput>;
export type ClientSummary = z.infer<typeof clientSummary>;
