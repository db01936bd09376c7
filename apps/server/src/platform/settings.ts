import { z } from 'zod';

const origin = z.url({ protocol: /^https?$/ }).transform((url) => new URL(url).origin);

export const commaSeparated = z.string().transform((list) => list.split(/[\s,]+/).filter(Boolean));

/** What the server needs whichever adapters it is given. */
export const serverSettings = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  PUBLIC_URL: origin,
  /** Where the web app is, if this server isn't the one that serves it. */
  APP_URL: origin.optional(),
  SECRET: z.string().min(32, 'must be at least 32 characters'),
  MAIL_FROM: z.email(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  /** The addresses of proxies whose X-Forwarded-For can be believed, comma-separated. */
  TRUSTED_PROXIES: z.string().optional(),
  APPLE_TEAM_ID: z.string().optional(),
  ANDROID_CERT_SHA256: commaSeparated.default([]),
  LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
});

export type Settings = z.infer<typeof serverSettings>;

export class SettingsError extends Error {}

/** Names every missing or malformed setting at once. */
export function readSettings<Schema extends z.ZodType>(
  schema: Schema,
  env: NodeJS.ProcessEnv,
): z.infer<Schema> {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const result = schema.safeParse(given);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path: [name], message }) =>
    String(name) in given ? `${String(name)}: ${message}` : `${String(name)} is missing`,
  );
  throw new SettingsError(`Check these settings:\n  ${problems.join('\n  ')}`);
}

export function buildAppUrl({ APP_URL, PUBLIC_URL }: Settings, path = ''): string {
  return (APP_URL ?? PUBLIC_URL) + path;
}
