import { expect, test } from 'vitest';
import { NO_PARTS } from '../money/parts';
import { HOUR, MINUTE } from '../time/dates';
import type { BookingRecord } from './records';
import { acceptanceOf, lateCancelFee } from './terms';

const start = Date.parse('2027-02-02T10:00:00-05:00');
const business = { name: 'Gloss', timezone: 'America/New_York' };

function buildBooking(cancelWindowHours: number): BookingRecord {
  return {
    status: 'booked',
    start,
    end: start + HOUR,
    servicePriceCents: 60_00,
    depositCents: 20_00,
    policy: { cancelWindowHours, lateCancelFeePct: 50, noShowFeePct: 100 },
    confirmedAt: 0,
    holdExpiresAt: null,
    acceptance: null,
    policyPaused: false,
    source: 'online',
    outcomeAt: null,
    plan: null,
    billedCents: 0,
    tipCents: 0,
    taxCents: 0,
    credited: NO_PARTS,
  };
}

const FEES_BY_WINDOW = [
  [0, 0],
  [1, 30_00],
];

test.each(FEES_BY_WINDOW)(
  'with a %i-hour window, a cancellation after the start costs %i cents',
  (windowHours, feeCents) => {
    expect(lateCancelFee(buildBooking(windowHours), start + 5 * MINUTE)).toBe(feeCents);
  },
);

test.each(FEES_BY_WINDOW)(
  'with a %i-hour window, the acceptance records a late-cancel fee of %i cents',
  (windowHours, feeCents) => {
    const acceptance = acceptanceOf(
      { booking: buildBooking(windowHours), business },
      { at: 0, via: 'account', withCard: true },
    );
    expect(acceptance.lateCancelFeeCents).toBe(feeCents);
  },
);
