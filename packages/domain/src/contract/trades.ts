import { z } from 'zod';
import { appointmentSummary } from './appointments';
import { note } from './clients';
import { byId, confirmed, done, id, line, MAX_LENGTHS, personName } from './fields';
import { formResponse } from './form-shapes';
import { lookbookItem, PHOTO_BODY_LIMIT_BYTES, photoUpload } from './photos';
import type { Route } from './route';

export const MAX_QUEUE = 50;
export const MAX_LOOKBOOK = 60;
export const WALK_IN_STATUSES = ['waiting', 'in_chair', 'done', 'left'] as const;

const walkIn = z.object({
  id,
  name: z.string(),
  serviceName: z.string(),
  status: z.enum(WALK_IN_STATUSES),
  waitedMin: z.number(),
  /** Until their turn, allowing for booked appointments. */
  waitMin: z.number(),
  bookingId: id.nullable(),
});

export type WalkIn = z.infer<typeof walkIn>;

const queue = { access: 'pro', topics: ['bookings'] } as const;
const lookbook = { access: 'pro', topics: ['business'] } as const;

const caption = line(MAX_LENGTHS.caption);

export const tradeRoutes = {
  getQueue: {
    ...queue,
    method: 'GET',
    path: '/business/walk-ins',
    summary: "Who is in the chair, then today's queue in order",
    output: z.array(walkIn),
  },
  addWalkIn: {
    ...queue,
    method: 'POST',
    path: '/business/walk-ins',
    summary: 'Add a guest or a client to the end of the queue',
    input: z.object({
      who: z.union([byId, z.object({ name: personName, saveAsClient: z.boolean() })]),
      serviceId: id,
    }),
    output: done,
    refusals: ['not_found', 'conflict'],
  },
  orderQueue: {
    ...queue,
    method: 'PUT',
    path: '/business/walk-ins/order',
    summary: "Reorder the queue. Anyone who isn't named stays at the end",
    input: z.object({ ids: z.array(id).max(MAX_QUEUE) }),
    output: done,
  },
  startWalkIn: {
    ...queue,
    method: 'POST',
    path: '/business/walk-ins/:id/start',
    summary: 'Seat a walk-in, as a checked-in booking from now',
    params: byId,
    input: z.object({ confirmed }),
    output: done,
    refusals: ['not_found', 'needs_confirmation', 'action_closed'],
  },
  dropWalkIn: {
    ...queue,
    method: 'DELETE',
    path: '/business/walk-ins/:id',
    summary: 'Record that a walk-in left',
    params: byId,
    output: done,
    refusals: ['not_found'],
  },
  getPrep: {
    ...queue,
    method: 'GET',
    path: '/business/prep',
    summary: "The next client's notes, formula and intake answers",
    output: z.object({
      next: appointmentSummary.nullable(),
      notes: z.array(note),
      formula: note.nullable(),
      intake: formResponse.nullable(),
    }),
  },
  listPaperwork: {
    ...queue,
    method: 'GET',
    path: '/business/paperwork',
    summary: 'Coming bookings that still need consent or an ID check',
    output: z.array(
      appointmentSummary.extend({ isConsentSigned: z.boolean(), isIdChecked: z.boolean() }),
    ),
  },
  listLookbook: {
    ...lookbook,
    method: 'GET',
    path: '/business/lookbook',
    summary: 'The lookbook, newest first',
    output: z.array(lookbookItem),
  },
  addLookbookItem: {
    ...lookbook,
    method: 'POST',
    path: '/business/lookbook',
    summary: 'Add a photo to the lookbook',
    input: z.object({ image: photoUpload, caption }),
    output: done,
    refusals: ['too_large', 'conflict'],
    bodyLimitBytes: PHOTO_BODY_LIMIT_BYTES,
  },
  captionLookbookItem: {
    ...lookbook,
    method: 'PATCH',
    path: '/business/lookbook/:id',
    summary: 'Change a caption',
    params: byId,
    input: z.object({ caption }),
    output: done,
    refusals: ['not_found'],
  },
  removeLookbookItem: {
    ...lookbook,
    method: 'DELETE',
    path: '/business/lookbook/:id',
    summary: 'Remove a photo from the lookbook',
    params: byId,
    output: done,
    refusals: ['not_found'],
  },
} as const satisfies Record<string, Route>;
