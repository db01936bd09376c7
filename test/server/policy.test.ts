import { randomUUID } from 'node:crypto';
import { DAY, DEFAULT_POLICY, HOUR, MINUTE, SECOND } from '@fullchair/domain';
import { describe, expect, test } from 'vitest';
import {
  approvePayment,
  book,
  bookByHand,
  booked,
  cancelAsClient,
  chargedCents,
  confirmWarning,
  getLastPathSegment,
  payableCents,
  payByLink,
  runQuotedCommand,
  startPayingByLink,
} from '../support/bookings';
import { at, newClient, newPro } from '../support/people';
import { ZERO_AMOUNTS } from '../support/route-samples';
import { world } from './world';

const START = Date.parse(at('10:00'));

describe('a client cancels', () => {
  test.each([
    ['48 hours ahead', 48 * HOUR, 'cancelled', 'refunded', 0],
    ['exactly 24 hours ahead', 24 * HOUR, 'cancelled', 'refunded', 0],
    ['a second inside the window', 24 * HOUR - SECOND, 'late_cancelled', 'kept', 30_00],
    ['at the very start', 0, 'late_cancelled', 'kept', 30_00],
  ])('%s', async (_, ahead, status, depositStatus, cents) => {
    const { client, id } = await booked(world);
    world.setClock(START - ahead);
    expect(await cancelAsClient(client, id)).toMatchObject({ status, depositStatus, owedCents: 0 });
    await world.runJobs();
    expect(await chargedCents(world, id)).toBe(cents);
  });

  test.each([
    [
      'below the deposit',
      { policy: { lateCancelFeePct: 25 } },
      { keptCents: 15_00, refundCents: 5_00 },
      'kept',
    ],
    ['equal to the deposit', { service: { depositValue: 30_00 } }, { keptCents: 30_00 }, 'kept'],
    ['above the deposit', {}, { keptCents: 20_00, cardCents: 10_00 }, 'kept'],
    ['of 0%', { policy: { lateCancelFeePct: 0 } }, { refundCents: 20_00 }, 'refunded'],
    [
      'of 100%',
      { policy: { lateCancelFeePct: 100 } },
      { keptCents: 20_00, cardCents: 40_00 },
      'kept',
    ],
    ['with no deposit', { service: { depositValue: 0 } }, { owedCents: 30_00 }, 'none'],
    [
      'with only a card',
      { service: { depositValue: 0 }, policy: { cardRequired: true } },
      { cardCents: 30_00 },
      'none',
    ],
    [
      'after paying by PayPal',
      { method: 'paypal' },
      { keptCents: 20_00, owedCents: 10_00 },
      'kept',
    ],
  ] as const)('late, with a fee %s', async (_, options, expected, depositStatus) => {
    const { pro, client, id } = await booked(world, options);
    const amounts = { ...ZERO_AMOUNTS, ...expected };
    world.setClock(START - 3 * HOUR);

    expect(await client.api.quoteVisitCancel({ ref: id })).toMatchObject({ isLate: true, amounts });
    expect(await cancelAsClient(client, id)).toMatchObject({
      status: 'late_cancelled',
      depositStatus,
      owedCents: amounts.owedCents,
    });
    await world.runJobs();
    const collected = amounts.keptCents + amounts.cardCents;
    expect(await chargedCents(world, id)).toBe(collected);
    expect(await pro.api.getAppointment({ id })).toMatchObject({
      breakdown: { serviceCents: collected },
      client: { noShowCount: 0, totalSpendCents: collected },
    });
  });

  test('and is asked again if the window closed while the sheet was open', async () => {
    const { client, id } = await booked(world);
    world.setClock(START - DAY);
    const { amounts: shown } = await client.api.quoteVisitCancel({ ref: id });
    world.setClock(START - DAY + SECOND);
    await expect(client.api.cancelVisit({ ref: id, shown })).rejects.toMatchObject({
      code: 'amount_changed',
    });
    expect(await client.api.getVisit({ ref: id })).toMatchObject({ status: 'booked' });
  });

  test('by elapsed hours across a clock change', async () => {
    const { client, id } = await booked(world, { start: at('10:00', '2027-03-14') });
    world.setClock(at('09:00', '2027-03-13'));
    expect((await client.api.getVisit({ ref: id })).terms.withCard[0]!.title).toBe(
      'Free until Sat, Mar 13, 9:00 AM',
    );
    expect(await client.api.quoteVisitCancel({ ref: id })).toMatchObject({ isLate: false });
    world.setClock(Date.now() + SECOND);
    expect(await client.api.quoteVisitCancel({ ref: id })).toMatchObject({ isLate: true });
  });

  test('but not after the start', async () => {
    const { client, id } = await booked(world);
    world.setClock(START + SECOND);
    await expect(cancelAsClient(client, id)).rejects.toThrow('This booking has started.');
  });

  test('under the policy and price that they booked with', async () => {
    const { pro, client, id } = await booked(world);
    await pro.api.updatePolicy({
      ...DEFAULT_POLICY,
      cancelWindowHours: 720,
      lateCancelFeePct: 100,
    });
    await pro.api.editService({ ...pro.service, priceCents: 200_00 });
    expect(await client.api.quoteVisitCancel({ ref: id })).toMatchObject({ isLate: false });
    world.setClock(START - HOUR);
    expect(await client.api.quoteVisitCancel({ ref: id })).toMatchObject({ feeCents: 30_00 });
  });

  test('and a refund that fails is shown as such, then retried', async () => {
    const { client, id } = await booked(world);
    const refundStatus = async () =>
      (await client.api.getVisit({ ref: id })).movements.at(-1)!.status;
    world.gateway.switches.refunds = 'failed';
    await cancelAsClient(client, id);
    expect(await refundStatus()).toBe('pending');
    await world.runJobs();
    await world.passTo(Date.now() + HOUR);
    expect(await refundStatus()).toBe('failed');

    world.gateway.switches.refunds = 'succeeded';
    await world.passTo(Date.now() + 4 * HOUR);
    expect([await refundStatus(), await chargedCents(world, id)]).toEqual(['succeeded', 0]);
    const headings = world.mailbox.to(client).map(({ subject }) => subject.split(' · ')[0]);
    // The first three were due at the same instant, and such jobs run in any order.
    expect([...headings.slice(0, 3).sort(), ...headings.slice(3)]).toEqual([
      "You're booked",
      'Your booking is cancelled',
      'Your refund is delayed',
      '$20.00 refunded',
    ]);
  });

  test('and a refund that the bank sends back weeks later is sent again', async () => {
    const { client, id } = await booked(world);
    await cancelAsClient(client, id);
    await world.runJobs();
    world.gateway.settleRefund(Object.keys(world.gateway.records.refunds).at(-1)!, 'failed');
    await world.passTo(Date.now() + 31 * DAY);
    await world.passTo(Date.now() + HOUR);
    expect(await chargedCents(world, id)).toBe(0);
  });
});

describe('the pro cancels', () => {
  test('and everything goes back once, even on a double tap', async () => {
    const { pro, client, id } = await booked(world);
    world.setClock(START - 3 * HOUR);
    const request = {
      id,
      command: { action: 'cancel', askedBy: 'pro' },
      shown: { ...ZERO_AMOUNTS, refundCents: 20_00 },
      reason: 'Flu',
      requestId: randomUUID(),
    } as const;
    await Promise.all([pro.api.runCommand(request), pro.api.runCommand(request)]);
    await world.runJobs();

    const visit = await client.api.getVisit({ ref: id });
    expect(visit).toMatchObject({
      status: 'cancelled',
      depositStatus: 'refunded',
      cancellation: { by: 'pro', reason: 'Flu' },
    });
    expect(visit.movements.filter(({ kind }) => kind === 'refund')).toMatchObject([
      { amountCents: 20_00, status: 'succeeded' },
    ]);
  });

  test("at the client's request, which applies the policy or less", async () => {
    const { pro, id } = await booked(world);
    world.setClock(START - 3 * HOUR);
    await expect(
      runQuotedCommand(pro, id, { action: 'cancel', askedBy: 'client', feeCents: 30_01 }),
    ).rejects.toThrow('at most $30.00');
    expect(
      await runQuotedCommand(pro, id, { action: 'cancel', askedBy: 'client', feeCents: 25_00 }),
    ).toMatchObject({ status: 'late_cancelled', paidCents: 25_00 });
  });
});

describe('a no-show', () => {
  async function missed(options?: Parameters<typeof booked>[1], feeCents?: number) {
    const booking = await booked(world, options);
    world.setClock(START + 15 * MINUTE);
    return {
      ...booking,
      appointment: await runQuotedCommand(booking.pro, booking.id, {
        action: 'markNoShow',
        feeCents,
      }),
    };
  }

  test('opens at exactly 15 minutes, and says so before', async () => {
    const { pro, id } = await booked(world);
    world.setClock(START + 15 * MINUTE - SECOND);
    await expect(runQuotedCommand(pro, id, { action: 'markNoShow' })).rejects.toThrow(
      'Opens at 10:15 AM',
    );
  });

  test('takes the deposit first, then the card', async () => {
    const { id, appointment } = await missed({ plan: 'icon' });
    expect(appointment).toMatchObject({
      status: 'no_show',
      depositStatus: 'kept',
      breakdown: { proceedsCents: 59_10 },
      client: { noShowCount: 1 },
    });
    expect(await chargedCents(world, id)).toBe(60_00);
  });

  test('still counts when waived', async () => {
    expect((await missed({}, 0)).appointment).toMatchObject({
      depositStatus: 'refunded',
      client: { noShowCount: 1 },
    });
  });

  test('that the card declines is owed, and can be paid by link', async () => {
    const { pro, client, id, appointment } = await missed({ later: 'failed' });
    await world.runJobs();
    expect(await client.api.getVisit({ ref: id })).toMatchObject({
      owedCents: 40_00,
      paymentFailure: 'declined',
    });
    expect((await pro.api.getHome({})).owing).toMatchObject([{ id, client: { owedCents: 40_00 } }]);
    expect(world.mailbox.to(client).at(-1)!.text).toContain(appointment.payLink);
    expect(await runQuotedCommand(pro, id, { action: 'chargeCard' })).toMatchObject({
      owedCents: 40_00,
    });

    await payByLink(world, appointment.payLink);
    expect([await payableCents(world, pro), (await pro.api.getHome({})).owing]).toEqual([
      53_10,
      [],
    ]);
  });

  test.each([
    ['recordCash', { serviceCents: 60_00, processingFeeCents: 30, commissionCents: 6_00 }],
    ['forgive', { serviceCents: 20_00, processingFeeCents: 30, commissionCents: 2_00 }],
  ] as const)(
    'that is owed ends with %s, and a pay page left open takes nothing',
    async (action, breakdown) => {
      const { pro, id, appointment } = await missed({ method: 'paypal' });
      const payUrl = await startPayingByLink(world, appointment.payLink);
      expect(await runQuotedCommand(pro, id, { action })).toMatchObject({
        owedCents: 0,
        breakdown,
      });
      await approvePayment(world, payUrl);
      expect(await chargedCents(world, id)).toBe(20_00);
    },
  );

  test('can have its fee reduced, then waived', async () => {
    const { pro, id } = await missed();
    await runQuotedCommand(pro, id, { action: 'reduceFee', feeCents: 15_00 });
    await world.runJobs();
    expect(await chargedCents(world, id)).toBe(15_00);
    expect(await runQuotedCommand(pro, id, { action: 'reduceFee', feeCents: 0 })).toMatchObject({
      client: { noShowCount: 1, totalSpendCents: 0 },
    });
    await world.runJobs();
    expect([await chargedCents(world, id), await payableCents(world, pro)]).toEqual([0, 0]);
  });

  test('undone while its time is free is booked again, with the deposit held', async () => {
    const { pro, id } = await missed();
    expect(await runQuotedCommand(pro, id, { action: 'undoNoShow' })).toMatchObject({
      status: 'booked',
      depositStatus: 'paid',
      breakdown: null,
      client: { noShowCount: 0 },
    });
    await world.runJobs();
    expect([await chargedCents(world, id), await payableCents(world, pro)]).toEqual([20_00, 0]);
  });

  test('undone after its time has gone is cancelled with a full refund', async () => {
    const { pro, id } = await missed();
    await bookByHand(pro, at('10:30'));
    expect(await runQuotedCommand(pro, id, { action: 'undoNoShow' })).toMatchObject({
      status: 'cancelled',
      client: { noShowCount: 0 },
    });
    await world.runJobs();
    expect(await chargedCents(world, id)).toBe(0);
  });

  test('by someone who never accepted the policy is owed, never charged', async () => {
    const pro = await newPro(world);
    const { id } = await bookByHand(pro, at('10:00'));
    world.setClock(at('11:00'));
    expect(await runQuotedCommand(pro, id, { action: 'markNoShow' })).toMatchObject({
      owedCents: 60_00,
      acceptance: null,
      movements: [],
    });
  });

  test('comes with the record of what the client accepted', async () => {
    const { appointment } = await missed();
    expect(appointment.acceptance!.record).toContain(
      'Accepted: 2027-01-26T12:00:00-05:00, signed in to their account',
    );
    expect(appointment.acceptance!.record).toContain(
      "If you don't show, $60. Your deposit, plus $40 on your card.",
    );
  });
});

describe('a move', () => {
  test('by the client carries the deposit and does not block itself', async () => {
    const { client, id } = await booked(world, { start: at('11:30') });
    world.setClock(START - 3 * DAY);
    expect(await client.api.moveVisit({ ref: id, start: at('11:45') })).toMatchObject({
      start: at('11:45'),
      end: at('12:45'),
      depositStatus: 'paid',
      owedCents: 0,
      hasCardTerms: true,
    });
    expect(await chargedCents(world, id)).toBe(20_00);
  });

  test('to a taken time leaves the old booking standing', async () => {
    const { pro, client, id } = await booked(world, { start: at('11:30') });
    await book(world, await newClient(world), pro, { start: at('12:30') });
    await expect(client.api.moveVisit({ ref: id, start: at('11:45') })).rejects.toThrow(
      'That time was just taken',
    );
    await expect(
      pro.api.moveAppointment({ id, date: '2027-02-02', time: '11:45' }),
    ).rejects.toMatchObject({ code: 'slot_taken' });
    expect(await client.api.getVisit({ ref: id })).toMatchObject({
      start: at('11:30'),
      status: 'booked',
    });
  });

  test('by the client is closed inside the window', async () => {
    const { client, id } = await booked(world);
    world.setClock(START - DAY + SECOND);
    await expect(
      client.api.moveVisit({ ref: id, start: at('10:00', '2027-02-09') }),
    ).rejects.toThrow('less than 24 hours away');
  });

  test('by the pro carries no fee or mark until the client accepts the new time', async () => {
    const [one, two] = [await booked(world), await booked(world)];
    world.setClock(START - 2 * HOUR);
    for (const { pro, id } of [one, two])
      await pro.api.moveAppointment({ id, date: '2027-02-02', time: '14:00' });
    expect(await one.client.api.quoteVisitCancel({ ref: one.id })).toMatchObject({
      isLate: false,
      amounts: { refundCents: 20_00 },
    });
    await expect(
      two.client.api.acceptVisitPolicy({ ref: two.id, acceptedStart: at('10:00') }),
    ).rejects.toMatchObject({ code: 'offer_changed' });
    await two.client.api.acceptVisitPolicy({ ref: two.id, acceptedStart: at('14:00') });

    world.setClock(at('14:15'));
    expect(await runQuotedCommand(one.pro, one.id, { action: 'markNoShow' })).toMatchObject({
      paidCents: 0,
      client: { noShowCount: 0 },
    });
    expect(await runQuotedCommand(two.pro, two.id, { action: 'markNoShow' })).toMatchObject({
      paidCents: 60_00,
      client: { noShowCount: 1 },
    });
  });
});

describe('a race has one outcome', () => {
  test('between a cancellation and a check-in', async () => {
    const { pro, client, id } = await booked(world);
    world.setClock(START - MINUTE);
    const { amounts: shown } = await client.api.quoteVisitCancel({ ref: id });
    const [cancel, checkIn] = await Promise.allSettled([
      client.api.cancelVisit({ ref: id, shown }),
      pro.api.checkIn({ id }),
    ]);

    expect(cancel.status).not.toBe(checkIn.status);
    expect([await chargedCents(world, id), await payableCents(world, pro)]).toEqual(
      cancel.status === 'fulfilled' ? [30_00, 26_55] : [20_00, 0],
    );
  });

  test('between a cancellation and a no-show', async () => {
    const { pro, id } = await booked(world);
    world.setClock(at('10:20'));
    const [cancel, noShow] = await Promise.allSettled([
      runQuotedCommand(pro, id, { action: 'cancel', askedBy: 'pro' }),
      runQuotedCommand(pro, id, { action: 'markNoShow' }),
    ]);
    await world.runJobs();

    expect(cancel.status).not.toBe(noShow.status);
    expect([await chargedCents(world, id), await payableCents(world, pro)]).toEqual(
      cancel.status === 'fulfilled' ? [0, 0] : [60_00, 53_10],
    );
  });

  test('between a cancellation and a payment', async () => {
    const pro = await newPro(world);
    for (const time of ['09:00', '10:00', '11:00', '12:00']) {
      const { id, payLink } = await bookByHand(pro, at(time), { askDeposit: true });
      const payUrl = await startPayingByLink(world, payLink);
      const cancel = () => runQuotedCommand(pro, id, { action: 'cancel', askedBy: 'pro' });
      await Promise.all([approvePayment(world, payUrl), cancel().catch(cancel)]);
      await world.runJobs();
      expect([await chargedCents(world, id), await payableCents(world, pro)]).toEqual([0, 0]);
    }
  });
});

describe('a manual booking', () => {
  test.each([
    ['07:00', '2027-02-02', "It's outside this service's hours."],
    ['10:05', '2027-02-02', "It's off your 15-minute grid."],
    ['10:00', '2027-01-20', 'That time has passed.'],
  ])('at %s on %s takes a warning, and adds its client once', async (time, date, warning) => {
    const pro = await newPro(world);
    const request = {
      requestId: randomUUID(),
      serviceId: pro.service.id,
      date,
      time,
      askDeposit: false,
      client: { name: 'Kim', phone: '', email: '' },
    };
    await expect(pro.api.addAppointment(request)).rejects.toMatchObject({
      code: 'needs_confirmation',
      message: warning,
    });
    await confirmWarning((confirmed) => pro.api.addAppointment({ ...request, confirmed }));
    expect(await pro.api.addAppointment(request)).toMatchObject({
      start: at(time, date),
      source: 'manual',
    });
    expect((await pro.api.listClients({})).items).toHaveLength(1);
  });

  test('stays booked and unpaid until its link is used, with no account', async () => {
    const pro = await newPro(world);
    const { id, payLink } = await bookByHand(pro, at('10:00'), { askDeposit: true });
    await world.passTo(START - 2 * DAY);
    expect(await pro.api.getAppointment({ id })).toMatchObject({
      status: 'booked',
      isConfirmed: true,
      owedCents: 20_00,
    });
    await expect(
      world.guest.payVisit({
        ref: getLastPathSegment(payLink),
        method: 'card',
        amountCents: 20_00,
        surface: 'web',
      }),
    ).rejects.toThrow('Accept the policy first.');

    expect((await payByLink(world, payLink)).headers.location).toBe(`${payLink}?returned=1`);
    const paid = await pro.api.getAppointment({ id });
    expect(paid).toMatchObject({ depositStatus: 'paid', hasCardTerms: true });
    expect(paid.history.map(({ actor, type }) => `${actor} ${type}`)).toEqual([
      'pro booked',
      'client accepted',
      'client paid',
    ]);
  });

  test("has a link that can't be guessed, never offers a saved card, and expires", async () => {
    const { pro, client } = await booked(world);
    const [record] = (await pro.api.listClients({})).items;
    const { id, payLink } = await bookByHand(pro, at('14:00'), {
      askDeposit: true,
      client: { id: record!.id },
    });
    const pay = async (ref: string) => {
      const { payUrl } = await client.api.payVisit({
        ref,
        method: 'card',
        amountCents: 20_00,
        acceptedStart: at('14:00'),
        surface: 'web',
      });
      return world.gateway.records.payments[getLastPathSegment(payUrl)]!.customerRef;
    };

    expect([await pay(id), await pay(getLastPathSegment(payLink))]).toEqual([
      expect.any(String),
      null,
    ]);
    await expect(world.guest.getVisit({ ref: `${id}_${'0'.repeat(32)}` })).rejects.toMatchObject({
      code: 'not_found',
    });
    world.setClock(START + 61 * DAY);
    await expect(world.guest.getVisit({ ref: getLastPathSegment(payLink) })).rejects.toMatchObject({
      code: 'link_expired',
    });
  });
});
