import type { Surface } from '@fullchair/domain';

export const SURFACE: Surface = 'web';

/** Leaves in the same tab, since browsers block a popup that opens after an await. */
export function visitProviderPage(url: string): Promise<void> {
  window.location.assign(url);
  // Only Back can bring this very page to life again.
  return new Promise((resolve) =>
    window.addEventListener('pageshow', () => resolve(), { once: true }),
  );
}
