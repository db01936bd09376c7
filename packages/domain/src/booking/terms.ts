import { percentOf } from '../money/cents';
import { getLateCancelFeePct, isLateCancel } from '../policy/policy-fees';
import { policyTerms, savedCardTerms } from '../policy/wording';
import type { Term } from '../policy/wording';
import { isHold } from './hold';
import type { Acceptance, BookingRecord } from './records';

interface Subject {
  booking: Pick<BookingRecord, 'start' | 'policy' | 'servicePriceCents' | 'depositCents'>;
  business: { name: string; timezone: string };
}

/** A booking's policy for each way of paying, since only a card can be charged later. */
export interface BookingTerms {
  withCard: Term[];
  withoutCard: Term[];
  cardTerms: string;
  isInsideWindow: boolean;
}

export function bookingTerms({ booking, business }: Subject, now: number): BookingTerms {
  const { start, policy, servicePriceCents: priceCents, depositCents } = booking;
  const subject = {
    policy,
    priceCents,
    depositCents,
    when: { start, timezone: business.timezone, now },
  };
  return {
    withCard: policyTerms({ ...subject, withCard: true }),
    withoutCard: policyTerms({ ...subject, withCard: false }),
    cardTerms: savedCardTerms(business.name, priceCents),
    isInsideWindow: isLateCancel({ start, now, ...policy }),
  };
}

export function acceptanceOf(
  subject: Subject,
  { at, via, withCard }: Pick<Acceptance, 'at' | 'via'> & { withCard: boolean },
): Acceptance {
  const { start, policy, servicePriceCents } = subject.booking;
  const terms = bookingTerms(subject, at);
  return {
    at,
    via,
    start,
    terms: withCard ? terms.withCard : terms.withoutCard,
    cardTerms: withCard ? terms.cardTerms : null,
    lateCancelFeeCents: percentOf(servicePriceCents, getLateCancelFeePct(policy)),
    noShowFeeCents: percentOf(servicePriceCents, policy.noShowFeePct),
  };
}

/** Whether a client's cancellation would be late. Leaving a hold or an unaccepted move never is. */
export function isInsideWindow(booking: BookingRecord, now: number): boolean {
  if (isHold(booking) || booking.policyPaused) return false;
  return isLateCancel({ start: booking.start, now, ...booking.policy });
}

export function lateCancelFee(booking: BookingRecord, now: number): number {
  if (!isInsideWindow(booking, now)) return 0;
  return percentOf(booking.servicePriceCents, getLateCancelFeePct(booking.policy));
}

export function noShowFee({ servicePriceCents, policy, policyPaused }: BookingRecord): number {
  return policyPaused ? 0 : percentOf(servicePriceCents, policy.noShowFeePct);
}
