import { MINUTE, SECOND } from '@fullchair/domain';
import { describe, expect, test } from 'vitest';
import {
  approvePayment,
  book,
  cancelAsClient,
  chargedCents,
  checkOut,
  followReturnUrl,
  getLastPathSegment,
  paymentsOf,
  startsOn,
} from '../support/bookings';
import { at, newClient, newPro, THE_WEEK_BEFORE } from '../support/people';
import type { ProOptions } from '../support/people';
import { GEL_SET } from '../support/services';
import { world } from './world';

const after = (minutes: number) => Date.parse(THE_WEEK_BEFORE) + minutes * MINUTE;

async function held(options?: ProOptions) {
  const [pro, client] = [await newPro(world, options), await newClient(world)];
  const { bookingId: id, payUrl } = await checkOut(client, pro.service.id, at('10:00'));
  const retry = (method: 'card' | 'paypal') =>
    client.api.payVisit({
      ref: id,
      method,
      amountCents: 20_00,
      acceptedStart: at('10:00'),
      surface: 'web',
    });
  const isFree = async () =>
    (await startsOn({ api: world.guest }, pro.service.id)).includes('10:00');
  return { pro, client, id, payUrl, retry, isFree, visit: () => client.api.getVisit({ ref: id }) };
}

test('a paid deposit confirms the booking, and only then does anyone hear of it', async () => {
  const { pro, client, id, payUrl, visit } = await held();
  await world.runJobs();
  expect(await visit()).toMatchObject({
    status: 'booked',
    isConfirmed: false,
    holdSecondsLeft: 600,
    depositStatus: 'none',
  });
  expect([...world.mailbox.to(client), ...world.mailbox.to(pro)]).toEqual([]);

  const { headers } = await approvePayment(world, payUrl);
  await world.runJobs();
  expect(headers.location).toBe(`http://localhost:4000/booking/${id}?returned=1`);
  expect(await visit()).toMatchObject({
    isConfirmed: true,
    depositStatus: 'paid',
    paidCents: 20_00,
    owedCents: 0,
    card: { last4: '4242' },
  });
  expect(world.mailbox.to(client).map(({ subject }) => subject)).toEqual([
    "You're booked · Gel set, Tue, Feb 2, 10:00 AM",
  ]);
  expect(world.mailbox.to(pro)).toHaveLength(1);
});

test('with nothing due, checkout confirms at once, and a double tap books once', async () => {
  const { pro, client, id, payUrl, visit } = await held({
    service: { depositValue: 0 },
    payouts: false,
  });
  expect(payUrl).toBeNull();
  expect(await visit()).toMatchObject({
    isConfirmed: true,
    isPolicyAccepted: true,
    hasCardTerms: false,
  });
  expect(await checkOut(client, pro.service.id, at('10:00'))).toEqual({
    bookingId: id,
    payUrl: null,
  });
});

test('a required card is saved with nothing charged', async () => {
  const { id, payUrl, visit } = await held({
    service: { depositValue: 0 },
    policy: { cardRequired: true },
  });
  expect(await visit()).toMatchObject({ isConfirmed: false, methods: ['card'] });
  await approvePayment(world, payUrl);
  expect(await visit()).toMatchObject({
    isConfirmed: true,
    hasCardTerms: true,
    depositStatus: 'none',
  });
  expect(await chargedCents(world, id)).toBe(0);
});

test('a declined card holds the time for ten minutes, then leaves no trace', async () => {
  const { pro, client, payUrl, visit, isFree } = await held();
  world.gateway.decline(getLastPathSegment(payUrl));
  await world.passTo(after(10) - SECOND);
  expect(await visit()).toMatchObject({ paymentFailure: 'declined', holdSecondsLeft: 1 });
  expect(await isFree()).toBe(false);

  world.setClock(after(10));
  expect(await isFree()).toBe(true);
  await world.passTo(at('11:00'));
  expect(await visit()).toMatchObject({
    status: 'cancelled',
    isConfirmed: false,
    owedCents: 0,
    actions: {},
  });
  expect(world.mailbox.to(client)).toEqual([]);
  expect((await pro.api.listClients({})).items).toEqual([]);
  expect((await client.api.listVisits({ when: 'past' })).items).toEqual([]);
});

test('a decline can be retried by the other method, on its own terms', async () => {
  const { id, payUrl, retry, visit } = await held();
  world.gateway.decline(getLastPathSegment(payUrl));
  await followReturnUrl(world, payUrl);
  await approvePayment(world, (await retry('paypal')).payUrl);

  expect(await visit()).toMatchObject({
    isConfirmed: true,
    hasCardTerms: false,
    card: null,
    paymentFailure: null,
  });
  expect(await chargedCents(world, id)).toBe(20_00);
});

test('a failed capture goes back to held', async () => {
  const { payUrl, visit } = await held();
  await approvePayment(world, payUrl, { onCapture: 'failed' });
  expect(await visit()).toMatchObject({
    isConfirmed: false,
    paymentFailure: 'declined',
    actions: { pay: { closedBecause: null } },
  });
});

test('repeating checkout returns the same unpaid hold, and one charge in all', async () => {
  const { pro, client, id, payUrl, visit } = await held();
  world.setClock(after(4));
  expect(await startsOn(client, pro.service.id)).toContain('10:00');
  expect(await checkOut(client, pro.service.id, at('10:00'))).toEqual({ bookingId: id, payUrl });
  expect(await visit()).toMatchObject({ isConfirmed: false, holdSecondsLeft: 360 });

  await approvePayment(world, payUrl);
  await followReturnUrl(world, payUrl);
  expect(await chargedCents(world, id)).toBe(20_00);
});

test('a new checkout with the same pro replaces the hold, and its old page takes no money', async () => {
  const { pro, client, id, payUrl, visit } = await held();
  await checkOut(client, pro.service.id, at('10:30'));
  await approvePayment(world, payUrl);
  expect(await visit()).toMatchObject({ status: 'cancelled' });
  expect(await chargedCents(world, id)).toBe(0);
});

test('one account has at most three holds, even all at once', async () => {
  const client = await newClient(world);
  const pros = await Promise.all(Array.from({ length: 6 }, () => newPro(world)));
  const results = await Promise.allSettled(
    pros.map((pro) => checkOut(client, pro.service.id, at('10:00'))),
  );
  expect(
    results.flatMap((result) => (result.status === 'rejected' ? result.reason.code : [])),
  ).toEqual(Array(3).fill('too_many_holds'));
});

test('leaving a hold is free, even inside the window', async () => {
  world.setClock(at('09:00'));
  const { client, id, isFree } = await held();
  expect(await cancelAsClient(client, id)).toMatchObject({ status: 'cancelled', owedCents: 0 });
  expect(await isFree()).toBe(true);
});

describe('when webhooks go astray', () => {
  test('an approval is found with no webhook and no return, and late webhooks change nothing', async () => {
    const { client, id, payUrl, visit } = await held();
    await world.passTo(after(2));
    world.gateway.approve(getLastPathSegment(payUrl));
    await world.passTo(after(3));
    const confirmed = await visit();
    expect(confirmed).toMatchObject({ isConfirmed: true, depositStatus: 'paid' });

    const [{ id: key }] = await paymentsOf(world, id);
    for (const minutes of [11, 12]) {
      await world.deliverWebhook({ about: 'payment', key });
      await world.passTo(after(minutes));
    }
    expect(await visit()).toEqual(confirmed);
    expect(world.mailbox.to(client)).toHaveLength(1);
  });

  test("the check at the hold's end finds a last-second approval", async () => {
    const { payUrl, visit } = await held();
    await world.passTo(after(9.9));
    world.gateway.approve(getLastPathSegment(payUrl));
    await world.passTo(after(10) + SECOND);
    expect(await visit()).toMatchObject({ isConfirmed: true });
  });

  test('an unsigned webhook is refused, and one about a stranger is ignored', async () => {
    const unsigned = await world.server.app.inject({
      method: 'POST',
      url: '/webhooks/paypal',
      payload: { about: 'nothing' },
    });
    expect(unsigned.statusCode).toBe(400);
    expect((await world.deliverWebhook({ about: 'payment', key: 'order-17' })).statusCode).toBe(
      200,
    );
  });

  test('the return page, a webhook and the app all at once capture once', async () => {
    const { client, id, payUrl, visit } = await held();
    world.gateway.approve(getLastPathSegment(payUrl));
    await world.deliverWebhook({ about: 'payment', key: (await paymentsOf(world, id))[0].id });
    await Promise.all([
      followReturnUrl(world, payUrl),
      world.runJobs(),
      client.api.syncVisit({ ref: id }),
      followReturnUrl(world, payUrl),
    ]);
    await world.runJobs();
    expect((await visit()).movements).toHaveLength(1);
    expect(world.mailbox.to(client)).toHaveLength(1);
  });
});

describe('an approval that is no longer wanted', () => {
  test('costs nothing after the time has gone to someone else', async () => {
    const { pro, id, payUrl, visit } = await held();
    world.setClock(after(10));
    await book(world, await newClient(world), pro);
    await approvePayment(world, payUrl);
    expect(await visit()).toMatchObject({ status: 'cancelled' });
    expect(await chargedCents(world, id)).toBe(0);
  });

  test('costs nothing after the hold, even if no job has released it', async () => {
    const { id, payUrl } = await held();
    world.setClock(after(12));
    await approvePayment(world, payUrl);
    expect(await chargedCents(world, id)).toBe(0);
  });

  test('costs nothing from a second tab', async () => {
    const { id, payUrl, retry } = await held();
    const second = await retry('paypal');
    await Promise.all([approvePayment(world, payUrl), approvePayment(world, second.payUrl)]);
    expect(await chargedCents(world, id)).toBe(20_00);
  });

  test('is refunded unasked if it was captured anyway', async () => {
    const { client, id, payUrl, visit } = await held();
    await approvePayment(world, payUrl, { onCapture: 'pending' });
    await cancelAsClient(client, id);
    world.gateway.settle(getLastPathSegment(payUrl), 'succeeded');
    await world.passTo(after(5));
    expect(await visit()).toMatchObject({ status: 'cancelled', depositStatus: 'refunded' });
    expect(await chargedCents(world, id)).toBe(0);
  });
});

describe('a pending capture', () => {
  test.each([
    ['succeeded', { status: 'booked', isConfirmed: true }],
    ['failed', { status: 'cancelled', isConfirmed: false }],
  ] as const)('keeps the slot until it has %s', async (result, expected) => {
    const { payUrl, visit, isFree } = await held();
    await approvePayment(world, payUrl, { onCapture: 'pending' });
    await world.passTo(after(600));
    expect(await isFree()).toBe(false);
    world.gateway.settle(getLastPathSegment(payUrl), result);
    await world.passTo(after(700));
    expect(await visit()).toMatchObject(expected);
  });

  test('that fails is reported to the client alone', async () => {
    const { pro, client, payUrl } = await held();
    await approvePayment(world, payUrl, { onCapture: 'pending' });
    world.gateway.settle(getLastPathSegment(payUrl), 'failed');
    await world.passTo(after(700));

    expect(world.mailbox.to(client)).toMatchObject([
      { text: expect.stringContaining("This time isn't booked.") },
    ]);
    expect(world.mailbox.to(pro)).toEqual([]);
  });

  test('lets go when the start passes', async () => {
    const { payUrl, visit } = await held();
    await approvePayment(world, payUrl, { onCapture: 'pending' });
    await world.passTo(at('10:00'));
    expect(await visit()).toMatchObject({ status: 'cancelled' });
  });
});

test('the hold stands when the provider is down, and can be paid later', async () => {
  const [pro, client] = [await newPro(world), await newClient(world)];
  world.gateway.switches.outage = 'before';
  const { bookingId: ref, payUrl } = await checkOut(client, pro.service.id, at('10:00'));
  expect(payUrl).toBeNull();
  world.gateway.switches.outage = 'none';
  expect(await book(world, client, pro)).toBe(ref);
  expect(await client.api.getVisit({ ref })).toMatchObject({ isConfirmed: true });
});

test('checkout is refused if the price changed since it was shown', async () => {
  const [pro, client] = [await newPro(world), await newClient(world)];
  const order = { serviceId: pro.service.id, start: at('10:00') };
  const { deal } = await client.api.getOffer(order);
  await pro.api.editService({ ...pro.service, priceCents: 70_00 });
  await expect(
    client.api.checkout({ ...order, deal, method: 'card', accepted: true, surface: 'web' }),
  ).rejects.toMatchObject({ code: 'offer_changed' });
});

test('until payouts are on, a service with a deposit says why it cannot be booked', async () => {
  const pro = await newPro(world, { payouts: false });
  await pro.api.addService({ ...GEL_SET, depositValue: 0 });
  const { services } = await world.guest.getProvider({ slug: pro.business.slug });
  expect(services.map(({ closedBecause }) => closedBecause)).toEqual([
    "Needs a deposit, and Gloss Studio can't take payments online yet.",
    null,
  ]);
  await expect(checkOut(await newClient(world), pro.service.id, at('10:00'))).rejects.toMatchObject(
    { code: 'payouts_not_ready' },
  );
});
