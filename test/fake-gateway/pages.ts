import { formatMoney, LIGHT_COLORS as color } from '@fullchair/domain';
import { html } from '@fullchair/server/platform/html';
import type { App } from '@fullchair/server/platform/pages';
import { z } from 'zod';
import { lookUp } from './records';
import type { Approval, FakeGateway } from '.';

const PATH = '/fake-gateway';

const APPROVALS: Record<string, Approval> = {
  Approve: {},
  'Approve, and decline later charges': { later: 'failed' },
  'Approve, but stay pending': { onCapture: 'pending' },
};

function page(
  title: string,
  detail: string,
  choices: string[],
  carried: Record<string, string> = {},
): string {
  const links = choices.map((choice, index) => {
    const look =
      index === 0
        ? `background:${color.ink};color:${color.page}`
        : `background:${color.panel};color:${color.ink}`;
    return html`<a
      href="?${String(new URLSearchParams({ ...carried, choice }))}"
      style="display:block;margin-top:10px;padding:16px;border-radius:8px;text-align:center;text-decoration:none;${look}"
      >${choice}</a
    >`;
  });
  return html`<!doctype html>
    <html lang="en">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width,initial-scale=1" />
      <title>Test gateway</title>
      <main
        style="max-width:380px;margin:48px auto;padding:0 24px;font:16px/1.5 system-ui,sans-serif"
      >
        <p style="color:${color.accent}">Test gateway. No real money moves.</p>
        <h1>${title}</h1>
        <p>${detail}</p>
        ${links}
      </main>
    </html>`.markup;
}

/** The pages that a provider would host: one to pay on, and one to set up payouts on. */
export function serveGatewayPages(app: App, gateway: FakeGateway, publicUrl: string): void {
  gateway.pagesUrl = publicUrl + PATH;
  const params = z.object({ ref: z.string() });
  const chosen = z.object({ choice: z.string().optional() });

  app.get(
    `${PATH}/pay/:ref`,
    { schema: { params, querystring: chosen } },
    ({ params: { ref }, query: { choice } }, reply) => {
      const { method, amountCents, description, returnUrl } = lookUp(gateway.records.payments, ref);
      if (!choice) {
        const title =
          amountCents === 0
            ? 'Save a card'
            : `${formatMoney(amountCents)} by ${method === 'card' ? 'card' : 'PayPal'}`;
        return reply
          .type('text/html')
          .send(page(title, description, [...Object.keys(APPROVALS), 'Decline', 'Go back']));
      }
      if (choice in APPROVALS) gateway.approve(ref, APPROVALS[choice]);
      if (choice === 'Decline') gateway.decline(ref);
      return reply.redirect(returnUrl ?? '/');
    },
  );

  const querystring = chosen.extend({ returnUrl: z.string().startsWith(publicUrl) });
  app.get(
    `${PATH}/onboard/:ref`,
    { schema: { params, querystring } },
    ({ params: { ref }, query: { choice, returnUrl } }, reply) => {
      const { businessName } = lookUp(gateway.records.accounts, ref);
      if (!choice)
        return reply
          .type('text/html')
          .send(
            page('Set up payouts', businessName, ['Finish setup', 'Leave unfinished'], {
              returnUrl,
            }),
          );
      gateway.setAccountReady(ref, choice === 'Finish setup');
      return reply.redirect(returnUrl);
    },
  );
}
