import { router } from 'expo-router';

/** A screen that was opened from a link has nothing behind it. */
export function goBack(fallback = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

/** The screen that one of our links leads to, whether it came by the web or by the app's scheme. */
export function pathOf(url: string): string {
  return url.replace(/^https?:\/\/[^/]*|^\w+:\//, '');
}
