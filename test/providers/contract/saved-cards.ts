import { randomUUID } from 'node:crypto';
import { assert, expect, it } from 'vitest';
import type { CardHarness, Start } from './harness';
import { movesMoneyOnce } from './outages';
import {
  cardOn,
  expectWebhookEvent,
  failDuring,
  opened,
  paid,
  PRICE,
  refundOf,
  savedCardCharge,
} from './steps';

const VISA = {
  ref: expect.any(String),
  customerRef: expect.any(String),
  brand: 'Visa',
  last4: '4242',
  expMonth: 12,
  expYear: 2034,
};

export function savedCardContract(start: Start<CardHarness>) {
  it('saves no card without terms for it', async () => {
    const harness = await start();
    const payment = await opened(harness, { cardTerms: null });
    harness.simulator.approve(payment.ref);
    expect(await harness.provider.capture(payment)).toMatchObject({
      status: 'succeeded',
      card: null,
    });
  });

  it('saves the card that paid, for later charges', async () => {
    const harness = await start();
    const card = await cardOn(harness, (await paid(harness)).ref);
    expect(card).toEqual(VISA);

    const balance = { key: randomUUID(), card, amountCents: 4000, description: 'Balance' };
    const { outcome } = await harness.provider.chargeSaved(balance);
    expect(outcome).toEqual({ status: 'succeeded', card, dispute: null });
    expect(harness.simulator.takenCents()).toBe(PRICE + 4000);
  });

  it('saves a card with no amount and no capture', async () => {
    const harness = await start();
    const { key, ref } = await opened(harness, { amountCents: 0 });
    expect(await harness.provider.read(ref)).toEqual({ status: 'awaiting' });

    harness.simulator.approve(ref);
    expect(await cardOn(harness, ref)).toEqual(VISA);
    expect(await harness.provider.capture({ key, ref })).toMatchObject({ card: VISA });
    expect(await harness.provider.abandon(ref)).toMatchObject({ card: VISA });
    expect(harness.simulator.takenCents()).toBe(0);
    await expectWebhookEvent(harness, harness.webhooks.aboutPayment(ref), {
      about: 'payment',
      key,
    });
  });

  it('saves no card on an abandoned page', async () => {
    const harness = await start();
    const { ref } = await opened(harness, { amountCents: 0 });
    await harness.provider.abandon(ref);
    harness.simulator.approve(ref);
    expect(await harness.provider.read(ref)).toEqual({ status: 'closed', reason: 'abandoned' });
  });

  it.each([PRICE, 0])('reports a decline on a page for %i cents', async (amountCents) => {
    const harness = await start();
    const { ref } = await opened(harness, { amountCents });
    harness.simulator.decline(ref);
    expect(await harness.provider.read(ref)).toEqual({ status: 'declined' });
  });

  it.each([PRICE, 0])('reuses a customer only when told to (%i cents)', async (amountCents) => {
    const harness = await start();
    const customerAfterPaying = async (customerRef: string | null) => {
      const payment = await opened(harness, { amountCents, customerRef });
      harness.simulator.approve(payment.ref);
      await harness.provider.capture(payment);
      return (await cardOn(harness, payment.ref)).customerRef;
    };
    const first = await customerAfterPaying(null);
    expect(await customerAfterPaying(first)).toBe(first);
    expect(await customerAfterPaying(null)).not.toBe(first);
  });

  it('reads, refunds and hears of a later charge like any payment', async () => {
    const harness = await start();
    const charge = await savedCardCharge(harness);
    const { ref, outcome } = await harness.provider.chargeSaved(charge);
    assert(ref);
    expect(await harness.provider.read(ref)).toEqual(outcome);
    expect(await harness.provider.refund(refundOf({ ref }))).toMatchObject({ status: 'succeeded' });
    const event = { about: 'payment', key: charge.key } as const;
    await expectWebhookEvent(harness, harness.webhooks.aboutPayment(ref), event);
  });

  it.each([
    ['failed', 'declined'],
    ['authentication_required', 'authentication_required'],
  ] as const)('closes a later charge that ends as %s', async (later, reason) => {
    const harness = await start();
    const charge = await savedCardCharge(harness, { later });
    const { ref, outcome } = await harness.provider.chargeSaved(charge);
    assert(ref);
    expect(outcome).toEqual({ status: 'closed', reason });
    expect(await harness.provider.read(ref)).toEqual(outcome);

    harness.network.forgetKeys();
    expect(await harness.provider.chargeSaved(charge)).toEqual({ ref, outcome });
    expect(harness.simulator.takenCents()).toBe(0);
  });

  it('follows a pending later charge until it settles', async () => {
    const harness = await start();
    const charge = await savedCardCharge(harness, { later: 'pending' });
    const { ref, outcome } = await harness.provider.chargeSaved(charge);
    assert(ref);
    expect(outcome).toEqual({ status: 'processing' });

    harness.simulator.settle(ref, 'succeeded');
    expect(await cardOn(harness, ref)).toEqual(charge.card);
  });

  it('forgets a card, twice if asked, and can then not charge it', async () => {
    const harness = await start();
    const charge = await savedCardCharge(harness);
    await failDuring(harness, 'throttled', () => harness.provider.forget(charge.card.ref));
    await harness.provider.forget(charge.card.ref);
    await harness.provider.forget(charge.card.ref);
    const { outcome } = await harness.provider.chargeSaved(charge);
    expect(outcome).toEqual({ status: 'closed', reason: 'declined' });
    expect(harness.simulator.takenCents()).toBe(0);
  });

  it('finds a charge whose reply was lost, though the card has gone since', async () => {
    const harness = await start();
    const charge = await savedCardCharge(harness);
    await failDuring(harness, 'lost', () => harness.provider.chargeSaved(charge));
    await harness.provider.forget(charge.card.ref);
    harness.network.forgetKeys();
    expect((await harness.provider.chargeSaved(charge)).outcome.status).toBe('succeeded');
  });

  movesMoneyOnce(start, async (harness) => {
    const charge = await savedCardCharge(harness);
    return {
      send: () => harness.provider.chargeSaved(charge),
      success: { outcome: { status: 'succeeded', card: charge.card } },
      cents: charge.amountCents,
      movedCents: () => harness.simulator.takenCents(),
    };
  });
}
