import { DAY } from '@fullchair/domain';
import type { Payout, PayoutProvider } from '@fullchair/server/interfaces/payments';
import { lookUp, simulateRequest } from './records';
import type { FakeState, FakeTransfer } from './records';

const TIME_TO_BANK_MS = 2 * DAY;

function payoutOf({ ref, amountCents, sentAt }: FakeTransfer): Payout {
  const arrival = sentAt + TIME_TO_BANK_MS;
  return {
    ref: `payout_${ref}`,
    amountCents,
    status: arrival <= Date.now() ? 'paid' : 'in_transit',
    arrivesOn: new Date(arrival).toISOString().slice(0, 10),
  };
}

export function fakePayoutProvider(state: FakeState): PayoutProvider {
  const { accounts, transfers } = state.records;
  return {
    createAccount: ({ key, businessName }) =>
      simulateRequest(state, () => {
        const ref = `account_${key}`;
        accounts[ref] ??= { businessName, ready: false };
        return ref;
      }),

    onboardingUrl: ({ accountRef, ...urls }) =>
      simulateRequest(
        state,
        () => `${state.pagesUrl}/onboard/${accountRef}?${new URLSearchParams(urls)}`,
      ),

    isReady: (accountRef) => simulateRequest(state, () => lookUp(accounts, accountRef).ready),

    transfer: ({ key, accountRef, amountCents }) =>
      simulateRequest(state, () => {
        const ref = `transfer_${key}`;
        if (!transfers[ref] && state.switches.transfers === 'refused') {
          return { status: 'refused', reason: 'balance_insufficient' };
        }
        transfers[ref] ??= { ref, accountRef, amountCents, sentAt: Date.now() };
        return { status: 'sent', ref };
      }),

    listPayouts: ({ accountRef, limit, after }) =>
      simulateRequest(state, () => {
        const newestFirst = Object.values(transfers)
          .filter((transfer) => transfer.accountRef === accountRef)
          .map(payoutOf)
          .reverse();
        const rest = newestFirst.slice(newestFirst.findIndex(({ ref }) => ref === after) + 1);
        return { payouts: rest.slice(0, limit), hasMore: rest.length > limit };
      }),
  };
}
