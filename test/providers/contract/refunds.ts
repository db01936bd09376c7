import { expect, it } from 'vitest';
import type { Start } from './rig';
import { approved, paid, PRICE, refunded, refundOf } from './steps';

export function refundContract(start: Start) {
  it('refunds in parts, up to what was paid', async () => {
    const rig = await start();
    const payment = await paid(rig);
    const refund = async (cents: number) =>
      (await rig.provider.refund(refundOf(payment, cents))).status;

    expect([await refund(505), await refund(505)]).toEqual(['succeeded', 'succeeded']);
    expect(await rig.provider.read(payment.ref)).toMatchObject({ status: 'succeeded' });
    expect(await refund(990)).toBe('failed');
    expect(rig.world.takenCents()).toBe(989);
    expect(await refund(989)).toBe('succeeded');
    expect(rig.world.takenCents()).toBe(0);
    expect(await rig.provider.read(payment.ref)).toMatchObject({ status: 'succeeded' });
  });

  it('answers a repeated full refund with the first one', async () => {
    const rig = await start();
    const request = refundOf(await paid(rig), PRICE);
    const first = await rig.provider.refund(request);
    rig.line.forgetKeys();
    expect(await rig.provider.refund(request)).toEqual({ ref: first.ref, status: 'succeeded' });
  });

  it('refuses to refund what was never captured', async () => {
    const rig = await start();
    const payment = await approved(rig);
    expect(await rig.provider.refund(refundOf(payment))).toMatchObject({ status: 'failed' });
  });

  it('reports a refusal, and refunds later under a new key', async () => {
    const rig = await start();
    const payment = await paid(rig);
    rig.world.setRefundPolicy('refused');
    expect(await rig.provider.refund(refundOf(payment))).toMatchObject({ status: 'failed' });
    expect(rig.world.takenCents()).toBe(PRICE);

    rig.world.setRefundPolicy('succeeded');
    expect(await rig.provider.refund(refundOf(payment))).toMatchObject({ status: 'succeeded' });
  });

  it.each([
    ['pending', 'succeeded', PRICE - 500],
    ['pending', 'failed', PRICE],
    ['succeeded', 'failed', PRICE],
  ] as const)('follows a refund from %s to %s', async (first, last, cents) => {
    const rig = await start();
    rig.world.setRefundPolicy(first);
    const { ref, status } = await refunded(rig);
    expect(status).toBe(first);

    rig.world.settleRefund(ref, last);
    expect(await rig.provider.readRefund(ref)).toEqual({ ref, status: last });
    expect(rig.world.takenCents()).toBe(cents);
  });
}
