import { APP_SCHEME } from '@fullchair/domain';
import type { Surface } from '@fullchair/domain';
import { openAuthSessionAsync } from 'expo-web-browser';

export const SURFACE: Surface = 'phone';

/** Resolves when the browser closes. That says nothing of the outcome, so always ask our server. */
export async function visitProviderPage(url: string): Promise<void> {
  await openAuthSessionAsync(url, `${APP_SCHEME}://`);
}
