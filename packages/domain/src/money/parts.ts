/** An amount, split by what it pays for. Only the service part carries fees. */
export interface Parts {
  serviceCents: number;
  taxCents: number;
  tipCents: number;
}

export const NO_PARTS: Parts = { serviceCents: 0, taxCents: 0, tipCents: 0 };

export function totalOf(parts: Parts): number {
  return parts.serviceCents + parts.taxCents + parts.tipCents;
}

export function subtractParts(from: Parts, taken: Parts): Parts {
  return {
    serviceCents: from.serviceCents - taken.serviceCents,
    taxCents: from.taxCents - taken.taxCents,
    tipCents: from.tipCents - taken.tipCents,
  };
}

/** The part of a bill that `cents` pays for: the service first, then tax, then the tip. */
export function coveredBy(bill: Parts, cents: number): Parts {
  const serviceCents = Math.min(bill.serviceCents, cents);
  const taxCents = Math.min(bill.taxCents, cents - serviceCents);
  return {
    serviceCents,
    taxCents,
    tipCents: Math.min(bill.tipCents, cents - serviceCents - taxCents),
  };
}
