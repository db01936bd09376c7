import { formatPrice } from '../money/cents';
import { formatDateTime, formatHours } from '../time/format';
import { zonedTime } from '../time/zones';
import { freeCancelUntil, isLateCancel, splitPolicyFee } from './policy-fees';
import type { FeePolicy } from './policy-fees';

/** A saved card can be charged for this long after a booking's start. */
export const CARD_RIGHT_DAYS = 14;

export interface Term {
  tone: 'good' | 'waiting' | 'bad';
  title: string;
  detail: string;
}

export interface TermsSubject {
  policy: FeePolicy;
  priceCents: number;
  depositCents: number;
  /** Whether a saved card covers what the deposit doesn't. */
  withCard: boolean;
  /** Null before a time is picked, as on a profile. */
  when: { start: number; timezone: string; now: number } | null;
}

function feeTerm(subject: TermsSubject, feePct: number, lead: string, tone: Term['tone']): Term {
  const { feeCents, keptCents, refundCents, owedCents } = splitPolicyFee({ ...subject, feePct });
  const [back, extra] = [formatPrice(refundCents), formatPrice(owedCents)];
  if (feeCents === 0) {
    const detail = refundCents > 0 ? `You get your ${back} back.` : 'There is nothing to pay.';
    return { tone: 'good', title: `${lead}, no fee`, detail };
  }
  const title = `${lead}, ${formatPrice(feeCents)}`;
  if (refundCents > 0) return { tone, title, detail: `From your deposit. You get ${back} back.` };
  if (owedCents === 0) return { tone, title, detail: 'Your deposit, and nothing more.' };
  if (keptCents === 0) {
    return {
      tone,
      title,
      detail: subject.withCard ? 'Charged to your card.' : 'You pay it by link or in person.',
    };
  }
  const rest = subject.withCard ? 'on your card' : 'to pay by link';
  return { tone, title, detail: `Your deposit, plus ${extra} ${rest}.` };
}

function freeTerm({ policy, depositCents, when }: TermsSubject): Term {
  const hours = policy.cancelWindowHours;
  const general = hours === 0 ? 'it starts' : `${formatHours(hours)} before`;
  const deadline = when && zonedTime(freeCancelUntil(when.start, hours), when.timezone);
  return {
    tone: 'good',
    title: `Free until ${deadline ? formatDateTime(deadline) : general}`,
    detail:
      depositCents > 0
        ? `Move it, or cancel and get your ${formatPrice(depositCents)} back.`
        : 'Move it or cancel at no cost.',
  };
}

/** The one wording of a policy: on the profile, at checkout, in emails and on the booking. */
export function policyTerms(subject: TermsSubject): Term[] {
  const { policy, when } = subject;
  const noShow = feeTerm(subject, policy.noShowFeePct, "If you don't show", 'bad');
  if (policy.cancelWindowHours === 0) return [freeTerm(subject), noShow];
  if (when && isLateCancel({ ...when, ...policy })) {
    return [feeTerm(subject, policy.lateCancelFeePct, 'If you cancel', 'waiting'), noShow];
  }
  return [
    freeTerm(subject),
    feeTerm(subject, policy.lateCancelFeePct, 'After that', 'waiting'),
    noShow,
  ];
}

export function largestCardTipCents(priceCents: number): number {
  return Math.floor(priceCents / 2);
}

export function savedCardTerms(businessName: string, priceCents: number): string {
  return (
    `Your card is saved for this booking. ${businessName} may charge it for the late-cancel or ` +
    `no-show fee in the policy or, from the booked day on, for the balance: at most the ` +
    `${formatPrice(priceCents)} price and its tax, less what you have paid, with a tip that you ` +
    `choose of up to ${formatPrice(largestCardTipCents(priceCents))}. Anything else needs your ` +
    `approval. The right to charge ends ${CARD_RIGHT_DAYS} days after the booking starts.`
  );
}
