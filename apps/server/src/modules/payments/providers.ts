import { ONLINE_METHODS, Refusal } from '@fullchair/domain';
import type { OnlineMethod, PaymentMethod } from '@fullchair/domain';
import type { PaymentProvider } from '../../interfaces/payments';
import type { Context } from '../../platform/context';

export function getPaymentProvider(ctx: Context, method: PaymentMethod): PaymentProvider {
  const provider = method === 'cash' ? null : ctx.payments[method];
  if (!provider) throw new Error(`No provider takes ${method}`);
  return provider;
}

/** Only a card can be saved with nothing to pay. */
export function listPaymentMethods(ctx: Context, amountCents: number): OnlineMethod[] {
  return amountCents === 0 ? ['card'] : ONLINE_METHODS.filter((method) => ctx.payments[method]);
}

/** Awaits a provider `call` made during a request. Logs an error and throws `provider_unavailable`. */
export async function refuseOnOutage<Result>(ctx: Context, call: Promise<Result>): Promise<Result> {
  try {
    return await call;
  } catch (err) {
    ctx.log.error({ err }, 'payment provider call failed');
    throw new Refusal('provider_unavailable');
  }
}
