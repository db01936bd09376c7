import {
  firstName,
  formatDate,
  formatPrice,
  MAX_LENGTHS,
  NO_SHOW_MARK_COUNT,
  percentOf,
} from '@fullchair/domain';
import type { Role } from '@fullchair/domain';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips, optionsFrom } from '@/components/chips';
import type { Option } from '@/components/chips';
import { MoneyField } from '@/components/number-field';
import { TextField } from '@/components/text-field';
import type { QuotedCommand } from '@/hooks/services/appointments/use-command';
import { CommandSheet } from './command-sheet';
import type { SheetFor } from './command-sheet';

const FEE_CHOICES = ['full', 'reduce', 'waive'] as const;

type FeeChoice = (typeof FEE_CHOICES)[number];

/** Lets the pro charge a fee in full, in part or not at all. */
function useFeeChoice(
  fullCents: number,
  choices: readonly [FeeChoice, ...FeeChoice[]] = FEE_CHOICES,
): { feeCents: number; renderFields(getFieldError: QuotedCommand['getFieldError']): ReactNode } {
  const { t } = useTranslation();
  const [choice, setChoice] = useState(choices[0]);
  const [reducedCents, setReduced] = useState(percentOf(fullCents, 50));
  return {
    feeCents: { full: fullCents, reduce: reducedCents, waive: 0 }[choice],
    renderFields: (getFieldError) =>
      fullCents > 0 && (
        <>
          <Chips
            layout="fill"
            label={t('appointment.fee')}
            options={optionsFrom(choices, (option) => t(`names.feeChoice.${option}`))}
            value={choice}
            onChange={setChoice}
          />
          {choice === 'reduce' && (
            <MoneyField
              label={t('appointment.reducedFee')}
              hint={t('appointment.fullFeeIs', { amount: formatPrice(fullCents) })}
              error={getFieldError('feeCents')}
              value={reducedCents}
              onChange={setReduced}
            />
          )}
        </>
      ),
  };
}

export function NoShowSheet(props: SheetFor): ReactNode {
  const { t } = useTranslation();
  const { actions, acceptance, policyPaused, client, clientName } = props.appointment;
  const { feeCents, renderFields } = useFeeChoice(actions.markNoShow?.amountCents ?? 0);
  const name = firstName(clientName);
  const standing = [
    acceptance
      ? t('appointment.acceptedOn', { name, date: formatDate(acceptance.at, 'short') })
      : t('appointment.neverAccepted', { name }),
    client?.noShowCount === NO_SHOW_MARK_COUNT - 1
      ? t('appointment.addsMark')
      : t('appointment.stillCounts'),
  ];
  return (
    <CommandSheet
      {...props}
      command={{ action: 'markNoShow', feeCents }}
      title={t('appointment.noShowTitle', { name })}
      detail={policyPaused ? t('appointment.paused', { name }) : standing.join(' ')}
      verb={t('appointment.markNoShow')}
    >
      {renderFields}
    </CommandSheet>
  );
}

export function CancelSheet(props: SheetFor): ReactNode {
  const { t } = useTranslation();
  const { actions, clientName } = props.appointment;
  const [askedBy, setAskedBy] = useState<Role>('pro');
  const [reason, setReason] = useState('');
  const { feeCents, renderFields } = useFeeChoice(actions.cancel?.amountCents ?? 0);
  const options: Option<Role>[] = [
    { value: 'pro', label: t('appointment.iCannot') },
    { value: 'client', label: t('appointment.theyAsked', { name: firstName(clientName) }) },
  ];
  return (
    <CommandSheet
      {...props}
      command={{ action: 'cancel', askedBy, feeCents: askedBy === 'client' ? feeCents : undefined }}
      title={t('visit.cancelTitle')}
      detail={askedBy === 'pro' ? t('appointment.allBack') : t('appointment.policyApplies')}
      verb={t('booking.cancel')}
      reason={reason}
    >
      {(getFieldError) => (
        <>
          <Chips
            layout="fill"
            label={t('appointment.whose')}
            options={options}
            value={askedBy}
            onChange={setAskedBy}
          />
          {askedBy === 'client' && renderFields(getFieldError)}
          <TextField
            label={t('appointment.reason')}
            maxLength={MAX_LENGTHS.commandReason}
            value={reason}
            onChange={setReason}
          />
        </>
      )}
    </CommandSheet>
  );
}

export function ReduceFeeSheet(props: SheetFor): ReactNode {
  const { t } = useTranslation();
  const { feeCents, renderFields } = useFeeChoice(props.appointment.bill.serviceCents, [
    'waive',
    'reduce',
  ]);
  return (
    <CommandSheet
      {...props}
      command={{ action: 'reduceFee', feeCents }}
      title={t('appointment.reduceFee')}
      verb={t(`names.feeChoice.${feeCents === 0 ? 'waive' : 'reduce'}`)}
    >
      {renderFields}
    </CommandSheet>
  );
}

export function UndoNoShowSheet(props: SheetFor): ReactNode {
  const { t } = useTranslation();
  return (
    <CommandSheet
      {...props}
      command={{ action: 'undoNoShow' }}
      title={t('appointment.undoNoShow')}
      detail={({ status, amounts }) => {
        if (status !== 'booked') return t('appointment.timeGone');
        return props.appointment.paidCents > amounts.refundCents
          ? t('appointment.bookedAgain')
          : t('appointment.bookedAgainUnpaid');
      }}
      verb={t('common.undo')}
    />
  );
}

export function UndoCheckInSheet(props: SheetFor): ReactNode {
  const { t } = useTranslation();
  return (
    <CommandSheet
      {...props}
      command={{ action: 'undoCheckIn' }}
      title={t('appointment.undoCheckIn')}
      detail={t('appointment.undoCheckInDetail')}
      verb={t('common.undo')}
    />
  );
}
