import { z } from 'zod';
import { byId, cents, day, done, id, line, zoned } from './fields';
import { CHANNELS, messageText } from './messages';
import type { Route } from './route';

export const SUGGESTION_TYPES = ['gap', 'lapsed', 'pricing', 'forecast'] as const;

const suggestion = z.object({
  id,
  type: z.enum(SUGGESTION_TYPES),
  title: z.string(),
  /** Why, with the figures. */
  body: z.string(),
  draftText: z.string(),
  clientId: id.nullable(),
  serviceId: id.nullable(),
  channel: z.enum(CHANNELS),
  phone: z.string().nullable(),
  forecast: z
    .object({
      month: day,
      monthsUsed: z.number(),
      weeks: z.array(z.object({ from: day, bookedCents: cents, likelyCents: cents })),
    })
    .nullable(),
});

export type SuggestionType = (typeof SUGGESTION_TYPES)[number];
export type Suggestion = z.infer<typeof suggestion>;

export const assistantRoutes = {
  getAssistant: {
    method: 'GET',
    path: '/business/assistant',
    summary: 'New suggestions. There are none before five completed bookings',
    access: 'pro',
    topics: ['assistant', 'bookings'],
    output: z.object({
      completedCount: z.number(),
      isActive: z.boolean(),
      suggestions: z.array(suggestion),
    }),
  },
  getSuggestedTime: {
    method: 'GET',
    path: '/suggested/:code',
    summary: "The service and time behind a draft's link",
    access: 'public',
    topics: ['places'],
    params: z.object({ code: line(20) }),
    output: z.object({ slug: z.string(), serviceId: id, start: zoned, isAvailable: z.boolean() }),
    refusals: ['not_found'],
  },
  sendSuggestion: {
    method: 'POST',
    path: '/business/assistant/:id/send',
    summary:
      "Send a draft, once, if its time is still free. For a client reached by text, the pro's phone sends it",
    access: 'pro',
    topics: ['assistant', 'messages'],
    params: byId,
    input: z.object({ text: messageText }),
    output: done,
    refusals: ['not_found', 'conflict'],
  },
  dismissSuggestion: {
    method: 'POST',
    path: '/business/assistant/:id/dismiss',
    summary: 'Dismiss a suggestion. Nothing is sent',
    access: 'pro',
    topics: ['assistant'],
    params: byId,
    output: done,
    refusals: ['not_found'],
  },
} as const satisfies Record<string, Route>;
