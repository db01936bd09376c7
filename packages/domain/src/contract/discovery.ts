import { z } from 'zod';
import { TIMEZONES } from '../time/zones';
import { trade } from './businesses';
import {
  cents,
  date,
  day,
  id,
  inQuery,
  line,
  MAX_LENGTHS,
  offset,
  pageOf,
  pointInQuery,
  wholeNumber,
  zoned,
} from './fields';
import { lookbookItem, photo } from './photos';
import type { Route } from './route';

const city = z.object({
  name: z.string(),
  lat: z.number(),
  lng: z.number(),
  timezone: z.enum(TIMEZONES),
});

export const terms = z.array(
  z.object({ tone: z.enum(['good', 'waiting', 'bad']), title: z.string(), detail: z.string() }),
);

/** A business as clients see it. */
export const provider = z.object({
  slug: z.string(),
  name: z.string(),
  trade,
  address: z.string(),
  city: z.string(),
  zoneName: z.string(),
  photo: photo.nullable(),
});

const offeredService = z.object({
  id,
  name: z.string(),
  durationMin: z.number(),
  priceCents: cents,
  depositCents: cents,
  /** Why it can't be booked online. */
  closedBecause: z.string().nullable(),
});

const providerCard = provider.extend({
  distanceKm: z.number(),
  service: offeredService,
  today: day,
  /** A few starts on the first free day. */
  nextStarts: z.array(zoned),
});

const providerProfile = provider.extend({
  description: z.string(),
  lookbook: z.array(lookbookItem),
  services: z.array(offeredService.extend({ terms })),
});

const AVAILABILITY_DAYS = 31;

export const dateSpan = z.object({
  from: date.optional().meta({ description: 'Today if left out' }),
  days: inQuery(wholeNumber(1, AVAILABILITY_DAYS)).default(AVAILABILITY_DAYS),
});

export const availability = z.object({
  today: day,
  /** The first date of the next page, or null at the end of what can be booked. */
  nextFrom: day.nullable(),
  days: z.array(z.object({ date: day, hasHours: z.boolean(), starts: z.array(zoned) })),
});

export type City = z.infer<typeof city>;
export type Provider = z.infer<typeof provider>;
export type OfferedService = z.infer<typeof offeredService>;
export type ProviderCard = z.infer<typeof providerCard>;
export type ProviderProfile = z.infer<typeof providerProfile>;
export type Availability = z.infer<typeof availability>;

export const bySlug = z.object({ slug: line(80) });

export const discoveryRoutes = {
  searchCities: {
    method: 'GET',
    path: '/cities',
    summary: 'US cities by name, largest first',
    access: 'public',
    topics: ['places'],
    input: z.object({ search: line(MAX_LENGTHS.search) }),
    output: z.array(city),
  },
  nearestCity: {
    method: 'GET',
    path: '/cities/nearest',
    summary: 'The US city at a point, or null where there is none',
    access: 'public',
    topics: ['places'],
    input: pointInQuery,
    output: z.object({ city: city.nullable() }),
  },
  citiesWithProviders: {
    method: 'GET',
    path: '/cities/served',
    summary: 'Cities that have pros: the nearest to a point, or else the busiest',
    access: 'public',
    topics: ['places'],
    input: pointInQuery.partial(),
    output: z.array(city.omit({ timezone: true }).extend({ providerCount: z.number() })),
  },
  discover: {
    method: 'GET',
    path: '/providers',
    summary: 'Pros within 50 miles, nearest first, with their next times',
    access: 'public',
    topics: ['business', 'bookings'],
    input: pointInQuery.extend({
      trade: trade.optional(),
      search: line(MAX_LENGTHS.search).default(''),
      offset,
    }),
    output: pageOf(providerCard),
  },
  getProvider: {
    method: 'GET',
    path: '/providers/:slug',
    summary: "A pro's public profile",
    access: 'public',
    topics: ['business'],
    params: bySlug,
    output: providerProfile,
    refusals: ['not_found'],
  },
  getAvailability: {
    method: 'GET',
    path: '/services/:serviceId/availability',
    summary: "A service's free starts, day by day",
    access: 'public',
    topics: ['business', 'bookings'],
    params: z.object({ serviceId: id }),
    input: dateSpan,
    output: availability,
    refusals: ['not_found'],
  },
} as const satisfies Record<string, Route>;
