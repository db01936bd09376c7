import { describe } from 'vitest';
import { disputeContract } from './disputes';
import type { CardHarness, Start } from './harness';
import { outageContract } from './outages';
import { paymentContract } from './payments';
import { payoutContract } from './payouts';
import { refundContract } from './refunds';
import { savedCardContract } from './saved-cards';
import { webhookContract } from './webhooks';

/** What the server relies on from any payment provider, real or fake. */
export function providerContract(start: Start) {
  describe('payments', () => paymentContract(start));
  describe('refunds', () => refundContract(start));
  describe('disputes', () => disputeContract(start));
  describe('outages', () => outageContract(start));
  describe('webhooks', () => webhookContract(start));
}

export function cardProviderContract(start: Start<CardHarness>) {
  providerContract(start);
  describe('saved cards', () => savedCardContract(start));
  describe('payouts', () => payoutContract(start));
}
