import { DAY, PERIOD_FIGURES, SECOND, STANDING_FIGURES } from '@fullchair/domain';
import type { Plan } from '@fullchair/domain';
import { storedPlans } from '@fullchair/server/modules/plans/stored-plans';
import { createServer } from '@fullchair/server/server';
import { daily } from '@fullchair/server/workflows/daily';
import Papa from 'papaparse';
import { describe, expect, onTestFinished, test } from 'vitest';
import { localPlans } from '../../dev/local-plans';
import type { Approval } from '../fake-gateway';
import {
  approvePayment,
  book,
  bookByHand,
  booked,
  complete,
  paymentsOf,
  runQuotedCommand,
} from '../support/bookings';
import { at, newClient, newPro } from '../support/people';
import type { Pro } from '../support/people';
import { world } from './world';

const RENEWAL = Date.parse(at('00:00', '2027-02-26'));

async function giveCard(pro: Pro, approval?: Approval) {
  await approvePayment(
    world,
    (await pro.api.payForPlan({ surface: 'web', returnTo: 'plan' })).payUrl,
    approval,
  );
}

async function subscribed(plan: Plan, next = plan, approval?: Approval) {
  const pro = await newPro(world);
  await pro.api.choosePlan({ plan });
  await giveCard(pro, approval);
  await pro.api.choosePlan({ plan: next });
  return pro;
}

async function billedCents(pro: Pro) {
  const payments = await world.query(
    "select id from payments where business_id = $1 and kind = 'plan'",
    [pro.business.id],
  );
  return payments.reduce((sum, { id }) => sum + world.gateway.keptCents(`pay_${id}`), 0);
}

const subjectsTo = (pro: Pro) => world.mailbox.to(pro).map(({ subject }) => subject);

describe.each([
  ['stored plans', storedPlans],
  ['local plans', localPlans],
])('%s', (_, makePlans) => {
  const plans = makePlans(() => world.server.ctx);

  async function startingOn(plan: Plan) {
    const pro = await newPro(world);
    expect(await plans.getPlan(pro.business.id)).toMatchObject({
      plan: 'foundation',
      isFirstChoice: true,
    });
    await plans.changePlan(pro.business.id, plan);
    await giveCard(pro);
    return pro.business.id;
  }

  test('start the first choice at once', async () => {
    expect(await plans.getPlan(await startingOn('icon'))).toEqual({
      plan: 'icon',
      nextPlan: 'icon',
      period: { start: '2027-01-26', end: '2027-02-26' },
      isFirstChoice: false,
    });
  });

  test('apply only the last of several changes, from the very start of the next period', async () => {
    const id = await startingOn('foundation');
    await plans.changePlan(id, 'icon');
    await plans.changePlan(id, 'momentum');
    world.setClock(RENEWAL - SECOND);
    expect(await plans.getPlan(id)).toMatchObject({ plan: 'foundation', nextPlan: 'momentum' });
    world.setClock(RENEWAL);
    expect(await plans.getPlan(id)).toMatchObject({ plan: 'momentum', nextPlan: 'momentum' });
  });

  test('cancel at the end of the period, unless that is withdrawn', async () => {
    const [leaving, staying] = [await startingOn('icon'), await startingOn('icon')];
    for (const id of [leaving, staying]) await plans.cancelPlan(id);
    await plans.changePlan(staying, 'icon');
    expect(await plans.getPlan(leaving)).toMatchObject({ plan: 'icon', nextPlan: 'foundation' });
    world.setClock(RENEWAL);
    expect([(await plans.getPlan(leaving)).plan, (await plans.getPlan(staying)).plan]).toEqual([
      'foundation',
      'icon',
    ]);
  });

  test('keep a month-end anchor through a leap February', async () => {
    world.setClock(at('23:30', '2028-01-31'));
    const id = await startingOn('momentum');
    world.setClock(at('00:00', '2028-02-29'));
    expect(await plans.getPlan(id)).toMatchObject({
      plan: 'momentum',
      period: { start: '2028-02-29', end: '2028-03-31' },
    });
  });
});

describe('billing', () => {
  test('gives notice of a change, then charges and sends the invoice', async () => {
    const pro = await subscribed('foundation', 'icon');
    await world.passTo(RENEWAL - 3 * DAY);
    await world.passTo(RENEWAL);
    expect(subjectsTo(pro)).toEqual(['You move to Icon on Feb 26', 'Your Icon invoice']);
    expect(await billedCents(pro)).toBe(89_99);
  });

  test('charges once when two workers and a request all renew at once', async () => {
    const pro = await subscribed('icon');
    const second = await createServer(world.parts);
    onTestFinished(second.close);
    world.setClock(RENEWAL);
    await Promise.all([
      world.runJobs(),
      second.runDueJobs(),
      second.ctx.plans.getPlan(pro.business.id),
      pro.api.getPlanOverview({}),
    ]);
    expect(await billedCents(pro)).toBe(2 * 89_99);
  });

  test('leaves a failed upgrade on the old rates, and starts it when the invoice is paid', async () => {
    const pro = await subscribed('momentum', 'icon', { later: 'failed' });
    await world.passTo(RENEWAL);
    expect(await pro.api.getPlanOverview({})).toMatchObject({
      plan: 'momentum',
      unpaid: { plan: 'icon', nextTryOn: '2027-02-27' },
    });
    await giveCard(pro);
    await world.passTo(RENEWAL + 8 * DAY);
    expect([await pro.api.getPlanOverview({}), await billedCents(pro)]).toMatchObject([
      { plan: 'icon', unpaid: null },
      39_99 + 89_99,
    ]);
  });

  test('asks for a card when a plan is due to start without one', async () => {
    const pro = await newPro(world);
    await pro.api.choosePlan({ plan: 'foundation' });
    await pro.api.choosePlan({ plan: 'icon' });
    await world.passTo(RENEWAL);

    expect(subjectsTo(pro)).toContain('Add a billing card to start Icon');
  });

  test('recovers a failed renewal on a retry', async () => {
    const pro = await subscribed('icon', 'icon', { later: 'failed' });
    for (const days of [0, 1]) await world.passTo(RENEWAL + days * DAY);
    Object.values(world.gateway.records.cards).at(-1)!.later = 'succeeded';
    await world.passTo(RENEWAL + 3 * DAY);
    expect([await pro.api.getPlanOverview({}), await billedCents(pro)]).toMatchObject([
      { plan: 'icon', unpaid: null },
      2 * 89_99,
    ]);
  });

  test('ends on Foundation after the tries at 1, 3 and 7 days, with the invoice still payable', async () => {
    const pro = await subscribed('icon', 'icon', { later: 'failed' });
    const tries = [];
    for (const days of [0, 1, 3, 7]) {
      await world.passTo(RENEWAL + days * DAY);
      const { plan, unpaid } = await pro.api.getPlanOverview({});
      tries.push(`${plan} ${unpaid!.nextTryOn}`);
    }
    expect(tries).toEqual([
      'icon 2027-02-27',
      'icon 2027-03-01',
      'icon 2027-03-05',
      'foundation null',
    ]);
    expect(subjectsTo(pro).at(-1)).toBe("You're now on Foundation");
    await giveCard(pro);
    expect(await pro.api.getPlanOverview({})).toMatchObject({ plan: 'icon', nextPlan: 'icon' });
  });

  test('keeps a plan chosen for the next period when a lapsed invoice is paid', async () => {
    const pro = await subscribed('icon', 'icon', { later: 'failed' });
    for (const days of [0, 1, 3, 7]) await world.passTo(RENEWAL + days * DAY);
    await pro.api.choosePlan({ plan: 'momentum' });

    await giveCard(pro);

    expect(await pro.api.getPlanOverview({})).toMatchObject({ plan: 'icon', nextPlan: 'momentum' });
  });

  test('stops trying once the pro cancels', async () => {
    const pro = await subscribed('icon', 'icon', { later: 'failed' });
    await world.passTo(RENEWAL);
    await pro.api.choosePlan({ plan: 'foundation' });
    Object.values(world.gateway.records.cards).at(-1)!.later = 'succeeded';
    await world.passTo(RENEWAL + 40 * DAY);
    expect(await billedCents(pro)).toBe(89_99);
  });
});

describe('fees', () => {
  test("follow the plan at the outcome, not the deposit's or the refund's", async () => {
    const pro = await subscribed('foundation', 'icon');
    const client = await newClient(world);
    const [before, after] = [
      await book(world, client, pro),
      await book(world, client, pro, { start: at('10:00', '2027-02-26') }),
    ];
    world.setClock(at('11:00'));
    await complete(pro, before, { collect: 'saved_card' });
    world.setClock(at('11:00', '2027-02-26'));

    expect(
      (await complete(pro, after, { collect: 'saved_card', tipCents: 10_00 })).breakdown,
    ).toMatchObject({ plan: 'icon', proceedsCents: 69_10 });
    expect(
      (await runQuotedCommand(pro, before, { action: 'refund', serviceCents: 20_00, tipCents: 0 }))
        .breakdown,
    ).toMatchObject({ plan: 'foundation', commissionCents: 4_00 });
  });

  test('on Icon are nothing at all for cash', async () => {
    const pro = await subscribed('icon');
    expect((await complete(pro, (await bookByHand(pro, at('10:00'))).id)).breakdown).toMatchObject({
      proceedsCents: 60_00,
    });
    expect((await pro.api.getMoney({ period: 'day' })).iconSavings).toEqual({
      dayCount: 1,
      foundation: 6_00 - 2_90,
      momentum: 30 - 1_61,
    });
  });
});

test("Money, its lists, the statement and the bookings' breakdowns agree to the cent", async () => {
  const { pro, client, id: first } = await booked(world, { service: { priceCents: 85_00 } });
  await pro.api.choosePlan({ plan: 'momentum' });
  await giveCard(pro);
  await pro.api.updateBusiness({ taxRatePct: 8.25 });
  const ids = [first];
  for (const time of ['11:00', '12:00', '13:00', '19:00'])
    ids.push(
      await book(world, client, pro, {
        start: at(time),
        method: time === '13:00' ? 'paypal' : 'card',
      }),
    );

  world.setClock(at('15:00'));
  await complete(pro, ids[0]!, { collect: 'saved_card', tipCents: 12_34 });
  await daily(world.server.ctx);
  await world.passTo(at('23:30'));
  await complete(pro, ids[1]!, { tipCents: 5_00 });
  await runQuotedCommand(pro, ids[2]!, { action: 'markNoShow' });
  await runQuotedCommand(pro, ids[3]!, { action: 'markNoShow' });
  world.setClock(at('09:00', '2027-02-03'));
  await runQuotedCommand(pro, ids[0]!, { action: 'refund', serviceCents: 33_33, tipCents: 1_00 });
  const [, fee] = await paymentsOf(world, ids[2]!);
  world.gateway.dispute(fee.provider_ref, 'open');
  await world.deliverWebhook({ about: 'payment', key: fee.id });
  await world.runJobs();

  const sum = (amounts: number[]) => amounts.reduce((total, cents) => total + cents, 0);
  for (const period of ['day', 'week', 'month', 'year'] as const) {
    const { from, to, figures, bars } = await pro.api.getMoney({ period, date: '2027-02-02' });
    const statement = Papa.parse<Record<string, string>>(
      (await pro.api.getStatement({ from, to })).csv,
      { header: true, skipEmptyLines: true },
    ).data;
    const column = (name: string) =>
      sum(statement.map((row) => Math.round(Number(row[name]) * 100)));
    const { services, tips, tax, keptFees, refunds, disputes } = figures;

    expect([
      sum(bars.map(({ cents }) => cents)),
      column('Takings'),
      sum([services, tips, tax, keptFees, refunds, disputes]),
    ]).toEqual(Array(3).fill(figures.takings));
    expect(column('You keep')).toBe(figures.net);
    for (const figure of [...PERIOD_FIGURES, ...STANDING_FIGURES]) {
      expect(
        sum((await pro.api.listMoneyLines({ figure, from, to })).items.map(({ cents }) => cents)),
        figure,
      ).toBe(figures[figure]);
    }
  }
  const breakdowns = await Promise.all(
    ids.map(async (id) => (await pro.api.getAppointment({ id })).breakdown?.proceedsCents ?? 0),
  );
  const { figures } = await pro.api.getMoney({ period: 'year' });
  expect(figures).toMatchObject({
    net: sum(breakdowns) - 39_99,
    subscription: -39_99,
    held: 20_00,
    owed: 65_00,
  });
  expect(figures.transfers + figures.onItsWay + figures.cash).toBe(sum(breakdowns));
});

test('the takings list shows a deposit and its balance as one sale', async () => {
  const { pro, id } = await booked(world);
  world.setClock(at('11:00'));
  await complete(pro, id, { collect: 'saved_card', tipCents: 10_00 });

  const { items } = await pro.api.listMoneyLines({
    figure: 'takings',
    from: '2027-02-02',
    to: '2027-02-02',
  });

  expect(items).toMatchObject([{ bookingId: id, kind: 'sale', cents: 70_00 }]);
});

test('a declined plan payment is reported in the overview', async () => {
  const pro = await newPro(world);
  await pro.api.choosePlan({ plan: 'icon' });
  const { payUrl } = await pro.api.payForPlan({ surface: 'web', returnTo: 'plan' });

  await approvePayment(world, payUrl, { onCapture: 'failed' });

  expect(await pro.api.getPlanOverview({})).toMatchObject({ paymentFailure: 'declined' });
});
