import { formatMoney, totalOf } from '@fullchair/domain';
import type { Amounts, Appointment, Command, Quote } from '@fullchair/domain';
import { t } from 'i18next';
import type { PropsWithChildren, ReactNode } from 'react';
import { ActionButton } from '@/components/action-button';
import { AmountList, unlessZero } from '@/components/amounts';
import { amountLines, feeLines } from '@/components/breakdown';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Sheet } from '@/components/sheet';
import { useCommand } from '@/hooks/services/appointments/use-command';
import { describeError } from '@/lib/errors';

export interface SheetFor {
  appointment: Appointment;
  onClose(): void;
}

interface CommandSheetProps extends SheetFor, PropsWithChildren {
  command: Command;
  title: string;
  detail?: string | ((quote: Quote) => string);
  /** The button's words. What it charges or refunds is added to them. */
  verb: string;
  reason?: string;
}

function labelFor(verb: string, { cardCents = 0, refundCents = 0 }: Partial<Amounts> = {}): string {
  if (cardCents > 0) return t('appointment.andCharge', { verb, amount: formatMoney(cardCents) });
  return refundCents > 0
    ? t('appointment.andRefund', { verb, amount: formatMoney(refundCents) })
    : verb;
}

/** Shows exactly what a command does to the money, and runs it for those amounts. */
export function CommandSheet({
  appointment,
  command,
  title,
  detail,
  verb,
  reason,
  onClose,
  children,
}: CommandSheetProps): ReactNode {
  const { quote, problem, isReady, mutation, run } = useCommand(appointment.id, command, onClose);
  const breakdown = quote && totalOf(quote.bill) > 0 ? quote.breakdown : null;
  const receives = quote?.amounts.owedCents
    ? t('appointment.onceItIsPaid')
    : t('booking.youReceive');

  const footer = (
    <>
      <ActionButton
        label={labelFor(verb, quote?.amounts)}
        mutation={mutation}
        isBusy={!isReady && !problem}
        closedBecause={problem && describeError(problem)}
        onPress={() => run(reason)}
      />
      <Button look="quiet" label={t('common.notNow')} onPress={onClose} />
    </>
  );
  return (
    <Sheet
      title={title}
      detail={typeof detail === 'function' ? quote && detail(quote) : detail}
      hasChanges={Boolean(reason)}
      footer={footer}
      onClose={onClose}
    >
      {children}
      {quote && (
        <Card isFilled>
          <AmountList
            lines={[
              ...amountLines(quote.amounts, appointment.card),
              unlessZero(t('booking.writtenOff'), quote.writtenOffCents),
              ...(breakdown ? feeLines(breakdown) : []),
            ]}
            total={[receives, breakdown?.proceedsCents ?? 0]}
          />
        </Card>
      )}
    </Sheet>
  );
}
