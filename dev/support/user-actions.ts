import { randomUUID } from 'node:crypto';
import { found, optionsOf, Refusal } from '@fullchair/domain';
import type {
  Api,
  Appointment,
  Command,
  FilledForm,
  FormField,
  FormTemplate,
  OnlineMethod,
  Output,
  Visit,
} from '@fullchair/domain';
import type { Server } from '@fullchair/server/server';
import type { LightMyRequestResponse } from 'fastify';
import type { Approval, FakeGateway } from '../../test/fake-gateway';

// The API call sequences behind user actions, shared by the demo seed, the tests and the benchmarks.

interface ApiUser {
  api: Api;
}

interface PaymentEnvironment {
  server: Server;
  gateway: FakeGateway;
}

const SIGNATURE_PATH =
  'M70 170L110 60L135 165L175 75L190 170L235 120L250 165L290 115L310 165L360 125L420 150L520 110';

/** Returns the payment ref of a gateway URL, or the token of a booking link. */
export function getLastPathSegment(url: string | null): string {
  return found(url?.split('/').at(-1));
}

export function fillForm({ version, fields }: FormTemplate, text = 'None'): FilledForm {
  const getAnswer = (field: FormField): string =>
    field.type === 'signature' ? SIGNATURE_PATH : (optionsOf(field)[1] ?? text);
  return {
    version,
    answers: Object.fromEntries(fields.map((field) => [field.id, getAnswer(field)])),
  };
}

export async function checkOut(
  { api }: ApiUser,
  serviceId: string,
  start: string,
  method: OnlineMethod = 'card',
): Promise<Output<'checkout'>> {
  const { deal, intake } = await api.getOffer({ serviceId, start });
  return api.checkout({
    serviceId,
    start,
    deal,
    method,
    accepted: true,
    surface: 'web',
    intake: intake ? fillForm(intake) : undefined,
  });
}

/** Completes the payout provider's onboarding in the fake gateway. */
export async function enablePayouts(
  { gateway }: PaymentEnvironment,
  { api }: ApiUser,
): Promise<void> {
  await api.startPayoutSetup({ surface: 'web', returnTo: 'payouts' });
  const { payoutAccountId } = await api.getBusiness({});
  gateway.setAccountReady(found(payoutAccountId), true);
  await api.syncPayoutSetup({});
}

export function followReturnUrl(
  { server, gateway }: PaymentEnvironment,
  payUrl: string | null,
): Promise<LightMyRequestResponse> {
  return server.app.inject(found(gateway.records.payments[getLastPathSegment(payUrl)]?.returnUrl));
}

/** Approves the payment at `payUrl` in the fake gateway, then requests its return URL. */
export function approvePayment(
  environment: PaymentEnvironment,
  payUrl: string | null,
  approval?: Approval,
): Promise<LightMyRequestResponse> {
  environment.gateway.approve(getLastPathSegment(payUrl), approval);
  return followReturnUrl(environment, payUrl);
}

/** Retries `call` with the message of a `needs_confirmation` error as `confirmed`. */
export async function confirmWarning<Result>(
  call: (confirmed: string) => Promise<Result>,
): Promise<Result> {
  try {
    return await call('');
  } catch (error) {
    if (error instanceof Refusal && error.code === 'needs_confirmation') return call(error.message);
    throw error;
  }
}

/** Quotes `command`, then runs it with the quoted amounts. */
export async function runQuotedCommand(
  { api }: ApiUser,
  id: string,
  command: Command,
  reason?: string,
): Promise<Appointment> {
  const { amounts: shown } = await api.quoteCommand({ id, command });
  const requestId = randomUUID();
  return confirmWarning((confirmed) =>
    api.runCommand({ id, command, shown, reason, confirmed, requestId }),
  );
}

export async function cancelAsClient({ api }: ApiUser, ref: string): Promise<Visit> {
  return api.cancelVisit({ ref, shown: (await api.quoteVisitCancel({ ref })).amounts });
}
