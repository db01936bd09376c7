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
import { recipientWho } from './stripe/connect-routes';
import { addIntent } from './stripe/intents';
import { startStripe } from './stripe/rig';
import { SECRETS, signed, snapshot } from './stripe/webhooks';
import { fieldsUnder, invalid, stripeError } from './stripe/wire';
import { fileDispute } from './stripe/world';

describe('the Stripe adapter', () => cardProviderContract(startStripe));

describe("Stripe's page", () => {
  it('shows the terms, takes cards only, and returns to us either way', async () => {
    const rig = await startStripe();
    const { ref } = await opened(rig, { cardTerms: 'Terms', returnUrl: 'https://a.example/back' });
    expect(Object.fromEntries(lookUp(rig.books.sessionForms, ref))).toMatchObject({
      'custom_text[submit][message]': 'Terms',
      'allowed_payment_method_types[0]': 'card',
      customer_email: 'ada@example.com',
      success_url: 'https://a.example/back',
      cancel_url: 'https://a.example/back',
    });
  });

  it('shortens terms that Stripe would refuse', async () => {
    const rig = await startStripe();
    const { ref } = await opened(rig, { cardTerms: 'x'.repeat(1201) });
    const form = lookUp(rig.books.sessionForms, ref);
    expect(form.get('custom_text[submit][message]')).toBe(`${'x'.repeat(1199)}…`);
  });

  it.each([
    ['cus_known', ['always', 'limited']],
    [null, []],
  ])('offers customer %s the saved cards marked %j', async (customerRef, marks) => {
    const rig = await startStripe();
    const { ref } = await opened(rig, { customerRef, payerEmail: null, cardTerms: null });
    const form = lookUp(rig.books.sessionForms, ref);
    expect(form.get('customer')).toBe(customerRef);
    expect(form.has('customer_email')).toBe(false);
    expect(Object.values(fieldsUnder(form, 'saved_payment_method_options'))).toEqual(marks);
  });

  it('is not called closed while Stripe refuses to close it', async () => {
    const rig = await startStripe();
    const { ref } = await opened(rig);
    rig.line.answerNextWrite(invalid());
    await expect(rig.provider.abandon(ref)).rejects.toThrow('has not closed');
  });

  it("frees the payer's funds when Stripe refuses the capture", async () => {
    const rig = await startStripe();
    const payment = await approved(rig);
    rig.line.answerNextWrite(invalid('charge_expired_for_capture'));
    expect(await rig.provider.capture(payment)).toEqual({ status: 'closed', reason: 'declined' });
    expect(rig.books.intentOf(payment.ref).status).toBe('canceled');
  });
});

describe("Stripe's idempotency", () => {
  it('leaves a refund unknown while its key is in use elsewhere', async () => {
    const rig = await startStripe();
    const request = refundOf(await paid(rig));
    const inUse = stripeError(409, 'invalid_request_error', { code: 'idempotency_key_in_use' });
    rig.line.answerNextWrite(inUse);
    rig.line.answerNextWrite(inUse);
    await expect(rig.provider.refund(request)).rejects.toMatchObject({ statusCode: 409 });
  });

  it('does not take a key reused with other parameters for a decline', async () => {
    const rig = await startStripe();
    const charge = await savedCardCharge(rig);
    rig.line.beforeNextWrite(() => rig.provider.chargeSaved({ ...charge, description: 'Other' }));
    await expect(rig.provider.chargeSaved(charge)).rejects.toMatchObject({
      type: 'StripeIdempotencyError',
    });
    expect((await rig.provider.chargeSaved(charge)).outcome.status).toBe('succeeded');
  });

  it("finds an earlier charge beyond the first page of a customer's payments", async () => {
    const rig = await startStripe();
    const charge = await savedCardCharge(rig);
    await failDuring(rig, 'lost', () => rig.provider.chargeSaved(charge));
    for (let count = 0; count < 120; count++) {
      addIntent(rig.books, { amount: 100, metadata: {} }).customer = charge.card.customerRef;
    }
    rig.line.forgetKeys();
    await rig.provider.chargeSaved(charge);
    expect(rig.world.takenCents()).toBe(PRICE);
  });

  it('times out after one retry', async () => {
    // Requests are counted at the client, since one can time out before the server has read it.
    const httpClient = Stripe.createNodeHttpClient();
    const makeRequest = vi.spyOn(httpClient, 'makeRequest');
    const rig = await startStripe({ timeout: 300, httpClient });
    rig.line.fallSilent();
    await expect(rig.provider.read('cs_test_any')).rejects.toThrow('timeout');
    expect(makeRequest).toHaveBeenCalledTimes(2);
  });
});

describe("Stripe's vocabulary", () => {
  it.each([
    ['amex', 'American Express'],
    ['unknown', 'Card'],
  ])('writes the brand %s as %s', async (brand, name) => {
    const rig = await startStripe();
    const { ref } = await paid(rig);
    rig.books.get('payment_method', rig.books.intentOf(ref).payment_method).card.brand = brand;
    expect((await cardOn(rig, ref)).brand).toBe(name);
  });

  it('finds a demand for authentication in the decline code too', async () => {
    const rig = await startStripe();
    const { ref } = await rig.provider.chargeSaved(await savedCardCharge(rig, { later: 'failed' }));
    assert(ref);
    rig.books.intentOf(ref).last_payment_error = {
      type: 'card_error',
      code: 'card_declined',
      decline_code: 'authentication_required',
    };
    expect(await rig.provider.read(ref)).toMatchObject({ reason: 'authentication_required' });
  });

  it.each([
    [['warning_closed'], null],
    [['appeal_under_review'], { status: 'open', amountCents: 500 }],
    [['a_status_added_later'], { status: 'open', amountCents: 500 }],
    [['prevented'], { status: 'lost', amountCents: 500 }],
    [['lost', 'won'], { status: 'lost', amountCents: 500 }],
    [['lost', 'under_review'], { status: 'open', amountCents: 1000 }],
  ])('reads disputes %j as %j', async (statuses, dispute) => {
    const rig = await startStripe();
    const { ref } = await paid(rig);
    for (const status of statuses) fileDispute(rig.books, ref, { status, amount: 500 });
    expect(await rig.provider.read(ref)).toMatchObject({ dispute });
  });

  it.each([
    { receive: true, payOut: false },
    { receive: false, payOut: true },
  ])('does not call an account ready at %j', async (can) => {
    const rig = await startStripe();
    const accountRef = await readyAccount(rig);
    rig.books.get('v2.core.account', accountRef).configuration = recipientWho(can);
    expect(await rig.payouts.isReady(accountRef)).toBe(false);
  });

  it("reads a payout's status and its day in UTC", async () => {
    const rig = await startStripe();
    const midnight = Date.parse('2027-03-01T00:00:00Z') / 1000;
    rig.books.payouts.acct_1 = [
      { id: 'po_1', object: 'payout', amount: 900, status: 'canceled', arrival_date: midnight },
    ];
    const { payouts } = await rig.payouts.listPayouts({ accountRef: 'acct_1', limit: 5 });
    expect(payouts).toEqual([
      { ref: 'po_1', amountCents: 900, status: 'cancelled', arrivesOn: '2027-03-01' },
    ]);
  });

  it.each([{ livemode: true }, { account: 'acct_1' }])(
    'makes nothing of a payment event marked %j',
    async (mark) => {
      const rig = await startStripe();
      const event = snapshot('payment_intent.succeeded', rig.books.intentOf((await paid(rig)).ref));
      const delivery = signed({ ...event, ...mark }, SECRETS.connect);
      expect(await rig.provider.verifyWebhook(delivery)).toEqual({ about: 'nothing' });
    },
  );
});
