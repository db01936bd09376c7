import {
  DAY,
  formatInZone,
  formatMoney,
  HOUR,
  LIGHT_COLORS as color,
  MINUTE,
} from '@fullchair/domain';
import type { Context } from '@fullchair/server/platform/context';
import { html } from '@fullchair/server/platform/html';
import type { Html } from '@fullchair/server/platform/html';
import { enqueue } from '@fullchair/server/platform/jobs';
import Fastify from 'fastify';
import type { FastifyInstance } from 'fastify';
import type { FakeGateway } from '../test/fake-gateway';
import { clockAhead, setClockAhead } from './clock';
import { DEMO_ACCOUNTS, TOWN } from './demo/town';
import type { Inbox } from './inbox';

const JUMPS = {
  '15 minutes': 15 * MINUTE,
  '1 hour': HOUR,
  '1 day': DAY,
  '1 week': 7 * DAY,
  '31 days': 31 * DAY,
};

interface Workbench {
  ctx: Context;
  inbox: Inbox;
  gateway: FakeGateway;
}

function button(label: string, action: string): Html {
  return html`<button form="act" formaction="${action}" style="margin:0 6px 6px 0;padding:8px 14px">
    ${label}
  </button>`;
}

function overview({ ctx, inbox, gateway }: Workbench): Html {
  const pending = Object.values(gateway.records.payments).filter(
    ({ status }) => status === 'processing',
  );
  const mail = inbox.mail.map(
    ({ to, subject }, index) => html`<li><a href="/mail/${index}">${subject}</a> to ${to}</li>`,
  );
  return html`<!doctype html>
    <meta charset="utf-8" />
    <title>Fullchair development</title>
    <body
      style="max-width:760px;margin:32px auto;padding:0 20px;font:15px/1.6 system-ui,sans-serif;color:${color.ink}"
    >
      <form id="act" method="post" enctype="text/plain"></form>
      <h1>Fullchair development</h1>
      <p>
        <a href="${ctx.settings.APP_URL}">Open the app</a>, sign in with an address below, and
        reload this page for the code.
      </p>
      <h2>Clock</h2>
      <p>${formatInZone(ctx.now(), TOWN.timezone)}</p>
      ${Object.entries(JUMPS).map(([label, ms]) => button(`+ ${label}`, `/clock/${ms}`))}
      ${button('Run the daily jobs now', '/daily')}
      ${pending.map(
        ({ ref, amountCents, description }) =>
          html`<p>
            Pending: ${formatMoney(amountCents)}, ${description}<br />${button('Succeed', `/settle/${ref}/succeeded`)}
            ${button('Fail', `/settle/${ref}/failed`)}
          </p>`,
      )}
      <h2>Accounts</h2>
      <ul>
        ${DEMO_ACCOUNTS.map(({ email, about }) => html`<li><code>${email}</code> ${about}</li>`)}
      </ul>
      <h2>Inbox</h2>
      <ul>
        ${mail.reverse().slice(0, 100)}
      </ul>
    </body>`;
}

export function devConsole(bench: Workbench): FastifyInstance {
  const { ctx, inbox, gateway } = bench;
  const app = Fastify();
  app.get('/', (_request, reply) => reply.type('text/html').send(overview(bench).markup));
  app.get<{ Params: { index: string } }>('/mail/:index', ({ params }, reply) =>
    reply.type('text/html').send(inbox.mail[Number(params.index)]?.html ?? ''),
  );

  const act = (path: string, run: (params: Record<string, string>) => unknown): FastifyInstance =>
    app.post<{ Params: Record<string, string> }>(path, async ({ params }, reply) => {
      await run(params);
      return reply.redirect('/', 303);
    });
  act('/clock/:ms', ({ ms }) => setClockAhead(clockAhead() + Math.max(0, Number(ms) || 0)));
  act('/daily', () => enqueue(ctx, 'daily', {}));
  act('/settle/:ref/:result', ({ ref = '', result }) => {
    gateway.settle(ref, result === 'failed' ? 'failed' : 'succeeded');
    return enqueue(ctx, 'applyPayment', { paymentId: gateway.records.payments[ref]?.key ?? '' });
  });
  return app;
}
