import { sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { customType } from 'drizzle-orm/pg-core';

/** A timestamptz that reads as epoch milliseconds, so rows go straight into the domain's rules. */
export const instant = customType<{ data: number; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  toDriver: (value) => new Date(value).toISOString(),
  fromDriver: (value) => Date.parse(value),
});

export const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** An instant in plain SQL. Queries never call now(): the server's clock is the only one. */
export function at(value: number): SQL {
  return sql`${new Date(value).toISOString()}::timestamptz`;
}

export function uuids(ids: readonly string[]): SQL {
  return sql`${sql.param(ids)}::uuid[]`;
}
