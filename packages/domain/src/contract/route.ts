import type { z } from 'zod';
import type { RefusalCode } from '../refusals';

/** Who may call a route: anyone, anyone signed in, or the owner of a business. */
export type Access = 'public' | 'user' | 'pro';

/** What a live update says has changed. */
export const TOPICS = [
  'account',
  'business',
  'bookings',
  'messages',
  'assistant',
  'places',
] as const;

export type Topic = (typeof TOPICS)[number];

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: Access;
  /** What a GET reads, or what any other method changes. The app refetches by these. */
  topics: readonly Topic[];
  params?: z.ZodObject;
  /** The query string of a GET, and otherwise the JSON body. */
  input?: z.ZodType;
  output: z.ZodType;
  /** Beyond bad input, missing access and rate limits, which any route can answer with. */
  refusals?: readonly RefusalCode[];
  /** For the few routes that take a file. */
  bodyLimitBytes?: number;
}

type Given<Schema> = Schema extends z.ZodType ? z.input<Schema> : unknown;
type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : unknown;

/** What a caller sends: the path's parameters and the input, as one object. */
export type RouteInput<R extends Route> = object & Given<R['params']> & Given<R['input']>;
export type RouteRequest<R extends Route> = object & Parsed<R['params']> & Parsed<R['input']>;
export type RouteOutput<R extends Route> = z.output<R['output']>;
