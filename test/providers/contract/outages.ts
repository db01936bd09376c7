import { describe, expect, it } from 'vitest';
import { OUTAGES_AFTER, OUTAGES_BEFORE } from './rig';
import type { Rig, Start } from './rig';
import { approved, failDuring, openRequest, paid, PRICE, refunded, refundOf } from './steps';

interface MoneyMove {
  /** Uses the same key each time. */
  send(): Promise<unknown>;
  success: object;
  cents: number;
  movedCents(): number;
}

/** However a call fails, it throws, and repeating it leaves the money moved exactly once. */
export function movesMoneyOnce<Started extends Rig>(
  start: Start<Started>,
  prepare: (rig: Started) => Promise<MoneyMove>,
) {
  const cases = [
    ...OUTAGES_BEFORE.map((outage) => ({ outage, hasMoved: false, key: 'remembered' })),
    ...OUTAGES_AFTER.flatMap((outage) =>
      ['remembered', 'forgotten'].map((key) => ({ outage, hasMoved: true, key })),
    ),
  ];
  it.each(cases)('moves money once: $outage, key $key', async ({ outage, hasMoved, key }) => {
    const rig = await start();
    const { send, success, cents, movedCents } = await prepare(rig);
    rig.line.beforeNextWrite(() => rig.line.setOutage(outage));
    await expect(send()).rejects.toThrow();
    expect(movedCents()).toBe(hasMoved ? cents : 0);

    rig.line.setOutage('none');
    if (key === 'forgotten') rig.line.forgetKeys();
    expect(await send()).toMatchObject(success);
    expect(movedCents()).toBe(cents);
  });

  it('moves money once when two processes race', async () => {
    const rig = await start();
    const { send, success, cents, movedCents } = await prepare(rig);
    rig.line.beforeNextWrite(send);
    expect(await send()).toMatchObject(success);
    expect(movedCents()).toBe(cents);
  });
}

export function outageContract(start: Start) {
  describe('capture', () =>
    movesMoneyOnce(start, async (rig) => {
      const payment = await approved(rig);
      return {
        send: () => rig.provider.capture(payment),
        success: { status: 'succeeded' },
        cents: PRICE,
        movedCents: () => rig.world.takenCents(),
      };
    }));

  describe('refund', () =>
    movesMoneyOnce(start, async (rig) => {
      const request = refundOf(await paid(rig));
      return {
        send: () => rig.provider.refund(request),
        success: { status: 'succeeded' },
        cents: request.amountCents,
        movedCents: () => PRICE - rig.world.takenCents(),
      };
    }));

  it.each(OUTAGES_BEFORE)('never takes being %s for an answer', async (outage) => {
    const rig = await start();
    const refund = await refunded(rig);
    const { ref } = await approved(rig);
    await failDuring(rig, outage, () => rig.provider.open(openRequest()));
    await failDuring(rig, outage, () => rig.provider.read(ref));
    await failDuring(rig, outage, () => rig.provider.abandon(ref));
    await failDuring(rig, outage, () => rig.provider.readRefund(refund.ref));
    expect(await rig.provider.read(ref)).toEqual({ status: 'approved' });
  });

  it('opens the page on a second try after the first reply was lost', async () => {
    const rig = await start();
    const request = openRequest();
    await failDuring(rig, 'lost', () => rig.provider.open(request));
    const { ref } = await rig.provider.open(request);
    expect(await rig.provider.read(ref)).toEqual({ status: 'awaiting' });
  });
}
