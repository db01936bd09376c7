import { expect, it } from 'vitest';
import { movesMoneyOnce } from './outages';
import type { CardRig, Start } from './rig';
import { accountRequest, attemptKey, expectAllToMean, failDuring, readyAccount } from './steps';

function transferTo(accountRef: string, amountCents = 5000) {
  return { key: attemptKey(), accountRef, amountCents };
}

export function payoutContract(start: Start<CardRig>) {
  it('makes one account for one key', async () => {
    const { payouts } = await start();
    const request = accountRequest();
    const accountRef = await payouts.createAccount(request);
    expect(await payouts.createAccount(request)).toBe(accountRef);
    expect(await payouts.createAccount(accountRequest())).not.toBe(accountRef);
  });

  it('onboards an account, whose readiness turns on and off', async () => {
    const rig = await start();
    const accountRef = await rig.payouts.createAccount(accountRequest());
    const url = await rig.payouts.onboardingUrl({
      accountRef,
      returnUrl: 'https://fullchair.example/return',
      refreshUrl: 'https://fullchair.example/refresh',
    });
    expect(url).toMatch(new RegExp(`^https:.*${accountRef}`));
    expect(await rig.payouts.isReady(accountRef)).toBe(false);

    for (const isReady of [true, false]) {
      rig.connect.setReady(accountRef, isReady);
      expect(await rig.payouts.isReady(accountRef)).toBe(isReady);
    }
    await failDuring(rig, 'throttled', () => rig.payouts.isReady(accountRef));
  });

  it('names the account that a webhook is about', async () => {
    const rig = await start();
    const accountRef = await readyAccount(rig);
    const deliveries = rig.webhooks.aboutAccount(accountRef);
    await expectAllToMean(rig, deliveries, { about: 'account', accountRef });
  });

  it('refuses a transfer that the balance does not cover, and sends it later', async () => {
    const rig = await start();
    const accountRef = await readyAccount(rig);
    rig.connect.setFunded(false);
    expect(await rig.payouts.transfer(transferTo(accountRef))).toEqual({
      status: 'refused',
      reason: 'balance_insufficient',
    });

    rig.connect.setFunded(true);
    expect(await rig.payouts.transfer(transferTo(accountRef))).toMatchObject({ status: 'sent' });
    expect(rig.connect.transferredCents()).toBe(5000);
  });

  movesMoneyOnce(start, async (rig) => {
    const request = transferTo(await readyAccount(rig));
    return {
      send: () => rig.payouts.transfer(request),
      success: { status: 'sent', ref: expect.any(String) },
      cents: request.amountCents,
      movedCents: () => rig.connect.transferredCents(),
    };
  });

  it("pages through one account's payouts, newest first", async () => {
    const rig = await start();
    const accountRef = await readyAccount(rig);
    for (const cents of [100, 200, 300]) await rig.payouts.transfer(transferTo(accountRef, cents));
    await rig.payouts.transfer(transferTo(await readyAccount(rig)));

    const first = await rig.payouts.listPayouts({ accountRef, limit: 2 });
    expect(first).toMatchObject({
      payouts: [{ amountCents: 300 }, { amountCents: 200 }],
      hasMore: true,
    });
    const after = first.payouts.at(-1)?.ref;
    expect(await rig.payouts.listPayouts({ accountRef, limit: 2, after })).toEqual({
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
