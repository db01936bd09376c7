import { percentOf } from './cents';

interface DepositRule {
  priceCents: number;
  depositType: 'fixed' | 'percent';
  /** Cents when fixed, else a whole percentage. */
  depositValue: number;
}

export function depositFor({ priceCents, depositType, depositValue }: DepositRule): number {
  const asked = depositType === 'fixed' ? depositValue : percentOf(priceCents, depositValue);
  return Math.min(asked, priceCents);
}
