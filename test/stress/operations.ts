import { dateOf, HOUR, PLANS, timeOf, zonedTime } from '@fullchair/domain';
import type { Command } from '@fullchair/domain';
import { enqueueJob } from '@fullchair/server/platform/jobs';
import {
  cancelAsClient,
  checkOut,
  confirmWarning,
  getLastPathSegment,
  runQuotedCommand,
} from '../../dev/support/user-actions';
import { createHttpApi } from '../support/http-api';
import { NEW_YORK } from '../support/people';
import type { Client, Pro } from '../support/people';
import type { Random } from '../support/random';
import type { World } from '../support/world';
import type { Cluster } from './cluster';
import type { FaultInjector } from './faults';

const SLOT_STEP_MS = HOUR / 4;
const SLOTS_PER_DAY = 96;
const RECENT_BOOKING_COUNT = 40;

/** A booking whose id a server returned, and whether a server reported it confirmed. */
export interface AcknowledgedBooking {
  id: string;
  pro: Pro;
  client: Client;
  isConfirmed: boolean;
}

export interface StressContext {
  world: World;
  cluster: Cluster;
  faults: FaultInjector;
  random: Random;
  pros: Pro[];
  clients: Client[];
  bookings: AcknowledgedBooking[];
}

function connectAs({ cluster, random }: StressContext, { token }: { token: string }) {
  return { api: createHttpApi(random.pickItem(cluster.servers).origin, token) };
}

function pickStart({ random }: StressContext) {
  const slotIndex = Math.ceil(Date.now() / SLOT_STEP_MS) + random.nextInt(2 * SLOTS_PER_DAY);
  return zonedTime(slotIndex * SLOT_STEP_MS, NEW_YORK.timezone);
}

function pickBooking({ random, bookings }: StressContext) {
  return random.pickItem(bookings.slice(-RECENT_BOOKING_COUNT));
}

function approveAtGateway({ world, faults, random, cluster }: StressContext, payUrl: string) {
  const ref = getLastPathSegment(payUrl);
  const pickResult = () =>
    random.nextBoolean(0.8) ? 'succeeded' : random.pickItem(['failed', 'pending'] as const);
  world.gateway.approve(ref, { onCapture: pickResult(), later: pickResult() });
  const { key } = world.gateway.records.payments[ref];
  faults.sendWebhook(random.pickItem(cluster.servers).origin, { about: 'payment', key });
}

async function createBooking(context: StressContext) {
  const { random } = context;
  const [pro, client] = [random.pickItem(context.pros), random.pickItem(context.clients)];
  const method = random.nextBoolean(0.8) ? 'card' : 'paypal';
  const { bookingId: id, payUrl } = await checkOut(
    connectAs(context, client),
    pro.service.id,
    pickStart(context),
    method,
  );
  const booking = { id, pro, client, isConfirmed: false };
  context.bookings.push(booking);
  if (!payUrl || random.nextBoolean(0.05)) return;

  approveAtGateway(context, payUrl);
  // Some payers never return to the app, which leaves the payment to the webhook or the job.
  if (random.nextBoolean(0.2)) return;
  booking.isConfirmed = (await connectAs(context, client).api.syncVisit({ ref: id })).isConfirmed;
}

function moveAsClient(context: StressContext) {
  const { id, client } = pickBooking(context);
  return connectAs(context, client).api.moveVisit({ ref: id, start: pickStart(context) });
}

function moveAsPro(context: StressContext) {
  const { id, pro } = pickBooking(context);
  const start = pickStart(context);
  const { api } = connectAs(context, pro);
  return confirmWarning((confirmed) =>
    api.moveAppointment({ id, date: dateOf(start), time: timeOf(start), confirmed }),
  );
}

function cancelBooking(context: StressContext) {
  const { id, client } = pickBooking(context);
  return cancelAsClient(connectAs(context, client), id);
}

async function runProCommand(context: StressContext) {
  const { random } = context;
  const { id, pro } = pickBooking(context);
  const { actions } = await connectAs(context, pro).api.getAppointment({ id });
  const completion = {
    action: 'complete',
    priceCents: random.pickItem([60_00, 55_55, 15_00]),
    tipCents: random.pickItem([0, random.nextInt(7_00)]),
  } as const;
  const commands: Command[] = [
    { ...completion, collect: 'saved_card' },
    { ...completion, collect: random.pickItem(['cash', 'link']) },
    { action: 'cancel', askedBy: random.pickItem(['pro', 'client']) },
    { action: 'markNoShow' },
    { action: 'undoNoShow' },
    { action: 'reduceFee', feeCents: random.nextInt(30_00) },
    { action: 'refund', serviceCents: 1 + random.nextInt(10_00), tipCents: 0 },
    { action: random.pickItem(['chargeCard', 'recordCash', 'forgive']) },
  ];
  const allowedCommands = commands.filter(({ action }) => actions[action]?.closedBecause === null);
  return runQuotedCommand(connectAs(context, pro), id, random.pickItem(allowedCommands));
}

async function payAmountDue(context: StressContext) {
  const { id, client } = pickBooking(context);
  const { api } = connectAs(context, client);
  const { owedCents, start, canAddTip } = await api.getVisit({ ref: id });
  const { payUrl } = await api.payVisit({
    ref: id,
    method: 'card',
    amountCents: owedCents,
    tipCents: canAddTip ? context.random.nextInt(7_00) : 0,
    acceptedStart: start,
    surface: 'web',
  });
  approveAtGateway(context, payUrl);
}

async function changePlan(context: StressContext) {
  const { api } = connectAs(context, context.random.pickItem(context.pros));
  await api.choosePlan({ plan: context.random.pickItem(PLANS) });
  approveAtGateway(context, (await api.payForPlan({ surface: 'web', returnTo: 'plan' })).payUrl);
}

export async function settlePendingPayments({ world: { gateway }, random }: StressContext) {
  for (const { ref, status } of Object.values(gateway.records.payments)) {
    if (status === 'processing') gateway.settle(ref, random.pickItem(['succeeded', 'failed']));
  }
}

function advanceClock({ cluster, random }: StressContext) {
  return cluster.advanceClock(random.nextInt(36) * HOUR);
}

function enqueueTransfer({ world, random, pros }: StressContext) {
  return enqueueJob(world.server.ctx, 'transferBalance', {
    businessId: random.pickItem(pros).business.id,
  });
}

const OPERATION_WEIGHTS = [
  [createBooking, 36],
  [runProCommand, 36],
  [moveAsClient, 5],
  [moveAsPro, 4],
  [cancelBooking, 6],
  [payAmountDue, 7],
  [changePlan, 2],
  [settlePendingPayments, 1],
  [enqueueTransfer, 2],
  [advanceClock, 1],
] as const;

/** Each operation, repeated by its weight, so that a uniform pick follows the weights. */
export const WEIGHTED_OPERATIONS = OPERATION_WEIGHTS.flatMap(([operation, weight]) =>
  Array.from({ length: weight }, () => operation),
);
