import type { Money } from '@paypal/paypal-server-sdk';

export function toMoney(cents: number): Money {
  return { currencyCode: 'USD', value: (cents / 100).toFixed(2) };
}

export function toCents(money: Pick<Money, 'value'> | undefined): number {
  return Math.round(Number(money?.value ?? 0) * 100);
}
