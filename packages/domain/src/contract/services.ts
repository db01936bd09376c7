import { z } from 'zod';
import { formatMoney, SMALLEST_CHARGE_CENTS } from '../money/cents';
import { depositFor } from '../money/deposit';
import { WEEKDAYS, windowsProblem } from '../slots/schedule';
import { minutesOf } from '../time/dates';
import { CATEGORIES } from '../trades';
import { byId, done, endTime, id, line, price, time, wholeNumber } from './fields';
import type { Route } from './route';

export const MAX_SERVICES = 100;
export const MAX_WINDOWS_PER_DAY = 6;
export const DURATION_MINUTES = { min: 15, max: 480, step: 5 };
export const BUFFER_MINUTES = { min: 0, max: 120, step: 5 };

const dayWindows = z
  .array(z.object({ start: time, end: endTime }))
  .max(MAX_WINDOWS_PER_DAY, { abort: true })
  .superRefine((windows, context) => {
    const message = windowsProblem(windows);
    if (message) context.addIssue({ code: 'custom', message });
  });

function minutesIn({ min, max, step }: typeof DURATION_MINUTES): z.ZodInt {
  return wholeNumber(min, max).multipleOf(step, `Use steps of ${step} minutes.`);
}

export const durationMin = minutesIn(DURATION_MINUTES);

const serviceFields = z.object({
  name: line(60).min(1, 'Name the service.'),
  category: z.enum(CATEGORIES),
  durationMin,
  bufferMin: minutesIn(BUFFER_MINUTES),
  priceCents: price,
  depositType: z.enum(['fixed', 'percent']),
  depositValue: price,
  schedule: z.partialRecord(z.enum(WEEKDAYS), dayWindows),
  formTemplateId: id.nullable(),
  consentTemplateId: id.nullable(),
  active: z.boolean(),
});

export function depositProblem(depositCents: number): string | null {
  if (depositCents === 0 || depositCents >= SMALLEST_CHARGE_CENTS) return null;
  return `A deposit must come to at least ${formatMoney(SMALLEST_CHARGE_CENTS)}, or be 0.`;
}

export const serviceInput = serviceFields.superRefine((service, context) => {
  const refuse = (field: string, message: string | null): void => {
    if (message) context.addIssue({ code: 'custom', path: [field], message });
  };
  const isOverFull = service.depositType === 'percent' && service.depositValue > 100;
  refuse('depositValue', isOverFull ? 'Enter at most 100%.' : depositProblem(depositFor(service)));

  const lengths = Object.values(service.schedule)
    .flat()
    .map(({ start, end }) => minutesOf(end) - minutesOf(start));
  if (lengths.length === 0) refuse('schedule', 'Open at least one day.');
  else if (
    lengths.every((length) => length > 0 && length < service.durationMin + service.bufferMin)
  ) {
    refuse('schedule', "The service and its buffer don't fit in any of these hours.");
  }
});

const service = serviceFields.extend({ id });

export type ServiceInput = z.infer<typeof serviceInput>;
export type Service = z.infer<typeof service>;

export const serviceRoutes = {
  listServices: {
    method: 'GET',
    path: '/business/services',
    summary: "The pro's services, hidden ones included",
    access: 'pro',
    topics: ['business'],
    output: z.array(service),
  },
  addService: {
    method: 'POST',
    path: '/business/services',
    summary: 'Add a service',
    access: 'pro',
    topics: ['business'],
    input: serviceInput,
    output: service,
    refusals: ['conflict'],
  },
  editService: {
    method: 'PUT',
    path: '/business/services/:id',
    summary: 'Change a service. Existing bookings keep what they were made with',
    access: 'pro',
    topics: ['business'],
    params: byId,
    input: serviceInput,
    output: service,
    refusals: ['not_found'],
  },
  removeService: {
    method: 'DELETE',
    path: '/business/services/:id',
    summary: 'Remove a service. Its bookings stand',
    access: 'pro',
    topics: ['business'],
    params: byId,
    output: done,
    refusals: ['not_found'],
  },
} as const satisfies Record<string, Route>;
