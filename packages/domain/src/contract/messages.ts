import { z } from 'zod';
import { bookingSummary } from './booking-shapes';
import { day, done, id, inQuery, line, offset, pageOf, paragraph, zoned } from './fields';
import { photo } from './photos';
import type { Route } from './route';

export const MAX_MESSAGE_LENGTH = 2000;

export const messageText = paragraph(MAX_MESSAGE_LENGTH).min(1, 'Write something first.');

const threadAddress = z.object({
  as: z.enum(['pro', 'client', 'link']),
  ref: line(100).meta({
    description: "A client's id for a pro, a pro's slug for a client, or a reply link's token",
  }),
});

const message = z.object({
  id,
  text: z.string(),
  isMine: z.boolean(),
  sentAt: zoned,
  bookingId: id.nullable(),
  /** Only the pro is told. */
  aiDrafted: z.boolean(),
});

const other = { name: z.string(), photo: photo.nullable() };

const threadSummary = z.object({
  ...other,
  ref: z.string(),
  today: day,
  unreadCount: z.number(),
  last: message,
});

/** How the pro can reach a client. We send no texts: `sms` means the pro's own phone does. */
export const CHANNELS = ['app', 'email', 'sms', 'none'] as const;

const thread = z.object({
  ...other,
  today: day,
  zoneName: z.string(),
  channel: z.enum(CHANNELS),
  phone: z.string().nullable(),
  closedBecause: z.string().nullable(),
  pinned: bookingSummary.nullable(),
  /** Whether the client takes this pro's suggestions to book. */
  nudges: z.boolean(),
});

export type ThreadAddress = z.infer<typeof threadAddress>;
export type Channel = (typeof CHANNELS)[number];
export type Message = z.infer<typeof message>;
export type ThreadSummary = z.infer<typeof threadSummary>;
export type Thread = z.infer<typeof thread>;

const inThread = {
  access: 'public',
  topics: ['messages'],
  params: threadAddress,
  refusals: ['not_found', 'link_expired'],
} as const;

export const messageRoutes = {
  listThreads: {
    method: 'GET',
    path: '/threads',
    summary: "The user's threads in one role, latest first",
    access: 'user',
    topics: ['messages'],
    input: z.object({ as: z.enum(['pro', 'client']), offset }),
    output: pageOf(threadSummary),
  },
  countUnread: {
    method: 'GET',
    path: '/threads/unread',
    summary: 'Unread messages in each role',
    access: 'user',
    topics: ['messages'],
    output: z.object({ pro: z.number(), client: z.number() }),
  },
  getThread: {
    ...inThread,
    topics: ['messages', 'bookings'],
    method: 'GET',
    path: '/threads/:as/:ref',
    summary: 'Who a thread is with, and the booking pinned to it',
    input: z.object({ bookingId: id.optional() }),
    output: thread,
  },
  listMessages: {
    ...inThread,
    method: 'GET',
    path: '/threads/:as/:ref/messages',
    summary: 'Messages, newest first',
    input: z.object({ before: inQuery(z.int().min(0)).optional() }),
    output: z.object({ messages: z.array(message), nextBefore: z.number().nullable() }),
  },
  sendMessage: {
    ...inThread,
    method: 'POST',
    path: '/threads/:as/:ref/messages',
    summary: 'Send a message. A repeat with the same id sends nothing more',
    input: z.object({ id, text: messageText, bookingId: id.optional() }),
    output: done,
    refusals: [...inThread.refusals, 'name_required', 'conflict'],
  },
  markRead: {
    ...inThread,
    method: 'POST',
    path: '/threads/:as/:ref/read',
    summary: "Mark the other side's messages as read",
    output: done,
  },
  setNudges: {
    ...inThread,
    method: 'PUT',
    path: '/threads/:as/:ref/nudges',
    summary: "As the client, take or stop this pro's suggestions to book",
    input: z.object({ nudges: z.boolean() }),
    output: done,
  },
} as const satisfies Record<string, Route>;
