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

// What people do in the app, as the calls that it makes. The demo and the tests both act through these.

interface Person {
  api: Api;
}

interface Venue {
  server: Server;
  gateway: FakeGateway;
}

const SIGNATURE =
  'M70 170L110 60L135 165L175 75L190 170L235 120L250 165L290 115L310 165L360 125L420 150L520 110';

/** The last part of a URL: a pay page's ref, or a link's token. */
export function refOf(url: string | null): string {
  return found(url?.split('/').at(-1));
}

export function filledIn({ version, fields }: FormTemplate, text = 'None'): FilledForm {
  const answer = (field: FormField): string =>
    field.type === 'signature' ? SIGNATURE : (optionsOf(field)[1] ?? text);
  return { version, answers: Object.fromEntries(fields.map((field) => [field.id, answer(field)])) };
}

export async function checkOut(
  { api }: Person,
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
    intake: intake ? filledIn(intake) : undefined,
  });
}

export function comeBackFrom(
  { server, gateway }: Venue,
  payUrl: string | null,
): Promise<LightMyRequestResponse> {
  return server.app.inject(found(gateway.records.payments[refOf(payUrl)]?.returnUrl));
}

/** Approves on the provider's page and follows its redirect, as a payer would. */
export function approve(
  venue: Venue,
  payUrl: string | null,
  approval?: Approval,
): Promise<LightMyRequestResponse> {
  venue.gateway.approve(refOf(payUrl), approval);
  return comeBackFrom(venue, payUrl);
}

/** Says yes to whatever warning comes back. */
export async function despiteWarning<Result>(
  call: (confirmed: string) => Promise<Result>,
): Promise<Result> {
  try {
    return await call('');
  } catch (error) {
    if (error instanceof Refusal && error.code === 'needs_confirmation') return call(error.message);
    throw error;
  }
}

/** Quotes a command and confirms it, as the pro's sheets do. */
export async function run(
  { api }: Person,
  id: string,
  command: Command,
  reason?: string,
): Promise<Appointment> {
  const { amounts: shown } = await api.quoteCommand({ id, command });
  const requestId = randomUUID();
  return despiteWarning((confirmed) =>
    api.runCommand({ id, command, shown, reason, confirmed, requestId }),
  );
}

export async function cancelAsClient({ api }: Person, ref: string): Promise<Visit> {
  return api.cancelVisit({ ref, shown: (await api.quoteVisitCancel({ ref })).amounts });
}
