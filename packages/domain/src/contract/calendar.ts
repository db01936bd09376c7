import { z } from 'zod';
import { appointmentSummary } from './appointments';
import { availability, dateSpan } from './discovery';
import {
  byId,
  cents,
  confirmed,
  date,
  day,
  done,
  endTime,
  id,
  line,
  MAX_LENGTHS,
  time,
  zoned,
} from './fields';
import type { Route } from './route';

export const MAX_BLOCK_DAYS = 366;

/** Minutes from midnight on the day's wall clock, cut to that day. */
const span = z.object({ startMin: z.number(), endMin: z.number() });

const block = z.object({ id, start: zoned, end: zoned, reason: z.string() });

const calendarDay = z.object({
  date: day,
  hours: z.array(span),
  gaps: z.array(span),
  blocks: z.array(block.extend(span.shape)),
  appointments: z.array(appointmentSummary.extend({ ...span.shape, bufferEndMin: z.number() })),
});

const blockInput = z.object({
  startDate: date,
  startTime: time,
  endDate: date,
  endTime,
  reason: line(MAX_LENGTHS.blockReason),
  confirmed,
});

const home = z.object({
  now: zoned,
  appointments: z.array(appointmentSummary),
  /** Past bookings that still have no outcome. */
  unfinished: z.array(appointmentSummary),
  owing: z.array(appointmentSummary),
  tipCents: cents,
  /** Takings for each of the last seven days, ending today. */
  takings: z.array(z.object({ date: day, cents })),
});

export type DaySpan = z.infer<typeof span>;
export type Block = z.infer<typeof block>;
export type CalendarDay = z.infer<typeof calendarDay>;
export type Home = z.infer<typeof home>;

export const calendarRoutes = {
  getHome: {
    method: 'GET',
    path: '/business/home',
    summary: "Today's appointments and takings, and what needs the pro's attention",
    access: 'pro',
    topics: ['bookings'],
    output: home,
  },
  getCalendar: {
    method: 'GET',
    path: '/business/calendar',
    summary: 'Seven days of hours, bookings, blocks and gaps',
    access: 'pro',
    topics: ['bookings', 'business'],
    input: z.object({ from: date }),
    output: z.array(calendarDay),
  },
  getFreeTimes: {
    method: 'GET',
    path: '/business/free-times',
    summary: "Free starts in a service's hours, for a manual booking or a move",
    access: 'pro',
    topics: ['bookings', 'business'],
    input: dateSpan.extend({ serviceId: id, movingId: id.optional() }),
    output: availability,
    refusals: ['not_found'],
  },
  saveBlock: {
    method: 'PUT',
    path: '/business/blocks/:id',
    summary: 'Block time, or change a block. Bookings under it are listed first, and stand',
    access: 'pro',
    topics: ['bookings'],
    params: byId,
    input: blockInput,
    output: block,
    refusals: ['not_found', 'needs_confirmation'],
  },
  removeBlock: {
    method: 'DELETE',
    path: '/business/blocks/:id',
    summary: 'Open blocked time again',
    access: 'pro',
    topics: ['bookings'],
    params: byId,
    output: done,
    refusals: ['not_found'],
  },
} as const satisfies Record<string, Route>;
