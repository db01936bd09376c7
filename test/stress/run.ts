import { setTimeout as sleep } from 'node:timers/promises';
import { HOUR, MINUTE, Refusal } from '@fullchair/domain';
import { setClockTime } from '../../dev/clock';
import { startInbox } from '../../dev/inbox';
import { book, cancelAsClient } from '../support/bookings';
import { createHttpApi } from '../support/http-api';
import { at, newClient, newPro } from '../support/people';
import { createRandom } from '../support/random';
import { everyDay } from '../support/services';
import { createWorld } from '../support/world';
import type { World } from '../support/world';
import { Cluster } from './cluster';
import { FaultInjector } from './faults';
import { findOverlaps, findPendingRows, findViolations } from './invariants';
import { settlePendingPayments, WEIGHTED_OPERATIONS } from './operations';
import type { StressContext } from './operations';

const APPLICATION_NAME = 'stress-server';
const START_DATE = '2027-01-26';
const PRO_COUNT = 8;
const CLIENT_COUNT = 40;
const CONCURRENCY = 8;
const OPERATIONS_PER_OUTAGE = 100;
const DRAIN_ROUND_MS = 1500;
const MAX_ROUNDS_WITHOUT_PROGRESS = 16;

interface StressOptions {
  operationCount: number;
  seed: number;
  disablesIdempotency?: boolean;
}

async function seedUsers(world: World) {
  // The first billing period ends two days into the run, so even a short run has renewals.
  setClockTime(Date.parse(at('12:00', '2026-12-28')));
  const service = { schedule: everyDay('00:00', '24:00') };
  const pros = await Promise.all(
    Array.from({ length: PRO_COUNT }, () => newPro(world, { service })),
  );
  const clients = await Promise.all(Array.from({ length: CLIENT_COUNT }, () => newClient(world)));
  await world.query("update sessions set expires_at = '2099-01-01'");
  setClockTime(Date.parse(at('12:00', START_DATE)));
  return { pros, clients };
}

/**
 * Cancels a booking late, which charges its saved card, and returns the booking's id. The random
 * operations depend on how the processes interleave, so a short run of them may charge no card.
 */
async function chargeLateCancelFee({
  world,
  cluster,
  pros: [pro],
  clients: [client],
}: StressContext) {
  const bookingId = await book(world, client, pro, { start: at('15:00', START_DATE) });
  await cancelAsClient({ api: createHttpApi(cluster.servers[0].origin, client.token) }, bookingId);
  return bookingId;
}

/** Runs the operations, with a process kill and a connection loss alternating between batches. */
async function runOperations(context: StressContext, operationCount: number) {
  context.faults.isEnabled = true;
  const outcomes = { succeeded: 0, rejected: 0, failed: 0 };
  const overlaps: string[] = [];
  let startedCount = 0;

  async function runOperationLoop() {
    while (startedCount++ < operationCount) {
      try {
        await context.random.pickItem(WEIGHTED_OPERATIONS)(context);
        outcomes.succeeded++;
      } catch (error) {
        const isRejection = error instanceof Refusal && error.code !== 'internal';
        outcomes[isRejection ? 'rejected' : 'failed']++;
      }
    }
  }

  async function waitForBatch() {
    const targetCount = Math.min(operationCount, startedCount + OPERATIONS_PER_OUTAGE);
    while (startedCount < targetCount) await sleep(20);
    overlaps.push(...(await findOverlaps(context.world)));
  }

  async function runOutageLoop() {
    while (startedCount < operationCount) {
      await waitForBatch();
      await context.faults.terminateConnections(APPLICATION_NAME);
      await waitForBatch();
      await context.faults.killProcess(context.cluster);
    }
  }

  await Promise.all([runOutageLoop(), ...Array.from({ length: CONCURRENCY }, runOperationLoop)]);
  return { outcomes, overlaps };
}

/** Includes jobs due within a minute, so that none starts while the invariants are being read. */
async function countPendingWork(world: World) {
  const dueJobs = await world.query(
    'select from graphile_worker.jobs where attempts = 0 and run_at <= $1',
    [new Date(Date.now() + MINUTE)],
  );
  return dueJobs.length + (await findPendingRows(world)).length;
}

/** The quiet period: with faults off, advances the clock until the workers have nothing pending. */
async function drainPendingWork(context: StressContext) {
  context.faults.isEnabled = false;
  let lowestPendingCount = Infinity;
  let roundsWithoutProgress = 0;
  while (lowestPendingCount > 0 && roundsWithoutProgress < MAX_ROUNDS_WITHOUT_PROGRESS) {
    await settlePendingPayments(context);
    await context.cluster.advanceClock(HOUR);
    await sleep(DRAIN_ROUND_MS);
    const pendingCount = await countPendingWork(context.world);
    roundsWithoutProgress = pendingCount < lowestPendingCount ? 0 : roundsWithoutProgress + 1;
    lowestPendingCount = Math.min(lowestPendingCount, pendingCount);
  }
}

export async function runStress({
  operationCount,
  seed,
  disablesIdempotency = false,
}: StressOptions) {
  const world = await createWorld();
  const random = createRandom(seed);
  const faults = new FaultInjector(world, random);
  faults.disablesIdempotency = disablesIdempotency;
  const inbox = await startInbox(() => faults.receiveEmail());
  const databaseUrl = new URL(world.parts.settings.DATABASE_URL);
  databaseUrl.searchParams.set('application_name', APPLICATION_NAME);
  const cluster = new Cluster({
    databaseUrl: databaseUrl.href,
    smtpUrl: inbox.url,
    callGateway: (call) => faults.callGateway(call),
  });

  try {
    const context: StressContext = {
      world,
      cluster,
      faults,
      random,
      bookings: [],
      ...(await seedUsers(world)),
    };
    await Promise.all([cluster.addServer(), cluster.addServer()]);
    const chargedBookingId = await chargeLateCancelFee(context);
    const { outcomes, overlaps } = await runOperations(context, operationCount);
    await drainPendingWork(context);
    const ledgerRows = await world.query(
      'select kind, count(*)::int from ledger_entries group by kind',
    );
    return {
      chargedBookingId,
      outcomes,
      faults: faults.counts,
      ledgerEntries: Object.fromEntries(ledgerRows.map(({ kind, count }) => [kind, count])),
      violations: [...overlaps, ...(await findViolations(world, context.bookings))],
    };
  } finally {
    await cluster.stop();
    inbox.close();
    await world.close();
  }
}
