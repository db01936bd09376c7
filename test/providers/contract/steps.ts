import { randomUUID } from 'node:crypto';
import type {
  OpenRequest,
  WebhookDelivery,
  WebhookEvent,
} from '@fullchair/server/interfaces/payments';
import { assert, expect } from 'vitest';
import type { Approval } from '../../fake-gateway';
import type { CardHarness, Harness, Outage } from './harness';

/** 19.99 times 100 is not a whole number in floating point. */
export const PRICE = 1999;

export function attemptKey() {
  return `${randomUUID()}:1`;
}

export function openRequest(changes: Partial<OpenRequest> = {}): OpenRequest {
  return {
    key: randomUUID(),
    amountCents: PRICE,
    description: 'Deposit for Skin fade',
    cardTerms: 'This card may be charged a late fee of $20.00.',
    payerEmail: 'ada@example.com',
    customerRef: null,
    returnUrl: 'https://fullchair.example/return',
    ...changes,
  };
}

export async function opened({ provider }: Harness, changes?: Partial<OpenRequest>) {
  const request = openRequest(changes);
  const { ref } = await provider.open(request);
  return { key: request.key, ref };
}

export async function approved(harness: Harness, approval?: Approval) {
  const payment = await opened(harness);
  harness.simulator.approve(payment.ref, approval);
  return payment;
}

export async function paid(harness: Harness) {
  const payment = await approved(harness);
  await harness.provider.capture(payment);
  return payment;
}

export function refundOf({ ref }: { ref: string }, amountCents = 500) {
  return { key: attemptKey(), paymentRef: ref, amountCents };
}

export async function refunded(harness: Harness) {
  const request = refundOf(await paid(harness));
  const { ref, status } = await harness.provider.refund(request);
  assert(ref);
  return { key: request.key, ref, status };
}

export async function cardOn({ provider }: Harness, ref: string) {
  const state = await provider.read(ref);
  assert(state.status === 'succeeded' && state.card, `${ref} saved no card`);
  return state.card;
}

/** Saves a card, and describes a charge on it that has not been made yet. */
export async function savedCardCharge(harness: Harness, approval?: Approval) {
  const { ref } = await opened(harness, { amountCents: 0 });
  harness.simulator.approve(ref, approval);
  const card = await cardOn(harness, ref);
  return { key: randomUUID(), card, amountCents: PRICE, description: 'No-show fee' };
}

export function accountRequest() {
  return { key: randomUUID(), email: 'marcus@example.com', businessName: 'Northside Cuts' };
}

export async function readyAccount({ payouts, connect }: CardHarness) {
  const accountRef = await payouts.createAccount(accountRequest());
  connect.setReady(accountRef, true);
  return accountRef;
}

/** Makes the call during an outage, which must throw, and then ends the outage. */
export async function failDuring(
  { network }: Harness,
  outage: Outage,
  call: () => Promise<unknown>,
) {
  network.setOutage(outage);
  await expect(call()).rejects.toThrow();
  network.setOutage('none');
}

export async function expectWebhookEvent(
  { provider }: Harness,
  deliveries: WebhookDelivery[],
  event: WebhookEvent,
) {
  expect(deliveries).not.toHaveLength(0);
  for (const delivery of deliveries) {
    expect(await provider.verifyWebhook(delivery), delivery.rawBody).toEqual(event);
  }
}
