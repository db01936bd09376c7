import { Pool } from 'pg';
import type { FakeRecords } from '../test/fake-gateway/records';

/** In-memory state that must survive a restart to stay consistent with the database. */
interface DevState {
  isSeeding: boolean;
  clockOffsetMs: number;
  gateway: FakeRecords;
}

export interface StateStore {
  initialState: DevState | undefined;
  save(state: DevState): Promise<void>;
  close(): Promise<void>;
}

export async function openStateStore(connectionString: string): Promise<StateStore> {
  const pool = new Pool({ connectionString, max: 1 }).on('error', console.error);
  await pool.query(
    'create table if not exists dev_state (id int primary key, state json not null)',
  );
  const { rows } = await pool.query<{ state: DevState }>('select state from dev_state');
  let savedJson = '';
  return {
    initialState: rows[0]?.state,
    close: () => pool.end(),
    async save(state) {
      const json = JSON.stringify(state);
      if (json === savedJson) return;
      await pool.query(
        'insert into dev_state values (1, $1) on conflict (id) do update set state = $1',
        [json],
      );
      savedJson = json;
    },
  };
}
