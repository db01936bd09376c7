import { z } from 'zod';
import { formatPrice } from '../money/cents';

const MAX_PRICE_CENTS = 20_000_00;

/** Limits that a text input enforces as well as its schema. */
export const MAX_LENGTHS = {
  personName: 80,
  search: 80,
  caption: 120,
  blockReason: 80,
  commandReason: 200,
  designReply: 1000,
};

/** Refuses what PostgreSQL can't store, and what could break a mail header. */
export function line(max: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(max, { error: `Use at most ${max} characters.`, abort: true })
    .regex(/^[^\p{Cc}\p{Cs}]*$/u, 'Use one line of plain text.');
}

export function paragraph(max: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(max, { error: `Use at most ${max.toLocaleString('en-US')} characters.`, abort: true })
    .regex(/^(?:[^\p{Cc}\p{Cs}]|[\n\r\t])*$/u, 'Use plain text.');
}

export function wholeNumber(min: number, max: number): z.ZodInt {
  const error = `Enter a whole number from ${min} to ${max}.`;
  return z.int(error).min(min, error).max(max, error);
}

/** A number that arrives as text, in a query string. */
export function inQuery(schema: z.ZodNumber): z.ZodPipe<z.ZodCoercedNumber<number>, z.ZodNumber> {
  return z.coerce.number<number>().pipe(schema);
}

const isThisCentury = (value: string): boolean => value.startsWith('20');
const THIS_CENTURY = 'Pick a date from 2000 to 2099.';

export const id = z.uuid();
export const byId = z.object({ id });
export const done = z.object({});

export const personName = line(MAX_LENGTHS.personName).min(1, 'Enter a name.');
export const INVALID_EMAIL = 'Enter a valid email address.';
export const email = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, INVALID_EMAIL)
  .pipe(z.email(INVALID_EMAIL));

export const date = z.iso.date('Enter a real date.').refine(isThisCentury, THIS_CENTURY);
export const time = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Enter a time.');
export const endTime = z.union([time, z.literal('24:00')]);
export const start = z.iso.datetime({ offset: true }).refine(isThisCentury, THIS_CENTURY);

export const price = z
  .int('Enter an amount, like 45 or 45.50.')
  .min(0, "An amount can't be negative.")
  .max(MAX_PRICE_CENTS, `Enter at most ${formatPrice(MAX_PRICE_CENTS)}.`);

export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);
export const pointInQuery = z.object({ lat: inQuery(latitude), lng: inQuery(longitude) });

/** Where a person goes back to after a provider's page. */
export const surface = z.enum(['web', 'phone']);
export type Surface = z.infer<typeof surface>;

export const cents = z.number().meta({ description: 'US cents' });
export const day = z.string().meta({ format: 'date', description: "In the business's zone" });
export const zoned = z
  .string()
  .meta({ format: 'date-time', description: "With the business's offset" });

export const cardSummary = z.object({ brand: z.string(), last4: z.string() });

export const offset = inQuery(wholeNumber(0, 100_000)).default(0);

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextOffset: z.ZodNullable<z.ZodNumber> }> {
  return z.object({ items: z.array(item), nextOffset: z.number().nullable() });
}

export interface Page<Item> {
  items: Item[];
  nextOffset: number | null;
}

/** Makes a page from rows that were fetched with one to spare. */
export function toPage<Item>(rows: Item[], from: number, size: number): Page<Item> {
  return { items: rows.slice(0, size), nextOffset: rows.length > size ? from + size : null };
}

/** The `needs_confirmation` warning that the pro said yes to. If it has changed, they are asked again. */
export const confirmed = z.string().max(50_000).default('');
