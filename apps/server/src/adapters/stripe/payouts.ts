import type Stripe from 'stripe';
import type {
  Payout,
  PayoutPage,
  PayoutProvider,
  TransferOutcome,
} from '../../interfaces/payments';
import { buildMetadata, findByKey } from './keys';
import { catchRefusal, CURRENCY, isRefusal } from './requests';

const PAYOUT_STATUSES: Record<string, Payout['status']> = {
  in_transit: 'in_transit',
  paid: 'paid',
  failed: 'failed',
  canceled: 'cancelled',
};

function toPayout(payout: Stripe.Payout): Payout {
  return {
    ref: payout.id,
    amountCents: payout.amount,
    status: PAYOUT_STATUSES[payout.status] ?? 'pending',
    arrivesOn: new Date(payout.arrival_date * 1000).toISOString().slice(0, 10),
  };
}

export function createStripePayouts(stripe: Stripe): PayoutProvider {
  const { accounts, accountLinks } = stripe.v2.core;
  return {
    async createAccount({ key, email, businessName }): Promise<string> {
      const account = await accounts.create(
        {
          contact_email: email,
          display_name: businessName,
          dashboard: 'express',
          identity: { country: 'us' },
          defaults: {
            responsibilities: { fees_collector: 'application', losses_collector: 'application' },
          },
          configuration: {
            recipient: {
              capabilities: { stripe_balance: { stripe_transfers: { requested: true } } },
            },
          },
          metadata: buildMetadata(key),
        },
        { idempotencyKey: `account:${key}` },
      );
      return account.id;
    },

    async onboardingUrl({ accountRef, returnUrl, refreshUrl }): Promise<string> {
      const link = await accountLinks.create({
        account: accountRef,
        use_case: {
          type: 'account_onboarding',
          account_onboarding: { return_url: returnUrl, refresh_url: refreshUrl },
        },
      });
      return link.url;
    },

    async isReady(accountRef): Promise<boolean> {
      const account = await accounts.retrieve(accountRef, { include: ['configuration.recipient'] });
      const balance = account.configuration?.recipient?.capabilities?.stripe_balance;
      return balance?.stripe_transfers?.status === 'active' && balance.payouts?.status === 'active';
    },

    async transfer({ key, accountRef, amountCents }): Promise<TransferOutcome> {
      // A group of its own lets one short list find the transfer, however many there have been.
      const group = { destination: accountRef, transfer_group: key };
      const response =
        (await findByKey(stripe.transfers.list(group), key)) ??
        (await catchRefusal(
          stripe.transfers.create(
            { ...group, amount: amountCents, currency: CURRENCY, metadata: buildMetadata(key) },
            { idempotencyKey: `transfer:${key}` },
          ),
        ));
      return isRefusal(response)
        ? { status: 'refused', reason: response.code ?? response.message }
        : { status: 'sent', ref: response.id };
    },

    async listPayouts({ accountRef, limit, after }): Promise<PayoutPage> {
      const page = await stripe.payouts.list(
        { limit, starting_after: after },
        { stripeAccount: accountRef },
      );
      return { payouts: page.data.map(toPayout), hasMore: page.has_more };
    },
  };
}
