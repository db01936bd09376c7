import { expect, it } from 'vitest';
import type { Start } from './harness';
import { approved, opened, openRequest, paid, PRICE } from './steps';

const SUCCEEDED = { status: 'succeeded', dispute: null };
const DECLINED = { status: 'closed', reason: 'declined' };
const ABANDONED = { status: 'closed', reason: 'abandoned' };

export function paymentContract(start: Start) {
  it('opens one page for one key', async () => {
    const { provider } = await start();
    const request = openRequest();
    const page = await provider.open(request);
    expect(page.url).toMatch(/^https:/);
    expect(await provider.open(request)).toEqual(page);
    expect(await provider.read(page.ref)).toEqual({ status: 'awaiting' });
  });

  it('moves money on capture, and not on approval', async () => {
    const harness = await start();
    const payment = await approved(harness);
    expect(await harness.provider.read(payment.ref)).toEqual({ status: 'approved' });
    expect(harness.simulator.takenCents()).toBe(0);

    const outcome = await harness.provider.capture(payment);
    expect(outcome).toMatchObject(SUCCEEDED);
    expect(await harness.provider.read(payment.ref)).toEqual(outcome);
    expect(harness.simulator.takenCents()).toBe(PRICE);
  });

  it('counts a second capture as success', async () => {
    const harness = await start();
    expect(await harness.provider.capture(await paid(harness))).toMatchObject(SUCCEEDED);
    expect(harness.simulator.takenCents()).toBe(PRICE);
  });

  it('lets a declined payer succeed on the same page', async () => {
    const harness = await start();
    const payment = await opened(harness);
    harness.simulator.decline(payment.ref);
    // PayPal keeps a decline on its page to itself.
    expect((await harness.provider.read(payment.ref)).status).toBeOneOf(['declined', 'awaiting']);

    harness.simulator.approve(payment.ref);
    expect(await harness.provider.capture(payment)).toMatchObject(SUCCEEDED);
  });

  it('closes a payment whose capture is declined', async () => {
    const harness = await start();
    const payment = await approved(harness, { onCapture: 'failed' });
    expect(await harness.provider.capture(payment)).toEqual(DECLINED);
    expect(await harness.provider.read(payment.ref)).toMatchObject({ status: 'closed' });
    expect(harness.simulator.takenCents()).toBe(0);
  });

  it('closes the page for good when asked to capture what nobody approved', async () => {
    const harness = await start();
    const payment = await opened(harness);
    expect(await harness.provider.capture(payment)).toEqual(DECLINED);

    harness.simulator.approve(payment.ref);
    expect(await harness.provider.read(payment.ref)).toMatchObject({ status: 'closed' });
    expect(await harness.provider.capture(payment)).toMatchObject({ status: 'closed' });
    expect(harness.simulator.takenCents()).toBe(0);
  });

  it.each([
    ['succeeded', SUCCEEDED, PRICE],
    ['failed', DECLINED, 0],
  ] as const)('follows a pending capture until it has %s', async (result, outcome, cents) => {
    const harness = await start();
    const payment = await approved(harness, { onCapture: 'pending' });
    expect(await harness.provider.capture(payment)).toEqual({ status: 'processing' });
    expect(await harness.provider.read(payment.ref)).toEqual({ status: 'processing' });
    expect(await harness.provider.abandon(payment.ref)).toEqual({ status: 'processing' });

    harness.simulator.settle(payment.ref, result);
    expect(await harness.provider.read(payment.ref)).toMatchObject(outcome);
    expect(await harness.provider.capture(payment)).toMatchObject(outcome);
    expect(harness.simulator.takenCents()).toBe(cents);
  });

  it.each(['untouched', 'decline', 'approve'] as const)(
    'takes nothing once a page is abandoned (%s)',
    async (step) => {
      const harness = await start();
      const payment = await opened(harness);
      if (step !== 'untouched') harness.simulator[step](payment.ref);
      expect(await harness.provider.abandon(payment.ref)).toEqual(ABANDONED);

      harness.simulator.approve(payment.ref);
      expect(await harness.provider.read(payment.ref)).toEqual(ABANDONED);
      expect(await harness.provider.capture(payment)).toEqual(ABANDONED);
      expect(await harness.provider.abandon(payment.ref)).toEqual(ABANDONED);
      expect(harness.simulator.takenCents()).toBe(0);
    },
  );

  it('drops an approval that arrives while the page is being abandoned', async () => {
    const harness = await start();
    const { ref } = await opened(harness);
    harness.network.beforeNextWrite(() => harness.simulator.approve(ref));
    expect(await harness.provider.abandon(ref)).toEqual(ABANDONED);
    expect(await harness.provider.read(ref)).toEqual(ABANDONED);
  });

  it('reports a capture that arrives while the page is being abandoned', async () => {
    const harness = await start();
    const payment = await approved(harness);
    harness.network.beforeNextWrite(() => harness.provider.capture(payment));
    expect(await harness.provider.abandon(payment.ref)).toMatchObject(SUCCEEDED);
    expect(harness.simulator.takenCents()).toBe(PRICE);
  });
}
