import { z } from 'zod';
import { bookingSummary, parts } from './booking-shapes';
import { clientInput, clientSummary } from './client-shapes';
import {
  byId,
  cents,
  day,
  done,
  id,
  line,
  MAX_LENGTHS,
  offset,
  pageOf,
  paragraph,
  zoned,
} from './fields';
import type { Route } from './route';

export const CLIENT_FILTERS = [
  'all',
  'regulars',
  'no_shows',
  'due_back',
  'slipping',
  'owing',
] as const;
export const CLIENT_SORTS = ['name', 'last_visit', 'spend'] as const;
export const MAX_NOTE_LENGTH = 5000;
export const MAX_NOTES = 500;

export type ClientFilter = (typeof CLIENT_FILTERS)[number];
export type ClientSort = (typeof CLIENT_SORTS)[number];

const noteInput = z.object({
  text: paragraph(MAX_NOTE_LENGTH).min(1, 'Write something first.'),
  isPinned: z.boolean(),
  isFormula: z.boolean(),
});

export const note = z.object({
  id,
  at: zoned,
  text: z.string(),
  isPinned: z.boolean(),
  isFormula: z.boolean(),
});

const clientDetail = clientSummary.extend({
  possibleDuplicates: z.array(clientSummary),
  today: day,
  since: day,
  hasAccount: z.boolean(),
  lateCancelCount: z.number(),
  dueOn: day.nullable(),
  /** The latest visits whose dates are known, oldest first. */
  visitDates: z.array(day),
  spend: z.object({
    ...parts.shape,
    policyFeeCents: cents,
    refundCents: cents,
    disputeCents: cents,
    importedCents: cents,
  }),
  notes: z.array(note),
});

const clientBooking = bookingSummary.extend({ serviceId: id, bill: parts });

export type Note = z.infer<typeof note>;
export type ClientDetail = z.infer<typeof clientDetail>;
export type ClientBooking = z.infer<typeof clientBooking>;

const oneClient = {
  access: 'pro',
  topics: ['bookings'],
  params: byId,
  refusals: ['not_found'],
} as const;
const oneNote = { ...oneClient, params: z.object({ id, noteId: id }) } as const;

export const clientRoutes = {
  listClients: {
    method: 'GET',
    path: '/business/clients',
    summary: 'Search, filter and sort the client list',
    access: 'pro',
    topics: ['bookings'],
    input: z.object({
      search: line(MAX_LENGTHS.search).default(''),
      filter: z.enum(CLIENT_FILTERS).default('all'),
      sort: z.enum(CLIENT_SORTS).default('name'),
      offset,
    }),
    output: pageOf(clientSummary).extend({ today: day }),
  },
  listClientsWithNotes: {
    method: 'GET',
    path: '/business/client-book',
    summary: 'Every client with their notes, for a phone to keep offline',
    access: 'pro',
    topics: ['bookings'],
    input: z.object({ offset }),
    output: pageOf(clientSummary.extend({ notes: z.array(note) })),
  },
  listDuplicates: {
    method: 'GET',
    path: '/business/duplicates',
    summary: 'Pairs of records that may be one person',
    access: 'pro',
    topics: ['bookings'],
    output: z.array(z.tuple([clientSummary, clientSummary])),
  },
  addClient: {
    method: 'POST',
    path: '/business/clients',
    summary: 'Add a client. Only the name is required',
    access: 'pro',
    topics: ['bookings'],
    input: clientInput,
    output: byId,
  },
  getClient: {
    ...oneClient,
    method: 'GET',
    path: '/business/clients/:id',
    summary: "A client's record",
    output: clientDetail,
  },
  editClient: {
    ...oneClient,
    method: 'PATCH',
    path: '/business/clients/:id',
    summary: "Change a client's details, or block them",
    input: clientInput.extend({ isBlocked: z.boolean() }).partial(),
    output: done,
  },
  saveNote: {
    ...oneNote,
    method: 'PUT',
    path: '/business/clients/:id/notes/:noteId',
    summary: 'Add or change a note',
    input: noteInput,
    output: done,
  },
  removeNote: {
    ...oneNote,
    method: 'DELETE',
    path: '/business/clients/:id/notes/:noteId',
    summary: 'Delete a note',
    output: done,
  },
  keepApart: {
    ...oneClient,
    method: 'POST',
    path: '/business/clients/:id/distinct',
    summary: 'Say that two records are different people',
    input: z.object({ otherId: id }),
    output: done,
  },
} as const satisfies Record<string, Route>;

/** What reaches from a client's record into their bookings. */
export const clientHistoryRoutes = {
  listClientBookings: {
    ...oneClient,
    method: 'GET',
    path: '/business/clients/:id/bookings',
    summary: "A client's bookings, latest first",
    input: z.object({ offset }),
    output: pageOf(clientBooking),
  },
  previewMerge: {
    ...oneClient,
    method: 'GET',
    path: '/business/clients/:id/merge',
    summary: 'The record that merging another into this one would give',
    input: z.object({ otherId: id }),
    output: z.object({
      merged: clientSummary,
      /** How many more bookings a linked client would see. Null if neither has an account. */
      newlyVisibleBookings: z.number().nullable(),
    }),
    refusals: ['not_found', 'conflict'],
  },
  mergeClients: {
    ...oneClient,
    method: 'POST',
    path: '/business/clients/:id/merge',
    summary: 'Merge another record into this one, keeping every booking, note and cent',
    input: z.object({ otherId: id }),
    output: done,
    refusals: ['not_found', 'conflict'],
  },
  removeClient: {
    ...oneClient,
    method: 'DELETE',
    path: '/business/clients/:id',
    summary: 'Delete a record that has no bookings, messages or requests, with its notes',
    output: done,
    refusals: ['not_found', 'conflict'],
  },
  unlinkClient: {
    ...oneClient,
    method: 'DELETE',
    path: '/business/clients/:id/account',
    summary: 'Undo a link to an account. What that person booked moves to a record of their own',
    output: done,
    refusals: ['not_found', 'conflict'],
  },
} as const satisfies Record<string, Route>;
