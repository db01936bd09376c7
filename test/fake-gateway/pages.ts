import { LIGHT_COLORS as color, formatMoney } from '@fullchair/domain';
import { html } from '@fullchair/server/platform/html';
import type { App } from '@fullchair/server/platform/pages';
import { z } from 'zod';
import { lookUp } from './records';
import type { Approval, FakeGateway } from '.';

const PATH_PREFIX = '/fake-gateway';

const APPROVALS: Record<string, Approval> = {
  Approve: {},
  'Approve, and decline later charges': { later: 'failed' },
  'Approve, but stay pending': { onCapture: 'pending' },
};

const params = z.object({ ref: z.string() });
const choiceQuery = z.object({ choice: z.string().optional() });

interface ChoicePage {
  title: string;
  detail: string;
  choices: string[];
  /** Added to each choice's link. */
  query?: Record<string, string>;
}

function renderChoicePage({ title, detail, choices, query }: ChoicePage): string {
  const links = choices.map(
    (choice) => html`<a href="?${String(new URLSearchParams({ ...query, choice }))}">${choice}</a>`,
  );
  return html`<!doctype html>
    <html lang="en">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width,initial-scale=1" />
      <title>Test gateway</title>
      <style>
        main {
          max-width: 380px;
          margin: 48px auto;
          padding: 0 24px;
          font: 16px/1.5 system-ui;
        }
        a {
          display: block;
          margin-top: 10px;
          padding: 16px;
          border-radius: 8px;
          text-align: center;
          text-decoration: none;
          background: ${color.panel};
          color: ${color.ink};
        }
        a:first-of-type {
          background: ${color.ink};
          color: ${color.page};
        }
      </style>
      <main>
        <p>Test gateway. No real money moves.</p>
        <h1>${title}</h1>
        <p>${detail}</p>
        ${links}
      </main>
    </html>`.markup;
}

function servePaymentPage(app: App, gateway: FakeGateway): void {
  app.get(
    `${PATH_PREFIX}/pay/:ref`,
    { schema: { params, querystring: choiceQuery } },
    (request, reply) => {
      const { ref } = request.params;
      const { choice } = request.query;
      const { method, amountCents, description, returnUrl } = lookUp(gateway.records.payments, ref);
      if (!choice) {
        const title =
          amountCents === 0 ? 'Save a card' : `${formatMoney(amountCents)} by ${method}`;
        const choices = [...Object.keys(APPROVALS), 'Decline', 'Go back'];
        return reply
          .type('text/html')
          .send(renderChoicePage({ title, detail: description, choices }));
      }
      if (choice in APPROVALS) gateway.approve(ref, APPROVALS[choice]);
      if (choice === 'Decline') gateway.decline(ref);
      return reply.redirect(returnUrl ?? '/');
    },
  );
}

function serveOnboardingPage(app: App, gateway: FakeGateway, publicUrl: string): void {
  const querystring = choiceQuery.extend({ returnUrl: z.string().startsWith(`${publicUrl}/`) });
  app.get(`${PATH_PREFIX}/onboard/:ref`, { schema: { params, querystring } }, (request, reply) => {
    const { ref } = request.params;
    const { choice, returnUrl } = request.query;
    if (!choice) {
      const page = {
        title: 'Set up payouts',
        detail: lookUp(gateway.records.accounts, ref).businessName,
        choices: ['Finish setup', 'Leave unfinished'],
        query: { returnUrl },
      };
      return reply.type('text/html').send(renderChoicePage(page));
    }
    gateway.setAccountReady(ref, choice === 'Finish setup');
    return reply.redirect(returnUrl);
  });
}

/** Serves the fake equivalents of the providers' hosted payment and onboarding pages. */
export function serveGatewayPages(app: App, gateway: FakeGateway, publicUrl: string): void {
  gateway.pagesUrl = publicUrl + PATH_PREFIX;
  servePaymentPage(app, gateway);
  serveOnboardingPage(app, gateway, publicUrl);
}
