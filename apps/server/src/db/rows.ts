import { found } from '@fullchair/domain';
import { sql } from 'drizzle-orm';
import type { SQL, SQLWrapper } from 'drizzle-orm';

export function first<Row>([row]: Row[]): Row | undefined {
  return row;
}

/** The row that a query must find. With none, the caller is told "not found". */
export function only<Row>([row]: Row[]): Row {
  return found(row);
}

export function total(column: SQLWrapper, where: SQLWrapper = sql`true`): SQL<number> {
  return sql`coalesce(sum(${column}) filter (where ${where}), 0)`.mapWith(Number);
}
