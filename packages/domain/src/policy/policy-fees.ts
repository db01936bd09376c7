import { percentOf } from '../money/cents';
import { HOUR } from '../time/dates';

/** The part of a business's policy that each booking keeps as it was. */
export interface FeePolicy {
  cancelWindowHours: number;
  lateCancelFeePct: number;
  noShowFeePct: number;
}

interface FeeSplit {
  feeCents: number;
  keptCents: number;
  refundCents: number;
  owedCents: number;
}

/** The last instant at which cancelling is free. */
export function freeCancelUntil(start: number, cancelWindowHours: number): number {
  return start - cancelWindowHours * HOUR;
}

export function isLateCancel(cancel: {
  start: number;
  now: number;
  cancelWindowHours: number;
}): boolean {
  return cancel.now > freeCancelUntil(cancel.start, cancel.cancelWindowHours);
}

/** A policy with no window states no late-cancel fee, so none applies even after the start. */
export function getLateCancelFeePct(policy: FeePolicy): number {
  return policy.cancelWindowHours > 0 ? policy.lateCancelFeePct : 0;
}

export function splitPolicyFee(fee: {
  priceCents: number;
  feePct: number;
  depositCents: number;
}): FeeSplit {
  const feeCents = percentOf(fee.priceCents, fee.feePct);
  const keptCents = Math.min(feeCents, fee.depositCents);
  return {
    feeCents,
    keptCents,
    refundCents: fee.depositCents - keptCents,
    owedCents: feeCents - keptCents,
  };
}

/**
 * The largest fee on a service that nothing would secure. A deposit saves a card, so only a service
 * with neither a deposit nor a required card has one.
 */
export function unsecuredFeeCents(
  policy: FeePolicy & { cardRequired: boolean },
  service: { priceCents: number; depositCents: number },
): number {
  if (policy.cardRequired || service.depositCents > 0) return 0;
  return percentOf(service.priceCents, Math.max(getLateCancelFeePct(policy), policy.noShowFeePct));
}
