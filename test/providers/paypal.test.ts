import { inspect } from 'node:util';
import { describe, expect, it } from 'vitest';
import { providerContract } from './contract';
import {
  approved,
  failDuring,
  opened,
  openRequest,
  paid,
  PRICE,
  refunded,
  refundOf,
} from './contract/steps';
import { ok } from './loopback';
import { startPayPal, TOKEN_PATH } from './paypal/harness';
import { paypalError, unprocessable } from './paypal/http';
import { fileDispute } from './paypal/simulator';
import { signed } from './paypal/webhooks';

describe('the PayPal adapter', () => providerContract(startPayPal));

describe("PayPal's orders", () => {
  it('accepts the older name of the approval link', async () => {
    const harness = await startPayPal();
    const url = 'https://paypal.invalid/approve';
    harness.network.answerNextWrite(ok({ id: 'A1', links: [{ rel: 'approve', href: url }] }));
    expect(await harness.provider.open(openRequest())).toEqual({ ref: 'A1', url });
  });

  it('reads an order that PayPal has dropped as abandoned', async () => {
    const harness = await startPayPal();
    const payment = await approved(harness);
    delete harness.store.orders[payment.ref];
    expect(await harness.provider.read(payment.ref)).toEqual({
      status: 'closed',
      reason: 'abandoned',
    });
    expect(await harness.provider.capture(payment)).toMatchObject({ status: 'closed' });
  });

  it('does not take a completed order with a declined capture for a payment', async () => {
    const harness = await startPayPal();
    const payment = await approved(harness);
    const payments = { captures: [{ id: 'C1', status: 'DECLINED' }] };
    harness.network.answerNextWrite(
      ok({ status: 'COMPLETED', purchase_units: [{ payments }] }, 201),
    );
    expect(await harness.provider.capture(payment)).toEqual({
      status: 'closed',
      reason: 'declined',
    });
  });

  it('closes a payment for which PayPal wants the payer back', async () => {
    const harness = await startPayPal();
    const payment = await approved(harness);
    harness.network.answerNextWrite(unprocessable('PAYER_ACTION_REQUIRED'));
    expect(await harness.provider.capture(payment)).toEqual({
      status: 'closed',
      reason: 'authentication_required',
    });
  });

  it('reads the order when told that it was captured already', async () => {
    const harness = await startPayPal();
    const payment = await approved(harness);
    harness.network.beforeNextWrite(async () => {
      await harness.provider.capture(payment);
      harness.network.forgetKeys();
    });
    expect(await harness.provider.capture(payment)).toMatchObject({ status: 'succeeded' });
  });

  it('abandons an order that PayPal will not let it mark', async () => {
    const harness = await startPayPal();
    const { ref } = await opened(harness);
    harness.network.answerNextWrite(unprocessable('NOT_PATCHABLE'));
    expect(await harness.provider.abandon(ref)).toEqual({ status: 'closed', reason: 'abandoned' });
  });
});

describe("PayPal's answers that settle nothing", () => {
  const undecided = Object.entries({
    'an empty 2xx': ok('', 201),
    'a 2xx with no fields': ok({}, 201),
    'a 2xx with fields of the wrong type': ok({ id: 7, status: [] }, 201),
    'a 409': paypalError(409, 'RESOURCE_CONFLICT', 'PREVIOUS_REQUEST_IN_PROGRESS'),
    'a duplicate invoice id': unprocessable('DUPLICATE_INVOICE_ID'),
    "a gateway's own 404": { status: 404, body: '<html>Not Found</html>' },
  });

  it.each([...undecided, ['an unseen capture', unprocessable('ORDER_ALREADY_CAPTURED')] as const])(
    'leaves a capture unknown after %s',
    async (_name, reply) => {
      const harness = await startPayPal();
      const payment = await approved(harness);
      harness.network.answerNextWrite(reply);
      await expect(harness.provider.capture(payment)).rejects.toThrow('PayPal');
      expect(await harness.provider.capture(payment)).toMatchObject({ status: 'succeeded' });
    },
  );

  it.each(undecided)('leaves a refund unknown after %s', async (_name, reply) => {
    const harness = await startPayPal();
    const request = refundOf(await paid(harness));
    harness.network.answerNextWrite(reply);
    await expect(harness.provider.refund(request)).rejects.toThrow('PayPal');
  });

  it('times out without a retry', async () => {
    const harness = await startPayPal({ timeout: 300 });
    harness.network.stopResponding();
    await expect(harness.provider.read('ANY')).rejects.toThrow('timeout');
    // Requests are counted at the client, since one can time out before the server has read it.
    expect(harness.sendRequest).toHaveBeenCalledTimes(1);
  });
});

describe("PayPal's access token", () => {
  it.each([
    [32_400, 1],
    [30, 3],
  ])('with a life of %i seconds is fetched %i times for three calls', async (life, fetches) => {
    const harness = await startPayPal();
    harness.store.tokenLifeSeconds = life;
    await paid(harness);
    expect(harness.network.calls.filter(({ path }) => path === TOKEN_PATH)).toHaveLength(fetches);
  });

  it('is fetched again after a fetch has failed', async () => {
    const harness = await startPayPal();
    await failDuring(harness, 'down', () => opened(harness));
    await expect(opened(harness)).resolves.toHaveProperty('ref');
  });

  it('is replaced once PayPal has revoked it', async () => {
    const harness = await startPayPal();
    const { ref } = await opened(harness);
    harness.store.tokens.clear();
    await expect(harness.provider.read(ref)).rejects.toThrow('401');
    expect(await harness.provider.read(ref)).toEqual({ status: 'awaiting' });
  });

  it.each(['down', 'lost', 'crashed', 'garbled'] as const)(
    'stays out of the error, as does the secret (%s)',
    async (outage) => {
      const harness = await startPayPal();
      harness.network.setOutage(outage);
      const error: unknown = await opened(harness).catch((thrown: unknown) => thrown);
      expect(error).toBeInstanceOf(Error);
      expect(inspect(error, { depth: null })).not.toMatch(/Basic |Bearer /);
    },
  );
});

describe("PayPal's disputes", () => {
  const partly = { currency_code: 'USD', value: '5.00' };

  it.each([
    ['CHARGEBACK', 'RESOLVED_BUYER_FAVOUR', { status: 'lost', amountCents: 500 }],
    ['CHARGEBACK', 'RESOLVED_WITH_PAYOUT', { status: 'won', amountCents: PRICE }],
    ['CHARGEBACK', 'CANCELED_BY_BUYER', { status: 'won', amountCents: PRICE }],
    ['INQUIRY', 'RESOLVED_BUYER_FAVOUR', { status: 'lost', amountCents: 500 }],
    ['INQUIRY', 'CANCELED_BY_BUYER', null],
  ] as const)('reads a %s ending in %s as %j', async (stage, code, dispute) => {
    const harness = await startPayPal();
    const { ref } = await paid(harness);
    fileDispute(harness.store, ref, stage, { outcome_code: code, amount_refunded: partly });
    expect(await harness.provider.read(ref)).toMatchObject({ dispute });
  });

  it('does not count an inquiry that our own refund settled', async () => {
    const harness = await startPayPal();
    const payment = await paid(harness);
    await harness.provider.refund(refundOf(payment, PRICE));
    fileDispute(harness.store, payment.ref, 'INQUIRY', { outcome_code: 'RESOLVED_BUYER_FAVOUR' });
    expect(await harness.provider.read(payment.ref)).toMatchObject({ dispute: null });
  });

  it('reports the newest case that is more than an inquiry', async () => {
    const harness = await startPayPal();
    const { ref } = await paid(harness);
    fileDispute(harness.store, ref, 'CHARGEBACK', { outcome_code: 'RESOLVED_SELLER_FAVOUR' });
    fileDispute(harness.store, ref, 'CHARGEBACK');
    fileDispute(harness.store, ref, 'INQUIRY');
    expect(await harness.provider.read(ref)).toMatchObject({ dispute: { status: 'open' } });
  });
});

describe("PayPal's webhooks", () => {
  it('believes the last retry of a delivery, three days on', async () => {
    const { provider } = await startPayPal();
    const delivery = signed('BILLING.PLAN.CREATED', {}, { ageDays: 3 });
    expect(await provider.verifyWebhook(delivery)).toEqual({ about: 'nothing' });
  });

  it('throws while PayPal cannot check a signature, so that the delivery is repeated', async () => {
    const harness = await startPayPal();
    await opened(harness);
    harness.network.setOutage('down');
    const delivery = signed('BILLING.PLAN.CREATED', {});
    await expect(harness.provider.verifyWebhook(delivery)).rejects.toThrow('503');
  });

  it('does not pass on a body that would add fields to the check', async () => {
    const harness = await startPayPal();
    const { headers, rawBody } = harness.webhooks.wronglySigned();
    const delivery = { headers, rawBody: `${rawBody},"webhook_id":"ANOTHERSHOP"` };
    expect(await harness.provider.verifyWebhook(delivery)).toBeNull();
    expect(harness.network.calls).toHaveLength(0);
  });

  it("names a refund that shows its payment's custom id", async () => {
    const harness = await startPayPal();
    const { key, ref } = await refunded(harness);
    const resource = { ...harness.store.refund(ref), custom_id: 'payment:other' };
    const delivery = signed('PAYMENT.CAPTURE.REFUNDED', resource);
    expect(await harness.provider.verifyWebhook(delivery)).toEqual({ about: 'refund', key });
  });
});
