import Stripe from 'stripe';
import { assert, describe, expect, it, vi } from 'vitest';
import { lookUp } from '../fake-gateway/records';
import { cardProviderContract } from './contract';
import {
  approved,
  cardOn,
  failDuring,
  opened,
  paid,
  PRICE,
  readyAccount,
  refundOf,
  savedCardCharge,
} from './contract/steps';
import { buildRecipientConfiguration } from './stripe/connect-routes';
import { startStripe } from './stripe/harness';
import { fieldsUnder, invalid, stripeError } from './stripe/http';
import { addIntent } from './stripe/intents';
import { fileDispute } from './stripe/simulator';
import { SECRETS, signed, snapshot } from './stripe/webhooks';

describe('the Stripe adapter', () => cardProviderContract(startStripe));

describe("Stripe's page", () => {
  it('shows the terms, takes cards only, and returns to us either way', async () => {
    const harness = await startStripe();
    const { ref } = await opened(harness, {
      cardTerms: 'Terms',
      returnUrl: 'https://a.example/back',
    });
    expect(Object.fromEntries(lookUp(harness.store.sessionForms, ref))).toMatchObject({
      'custom_text[submit][message]': 'Terms',
      'allowed_payment_method_types[0]': 'card',
      customer_email: 'ada@example.com',
      success_url: 'https://a.example/back',
      cancel_url: 'https://a.example/back',
    });
  });

  it('shortens terms that Stripe would refuse', async () => {
    const harness = await startStripe();
    const { ref } = await opened(harness, { cardTerms: 'x'.repeat(1201) });
    const form = lookUp(harness.store.sessionForms, ref);
    expect(form.get('custom_text[submit][message]')).toBe(`${'x'.repeat(1199)}…`);
  });

  it.each([
    ['cus_known', ['always', 'limited']],
    [null, []],
  ])('offers customer %s the saved cards marked %j', async (customerRef, marks) => {
    const harness = await startStripe();
    const { ref } = await opened(harness, { customerRef, payerEmail: null, cardTerms: null });
    const form = lookUp(harness.store.sessionForms, ref);
    expect(form.get('customer')).toBe(customerRef);
    expect(form.has('customer_email')).toBe(false);
    expect(Object.values(fieldsUnder(form, 'saved_payment_method_options'))).toEqual(marks);
  });

  it('is not called closed while Stripe refuses to close it', async () => {
    const harness = await startStripe();
    const { ref } = await opened(harness);
    harness.network.answerNextWrite(invalid());
    await expect(harness.provider.abandon(ref)).rejects.toThrow('has not closed');
  });

  it("frees the payer's funds when Stripe refuses the capture", async () => {
    const harness = await startStripe();
    const payment = await approved(harness);
    harness.network.answerNextWrite(invalid('charge_expired_for_capture'));
    expect(await harness.provider.capture(payment)).toEqual({
      status: 'closed',
      reason: 'declined',
    });
    expect(harness.store.intentOf(payment.ref).status).toBe('canceled');
  });
});

describe("Stripe's idempotency", () => {
  it('leaves a refund unknown while its key is in use elsewhere', async () => {
    const harness = await startStripe();
    const request = refundOf(await paid(harness));
    const inUse = stripeError(409, 'invalid_request_error', { code: 'idempotency_key_in_use' });
    harness.network.answerNextWrite(inUse);
    harness.network.answerNextWrite(inUse);
    await expect(harness.provider.refund(request)).rejects.toMatchObject({ statusCode: 409 });
  });

  it('does not take a key reused with other parameters for a decline', async () => {
    const harness = await startStripe();
    const charge = await savedCardCharge(harness);
    harness.network.beforeNextWrite(() =>
      harness.provider.chargeSaved({ ...charge, description: 'Other' }),
    );
    await expect(harness.provider.chargeSaved(charge)).rejects.toMatchObject({
      type: 'StripeIdempotencyError',
    });
    expect((await harness.provider.chargeSaved(charge)).outcome.status).toBe('succeeded');
  });

  it("finds an earlier charge beyond the first page of a customer's payments", async () => {
    const harness = await startStripe();
    const charge = await savedCardCharge(harness);
    await failDuring(harness, 'lost', () => harness.provider.chargeSaved(charge));
    for (let count = 0; count < 120; count++) {
      addIntent(harness.store, { amount: 100, metadata: {} }).customer = charge.card.customerRef;
    }
    harness.network.forgetKeys();
    await harness.provider.chargeSaved(charge);
    expect(harness.simulator.takenCents()).toBe(PRICE);
  });

  it('times out after one retry', async () => {
    // Requests are counted at the client, since one can time out before the server has read it.
    const httpClient = Stripe.createNodeHttpClient();
    const makeRequest = vi.spyOn(httpClient, 'makeRequest');
    const harness = await startStripe({ timeout: 300, httpClient });
    harness.network.stopResponding();
    await expect(harness.provider.read('cs_test_any')).rejects.toThrow('timeout');
    expect(makeRequest).toHaveBeenCalledTimes(2);
  });
});

describe("Stripe's vocabulary", () => {
  it.each([
    ['amex', 'American Express'],
    ['unknown', 'Card'],
  ])('writes the brand %s as %s', async (brand, name) => {
    const harness = await startStripe();
    const { ref } = await paid(harness);
    harness.store.get('payment_method', harness.store.intentOf(ref).payment_method).card.brand =
      brand;
    expect((await cardOn(harness, ref)).brand).toBe(name);
  });

  it('finds a demand for authentication in the decline code too', async () => {
    const harness = await startStripe();
    const { ref } = await harness.provider.chargeSaved(
      await savedCardCharge(harness, { later: 'failed' }),
    );
    assert(ref);
    harness.store.intentOf(ref).last_payment_error = {
      type: 'card_error',
      code: 'card_declined',
      decline_code: 'authentication_required',
    };
    expect(await harness.provider.read(ref)).toMatchObject({ reason: 'authentication_required' });
  });

  it.each([
    [['warning_closed'], null],
    [['appeal_under_review'], { status: 'open', amountCents: 500 }],
    [['a_status_added_later'], { status: 'open', amountCents: 500 }],
    [['prevented'], { status: 'lost', amountCents: 500 }],
    [['lost', 'won'], { status: 'lost', amountCents: 500 }],
    [['lost', 'under_review'], { status: 'open', amountCents: 1000 }],
  ])('reads disputes %j as %j', async (statuses, dispute) => {
    const harness = await startStripe();
    const { ref } = await paid(harness);
    for (const status of statuses) fileDispute(harness.store, ref, { status, amount: 500 });
    expect(await harness.provider.read(ref)).toMatchObject({ dispute });
  });

  it.each([
    { receive: true, payOut: false },
    { receive: false, payOut: true },
  ])('does not call an account ready at %j', async (can) => {
    const harness = await startStripe();
    const accountRef = await readyAccount(harness);
    harness.store.get('v2.core.account', accountRef).configuration =
      buildRecipientConfiguration(can);
    expect(await harness.payouts.isReady(accountRef)).toBe(false);
  });

  it("reads a payout's status and its day in UTC", async () => {
    const harness = await startStripe();
    const midnight = Date.parse('2027-03-01T00:00:00Z') / 1000;
    harness.store.payouts.acct_1 = [
      { id: 'po_1', object: 'payout', amount: 900, status: 'canceled', arrival_date: midnight },
    ];
    const { payouts } = await harness.payouts.listPayouts({ accountRef: 'acct_1', limit: 5 });
    expect(payouts).toEqual([
      { ref: 'po_1', amountCents: 900, status: 'cancelled', arrivesOn: '2027-03-01' },
    ]);
  });

  it.each([{ livemode: true }, { account: 'acct_1' }])(
    'makes nothing of a payment event marked %j',
    async (mark) => {
      const harness = await startStripe();
      const event = snapshot(
        'payment_intent.succeeded',
        harness.store.intentOf((await paid(harness)).ref),
      );
      const delivery = signed({ ...event, ...mark }, SECRETS.connect);
      expect(await harness.provider.verifyWebhook(delivery)).toEqual({ about: 'nothing' });
    },
  );
});
