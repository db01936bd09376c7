import { LIGHT_COLORS as color } from '@fullchair/domain';
import type { Term } from '@fullchair/domain';
import { html } from './html';
import type { Html } from './html';

export type Fact = [label: string, value: string];

interface Link {
  label: string;
  url: string;
}

/** The content of an email, or of a page that the server renders itself. */
export interface LayoutContent {
  heading: string;
  paragraphs: string[];
  /** Shown large, such as a sign-in code. */
  highlight?: string;
  facts?: Fact[];
  terms?: Term[];
  action?: Link;
  secondaryAction?: Link;
  footer?: string;
}

const SERIF = 'font-family:Fraunces,Georgia,serif;font-weight:600';
const TERMS_HEADING = 'If plans change';

function renderFactTable(facts: Fact[]): Html {
  const rows = facts.map(
    ([label, value]) =>
      html`<tr>
        <td
          style="padding:6px 16px 6px 0;color:${color.muted};vertical-align:top;white-space:nowrap"
        >
          ${label}
        </td>
        <td style="padding:6px 0;text-align:right">${value}</td>
      </tr>`,
  );
  return html`<table
    role="presentation"
    width="100%"
    style="margin:20px 0;padding:12px 18px;border-radius:20px;background:${color.panel}"
  >
    ${rows}
  </table>`;
}

function renderTermList(terms: Term[]): Html {
  const items = terms.map(
    ({ tone, title, detail }) =>
      html`<p style="margin:0 0 10px">
        <span style="color:${color[tone]}">●</span> <strong>${title}</strong><br />
        <span style="color:${color.muted};font-size:13px">${detail}</span>
      </p>`,
  );
  return html`<h2 style="${SERIF};font-size:19px;margin:24px 0 10px">${TERMS_HEADING}</h2>
    ${items}`;
}

export function renderHtml(title: string, content: LayoutContent): string {
  const { heading, paragraphs, highlight, facts, terms, action, secondaryAction, footer } = content;
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width,initial-scale=1" />
        <title>${title}</title>
      </head>
      <body
        style="margin:0;padding:24px 12px;background:${color.panel};color:${color.ink};font:15px/1.5 'DM Sans',Helvetica,Arial,sans-serif"
      >
        <div
          style="max-width:480px;margin:0 auto;border-radius:20px;overflow:hidden;background:${color.page}"
        >
          <div
            style="${SERIF};font-size:19px;padding:18px 28px;background:${color.brand};color:${color.accentOnBrand}"
          >
            Fullchair
          </div>
          <div style="padding:28px">
            <h1 style="${SERIF};font-size:28px;line-height:1.2;margin:0 0 12px">${heading}</h1>
            ${paragraphs.map((text) => html`<p style="margin:0 0 10px;white-space:pre-line">${text}</p>`)}
            ${highlight && html`<p style="margin:20px 0;padding:18px;border-radius:20px;background:${color.brandTint};color:${color.brand};font-size:34px;font-weight:700;letter-spacing:8px;text-align:center">${highlight}</p>`}
            ${facts && renderFactTable(facts)} ${terms && renderTermList(terms)}
            ${action && html`<a href="${action.url}" style="display:block;margin-top:24px;padding:16px;border-radius:28px;background:${color.brand};color:${color.onBrand};font-size:16px;font-weight:600;text-align:center;text-decoration:none">${action.label}</a>`}
            ${secondaryAction && html`<a href="${secondaryAction.url}" style="display:block;padding:16px 0 0;color:${color.brand};font-weight:600;text-align:center">${secondaryAction.label}</a>`}
            ${footer && html`<p style="margin:24px 0 0;padding-top:16px;border-top:1px solid ${color.divider};color:${color.muted};font-size:13px">${footer}</p>`}
          </div>
        </div>
      </body>
    </html>`.markup;
}

export function renderText(content: LayoutContent): string {
  const { heading, paragraphs, highlight, facts, terms, action, secondaryAction, footer } = content;
  const sections = [
    heading,
    ...paragraphs,
    highlight,
    facts?.map(([label, value]) => `${label}: ${value}`).join('\n'),
    terms &&
      [TERMS_HEADING, ...terms.map(({ title, detail }) => `- ${title}. ${detail}`)].join('\n'),
    ...[action, secondaryAction].map((link) => link && `${link.label}: ${link.url}`),
    footer,
  ];
  return sections.filter(Boolean).join('\n\n');
}
