import { z } from 'zod';
import { bySlug, provider } from './discovery';
import {
  byId,
  cents,
  done,
  id,
  line,
  MAX_LENGTHS,
  paragraph,
  price,
  wholeNumber,
  zoned,
} from './fields';
import { photo, PHOTO_BODY_LIMIT_BYTES, photoUpload } from './photos';
import type { Route } from './route';
import { depositProblem, durationMin } from './services';

export const MAX_DESIGN_PHOTOS = 4;
const DESIGN_STATUSES = ['new', 'quoted', 'booked', 'declined'] as const;

export const designBrief = z.object({
  description: paragraph(2000).min(1, 'Describe your idea.'),
  placement: line(80).min(1, 'Say where it will go.'),
  sizeCm: wholeNumber(1, 200),
});

const reply = paragraph(MAX_LENGTHS.designReply);

export const designQuote = z
  .object({
    priceCents: price,
    depositCents: price,
    durationMin,
    serviceId: id,
    reply,
  })
  .superRefine(({ priceCents, depositCents }, context) => {
    const message =
      depositCents > priceCents
        ? "The deposit can't be above the price."
        : depositProblem(depositCents);
    if (message) context.addIssue({ code: 'custom', path: ['depositCents'], message });
  });

const designRequest = designBrief.extend({
  id,
  status: z.enum(DESIGN_STATUSES),
  sentAt: zoned,
  photos: z.array(photo),
  reply: z.string(),
  /** `serviceId` is the quote's own service, which only this client can book. */
  quote: z
    .object({ serviceId: id, priceCents: cents, depositCents: cents, durationMin: z.number() })
    .nullable(),
  bookingId: id.nullable(),
});

export type DesignRequest = z.infer<typeof designRequest>;

const answering = {
  method: 'POST',
  access: 'pro',
  topics: ['bookings'],
  params: byId,
  output: done,
  refusals: ['not_found', 'conflict'],
} as const;

export const designRoutes = {
  sendDesignRequest: {
    method: 'POST',
    path: '/providers/:slug/designs',
    summary: 'Send a tattoo artist an idea to quote',
    access: 'user',
    topics: ['bookings'],
    params: bySlug,
    input: designBrief.extend({ images: z.array(photoUpload).max(MAX_DESIGN_PHOTOS) }),
    output: byId,
    refusals: ['not_found', 'name_required', 'too_large', 'conflict'],
    bodyLimitBytes: MAX_DESIGN_PHOTOS * PHOTO_BODY_LIMIT_BYTES,
  },
  listSentDesigns: {
    method: 'GET',
    path: '/me/designs',
    summary: "The user's design requests, latest first",
    access: 'user',
    topics: ['bookings'],
    output: z.array(designRequest.extend({ provider })),
  },
  listDesignRequests: {
    method: 'GET',
    path: '/business/designs',
    summary: 'Design requests, new ones first',
    access: 'pro',
    topics: ['bookings'],
    output: z.array(designRequest.extend({ clientId: id, clientName: z.string() })),
  },
  quoteDesign: {
    ...answering,
    path: '/business/designs/:id/quote',
    summary: "Quote a price and length, to be booked in a service's hours",
    input: designQuote,
  },
  declineDesign: {
    ...answering,
    path: '/business/designs/:id/decline',
    summary: 'Decline a request, or withdraw its quote',
    input: z.object({ reply }),
  },
} as const satisfies Record<string, Route>;
