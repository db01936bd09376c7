import { DAY, SECOND } from '@fullchair/domain';
import { z } from 'zod';
import { ok } from '../loopback';
import type { Routes } from '../loopback';
import { fieldsUnder, formOf, invalid, list } from './http';
import { newId } from './store';
import type { StripeStore } from './store';

const expressRecipient = z.object({
  contact_email: z.email(),
  dashboard: z.literal('express'),
  identity: z.object({ country: z.string().length(2) }),
  defaults: z.object({
    responsibilities: z.object({
      fees_collector: z.literal('application'),
      losses_collector: z.literal('application'),
    }),
  }),
  configuration: z.object({ recipient: z.object({}) }),
});

const onboardingLink = z.object({
  account: z.string(),
  use_case: z.object({
    type: z.literal('account_onboarding'),
    account_onboarding: z.strictObject({ refresh_url: z.url(), return_url: z.url() }),
  }),
});

export function buildRecipientConfiguration(can: { receive: boolean; payOut: boolean }) {
  const capability = (isActive: boolean) => ({
    status: isActive ? ('active' as const) : ('restricted' as const),
    status_details: [],
  });
  const balance = { stripe_transfers: capability(can.receive), payouts: capability(can.payOut) };
  return { recipient: { applied: true, capabilities: { stripe_balance: balance } } };
}

export function connectRoutes(store: StripeStore): Routes {
  return {
    'POST /v2/core/accounts': ({ body }) => {
      if (!expressRecipient.safeParse(JSON.parse(body)).success) return invalid('invalid_fields');
      const configuration = buildRecipientConfiguration({ receive: false, payOut: false });
      const { id, object } = store.add({
        id: newId('acct'),
        object: 'v2.core.account',
        configuration,
      });
      return ok({ id, object });
    },
    'GET /v2/core/accounts/:id': ({ query }, id) => {
      const account = store.get('v2.core.account', id);
      const isIncluded = [...query.values()].includes('configuration.recipient');
      return ok(isIncluded ? account : { ...account, configuration: null });
    },
    'POST /v2/core/account_links': ({ body }) => {
      const link = onboardingLink.safeParse(JSON.parse(body)).data;
      if (!link) return invalid('invalid_fields');
      const url = `https://connect.stripe.invalid/setup/${link.account}`;
      return ok({ object: 'v2.core.account_link', url, ...link });
    },

    'GET /v1/transfers': (call) => list(call, store.all('transfer')),
    'POST /v1/transfers': (call) => {
      if (!store.isFunded) return invalid('balance_insufficient');
      const form = formOf(call);
      const { id: destination } = store.get('v2.core.account', form.get('destination'));
      const amount = Number(form.get('amount'));
      (store.payouts[destination] ??= []).unshift({
        id: newId('po'),
        object: 'payout',
        amount,
        status: 'in_transit',
        arrival_date: Math.floor((Date.now() + 2 * DAY) / SECOND),
      });
      return ok(
        store.add({
          id: newId('tr'),
          object: 'transfer',
          amount,
          destination,
          transfer_group: form.get('transfer_group'),
          metadata: fieldsUnder(form, 'metadata'),
        }),
      );
    },

    'GET /v1/payouts': (call) =>
      list(call, store.payouts[String(call.headers['stripe-account'])] ?? []),
  };
}
