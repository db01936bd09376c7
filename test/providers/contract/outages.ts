import { describe, expect, it } from 'vitest';
import { OUTAGES_AFTER, OUTAGES_BEFORE } from './harness';
import type { Harness, Start } from './harness';
import { approved, failDuring, openRequest, paid, PRICE, refunded, refundOf } from './steps';

interface MoneyMove {
  /** Uses the same key each time. */
  send(): Promise<unknown>;
  success: object;
  cents: number;
  movedCents(): number;
}

/** However a call fails, it throws, and repeating it leaves the money moved exactly once. */
export function movesMoneyOnce<Started extends Harness>(
  start: Start<Started>,
  prepare: (harness: Started) => Promise<MoneyMove>,
) {
  const cases = [
    ...OUTAGES_BEFORE.map((outage) => ({ outage, hasMoved: false, key: 'remembered' })),
    ...OUTAGES_AFTER.flatMap((outage) =>
      ['remembered', 'forgotten'].map((key) => ({ outage, hasMoved: true, key })),
    ),
  ];
  it.each(cases)('moves money once: $outage, key $key', async ({ outage, hasMoved, key }) => {
    const harness = await start();
    const { send, success, cents, movedCents } = await prepare(harness);
    harness.network.beforeNextWrite(() => harness.network.setOutage(outage));
    await expect(send()).rejects.toThrow();
    expect(movedCents()).toBe(hasMoved ? cents : 0);

    harness.network.setOutage('none');
    if (key === 'forgotten') harness.network.forgetKeys();
    expect(await send()).toMatchObject(success);
    expect(movedCents()).toBe(cents);
  });

  it('moves money once when two processes race', async () => {
    const harness = await start();
    const { send, success, cents, movedCents } = await prepare(harness);
    harness.network.beforeNextWrite(send);
    expect(await send()).toMatchObject(success);
    expect(movedCents()).toBe(cents);
  });
}

export function outageContract(start: Start) {
  describe('capture', () =>
    movesMoneyOnce(start, async (harness) => {
      const payment = await approved(harness);
      return {
        send: () => harness.provider.capture(payment),
        success: { status: 'succeeded' },
        cents: PRICE,
        movedCents: () => harness.simulator.takenCents(),
      };
    }));

  describe('refund', () =>
    movesMoneyOnce(start, async (harness) => {
      const request = refundOf(await paid(harness));
      return {
        send: () => harness.provider.refund(request),
        success: { status: 'succeeded' },
        cents: request.amountCents,
        movedCents: () => PRICE - harness.simulator.takenCents(),
      };
    }));

  it.each(OUTAGES_BEFORE)('never takes being %s for an answer', async (outage) => {
    const harness = await start();
    const refund = await refunded(harness);
    const { ref } = await approved(harness);
    await failDuring(harness, outage, () => harness.provider.open(openRequest()));
    await failDuring(harness, outage, () => harness.provider.read(ref));
    await failDuring(harness, outage, () => harness.provider.abandon(ref));
    await failDuring(harness, outage, () => harness.provider.readRefund(refund.ref));
    expect(await harness.provider.read(ref)).toEqual({ status: 'approved' });
  });

  it('opens the page on a second try after the first reply was lost', async () => {
    const harness = await start();
    const request = openRequest();
    await failDuring(harness, 'lost', () => harness.provider.open(request));
    const { ref } = await harness.provider.open(request);
    expect(await harness.provider.read(ref)).toEqual({ status: 'awaiting' });
  });
}
