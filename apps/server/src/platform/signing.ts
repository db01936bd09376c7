import { createHmac, timingSafeEqual } from 'node:crypto';
import type { Settings } from './settings';

/** A digest made for one purpose is worthless for any other. */
type Purpose =
  | 'code'
  | 'limit'
  | 'booking'
  | 'calendar'
  | 'payment'
  | 'payouts'
  | 'photo'
  | 'reply'
  | 'suggestion';

const SIGNATURE_LENGTH = 32;

export function digest({ SECRET }: Settings, purpose: Purpose, value: string): string {
  return createHmac('sha256', SECRET)
    .update(`${purpose}:${value}`)
    .digest('hex')
    .slice(0, SIGNATURE_LENGTH);
}

/** `value` with proof that we issued it, fit for a URL. */
export function sign(settings: Settings, purpose: Purpose, value: string): string {
  return `${value}_${digest(settings, purpose, value)}`;
}

export function unsign(settings: Settings, purpose: Purpose, token: string): string | null {
  const value = token.slice(0, -SIGNATURE_LENGTH - 1);
  const [given, expected] = [Buffer.from(token), Buffer.from(sign(settings, purpose, value))];
  return given.length === expected.length && timingSafeEqual(given, expected) ? value : null;
}
