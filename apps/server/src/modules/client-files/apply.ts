import { dueDate, NO_HISTORY } from '@fullchair/domain';
import { and, eq, sql } from 'drizzle-orm';
import { at, uuids } from '../../db/columns';
import { first } from '../../db/rows';
import { clientImports } from '../../db/tables/imports';
import type { Context } from '../../platform/context';
import type { JobPayloads } from '../../platform/jobs';
import { withBusinessLock } from '../businesses/lock';
import { linkAccounts } from '../clients/linking';
import { notifyClientsChanged } from '../clients/records';
import { recountClients } from '../clients/recount';
import { matchPeople } from './match';
import type { Draft } from './match';

const BATCH_SIZE = 1000;

/** A new client is inserted with its imported history as its totals, so it needs no recount. */
async function upsertClients(tx: Context, businessId: string, drafts: Draft[]): Promise<void> {
  const rows = drafts.map(({ id, name, nameKey, email, phone, isBlocked, imported }) => {
    const history = imported ?? NO_HISTORY;
    return {
      id,
      name,
      nameKey,
      email,
      phone,
      isBlocked,
      imported,
      dueOn: dueDate(history),
      ...history,
    };
  });
  await tx.db.execute(sql`
    insert into clients (business_id, created_at, id, name, name_key, email, phone, is_blocked,
      imported, completed_count, dated_visit_count, no_show_count, late_cancel_count,
      total_spend_cents, first_visit, last_visit, due_on)
    select ${businessId}, ${at(tx.now())}, draft.*
    from json_to_recordset(${JSON.stringify(rows)}) as draft(
      id uuid, name text, "nameKey" text, email text, phone text, "isBlocked" boolean,
      imported jsonb, "completedCount" int, "datedVisitCount" int, "noShowCount" int,
      "lateCancelCount" int, "totalSpendCents" bigint, "firstVisit" date, "lastVisit" date, "dueOn" date)
    on conflict (id) do update set email = excluded.email, phone = excluded.phone,
      is_blocked = excluded.is_blocked, imported = excluded.imported`);
}

async function insertMissingNotes(tx: Context, drafts: Draft[]): Promise<void> {
  const notes = drafts.flatMap(({ id, notes: texts }) =>
    [...new Set(texts)].map((text, index) => ({ id, text, index })),
  );
  // Notes are listed newest first, so subtracting `index` keeps the file's order.
  await tx.db.execute(sql`
    insert into client_notes (client_id, text, at)
    select id, text, ${at(tx.now())} - index * interval '1 millisecond'
    from json_to_recordset(${JSON.stringify(notes)}) as note(id uuid, text text, index int)
    where not exists (select from client_notes where client_id = note.id and client_notes.text = note.text)`);
}

async function writeDrafts(tx: Context, businessId: string, drafts: Draft[]): Promise<void> {
  await upsertClients(tx, businessId, drafts);
  await insertMissingNotes(tx, drafts);
  const existingIds = drafts.filter(({ isNew }) => !isNew).map(({ id }) => id);
  await recountClients(tx, existingIds);
  await linkAccounts(tx, sql`clients.id = any(${uuids(drafts.map(({ id }) => id))})`);
}

/** Writes the whole list in one transaction, and its progress outside it, where the app can see. */
export async function applyImport(
  ctx: Context,
  { importId }: JobPayloads['applyImport'],
): Promise<void> {
  const isRunning = and(eq(clientImports.id, importId), eq(clientImports.status, 'running'));
  const job = await ctx.db.select().from(clientImports).where(isRunning).then(first);
  if (!job) return;
  try {
    await withBusinessLock(ctx, job.businessId, async (tx, business) => {
      const { added, existing, drafts } = await matchPeople(tx, business.id, job.people);
      for (let done = 0; done < drafts.length; done += BATCH_SIZE) {
        // Not awaited: waiting for a second connection while holding one could starve the pool.
        ctx.db
          .update(clientImports)
          .set({ percent: Math.floor((100 * done) / drafts.length) })
          .where(isRunning)
          .catch(() => undefined);
        await writeDrafts(tx, business.id, drafts.slice(done, done + BATCH_SIZE));
      }
      const counts = { addedCount: added.length, existingCount: existing.length };
      await tx.db
        .update(clientImports)
        .set({ status: 'done', percent: 100, people: [], ...counts })
        .where(isRunning);
      await notifyClientsChanged(tx, business);
    });
  } catch (err) {
    ctx.log.error({ err }, 'import failed, and changed nothing');
    await ctx.db.update(clientImports).set({ status: 'failed', people: [] }).where(isRunning);
  }
}
