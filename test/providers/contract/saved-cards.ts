import { randomUUID } from 'node:crypto';
import { assert, expect, it } from 'vitest';
import { movesMoneyOnce } from './outages';
import type { CardRig, Start } from './rig';
import {
  cardOn,
  expectAllToMean,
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

export function savedCardContract(start: Start<CardRig>) {
  it('saves no card without terms for it', async () => {
    const rig = await start();
    const payment = await opened(rig, { cardTerms: null });
    rig.world.approve(payment.ref);
    expect(await rig.provider.capture(payment)).toMatchObject({ status: 'succeeded', card: null });
  });

  it('saves the card that paid, for later charges', async () => {
    const rig = await start();
    const card = await cardOn(rig, (await paid(rig)).ref);
    expect(card).toEqual(VISA);

    const balance = { key: randomUUID(), card, amountCents: 4000, description: 'Balance' };
    const { outcome } = await rig.provider.chargeSaved(balance);
    expect(outcome).toEqual({ status: 'succeeded', card, dispute: null });
    expect(rig.world.takenCents()).toBe(PRICE + 4000);
  });

  it('saves a card with no amount and no capture', async () => {
    const rig = await start();
    const { key, ref } = await opened(rig, { amountCents: 0 });
    expect(await rig.provider.read(ref)).toEqual({ status: 'awaiting' });

    rig.world.approve(ref);
    expect(await cardOn(rig, ref)).toEqual(VISA);
    expect(await rig.provider.capture({ key, ref })).toMatchObject({ card: VISA });
    expect(await rig.provider.abandon(ref)).toMatchObject({ card: VISA });
    expect(rig.world.takenCents()).toBe(0);
    await expectAllToMean(rig, rig.webhooks.aboutPayment(ref), { about: 'payment', key });
  });

  it('saves no card on an abandoned page', async () => {
    const rig = await start();
    const { ref } = await opened(rig, { amountCents: 0 });
    await rig.provider.abandon(ref);
    rig.world.approve(ref);
    expect(await rig.provider.read(ref)).toEqual({ status: 'closed', reason: 'abandoned' });
  });

  it.each([PRICE, 0])('reports a decline on a page for %i cents', async (amountCents) => {
    const rig = await start();
    const { ref } = await opened(rig, { amountCents });
    rig.world.decline(ref);
    expect(await rig.provider.read(ref)).toEqual({ status: 'declined' });
  });

  it.each([PRICE, 0])('reuses a customer only when told to (%i cents)', async (amountCents) => {
    const rig = await start();
    const customerAfterPaying = async (customerRef: string | null) => {
      const payment = await opened(rig, { amountCents, customerRef });
      rig.world.approve(payment.ref);
      await rig.provider.capture(payment);
      return (await cardOn(rig, payment.ref)).customerRef;
    };
    const first = await customerAfterPaying(null);
    expect(await customerAfterPaying(first)).toBe(first);
    expect(await customerAfterPaying(null)).not.toBe(first);
  });

  it('reads, refunds and hears of a later charge like any payment', async () => {
    const rig = await start();
    const charge = await savedCardCharge(rig);
    const { ref, outcome } = await rig.provider.chargeSaved(charge);
    assert(ref);
    expect(await rig.provider.read(ref)).toEqual(outcome);
    expect(await rig.provider.refund(refundOf({ ref }))).toMatchObject({ status: 'succeeded' });
    const event = { about: 'payment', key: charge.key } as const;
    await expectAllToMean(rig, rig.webhooks.aboutPayment(ref), event);
  });

  it.each([
    ['failed', 'declined'],
    ['authentication_required', 'authentication_required'],
  ] as const)('closes a later charge that ends as %s', async (later, reason) => {
    const rig = await start();
    const charge = await savedCardCharge(rig, { later });
    const { ref, outcome } = await rig.provider.chargeSaved(charge);
    assert(ref);
    expect(outcome).toEqual({ status: 'closed', reason });
    expect(await rig.provider.read(ref)).toEqual(outcome);

    rig.line.forgetKeys();
    expect(await rig.provider.chargeSaved(charge)).toEqual({ ref, outcome });
    expect(rig.world.takenCents()).toBe(0);
  });

  it('follows a pending later charge until it settles', async () => {
    const rig = await start();
    const charge = await savedCardCharge(rig, { later: 'pending' });
    const { ref, outcome } = await rig.provider.chargeSaved(charge);
    assert(ref);
    expect(outcome).toEqual({ status: 'processing' });

    rig.world.settle(ref, 'succeeded');
    expect(await cardOn(rig, ref)).toEqual(charge.card);
  });

  it('forgets a card, twice if asked, and can then not charge it', async () => {
    const rig = await start();
    const charge = await savedCardCharge(rig);
    await failDuring(rig, 'throttled', () => rig.provider.forget(charge.card.ref));
    await rig.provider.forget(charge.card.ref);
    await rig.provider.forget(charge.card.ref);
    const { outcome } = await rig.provider.chargeSaved(charge);
    expect(outcome).toEqual({ status: 'closed', reason: 'declined' });
    expect(rig.world.takenCents()).toBe(0);
  });

  it('finds a charge whose reply was lost, though the card has gone since', async () => {
    const rig = await start();
    const charge = await savedCardCharge(rig);
    await failDuring(rig, 'lost', () => rig.provider.chargeSaved(charge));
    await rig.provider.forget(charge.card.ref);
    rig.line.forgetKeys();
    expect((await rig.provider.chargeSaved(charge)).outcome.status).toBe('succeeded');
  });

  movesMoneyOnce(start, async (rig) => {
    const charge = await savedCardCharge(rig);
    return {
      send: () => rig.provider.chargeSaved(charge),
      success: { outcome: { status: 'succeeded', card: charge.card } },
      cents: charge.amountCents,
      movedCents: () => rig.world.takenCents(),
    };
  });
}
