import { DAY, formatInZone, formatMoney, found, HOUR, MINUTE } from '@fullchair/domain';
import type { Context } from '@fullchair/server/platform/context';
import { html } from '@fullchair/server/platform/html';
import type { Html } from '@fullchair/server/platform/html';
import { enqueueJob } from '@fullchair/server/platform/jobs';
import Fastify from 'fastify';
import type { FastifyInstance } from 'fastify';
import type { FakeGateway } from '../test/fake-gateway';
import { getClockOffset, setClockOffset } from './clock';
import { DEMO_ACCOUNTS, DEMO_CITY } from './demo/fixtures';
import type { ReceivedEmail } from './inbox';

const CLOCK_STEPS_MS: Record<string, number> = {
  '15 minutes': 15 * MINUTE,
  '1 hour': HOUR,
  '1 day': DAY,
  '1 week': 7 * DAY,
  '31 days': 31 * DAY,
};
const MAX_LISTED_EMAILS = 100;

interface ConsoleDependencies {
  ctx: Context;
  emails: ReceivedEmail[];
  gateway: FakeGateway;
}

function renderButton(label: string, action: string): Html {
  return html`<button
    form="actions"
    formaction="${action}"
    style="margin:0 6px 6px 0;padding:8px 14px"
  >
    ${label}
  </button>`;
}

function renderPendingPayments(gateway: FakeGateway): Html[] {
  return Object.values(gateway.records.payments)
    .filter(({ status }) => status === 'processing')
    .map(
      ({ ref, amountCents, description }) =>
        html`<p>
          Pending: ${formatMoney(amountCents)}, ${description}<br />
          ${renderButton('Succeed', `/payments/${ref}/succeeded`)}
          ${renderButton('Fail', `/payments/${ref}/failed`)}
        </p>`,
    );
}

function renderPage({ ctx, emails, gateway }: ConsoleDependencies): Html {
  const emailItems = emails.map(
    ({ to, subject }, index) => html`<li><a href="/emails/${index}">${subject}</a> to ${to}</li>`,
  );
  const accountItems = DEMO_ACCOUNTS.map(
    ({ email, description }) => html`<li><code>${email}</code> ${description}</li>`,
  );
  return html`<!doctype html>
    <meta charset="utf-8" />
    <title>Fullchair development</title>
    <body style="max-width:760px;margin:32px auto;padding:0 20px;font:15px/1.6 system-ui">
      <form id="actions" method="post" enctype="text/plain"></form>
      <h1>Fullchair development</h1>
      <p>
        <a href="${ctx.settings.APP_URL}">Open the app</a>, sign in with an address below, and
        reload this page for the code.
      </p>
      <h2>Clock</h2>
      <p>${formatInZone(ctx.now(), DEMO_CITY.timezone)}</p>
      ${Object.keys(CLOCK_STEPS_MS).map((step) => renderButton(`+ ${step}`, `/clock/${step}`))}
      ${renderButton('Run the daily jobs now', '/daily-jobs')} ${renderPendingPayments(gateway)}
      <h2>Accounts</h2>
      <ul>
        ${accountItems}
      </ul>
      <h2>Inbox</h2>
      <ul>
        ${emailItems.slice(-MAX_LISTED_EMAILS).reverse()}
      </ul>
    </body>`;
}

export function createDevConsole(dependencies: ConsoleDependencies): FastifyInstance {
  const { ctx, emails, gateway } = dependencies;
  const app = Fastify();

  app.get('/', (_request, reply) => reply.type('text/html').send(renderPage(dependencies).markup));

  app.get<{ Params: { index: string } }>('/emails/:index', ({ params }, reply) =>
    reply.type('text/html').send(found(emails[Number(params.index)]).html),
  );

  app.post<{ Params: { step: string } }>('/clock/:step', ({ params }, reply) => {
    setClockOffset(getClockOffset() + found(CLOCK_STEPS_MS[params.step]));
    return reply.redirect('/', 303);
  });

  app.post('/daily-jobs', async (_request, reply) => {
    await enqueueJob(ctx, 'daily', {});
    return reply.redirect('/', 303);
  });

  app.post<{ Params: { ref: string; result: 'succeeded' | 'failed' } }>(
    '/payments/:ref/:result',
    async ({ params }, reply) => {
      gateway.settle(params.ref, params.result);
      await enqueueJob(ctx, 'applyPayment', {
        paymentId: found(gateway.records.payments[params.ref]).key,
      });
      return reply.redirect('/', 303);
    },
  );

  return app;
}
