import { formatMoney } from '@fullchair/domain';
import type { Amounts } from '@fullchair/domain';
import { t } from 'i18next';

/** Adds what a command charges or refunds to its button's `verb`. */
export function formatCommandLabel(
  verb: string,
  { cardCents = 0, refundCents = 0, cashRefundCents = 0 }: Partial<Amounts> = {},
): string {
  if (cardCents > 0) return t('appointment.andCharge', { verb, amount: formatMoney(cardCents) });
  if (refundCents === 0) return verb;
  const words = { verb, amount: formatMoney(refundCents) };
  return refundCents === cashRefundCents
    ? t('appointment.andHandBack', words)
    : t('appointment.andRefund', words);
}
