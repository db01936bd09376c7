import { randomUUID } from 'node:crypto';
import { dateOf, sumOf, timeOf } from '@fullchair/domain';
import type { Api, Command, Input, OnlineMethod } from '@fullchair/domain';
import {
  approvePayment,
  checkOut,
  confirmWarning,
  getLastPathSegment,
  runQuotedCommand,
} from '../../dev/support/user-actions';
import type { Approval } from '../fake-gateway';
import { at, newClient, newPro } from './people';
import type { Client, Pro, ProOptions } from './people';
import type { World } from './world';

export * from '../../dev/support/user-actions';

interface BookingOptions extends Approval {
  start?: string;
  method?: OnlineMethod;
}

export async function book(
  world: World,
  client: Client,
  pro: Pro,
  { start = at('10:00'), method, ...approval }: BookingOptions = {},
) {
  const { bookingId, payUrl } = await checkOut(client, pro.service.id, start, method);
  if (payUrl) await approvePayment(world, payUrl, approval);
  return bookingId;
}

/** A new pro and client with a confirmed booking, at 10:00 on the Tuesday unless told otherwise. */
export async function booked(world: World, options: ProOptions & BookingOptions = {}) {
  const [pro, client] = [await newPro(world, options), await newClient(world)];
  return { pro, client, id: await book(world, client, pro, options) };
}

export function bookByHand(
  pro: Pro,
  start: string,
  options: Partial<Input<'addAppointment'>> = {},
) {
  const request = {
    requestId: randomUUID(),
    serviceId: pro.service.id,
    date: dateOf(start),
    time: timeOf(start),
    client: { name: 'Owen Pratt', phone: '', email: '' },
    askDeposit: false,
    ...options,
  };
  return confirmWarning((confirmed) => pro.api.addAppointment({ ...request, confirmed }));
}

export function complete(
  pro: Pro,
  id: string,
  options: Partial<Extract<Command, { action: 'complete' }>> = {},
) {
  return runQuotedCommand(pro, id, {
    action: 'complete',
    priceCents: pro.service.priceCents,
    tipCents: 0,
    collect: 'cash',
    ...options,
  });
}

export async function startPayingByLink(
  world: World,
  payLink: string,
  method: OnlineMethod = 'card',
  tipCents = 0,
) {
  const ref = getLastPathSegment(payLink);
  const { actions, start } = await world.guest.getVisit({ ref });
  const { payUrl } = await world.guest.payVisit({
    ref,
    method,
    amountCents: actions.pay!.amountCents,
    tipCents,
    acceptedStart: start,
    surface: 'web',
  });
  return payUrl;
}

export async function payByLink(world: World, payLink: string, method?: OnlineMethod) {
  return approvePayment(world, await startPayingByLink(world, payLink, method));
}

export function paymentsOf(world: World, bookingId: string) {
  return world.query('select * from payments where booking_id = $1 order by position', [bookingId]);
}

/** The booking's charges less its refunds, according to the gateway's records. */
export async function chargedCents(world: World, bookingId: string) {
  const { gateway } = world;
  const paymentIds = (await paymentsOf(world, bookingId)).map(({ id }) => id);
  const charges = Object.values(gateway.records.payments).filter(({ key }) =>
    paymentIds.includes(key),
  );
  return sumOf(charges, ({ ref }) => gateway.keptCents(ref));
}

export async function payableCents(world: World, pro: { business: { id: string } }) {
  const [row] = await world.query(
    'select coalesce(sum(payable_cents), 0)::int as cents from ledger_entries where business_id = $1',
    [pro.business.id],
  );
  return row.cents as number;
}

export async function startsOn({ api }: { api: Api }, serviceId: string, date = '2027-02-02') {
  const { days } = await api.getAvailability({ serviceId, from: date, days: 1 });
  return days.flatMap(({ starts }) => starts.map(timeOf));
}
