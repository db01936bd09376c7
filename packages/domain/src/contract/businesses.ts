import { z } from 'zod';
import { TIMEZONES } from '../time/zones';
import { TRADES } from '../trades';
import { confirmed, id, latitude, line, longitude, paragraph, wholeNumber } from './fields';
import { photo, PHOTO_BODY_LIMIT_BYTES, photoUpload } from './photos';
import type { Route } from './route';

export const trade = z.enum(TRADES, 'Pick your trade.');

export const businessDetails = z.object({
  name: line(60).min(1, 'Enter your business name.'),
  description: paragraph(400),
  address: line(120).min(1, 'Enter the street address.'),
  city: line(80).min(1, 'Pick your city.'),
  lat: latitude,
  lng: longitude,
  timezone: z.enum(TIMEZONES),
});

const TAX_RANGE = 'Enter a rate from 0 to 30, with at most three decimals.';

const taxRatePct = z
  .number(TAX_RANGE)
  .min(0, TAX_RANGE)
  .max(30, TAX_RANGE)
  .multipleOf(0.001, TAX_RANGE);

export const businessSettings = businessDetails.extend({ trade, taxRatePct });

const business = z.object({
  id,
  trade,
  ...businessDetails.shape,
  slug: z.string(),
  zoneName: z.string(),
  photo: photo.nullable(),
  taxRatePct: z.number(),
  payoutAccountId: z.string().nullable(),
  payoutsEnabled: z.boolean(),
  bookingUrl: z.string(),
});

export type Business = z.infer<typeof business>;

export const feePolicy = z.object({
  cancelWindowHours: wholeNumber(0, 720),
  lateCancelFeePct: wholeNumber(0, 100),
  noShowFeePct: wholeNumber(0, 100),
});

const MAX_REMINDERS = 4;

export const policy = feePolicy
  .extend({
    reminderLeadHours: z
      .array(wholeNumber(1, 336))
      .max(MAX_REMINDERS, `Pick at most ${MAX_REMINDERS} reminders.`)
      .refine((hours) => new Set(hours).size === hours.length, 'Pick each reminder once.'),
    minNoticeHours: wholeNumber(0, 336),
    maxAdvanceDays: wholeNumber(1, 365),
    cardRequired: z.boolean(),
    prepayAfterNoShows: z.boolean(),
  })
  .refine(({ minNoticeHours, maxAdvanceDays }) => minNoticeHours < 24 * maxAdvanceDays, {
    path: ['minNoticeHours'],
    error: 'Make this shorter than how far ahead clients can book.',
  });

export type Policy = z.infer<typeof policy>;

export const DEFAULT_POLICY: Policy = {
  cancelWindowHours: 24,
  lateCancelFeePct: 50,
  noShowFeePct: 100,
  reminderLeadHours: [24, 2],
  minNoticeHours: 0,
  maxAdvanceDays: 90,
  cardRequired: false,
  prepayAfterNoShows: false,
};

export const businessRoutes = {
  createBusiness: {
    method: 'POST',
    path: '/business',
    summary: "Set up the user's business. A repeat returns the same one",
    access: 'user',
    topics: ['account', 'business'],
    input: businessDetails.extend({ trade }),
    output: business,
    refusals: ['name_required'],
  },
  getBusiness: {
    method: 'GET',
    path: '/business',
    summary: "The pro's business",
    access: 'pro',
    topics: ['business'],
    output: business,
  },
  updateBusiness: {
    method: 'PATCH',
    path: '/business',
    summary: "Change the business's details, trade or tax rate",
    access: 'pro',
    topics: ['business', 'bookings'],
    input: businessSettings.partial().extend({ confirmed }),
    output: business,
    refusals: ['needs_confirmation'],
  },
  setBusinessPhoto: {
    method: 'PUT',
    path: '/business/photo',
    summary: "Replace the business's photo",
    access: 'pro',
    topics: ['business'],
    input: z.object({ image: photoUpload }),
    output: business,
    bodyLimitBytes: PHOTO_BODY_LIMIT_BYTES,
  },
  getPolicy: {
    method: 'GET',
    path: '/business/policy',
    summary: 'The policy for new bookings',
    access: 'pro',
    topics: ['business'],
    output: policy,
  },
  updatePolicy: {
    method: 'PUT',
    path: '/business/policy',
    summary: 'Change the policy. Existing bookings keep theirs',
    access: 'pro',
    topics: ['business'],
    input: policy,
    output: policy,
  },
} as const satisfies Record<string, Route>;
