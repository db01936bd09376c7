import { expect, it } from 'vitest';
import type { Start } from './rig';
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
    const rig = await start();
    const payment = await approved(rig);
    expect(await rig.provider.read(payment.ref)).toEqual({ status: 'approved' });
    expect(rig.world.takenCents()).toBe(0);

    const outcome = await rig.provider.capture(payment);
    expect(outcome).toMatchObject(SUCCEEDED);
    expect(await rig.provider.read(payment.ref)).toEqual(outcome);
    expect(rig.world.takenCents()).toBe(PRICE);
  });

  it('counts a second capture as success', async () => {
    const rig = await start();
    expect(await rig.provider.capture(await paid(rig))).toMatchObject(SUCCEEDED);
    expect(rig.world.takenCents()).toBe(PRICE);
  });

  it('lets a declined payer succeed on the same page', async () => {
    const rig = await start();
    const payment = await opened(rig);
    rig.world.decline(payment.ref);
    // PayPal keeps a decline on its page to itself.
    expect((await rig.provider.read(payment.ref)).status).toBeOneOf(['declined', 'awaiting']);

    rig.world.approve(payment.ref);
    expect(await rig.provider.capture(payment)).toMatchObject(SUCCEEDED);
  });

  it('closes a payment whose capture is declined', async () => {
    const rig = await start();
    const payment = await approved(rig, { onCapture: 'failed' });
    expect(await rig.provider.capture(payment)).toEqual(DECLINED);
    expect(await rig.provider.read(payment.ref)).toMatchObject({ status: 'closed' });
    expect(rig.world.takenCents()).toBe(0);
  });

  it('closes the page for good when asked to capture what nobody approved', async () => {
    const rig = await start();
    const payment = await opened(rig);
    expect(await rig.provider.capture(payment)).toEqual(DECLINED);

    rig.world.approve(payment.ref);
    expect(await rig.provider.read(payment.ref)).toMatchObject({ status: 'closed' });
    expect(await rig.provider.capture(payment)).toMatchObject({ status: 'closed' });
    expect(rig.world.takenCents()).toBe(0);
  });

  it.each([
    ['succeeded', SUCCEEDED, PRICE],
    ['failed', DECLINED, 0],
  ] as const)('follows a pending capture until it has %s', async (result, outcome, cents) => {
    const rig = await start();
    const payment = await approved(rig, { onCapture: 'pending' });
    expect(await rig.provider.capture(payment)).toEqual({ status: 'processing' });
    expect(await rig.provider.read(payment.ref)).toEqual({ status: 'processing' });
    expect(await rig.provider.abandon(payment.ref)).toEqual({ status: 'processing' });

    rig.world.settle(payment.ref, result);
    expect(await rig.provider.read(payment.ref)).toMatchObject(outcome);
    expect(await rig.provider.capture(payment)).toMatchObject(outcome);
    expect(rig.world.takenCents()).toBe(cents);
  });

  it.each(['untouched', 'decline', 'approve'] as const)(
    'takes nothing once a page is abandoned (%s)',
    async (step) => {
      const rig = await start();
      const payment = await opened(rig);
      if (step !== 'untouched') rig.world[step](payment.ref);
      expect(await rig.provider.abandon(payment.ref)).toEqual(ABANDONED);

      rig.world.approve(payment.ref);
      expect(await rig.provider.read(payment.ref)).toEqual(ABANDONED);
      expect(await rig.provider.capture(payment)).toEqual(ABANDONED);
      expect(await rig.provider.abandon(payment.ref)).toEqual(ABANDONED);
      expect(rig.world.takenCents()).toBe(0);
    },
  );

  it('drops an approval that arrives while the page is being abandoned', async () => {
    const rig = await start();
    const { ref } = await opened(rig);
    rig.line.beforeNextWrite(() => rig.world.approve(ref));
    expect(await rig.provider.abandon(ref)).toEqual(ABANDONED);
    expect(await rig.provider.read(ref)).toEqual(ABANDONED);
  });

  it('reports a capture that arrives while the page is being abandoned', async () => {
    const rig = await start();
    const payment = await approved(rig);
    rig.line.beforeNextWrite(() => rig.provider.capture(payment));
    expect(await rig.provider.abandon(payment.ref)).toMatchObject(SUCCEEDED);
    expect(rig.world.takenCents()).toBe(PRICE);
  });
}
