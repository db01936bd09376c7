import { isOpen, totalOf } from '@fullchair/domain';
import type { Appointment, Command, Quote } from '@fullchair/domain';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { ActionButton } from '@/components/action-button';
import { AmountList, unlessZero } from '@/components/amounts';
import { amountLines, feeLines } from '@/components/breakdown';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Sheet } from '@/components/sheet';
import type { QuotedCommand } from '@/hooks/services/appointments/use-command';
import { useCommand } from '@/hooks/services/appointments/use-command';
import { formatCommandLabel } from '@/lib/command-label';

export interface SheetFor {
  appointment: Appointment;
  onClose(): void;
}

interface CommandSheetProps extends SheetFor {
  command: Command;
  title: string;
  detail?: string | ((quote: Quote) => string);
  /** The button's words. What it charges or refunds is added to them. */
  verb: string;
  reason?: string;
  children?(getFieldError: QuotedCommand['getFieldError']): ReactNode;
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
  const { quote, problem, getFieldError, isQuoting, mutation, run } = useCommand(
    appointment.id,
    command,
    onClose,
  );
  const breakdown = quote && totalOf(quote.bill) > 0 ? quote.breakdown : null;
  const receives = quote?.amounts.owedCents
    ? t('appointment.onceItIsPaid')
    : t('booking.youReceive');

  const lines = quote
    ? [
        ...amountLines(quote.amounts, appointment.card),
        unlessZero(t('booking.writtenOff'), quote.writtenOffCents),
        ...(breakdown ? feeLines(breakdown) : []),
      ]
    : [];
  // Nothing is earned until the booking has an outcome.
  const hasOutcome = quote !== undefined && !isOpen(quote);

  const footer = (
    <>
      <ActionButton
        label={formatCommandLabel(verb, quote?.amounts)}
        mutation={mutation}
        isBusy={isQuoting}
        closedBecause={problem}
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
      {children?.(getFieldError)}
      {(hasOutcome || lines.some(Boolean)) && (
        <Card isFilled>
          <AmountList
            lines={lines}
            total={hasOutcome && [receives, breakdown?.proceedsCents ?? 0]}
          />
        </Card>
      )}
    </Sheet>
  );
}
