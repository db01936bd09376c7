import { z } from 'zod';
import { byId } from './fields';
import { base64Length } from './photos';
import type { Route } from './route';

export const IMPORT_LIMITS = { rows: 50_000, columns: 200, megabytes: 20, unpackedMegabytes: 100 };

export const IMPORT_FIELDS = [
  'name',
  'firstName',
  'lastName',
  'email',
  'mobile',
  'phone',
  'note',
  'visits',
  'datedVisits',
  'noShows',
  'lateCancels',
  'spend',
  'firstVisit',
  'lastVisit',
  'blocked',
  'id',
] as const;
export const DATE_ORDERS = ['month_first', 'day_first'] as const;
export const IMPORT_GROUPS = ['added', 'existing', 'problems'] as const;

export type ImportField = (typeof IMPORT_FIELDS)[number];
export type DateOrder = (typeof DATE_ORDERS)[number];

export const IMPORT_TOO_LARGE = `Use a file of at most ${IMPORT_LIMITS.megabytes} MB.`;

const importRequest = z.object({
  file: z
    .string()
    .max(base64Length(IMPORT_LIMITS.megabytes), IMPORT_TOO_LARGE)
    .meta({ description: 'A CSV or XLSX file, in base64' }),
  /** What each column holds, in place of what was recognised. */
  fields: z.array(z.enum(IMPORT_FIELDS).nullable()).max(IMPORT_LIMITS.columns).optional(),
  dateOrder: z.enum(DATE_ORDERS).optional(),
});

const previewRow = z.object({ line: z.number(), name: z.string(), detail: z.string() });

const importPreview = z.object({
  columns: z.array(
    z.object({ header: z.string(), sample: z.string(), field: z.enum(IMPORT_FIELDS).nullable() }),
  ),
  /** A date that reads two ways, when nothing in the file settles which is meant. */
  ambiguousDate: z
    .object({ text: z.string(), readings: z.record(z.enum(DATE_ORDERS), z.string()) })
    .nullable(),
  added: z.array(previewRow),
  existing: z.array(previewRow),
  problems: z.array(previewRow),
});

export const csvFile = z.object({ fileName: z.string(), csv: z.string() });

export type ImportRequest = z.infer<typeof importRequest>;
export type ImportPreview = z.infer<typeof importPreview>;
export type CsvFile = z.infer<typeof csvFile>;

const takesFile = {
  method: 'POST',
  access: 'pro',
  topics: [],
  input: importRequest,
  refusals: ['too_large'],
  bodyLimitBytes: base64Length(IMPORT_LIMITS.megabytes + 1),
} as const;

export const clientFileRoutes = {
  previewImport: {
    ...takesFile,
    path: '/business/imports/preview',
    summary: 'What importing a client list would do. Nothing is stored',
    output: importPreview,
  },
  startImport: {
    ...takesFile,
    path: '/business/imports',
    summary: 'Import a client list, whole or not at all',
    output: byId,
  },
  getImport: {
    method: 'GET',
    path: '/business/imports/:id',
    summary: 'How far an import has got',
    access: 'pro',
    topics: ['bookings'],
    params: byId,
    output: z.object({
      status: z.enum(['running', 'done', 'failed']),
      percent: z.number(),
      addedCount: z.number(),
      existingCount: z.number(),
    }),
    refusals: ['not_found'],
  },
  exportClients: {
    method: 'GET',
    path: '/business/client-export',
    summary: 'The whole client list as CSV',
    access: 'pro',
    topics: [],
    output: csvFile,
  },
} as const satisfies Record<string, Route>;
