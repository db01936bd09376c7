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
import { startPayPal, TOKEN_PATH } from './paypal/rig';
import { signed } from './paypal/webhooks';
import { paypalError, unprocessable } from './paypal/wire';
import { fileDispute } from './paypal/world';

describe('the PayPal adapter', () => providerContract(startPayPal));

describe("PayPal's orders", () => {
  it('accepts the older name of the approval link', async () => {
    const rig = await startPayPal();
    const url = 'https://paypal.invalid/approve';
    rig.line.answerNextWrite(ok({ id: 'A1', links: [{ rel: 'approve', href: url }] }));
    expect(await rig.provider.open(openRequest())).toEqual({ ref: 'A1', url });
  });

  it('reads an order that PayPal has dropped as abandoned', async () => {
    const rig = await startPayPal();
    const payment = await approved(rig);
    delete rig.books.orders[payment.ref];
    expect(await rig.provider.read(payment.ref)).toEqual({ status: 'closed', reason: 'abandoned' });
    expect(await rig.provider.capture(payment)).toMatchObject({ status: 'closed' });
  });

  it('does not take a completed order with a declined capture for a payment', async () => {
    const rig = await startPayPal();
    const payment = await approved(rig);
    const payments = { captures: [{ id: 'C1', status: 'DECLINED' }] };
    rig.line.answerNextWrite(ok({ status: 'COMPLETED', purchase_units: [{ payments }] }, 201));
    expect(await rig.provider.capture(payment)).toEqual({ status: 'closed', reason: 'declined' });
  });

  it('closes a payment for which PayPal wants the payer back', async () => {
    const rig = await startPayPal();
    const payment = await approved(rig);
    rig.line.answerNextWrite(unprocessable('PAYER_ACTION_REQUIRED'));
    expect(await rig.provider.capture(payment)).toEqual({
      status: 'closed',
      reason: 'authentication_required',
    });
  });

  it('reads the order when told that it was captured already', async () => {
    const rig = await startPayPal();
    const payment = await approved(rig);
    rig.line.beforeNextWrite(async () => {
      await rig.provider.capture(payment);
      rig.line.forgetKeys();
    });
    expect(await rig.provider.capture(payment)).toMatchObject({ status: 'succeeded' });
  });

  it('abandons an order that PayPal will not let it mark', async () => {
    const rig = await startPayPal();
    const { ref } = await opened(rig);
    rig.line.answerNextWrite(unprocessable('NOT_PATCHABLE'));
    expect(await rig.provider.abandon(ref)).toEqual({ status: 'closed', reason: 'abandoned' });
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
      const rig = await startPayPal();
      const payment = await approved(rig);
      rig.line.answerNextWrite(reply);
      await expect(rig.provider.capture(payment)).rejects.toThrow('PayPal');
      expect(await rig.provider.capture(payment)).toMatchObject({ status: 'succeeded' });
    },
  );

  it.each(undecided)('leaves a refund unknown after %s', async (_name, reply) => {
    const rig = await startPayPal();
    const request = refundOf(await paid(rig));
    rig.line.answerNextWrite(reply);
    await expect(rig.provider.refund(request)).rejects.toThrow('PayPal');
  });

  it('times out without a retry', async () => {
    const rig = await startPayPal({ timeout: 300 });
    rig.line.fallSilent();
    await expect(rig.provider.read('ANY')).rejects.toThrow('timeout');
    // Requests are counted at the client, since one can time out before the server has read it.
    expect(rig.sendRequest).toHaveBeenCalledTimes(1);
  });
});

describe("PayPal's access token", () => {
  it.each([
    [32_400, 1],
    [30, 3],
  ])('with a life of %i seconds is fetched %i times for three calls', async (life, fetches) => {
    const rig = await startPayPal();
    rig.books.tokenLifeSeconds = life;
    await paid(rig);
    expect(rig.line.calls.filter(({ path }) => path === TOKEN_PATH)).toHaveLength(fetches);
  });

  it('is fetched again after a fetch has failed', async () => {
    const rig = await startPayPal();
    await failDuring(rig, 'down', () => opened(rig));
    await expect(opened(rig)).resolves.toHaveProperty('ref');
  });

  it('is replaced once PayPal has revoked it', async () => {
    const rig = await startPayPal();
    const { ref } = await opened(rig);
    rig.books.tokens.clear();
    await expect(rig.provider.read(ref)).rejects.toThrow('401');
    expect(await rig.provider.read(ref)).toEqual({ status: 'awaiting' });
  });

  it.each(['down', 'lost', 'crashed', 'garbled'] as const)(
    'stays out of the error, as does the secret (%s)',
    async (outage) => {
      const rig = await startPayPal();
      rig.line.setOutage(outage);
      const error: unknown = await opened(rig).catch((thrown: unknown) => thrown);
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
    const rig = await startPayPal();
    const { ref } = await paid(rig);
    fileDispute(rig.books, ref, stage, { outcome_code: code, amount_refunded: partly });
    expect(await rig.provider.read(ref)).toMatchObject({ dispute });
  });

  it('does not count an inquiry that our own refund settled', async () => {
    const rig = await startPayPal();
    const payment = await paid(rig);
    await rig.provider.refund(refundOf(payment, PRICE));
    fileDispute(rig.books, payment.ref, 'INQUIRY', { outcome_code: 'RESOLVED_BUYER_FAVOUR' });
    expect(await rig.provider.read(payment.ref)).toMatchObject({ dispute: null });
  });

  it('reports the newest case that is more than an inquiry', async () => {
    const rig = await startPayPal();
    const { ref } = await paid(rig);
    fileDispute(rig.books, ref, 'CHARGEBACK', { outcome_code: 'RESOLVED_SELLER_FAVOUR' });
    fileDispute(rig.books, ref, 'CHARGEBACK');
    fileDispute(rig.books, ref, 'INQUIRY');
    expect(await rig.provider.read(ref)).toMatchObject({ dispute: { status: 'open' } });
  });
});

describe("PayPal's webhooks", () => {
  it('believes the last retry of a delivery, three days on', async () => {
    const { provider } = await startPayPal();
    const delivery = signed('BILLING.PLAN.CREATED', {}, { ageDays: 3 });
    expect(await provider.verifyWebhook(delivery)).toEqual({ about: 'nothing' });
  });

  it('throws while PayPal cannot check a signature, so that the delivery is repeated', async () => {
    const rig = await startPayPal();
    await opened(rig);
    rig.line.setOutage('down');
    const delivery = signed('BILLING.PLAN.CREATED', {});
    await expect(rig.provider.verifyWebhook(delivery)).rejects.toThrow('503');
  });

  it('does not pass on a body that would add fields to the check', async () => {
    const rig = await startPayPal();
    const { headers, rawBody } = rig.webhooks.wronglySigned();
    const delivery = { headers, rawBody: `${rawBody},"webhook_id":"ANOTHERSHOP"` };
    expect(await rig.provider.verifyWebhook(delivery)).toBeNull();
    expect(rig.line.calls).toHaveLength(0);
  });

  it("names a refund that shows its payment's custom id", async () => {
    const rig = await startPayPal();
    const { key, ref } = await refunded(rig);
    const resource = { ...rig.books.refund(ref), custom_id: 'payment:other' };
    const delivery = signed('PAYMENT.CAPTURE.REFUNDED', resource);
    expect(await rig.provider.verifyWebhook(delivery)).toEqual({ about: 'refund', key });
  });
});
