import { DARK_COLORS, formatDuration, formatPrice, LIGHT_COLORS } from '@fullchair/domain';
import type { ColorName, ProviderProfile } from '@fullchair/domain';
import { html } from '../platform/html';
import type { Html } from '../platform/html';

function getThemedColor(name: ColorName): string {
  return `light-dark(${LIGHT_COLORS[name]}, ${DARK_COLORS[name]})`;
}

// The last rule shows the preview until the app renders a heading. A browser without `:has` skips it.
const STYLES = html`<style>
  #preview {
    display: none;
    position: fixed;
    inset: 0;
    z-index: 1;
    overflow: auto;
    box-sizing: border-box;
    max-width: 520px;
    margin: auto;
    padding: 68px 24px 24px;
    color-scheme: light dark;
    color: ${getThemedColor('ink')};
    background: ${getThemedColor('page')};
    font:
      15px/21px DMSans,
      system-ui;
  }
  #preview header,
  #preview article {
    display: flex;
    align-items: center;
    gap: 16px;
  }
  #preview article {
    justify-content: space-between;
    margin-top: 8px;
    padding: 14px 16px;
    border: 1px solid ${getThemedColor('divider')};
    border-radius: 20px;
  }
  #preview img {
    width: 96px;
    height: 96px;
    border-radius: 24px;
    object-fit: cover;
  }
  #preview h1 {
    font:
      28px/34px Fraunces,
      Georgia,
      serif;
  }
  #preview b {
    font:
      17px/22px Fraunces,
      Georgia,
      serif;
  }
  #preview p {
    margin: 20px 0;
  }
  #preview small {
    display: block;
    font-size: 13px;
    color: ${getThemedColor('muted')};
  }
  body:not(:has(#root [role='heading'])) #preview {
    display: block;
  }
</style>`;

function renderHead({ name, description, photo }: ProviderProfile): Html {
  return html`<meta property="og:title" content="Book ${name}" />
    <meta property="og:description" content="${description}" />
    ${photo && html`<meta property="og:image" content="${photo.url}" />`} ${STYLES}`;
}

function renderPriceList({ name, description, photo, services }: ProviderProfile): Html {
  const rows = services.map(
    (service) =>
      html`<article>
        <span>${service.name}<small>${formatDuration(service.durationMin)}</small></span
        ><b>${formatPrice(service.priceCents)}</b>
      </article>`,
  );
  return html`<div id="preview">
    <header>
      ${photo && html`<img alt="" src="${photo.thumbnailUrl}" />`}
      <h1>${name}</h1>
    </header>
    <p>${description}</p>
    ${rows}
    <p><small>Loading free times…</small></p>
  </div>`;
}

/** Adds link-sharing metadata to `appHtml`, and a price list that shows until the app has loaded. */
export function addBookingLinkPreview(appHtml: string, provider: ProviderProfile): string {
  // Replacer functions keep `$` patterns in the inserted text literal.
  return appHtml
    .replace('</head>', (closingTag) => renderHead(provider).markup + closingTag)
    .replace('</body>', (closingTag) => renderPriceList(provider).markup + closingTag);
}
