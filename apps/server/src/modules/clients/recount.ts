import { combineHistories, dueDate, NO_HISTORY } from '@fullchair/domain';
import type { ClientHistory } from '@fullchair/domain';
import { sql } from 'drizzle-orm';
import { IS_OWING_BOOKING } from '../../db/booking-conditions';
import { uuids } from '../../db/columns';
import type { Context } from '../../platform/context';

type Tally = { [Name in keyof ClientHistory]: ClientHistory[Name] } & {
  id: string;
  imported: ClientHistory | null;
  owedCents: number;
};

/** Rebuilds records' totals from their whole history, so that no undo, refund or merge leaves one stale. */
export async function recountClients(tx: Context, ids: readonly string[]): Promise<void> {
  const { rows } = await tx.db.execute<Tally>(sql`
    select clients.id, clients.imported, tally.*, tally."completedCount" as "datedVisitCount"
    from clients, lateral (
      select
        count(*) filter (where status = 'completed')::int as "completedCount",
        count(*) filter (where status = 'no_show' and not policy_paused)::int as "noShowCount",
        count(*) filter (where status = 'late_cancelled')::int as "lateCancelCount",
        min(visit_date)::text as "firstVisit",
        max(visit_date)::text as "lastVisit",
        coalesce(sum(owed_cents) filter (where ${IS_OWING_BOOKING}), 0)::int as "owedCents",
        coalesce(sum((select sum(takings_cents) from ledger_entries where booking_id = bookings.id)), 0)::float8 as "totalSpendCents"
      from bookings where client_id = clients.id
    ) as tally
    where clients.id = any(${uuids(ids)})`);

  const totals = rows.map(({ id, imported, owedCents, ...own }) => {
    const history = combineHistories(own, imported ?? NO_HISTORY);
    return { id, owedCents, dueOn: dueDate(history), ...history };
  });
  await tx.db.execute(sql`
    update clients set
      completed_count = "completedCount", dated_visit_count = "datedVisitCount",
      no_show_count = "noShowCount", late_cancel_count = "lateCancelCount",
      total_spend_cents = "totalSpendCents", owed_cents = "owedCents",
      first_visit = "firstVisit", last_visit = "lastVisit", due_on = "dueOn"
    from json_to_recordset(${JSON.stringify(totals)}) as fresh(
      id uuid, "completedCount" int, "datedVisitCount" int, "noShowCount" int, "lateCancelCount" int,
      "totalSpendCents" bigint, "owedCents" int, "firstVisit" date, "lastVisit" date, "dueOn" date)
    where clients.id = fresh.id`);
}
