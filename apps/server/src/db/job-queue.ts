import { sql } from 'drizzle-orm';
import type { Db } from './connect';
import { defineQuery } from './prepared';

/** Adds or replaces the job with `key`. Without a `name`, it removes that job. */
export interface JobChange {
  key: string;
  name?: string;
  payload?: object;
  runAt?: Date;
}

// A replaced job is removed first, so that it gets a new id. `add_job` alone would reuse the row of
// a job that was unlocked while still running, and that run would delete the row when it finished.
const applyChanges = defineQuery((db) =>
  db.select({
    removed: sql`(graphile_worker.remove_job(key)).id`,
    added: sql`case when name is not null
        then (graphile_worker.add_job(name, payload, run_at => "runAt", job_key => key)).id end`,
  }).from(sql`json_to_recordset(${sql.placeholder('changes')})
      as change(key text, name text, payload json, "runAt" timestamptz)`),
);

/** Applies `changes` in order, in one query. */
export async function writeJobChanges(db: Db, changes: JobChange[]): Promise<void> {
  if (changes.length > 0) await applyChanges(db).execute({ changes: JSON.stringify(changes) });
}
