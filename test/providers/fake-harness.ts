import { sumOf } from '@fullchair/domain';
import type { PaymentProvider } from '@fullchair/server/interfaces/payments';
import { assert } from 'vitest';
import { FakeGateway } from '../fake-gateway';
import { lookUp } from '../fake-gateway/records';
import type { FakeSwitches } from '../fake-gateway/records';
import type { CardHarness, Harness, Outage } from './contract/harness';

const OUTAGES: Record<Outage, FakeSwitches['outage']> = {
  none: 'none',
  throttled: 'before',
  down: 'before',
  lost: 'after',
  crashed: 'after',
  garbled: 'after',
};

function createHarness<Provider extends PaymentProvider>(
  gateway: FakeGateway,
  provider: Provider,
): Harness<Provider> {
  const { records, switches } = gateway;
  const aboutPayment = (ref: string) => [
    gateway.webhook({ about: 'payment', key: lookUp(records.payments, ref).key }),
  ];
  const wronglySigned = () => ({
    ...gateway.webhook({ about: 'nothing' }),
    headers: { 'fake-signature': 'forged' },
  });
  // The fake never forgets a key, has no inquiries, and puts no time in its signatures.
  return {
    provider,
    network: {
      setOutage: (outage) => (switches.outage = OUTAGES[outage]),
      forgetKeys: () => {},
      beforeNextWrite: (action) => action(),
    },
    simulator: {
      approve: (ref, approval) => gateway.approve(ref, approval),
      decline: (ref) => gateway.decline(ref),
      settle: (ref, result) => gateway.settle(ref, result),
      setRefundPolicy: (policy) => (switches.refunds = policy === 'refused' ? 'failed' : policy),
      settleRefund: (ref, result) => gateway.settleRefund(ref, result),
      dispute: (ref, status) => gateway.dispute(ref, status),
      inquire: () => {},
      takenCents: () => gateway.getTotalKeptCents(),
    },
    webhooks: {
      aboutPayment,
      aboutDispute: aboutPayment,
      aboutRefund: (ref) => [
        gateway.webhook({ about: 'refund', key: lookUp(records.refunds, ref).key }),
      ],
      unrelated: () => [gateway.webhook({ about: 'nothing' })],
      wronglySigned,
      stale: wronglySigned,
    },
  };
}

export async function startFakePayPal(): Promise<Harness> {
  const gateway = new FakeGateway();
  assert(gateway.payments.paypal);
  return createHarness(gateway, gateway.payments.paypal);
}

export async function startFakeCard(): Promise<CardHarness> {
  const gateway = new FakeGateway();
  const harness = createHarness(gateway, gateway.payments.card);
  return {
    ...harness,
    payouts: gateway.payments.payouts,
    connect: {
      setReady: (accountRef, isReady) => gateway.setAccountReady(accountRef, isReady),
      setFunded: (isFunded) => (gateway.switches.transfers = isFunded ? 'sent' : 'refused'),
      transferredCents: () =>
        sumOf(Object.values(gateway.records.transfers), ({ amountCents }) => amountCents),
    },
    webhooks: {
      ...harness.webhooks,
      aboutAccount: (accountRef) => [gateway.webhook({ about: 'account', accountRef })],
    },
  };
}
