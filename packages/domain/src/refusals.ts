/** Every way the API says no: the HTTP status, and the reason as a person reads it. */
export const REFUSALS = {
  invalid_input: [400, 'Some of that needs another look.'],
  wrong_code: [400, "That code isn't right, or it has expired."],
  passkey_refused: [400, "That passkey wasn't accepted. Try again, or use your email."],
  signed_out: [401, 'Please sign in again.'],
  name_required: [403, 'Add your name first.'],
  business_required: [403, 'Set up your business first.'],
  not_found: [404, "We couldn't find that."],
  slot_taken: [409, 'That time was just taken'],
  time_not_offered: [409, "That time isn't available any more. Please pick another."],
  offer_changed: [409, 'The price or policy just changed. Please check it again.'],
  amount_changed: [409, 'The amount just changed. Please check it again.'],
  too_many_holds: [409, 'You have three unpaid bookings. Pay for one or let it go first.'],
  needs_confirmation: [409, 'Please confirm this first.'],
  action_closed: [409, "This booking has changed, so that can't be done now."],
  payouts_not_ready: [409, 'Card and PayPal payments start once payout setup is finished.'],
  card_in_use: [409, 'This card is still needed for a booking or a plan.'],
  conflict: [409, "That can't be done now."],
  link_expired: [410, 'This link has expired.'],
  too_large: [413, 'That is too large to send.'],
  too_many_requests: [429, 'Too many tries. Please wait a little.'],
  internal: [500, 'Something went wrong on our side. Please try again.'],
  provider_unavailable: [503, "We couldn't reach the payment provider. Please try again."],
  mail_unavailable: [503, "We couldn't send the email. Please try again."],
} as const satisfies Record<string, readonly [number, string]>;

export type RefusalCode = keyof typeof REFUSALS;

export interface RefusalBody {
  code: RefusalCode;
  message: string;
  /** What is wrong with each field, by its path. */
  fields?: Record<string, string>;
}

export class Refusal extends Error implements RefusalBody {
  readonly code: RefusalCode;
  readonly fields?: Record<string, string>;

  constructor(code: RefusalCode, message?: string, fields?: Record<string, string>) {
    super(message ?? REFUSALS[code][1]);
    this.code = code;
    this.fields = fields;
  }

  static ofField(field: string, message: string): Refusal {
    return new Refusal('invalid_input', message, { [field]: message });
  }
}

export function found<Value>(value: Value | null | undefined): Value {
  if (value === null || value === undefined) throw new Refusal('not_found');
  return value;
}
