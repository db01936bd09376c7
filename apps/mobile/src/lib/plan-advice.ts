import { breakEvenCents, formatPrice } from '@fullchair/domain';
import { t } from 'i18next';

export function breakEvenAdvice(): string {
  return t('plan.breakEven', {
    low: formatPrice(breakEvenCents('foundation', 'momentum')),
    high: formatPrice(breakEvenCents('momentum', 'icon')),
  });
}
