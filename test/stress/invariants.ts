import { sumOf } from '@fullchair/domain';
import type { FakeGateway } from '../fake-gateway';
import type { World } from '../support/world';
import { getOriginalKey } from './faults';
import type { AcknowledgedBooking } from './operations';

const PENDING_ROWS_SQL = `
  select 'payment ' || id || ' is ' || stage as violation from payments where stage <> 'settled'
  union all select 'refund ' || id || ' is pending' from refunds where status = 'pending'
  union all select 'transfer ' || id || ' is unsent' from transfers where provider_ref is null
  union all select 'booking ' || id || ' is still held' from bookings where held_until is not null
  union all select 'job ' || key || ' is locked or failing: ' || coalesce(last_error, '')
    from graphile_worker.jobs where attempts > 0 and key is not null`;

// The gateway refuses only a refund that its payment doesn't cover, so no retry can succeed.
const FAILED_REFUNDS_SQL = `
  select 'refund ' || id || ' failed' as violation from refunds where status = 'failed'`;

const OVERLAPS_SQL = `
  select 'bookings ' || a.id || ' and ' || b.id || ' overlap' as violation
  from bookings a join bookings b
    on a.business_id = b.business_id and a.id < b.id and a.start < b.busy_until and b.start < a.busy_until
  where a.status in ('booked', 'checked_in') and b.status in ('booked', 'checked_in')`;

const BOOKING_TOTALS_SQL = `
  select id, status in ('booked', 'checked_in') as "isOpen", deposit_cents as "depositCents",
    billed_cents + tip_cents + tax_cents as "billCents",
    paid_cents - (select coalesce(sum(amount_cents - refunded_cents), 0)::int from payments
     where booking_id = bookings.id and method = 'cash') as "paidOnlineCents",
    array(select id from payments where booking_id = bookings.id) as "paymentIds",
    (select coalesce(sum(takings_cents - cash_cents), 0)::int from ledger_entries
     where booking_id = bookings.id) as "ledgerCents"
  from bookings`;

const LEDGER_TOTALS_SQL = `
  select coalesce(sum(payable_cents + processing_fee_cents + platform_fee_cents + commission_cents
      + subscription_cents), 0)::int as "ledgerCents",
    (select coalesce(sum(amount_cents - refunded_cents), 0)::int
     from payments join bookings on bookings.id = booking_id
     where paid_at is not null and bookings.status in ('booked', 'checked_in')) as "heldCents"
  from ledger_entries`;

async function queryViolations(world: World, query: string): Promise<string[]> {
  return (await world.query(query)).map(({ violation }) => violation);
}

export function findPendingRows(world: World) {
  return queryViolations(world, PENDING_ROWS_SQL);
}

export function findOverlaps(world: World) {
  return queryViolations(world, OVERLAPS_SQL);
}

async function findLostBookings(world: World, acknowledged: AcknowledgedBooking[]) {
  const rows = await world.query('select id, confirmed_at from bookings');
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  return acknowledged
    .filter(
      ({ id, isConfirmed }) => !rowsById.has(id) || (isConfirmed && !rowsById.get(id).confirmed_at),
    )
    .map(({ id }) => `acknowledged booking ${id} is missing or unconfirmed`);
}

/** A payment's id is its idempotency key, so a repeated charge counts toward the same payment. */
function sumKeptCentsByPaymentId(gateway: FakeGateway) {
  const totals = new Map<string, number>();
  for (const { key, ref } of Object.values(gateway.records.payments)) {
    const paymentId = getOriginalKey(key);
    totals.set(paymentId, (totals.get(paymentId) ?? 0) + gateway.keptCents(ref));
  }
  return totals;
}

/** A double charge or a double refund makes a booking's gateway total differ from its ledger total. */
async function findBookingMismatches({ query, gateway }: World) {
  const keptCents = sumKeptCentsByPaymentId(gateway);
  const violations: string[] = [];
  for (const totals of await query(BOOKING_TOTALS_SQL)) {
    const { id, isOpen, depositCents, billCents, paidOnlineCents, paymentIds, ledgerCents } =
      totals;
    const gatewayCents = sumOf(paymentIds, (paymentId: string) => keptCents.get(paymentId) ?? 0);
    const maxCents = isOpen ? depositCents : billCents;
    if (gatewayCents > maxCents)
      violations.push(`booking ${id}: charged ${gatewayCents} cents, limit ${maxCents}`);
    if (gatewayCents !== paidOnlineCents)
      violations.push(`booking ${id}: gateway ${gatewayCents} cents, booking ${paidOnlineCents}`);
    if (!isOpen && gatewayCents !== ledgerCents)
      violations.push(`booking ${id}: gateway ${gatewayCents} cents, ledger ${ledgerCents}`);
  }
  return violations;
}

/** The platform's gateway balance must equal held deposits, payable balances, fees and subscriptions. */
async function findBalanceMismatch({ query, gateway }: World) {
  const transfers = Object.values(gateway.records.transfers);
  const gatewayCents =
    gateway.getTotalKeptCents() - sumOf(transfers, ({ amountCents }) => amountCents);
  const [{ ledgerCents, heldCents }] = await query(LEDGER_TOTALS_SQL);
  const expectedCents = ledgerCents + heldCents;
  return gatewayCents === expectedCents
    ? []
    : [`platform balance: gateway ${gatewayCents} cents, ledger ${expectedCents}`];
}

export async function findViolations(world: World, acknowledged: AcknowledgedBooking[]) {
  return [
    ...(await findOverlaps(world)),
    ...(await findLostBookings(world, acknowledged)),
    ...(await findPendingRows(world)),
    ...(await queryViolations(world, FAILED_REFUNDS_SQL)),
    ...(await findBookingMismatches(world)),
    ...(await findBalanceMismatch(world)),
  ];
}
