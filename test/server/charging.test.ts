import { randomUUID } from 'node:crypto';
import { DAY, HOUR, MINUTE, SECOND } from '@fullchair/domain';
import { daily } from '@fullchair/server/workflows/daily';
import { describe, expect, test } from 'vitest';
import {
  bookByHand,
  booked,
  chargedCents,
  complete,
  payableCents,
  payByLink,
  paymentsOf,
  runQuotedCommand,
} from '../support/bookings';
import { at, newPro } from '../support/people';
import type { Pro } from '../support/people';
import { world } from './world';

const ON_CARD = { collect: 'saved_card', tipCents: 10_00 } as const;

async function inTheChair(options?: Parameters<typeof booked>[1]) {
  const booking = await booked(world, options);
  await world.passTo(at('11:00'));
  return booking;
}

async function dispute(id: string, index: number, status: 'open' | 'won' | 'lost') {
  const payment = (await paymentsOf(world, id))[index];
  world.gateway.dispute(payment.provider_ref, status);
  await world.deliverWebhook({ about: 'payment', key: payment.id });
  await world.runJobs();
}

async function transferred(pro: Pro) {
  await daily(world.server.ctx);
  await world.runJobs();
  const all = Object.values(world.gateway.records.transfers);
  return all
    .filter(({ accountRef }) => accountRef === pro.business.payoutAccountId)
    .map(({ amountCents }) => amountCents);
}

describe('completing', () => {
  test.each([
    ['foundation', 0, 6_00, 63_10],
    ['momentum', 30, 0, 68_80],
    ['icon', 0, 0, 69_10],
  ] as const)(
    'the fees on %s leave the tip alone',
    async (plan, platformFeeCents, commissionCents, proceedsCents) => {
      const { pro, id } = await inTheChair({ plan });
      const { breakdown } = await complete(pro, id, ON_CARD);
      expect(breakdown).toMatchObject({
        plan,
        processingFeeCents: 90,
        platformFeeCents,
        commissionCents,
        proceedsCents,
      });
      expect([await payableCents(world, pro), await chargedCents(world, id)]).toEqual([
        proceedsCents,
        70_00,
      ]);
    },
  );

  test('fees round once for the booking, and its payments add up to them', async () => {
    const { pro, id } = await inTheChair({ service: { priceCents: 50_00, depositValue: 25_00 } });
    expect((await complete(pro, id, { collect: 'saved_card' })).breakdown).toMatchObject({
      processingFeeCents: 75,
    });
    expect((await paymentsOf(world, id)).map((payment) => payment.processing_fee_cents)).toEqual([
      38, 37,
    ]);
  });

  test('a deposit is held, not earned, until the outcome', async () => {
    const { pro } = await inTheChair();
    expect(await transferred(pro)).toEqual([]);
  });

  test('tax is charged on the final price and passes through whole, and the receipt says so', async () => {
    const { pro, client, id } = await inTheChair();
    await pro.api.updateBusiness({ taxRatePct: 8.875 });
    const { breakdown } = await complete(pro, id, { ...ON_CARD, priceCents: 50_00 });
    await world.runJobs();
    expect(breakdown).toMatchObject({
      taxCents: 4_44,
      processingFeeCents: 75,
      commissionCents: 5_00,
      proceedsCents: 58_69,
    });
    expect(world.mailbox.to(client).at(-1)!.text).toMatch(
      /Receipt for \$44\.44[^]*Tax: \$4\.44\nTip: \$10\.00\nPaid: \$64\.44/,
    );
  });

  test('cash has no processing fee, and its commission comes out of the next transfer', async () => {
    const { pro, id } = await inTheChair();
    const { breakdown } = await complete(pro, (await bookByHand(pro, at('08:00'))).id, {
      tipCents: 5_00,
    });
    expect(breakdown).toMatchObject({
      processingFeeCents: 0,
      commissionCents: 6_00,
      cashCents: 65_00,
      proceedsCents: 59_00,
    });
    expect(await transferred(pro)).toEqual([]);
    await complete(pro, id, ON_CARD);
    expect(await transferred(pro)).toEqual([57_10]);
    expect((await pro.api.getHome({})).takings.at(-1)).toEqual({
      date: '2027-02-02',
      cents: 135_00,
    });
  });

  test('a deposit above the bill is refunded in part', async () => {
    const { pro, id } = await inTheChair();
    await complete(pro, id, { priceCents: 15_00 });
    await world.runJobs();
    expect(await chargedCents(world, id)).toBe(15_00);
  });

  test('a remainder under 50 cents is written off', async () => {
    const { pro, id } = await inTheChair();
    const done = await complete(pro, id, { priceCents: 20_49, collect: 'saved_card' });
    expect(done).toMatchObject({
      writtenOffCents: 49,
      owedCents: 0,
      breakdown: { serviceCents: 20_00 },
    });
  });

  test.each(['failed', 'authentication_required'] as const)(
    'a charge that ends %s leaves the balance owed, with no fee on it',
    async (later) => {
      const { pro, id } = await inTheChair({ later });
      const done = await complete(pro, id, ON_CARD);
      expect(done).toMatchObject({
        status: 'completed',
        owedCents: 50_00,
        breakdown: { serviceCents: 20_00, commissionCents: 2_00 },
      });
      expect(Object.keys(done.actions)).toEqual(
        expect.arrayContaining(['chargeCard', 'sendPayLink', 'recordCash']),
      );

      await payByLink(world, done.payLink, 'paypal');
      expect(await pro.api.getAppointment({ id })).toMatchObject({
        owedCents: 0,
        breakdown: { proceedsCents: 63_10 },
      });
    },
  );

  test('a double tap charges once', async () => {
    const { pro, id } = await inTheChair();
    const command = { action: 'complete', priceCents: 60_00, ...ON_CARD } as const;
    const request = {
      id,
      command,
      shown: (await pro.api.quoteCommand({ id, command })).amounts,
      requestId: randomUUID(),
    };
    await Promise.all([pro.api.runCommand(request), pro.api.runCommand(request)]);
    expect(await chargedCents(world, id)).toBe(70_00);
  });

  test.each(['before', 'after'] as const)(
    'a timeout %s the money moved ends in one charge',
    async (outage) => {
      const { pro, id } = await inTheChair();
      world.gateway.switches.outage = outage;
      const waiting = await complete(pro, id, ON_CARD);
      expect(waiting).toMatchObject({ processingCents: 50_00, owedCents: 0 });
      expect(waiting.actions.chargeCard).toBeUndefined();

      world.gateway.switches.outage = 'none';
      await world.passTo(Date.now() + MINUTE);
      expect([await chargedCents(world, id), await payableCents(world, pro)]).toEqual([
        70_00, 63_10,
      ]);
    },
  );

  test('ahead of the booked day it takes a confirmation, and the visit is dated today', async () => {
    const { pro, id } = await booked(world);
    await expect(pro.api.checkIn({ id })).rejects.toThrow(
      "This booking isn't until Tuesday, February 2.",
    );
    expect((await complete(pro, id)).client).toMatchObject({ lastVisit: '2027-01-26' });
  });
});

describe('a saved card', () => {
  const start = Date.parse(at('10:00'));
  test.each([
    ['before the booked day', at('23:59', '2027-02-01'), {}, 'from the booked day on'],
    ['above the booked price', start, { priceCents: 60_01 }, 'A price above $60'],
    ['for a tip above half the price', start, { tipCents: 30_01 }, 'A tip above $30'],
    ['after 14 days', start + 14 * DAY + SECOND, {}, 'for 14 days'],
  ])('is not charged %s', async (_, time, bill, reason) => {
    const { pro, id } = await booked(world);
    world.setClock(time);
    await expect(complete(pro, id, { collect: 'saved_card', ...bill })).rejects.toThrow(reason);
    expect(await chargedCents(world, id)).toBe(20_00);
  });

  test.each([
    ['before the booked day', at('23:59', '2027-02-01'), false],
    ['on the booked day', start, true],
    ['after 14 days', start + 14 * DAY + SECOND, false],
  ])(
    'is the default way to complete only while it can be charged: %s',
    async (_, time, canCompleteOnCard) => {
      const { pro, id } = await booked(world);
      world.setClock(time);
      expect(await pro.api.getAppointment({ id })).toMatchObject({ canCompleteOnCard });
    },
  );

  test('is charged right up to those limits', async () => {
    const { pro, id } = await booked(world);
    world.setClock(start + 14 * DAY);
    await complete(pro, id, { collect: 'saved_card', tipCents: 30_00 });
    expect(await chargedCents(world, id)).toBe(90_00);
  });

  test('can be removed only once it secures no open booking', async () => {
    const { pro, client, id } = await inTheChair();
    const [card] = await client.api.listCards({});
    await expect(client.api.removeCard({ id: card!.id })).rejects.toMatchObject({
      code: 'card_in_use',
    });
    await complete(pro, id);
    const saved = Object.keys(world.gateway.records.cards).length;
    await client.api.removeCard({ id: card!.id });
    await world.runJobs();
    expect([
      await client.api.listCards({}),
      Object.keys(world.gateway.records.cards).length,
    ]).toEqual([[], saved - 1]);
  });
});

describe('refunds', () => {
  test('come from the newest payment first, with tax following the service and fees coming back', async () => {
    const { pro, id } = await inTheChair();
    await pro.api.updateBusiness({ taxRatePct: 10 });
    await complete(pro, id, ON_CARD);
    const { breakdown } = await runQuotedCommand(pro, id, {
      action: 'refund',
      serviceCents: 50_00,
      tipCents: 4_00,
    });
    await world.runJobs();

    expect(breakdown).toMatchObject({
      serviceCents: 10_00,
      taxCents: 1_00,
      tipCents: 6_00,
      processingFeeCents: 15,
      commissionCents: 1_00,
    });
    expect(
      (await paymentsOf(world, id)).map((payment) => [payment.refunded_cents, payment.status]),
    ).toEqual([
      [3_00, 'succeeded'],
      [56_00, 'refunded'],
    ]);
    await expect(
      runQuotedCommand(pro, id, { action: 'refund', serviceCents: 10_01, tipCents: 0 }),
    ).rejects.toThrow('Enter at most $10.00.');
  });

  test('are made once on a double tap, and once after a lost reply', async () => {
    const { pro, id } = await inTheChair();
    await complete(pro, id, ON_CARD);
    const command = { action: 'refund', serviceCents: 10_00, tipCents: 0 } as const;
    const request = {
      id,
      command,
      shown: (await pro.api.quoteCommand({ id, command })).amounts,
      requestId: randomUUID(),
    };
    await Promise.all([pro.api.runCommand(request), pro.api.runCommand(request)]);
    world.gateway.switches.outage = 'after';
    await world.runJobs();
    world.gateway.switches.outage = 'none';
    await world.passTo(Date.now() + HOUR);
    expect(await chargedCents(world, id)).toBe(60_00);
  });
});

describe('disputes', () => {
  test('take their amount back until they are won', async () => {
    const { pro, id } = await inTheChair();
    await complete(pro, id, ON_CARD);
    await dispute(id, 1, 'open');
    await dispute(id, 1, 'open');
    expect(await payableCents(world, pro)).toBe(13_10);
    await expect(
      runQuotedCommand(pro, id, { action: 'refund', serviceCents: 30_00, tipCents: 0 }),
    ).rejects.toThrow('disputed');
    await dispute(id, 1, 'won');
    expect(await payableCents(world, pro)).toBe(63_10);
  });

  test('are found without a webhook', async () => {
    const { pro, id } = await inTheChair();
    await complete(pro, id, ON_CARD);
    world.gateway.dispute((await paymentsOf(world, id))[1].provider_ref, 'lost');
    await world.passTo(Date.now() + 7 * DAY);
    expect(await payableCents(world, pro)).toBe(13_10);
  });

  test('lost before the visit leave the whole price to pay', async () => {
    const { pro, id } = await inTheChair();
    await dispute(id, 0, 'lost');

    expect((await complete(pro, id)).breakdown).toMatchObject({
      cashCents: 60_00,
      disputedCents: 0,
    });
  });

  test('lost before the visit are no longer held', async () => {
    const { pro, id } = await booked(world);
    await dispute(id, 0, 'lost');

    expect((await pro.api.getMoney({ period: 'day' })).figures.held).toBe(0);
  });

  test('lost on a no-show fee do not count as paid once it is undone', async () => {
    const { pro, id } = await inTheChair();
    await runQuotedCommand(pro, id, { action: 'markNoShow' });
    await dispute(id, 1, 'lost');

    expect(await runQuotedCommand(pro, id, { action: 'undoNoShow' })).toMatchObject({
      paidCents: 20_00,
    });
  });

  test('lost after the visit leave nothing owed', async () => {
    const { pro, id } = await inTheChair();
    await complete(pro, id, ON_CARD);
    await dispute(id, 1, 'lost');

    expect(await pro.api.getAppointment({ id })).toMatchObject({
      owedCents: 0,
      movements: [{}, { dispute: { status: 'lost', amountCents: 50_00 } }],
    });
  });

  test('hold back the refund of a deposit until they are won', async () => {
    const { pro, id } = await booked(world);
    await dispute(id, 0, 'open');
    await runQuotedCommand(pro, id, { action: 'cancel', askedBy: 'pro' });
    await world.runJobs();
    expect([await chargedCents(world, id), await payableCents(world, pro)]).toEqual([20_00, 0]);
    await dispute(id, 0, 'won');
    expect(await chargedCents(world, id)).toBe(0);
  });
});

describe('transfers', () => {
  test('are tried again after a refusal or a lost reply, and go once', async () => {
    const { pro, id } = await inTheChair();
    await complete(pro, id, ON_CARD);
    world.gateway.switches.transfers = 'refused';
    expect(await transferred(pro)).toEqual([]);
    world.gateway.switches.transfers = 'sent';
    expect(await transferred(pro)).toEqual([63_10]);
    await world.query('update transfers set provider_ref = null where business_id = $1', [
      pro.business.id,
    ]);
    expect(await transferred(pro)).toEqual([63_10]);
    expect((await pro.api.listPayouts({})).payouts).toMatchObject([
      { amountCents: 63_10, status: 'in_transit' },
    ]);
  });

  test('stop, along with payments, when the provider turns payouts off', async () => {
    const { pro, id } = await inTheChair();
    const accountRef = pro.business.payoutAccountId!;
    world.gateway.setAccountReady(accountRef, false);
    await world.deliverWebhook({ about: 'account', accountRef });
    await world.runJobs();

    await expect(complete(pro, id, ON_CARD)).rejects.toThrow('once payout setup is finished');
    await complete(pro, id);
    expect(await transferred(pro)).toEqual([]);
  });

  test('onboarding comes back to the app, and a dead link is renewed for an hour', async () => {
    const pro = await newPro(world, { payouts: false });
    const { url } = await pro.api.startPayoutSetup({ surface: 'phone', returnTo: 'onboarding' });
    const follow = (name: string) => world.server.app.inject(new URL(url).searchParams.get(name)!);

    expect((await follow('refreshUrl')).headers.location).toContain('/onboard/');
    expect((await follow('returnUrl')).headers.refresh).toBe('0; url=fullchair://onboarding');
    expect(await pro.api.getBusiness({})).toMatchObject({ payoutsEnabled: false });
    world.setClock(Date.now() + HOUR);
    expect((await follow('refreshUrl')).headers.location).toBeUndefined();
  });
});

test('the ledger refuses to be rewritten', async () => {
  await expect(world.query('update ledger_entries set payable_cents = 0')).rejects.toThrow(
    'append-only',
  );
});

test('a booking with no outcome is listed, then warned of, then refunded', async () => {
  const { pro, id } = await booked(world);
  const start = Date.parse(at('10:00'));
  await world.passTo(start + 23 * DAY);
  expect((await pro.api.getHome({})).unfinished).toMatchObject([{ id }]);
  expect(world.mailbox.to(pro).at(-1)!.text).toContain('Record one within 7 days');
  await world.passTo(start + 30 * DAY - SECOND);
  expect(await chargedCents(world, id)).toBe(20_00);
  await world.passTo(start + 30 * DAY);
  expect([await chargedCents(world, id), (await pro.api.getHome({})).unfinished]).toEqual([0, []]);
});
