import { formatClock, formatDate } from '@fullchair/domain';
import type { Money, Period } from '@fullchair/domain';
import { t } from 'i18next';
import type { Bar } from '@/components/bar-chart';
import { formatDateRange } from '@/lib/when';

export function periodTitle(period: Period, { from, to, today }: Money): string {
  return {
    day: from === today ? t('common.today') : formatDate(from, 'long'),
    week: formatDateRange({ from, to }),
    month: formatDate(from, 'monthAndYear'),
    year: formatDate(from, 'year'),
  }[period];
}

export function barsOf(period: Period, { bars }: Money): Bar[] {
  return bars.map(({ key, cents }, index) => {
    if (period === 'day')
      return {
        cents,
        name: formatClock(key),
        tick: index % 6 === 3 ? formatClock(key).replace(':00', '') : undefined,
      };
    if (period === 'year')
      return { cents, name: formatDate(key, 'month'), tick: formatDate(key, 'shortMonth')[0] };
    const tick =
      period === 'week' ? formatDate(key, 'shortWeekday') : formatDate(key, 'dayOfMonth');
    return {
      cents,
      name: formatDate(key),
      tick: period === 'week' || index % 7 === 0 ? tick : undefined,
    };
  });
}
