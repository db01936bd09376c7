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

const removeJobs = defineQuery((db) =>
  db
    .select({ count: sql`count(graphile_worker.remove_job(key))` })
    .from(sql`unnest(${sql.placeholder('keys')}::text[]) as key`),
);

// `add_jobs` is several times faster than one `add_job` each. It is marked experimental, so
// package.json pins graphile-worker's exact version.
const addJobs = defineQuery((db) =>
  db.select({ count: sql`count(*)` }).from(sql`graphile_worker.add_jobs(array(
    select json_populate_recordset(null::graphile_worker.job_spec, ${sql.placeholder('specs')})))`),
);

/** Applies the last of `changes` for each key. */
export async function writeJobChanges(db: Db, changes: JobChange[]): Promise<void> {
  if (changes.length === 0) return;
  const changesByKey = new Map(changes.map((change) => [change.key, change]));
  const specs = [...changesByKey.values()]
    .filter(({ name }) => name !== undefined)
    .map(({ key, name, payload, runAt }) => ({
      identifier: name,
      payload,
      run_at: runAt,
      job_key: key,
    }));

  // A replaced job is removed first, so that it gets a new id. `add_jobs` alone would reuse the row
  // of a job that was unlocked while still running, and that run would delete it on finishing.
  await removeJobs(db).execute({ keys: [...changesByKey.keys()] });
  if (specs.length > 0) await addJobs(db).execute({ specs: JSON.stringify(specs) });
}
