/** Providers refuse to charge less than this. */
export const SMALLEST_CHARGE_CENTS = 50;

/** `cents` × `numerator` / `denominator`, rounded half up with no fraction on the way. */
export function shareOf(cents: number, numerator: number, denominator: number): number {
  const doubled = 2 * cents * numerator + denominator;
  return (doubled - (doubled % (2 * denominator))) / (2 * denominator);
}

/** Exact for a percentage of up to three decimals, such as a tax of 8.875%. */
export function percentOf(cents: number, percent: number): number {
  return shareOf(cents, Math.round(percent * 1000), 100_000);
}

export function sumOf<Item>(items: readonly Item[], amount: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + amount(item), 0);
}

const dollars = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });

/** "$1,240.50", for sums that line up. */
export function formatMoney(cents: number): string {
  return `${cents < 0 ? '−' : ''}${dollars.format(Math.abs(cents) / 100)}`;
}

/** "$40", for prices in a sentence. */
export function formatPrice(cents: number): string {
  return formatMoney(cents).replace(/\.00$/, '');
}

/** Reads "$1,240.5" or a keypad's "12,50" as cents. Null when it is no amount. */
export function parseMoney(typed: string): number | null {
  const match = /^\$?\s*(\d{1,3}(?:,\d{3})+|\d*)(?:[.,](\d{0,2}))?$/.exec(typed.trim());
  const [, whole = '', fraction = ''] = match ?? [];
  if (whole === '' && fraction === '') return null;
  return Number(whole.replaceAll(',', '')) * 100 + Number(fraction.padEnd(2, '0'));
}
