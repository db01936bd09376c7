import { expect, it } from 'vitest';
import type { Start } from './harness';
import { approved, paid, PRICE, refunded, refundOf } from './steps';

export function refundContract(start: Start) {
  it('refunds in parts, up to what was paid', async () => {
    const harness = await start();
    const payment = await paid(harness);
    const refund = async (cents: number) =>
      (await harness.provider.refund(refundOf(payment, cents))).status;

    expect([await refund(505), await refund(505)]).toEqual(['succeeded', 'succeeded']);
    expect(await harness.provider.read(payment.ref)).toMatchObject({ status: 'succeeded' });
    expect(await refund(990)).toBe('failed');
    expect(harness.simulator.takenCents()).toBe(989);
    expect(await refund(989)).toBe('succeeded');
    expect(harness.simulator.takenCents()).toBe(0);
    expect(await harness.provider.read(payment.ref)).toMatchObject({ status: 'succeeded' });
  });

  it('answers a repeated full refund with the first one', async () => {
    const harness = await start();
    const request = refundOf(await paid(harness), PRICE);
    const first = await harness.provider.refund(request);
    harness.network.forgetKeys();
    expect(await harness.provider.refund(request)).toEqual({ ref: first.ref, status: 'succeeded' });
  });

  it('refuses to refund what was never captured', async () => {
    const harness = await start();
    const payment = await approved(harness);
    expect(await harness.provider.refund(refundOf(payment))).toMatchObject({ status: 'failed' });
  });

  it('reports a refusal, and refunds later under a new key', async () => {
    const harness = await start();
    const payment = await paid(harness);
    harness.simulator.setRefundPolicy('refused');
    expect(await harness.provider.refund(refundOf(payment))).toMatchObject({ status: 'failed' });
    expect(harness.simulator.takenCents()).toBe(PRICE);

    harness.simulator.setRefundPolicy('succeeded');
    expect(await harness.provider.refund(refundOf(payment))).toMatchObject({ status: 'succeeded' });
  });

  it.each([
    ['pending', 'succeeded', PRICE - 500],
    ['pending', 'failed', PRICE],
    ['succeeded', 'failed', PRICE],
  ] as const)('follows a refund from %s to %s', async (first, last, cents) => {
    const harness = await start();
    harness.simulator.setRefundPolicy(first);
    const { ref, status } = await refunded(harness);
    expect(status).toBe(first);

    harness.simulator.settleRefund(ref, last);
    expect(await harness.provider.readRefund(ref)).toEqual({ ref, status: last });
    expect(harness.simulator.takenCents()).toBe(cents);
  });
}
