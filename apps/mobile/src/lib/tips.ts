import { formatMoney, percentOf } from '@fullchair/domain';

const TIP_PERCENTS = [15, 20, 25];

export function tipOptions(priceCents: number): { value: number; label: string; detail: string }[] {
  return TIP_PERCENTS.map((percent) => {
    const value = percentOf(priceCents || 0, percent);
    return { value, label: `${percent}%`, detail: formatMoney(value) };
  });
}
