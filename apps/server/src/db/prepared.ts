import { eq, sql } from 'drizzle-orm';
import type { Placeholder, SQL } from 'drizzle-orm';
import type { PgColumn, PgInsertValue, PgTable } from 'drizzle-orm/pg-core';
import type { Db } from './connect';
import { only } from './rows';

let statementCount = 0;

/**
 * Defines a prepared statement. Drizzle builds it once per `Db` and PostgreSQL plans it once per
 * connection. For an indexed lookup, those two steps cost several times more than execution.
 */
export function defineQuery<Prepared>(
  build: (db: Db) => { prepare(name: string): Prepared },
): (db: Db) => Prepared {
  const name = `statement_${statementCount++}`;
  const preparedByDb = new WeakMap<Db, Prepared>();
  return (db) => {
    const prepared = preparedByDb.get(db) ?? build(db).prepare(name);
    preparedByDb.set(db, prepared);
    return prepared;
  };
}

/** A placeholder for an instant, whose value is passed in epoch milliseconds. */
export function bindInstant(name: string): SQL {
  return sql`to_timestamp(${sql.placeholder(name)}::float8 / 1000)`;
}

type Values = Record<string, unknown>;
type Placeholders = Record<string, Placeholder | null>;
type RowStatement = { execute(values: Values): Promise<unknown> };

/** Nulls stay literal because Drizzle would pass a null placeholder value to the column's encoder. */
function toPlaceholders(values: Values): Placeholders {
  const entries = Object.entries(values).filter(([, value]) => value !== undefined);
  return Object.fromEntries(
    entries.map(([name, value]) => [name, value === null ? null : sql.placeholder(name)]),
  );
}

interface RowWriter<Table extends PgTable> {
  insert(db: Db, values: Table['$inferInsert']): Promise<Table['$inferSelect']>;
  update(
    db: Db,
    id: string,
    changes: Partial<Table['$inferInsert']>,
  ): Promise<Table['$inferSelect']>;
}

/**
 * Writes single rows of `table`, with one prepared statement for each set of columns. Both methods
 * throw `not_found` if no row is written: `insert` for a taken id, and `update` for an unknown one.
 */
export function defineRowWriter<Table extends PgTable & { id: PgColumn }>(
  table: Table,
): RowWriter<Table> {
  const queries = new Map<string, (db: Db) => RowStatement>();

  function defineWrite(
    operation: 'insert' | 'update',
    columns: Placeholders,
  ): (db: Db) => RowStatement {
    return defineQuery<RowStatement>((db) =>
      operation === 'insert'
        ? db
            .insert(table)
            .values(columns as PgInsertValue<Table>)
            .onConflictDoNothing({ target: table.id })
            .returning()
        : db
            .update<PgTable>(table)
            .set(columns)
            .where(eq(table.id, sql.placeholder('id')))
            .returning(),
    );
  }

  async function writeRow(
    db: Db,
    operation: 'insert' | 'update',
    values: Values,
    id?: string,
  ): Promise<Table['$inferSelect']> {
    const columns = toPlaceholders(values);
    const key = operation + JSON.stringify(columns);
    const query = queries.get(key) ?? defineWrite(operation, columns);
    queries.set(key, query);
    return only((await query(db).execute({ id, ...values })) as Table['$inferSelect'][]);
  }

  return {
    insert: (db, values) => writeRow(db, 'insert', values),
    update: (db, id, changes) => writeRow(db, 'update', changes, id),
  };
}
