import { expect, it } from 'vitest';
import type { CardHarness, Start } from './harness';
import { movesMoneyOnce } from './outages';
import { accountRequest, attemptKey, expectWebhookEvent, failDuring, readyAccount } from './steps';

function transferTo(accountRef: string, amountCents = 5000) {
  return { key: attemptKey(), accountRef, amountCents };
}

export function payoutContract(start: Start<CardHarness>) {
  it('makes one account for one key', async () => {
    const { payouts } = await start();
    const request = accountRequest();
    const accountRef = await payouts.createAccount(request);
    expect(await payouts.createAccount(request)).toBe(accountRef);
    expect(await payouts.createAccount(accountRequest())).not.toBe(accountRef);
  });

  it('onboards an account, whose readiness turns on and off', async () => {
    const harness = await start();
    const accountRef = await harness.payouts.createAccount(accountRequest());
    const url = await harness.payouts.onboardingUrl({
      accountRef,
      returnUrl: 'https://fullchair.example/return',
      refreshUrl: 'https://fullchair.example/refresh',
    });
    expect(url).toMatch(new RegExp(`^https:.*${accountRef}`));
    expect(await harness.payouts.isReady(accountRef)).toBe(false);

    for (const isReady of [true, false]) {
      harness.connect.setReady(accountRef, isReady);
      expect(await harness.payouts.isReady(accountRef)).toBe(isReady);
    }
    await failDuring(harness, 'throttled', () => harness.payouts.isReady(accountRef));
  });

  it('names the account that a webhook is about', async () => {
    const harness = await start();
    const accountRef = await readyAccount(harness);
    const deliveries = harness.webhooks.aboutAccount(accountRef);
    await expectWebhookEvent(harness, deliveries, { about: 'account', accountRef });
  });

  it('refuses a transfer that the balance does not cover, and sends it later', async () => {
    const harness = await start();
    const accountRef = await readyAccount(harness);
    harness.connect.setFunded(false);
    expect(await harness.payouts.transfer(transferTo(accountRef))).toEqual({
      status: 'refused',
      reason: 'balance_insufficient',
    });

    harness.connect.setFunded(true);
    expect(await harness.payouts.transfer(transferTo(accountRef))).toMatchObject({
      status: 'sent',
    });
    expect(harness.connect.transferredCents()).toBe(5000);
  });

  movesMoneyOnce(start, async (harness) => {
    const request = transferTo(await readyAccount(harness));
    return {
      send: () => harness.payouts.transfer(request),
      success: { status: 'sent', ref: expect.any(String) },
      cents: request.amountCents,
      movedCents: () => harness.connect.transferredCents(),
    };
  });

  it("pages through one account's payouts, newest first", async () => {
    const harness = await start();
    const accountRef = await readyAccount(harness);
    for (const cents of [100, 200, 300])
      await harness.payouts.transfer(transferTo(accountRef, cents));
    await harness.payouts.transfer(transferTo(await readyAccount(harness)));

    const first = await harness.payouts.listPayouts({ accountRef, limit: 2 });
    expect(first).toMatchObject({
      payouts: [{ amountCents: 300 }, { amountCents: 200 }],
      hasMore: true,
    });
    const after = first.payouts.at(-1)?.ref;
    expect(await harness.payouts.listPayouts({ accountRef, limit: 2, after })).toEqual({
      payouts: [
        {
          ref: expect.any(String),
          amountCents: 100,
          status: 'in_transit',
          arrivesOn: expect.stringMatching(/^2\d{3}-\d\d-\d\d$/),
        },
      ],
      hasMore: false,
    });
  });
}
