import { appLinks, formatMoney, isOpen } from '@fullchair/domain';
import type { ActionState, Appointment } from '@fullchair/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '@/components/card';
import type { IconName } from '@/components/icon';
import { ActionRow } from '@/components/row';
import { Section } from '@/components/section';
import { Problem } from '@/components/text';
import { paths } from '@/lib/paths';
import type { SheetFor } from './command-sheet';
import {
  AcceptanceSheet,
  ChargeCardSheet,
  ForgiveSheet,
  LinkSheet,
  RecordCashSheet,
  RefundSheet,
  WaiveDepositSheet,
} from './money-sheets';
import {
  CancelSheet,
  NoShowSheet,
  ReduceFeeSheet,
  UndoCheckInSheet,
  UndoNoShowSheet,
} from './policy-sheets';

interface Choice {
  title: string;
  icon: IconName;
  /** Left out when there is none. */
  state: ActionState | undefined | false;
  /** A sheet to show, or a screen to go to. */
  opens: ((props: SheetFor) => ReactNode) | string;
  tone?: 'bad';
}

const ALWAYS_OPEN: ActionState = { closedBecause: null, amountCents: 0 };

function Choices({
  appointment,
  choices,
}: {
  appointment: Appointment;
  choices: Choice[];
}): ReactNode {
  const [open, setOpen] = useState<{ Sheet(props: SheetFor): ReactNode }>();
  return (
    <>
      <RowCard>
        {choices.map(
          ({ opens, state, ...row }) =>
            state && (
              <ActionRow
                key={row.title}
                {...row}
                state={state}
                onPress={() =>
                  typeof opens === 'string' ? router.push(opens) : setOpen({ Sheet: opens })
                }
              />
            ),
        )}
      </RowCard>
      {open && <open.Sheet appointment={appointment} onClose={() => setOpen(undefined)} />}
    </>
  );
}

export function Collection({ appointment }: { appointment: Appointment }): ReactNode {
  const { t } = useTranslation();
  const { actions, owedCents, paymentFailure } = appointment;
  if (!actions.recordCash) return null;
  const choices: Choice[] = [
    {
      title: t('appointment.sendPayLink'),
      icon: 'qr-code-outline',
      state: actions.sendPayLink,
      opens: LinkSheet,
    },
    {
      title: t('appointment.chargeCard'),
      icon: 'card-outline',
      state: actions.chargeCard,
      opens: ChargeCardSheet,
    },
    {
      title: t('appointment.recordCash'),
      icon: 'cash-outline',
      state: actions.recordCash,
      opens: RecordCashSheet,
    },
    {
      title: isOpen(appointment) ? t('appointment.waiveDeposit') : t('appointment.forgive'),
      icon: 'heart-outline',
      state: actions.forgive,
      opens: isOpen(appointment) ? WaiveDepositSheet : ForgiveSheet,
    },
  ];
  return (
    <Section title={t('appointment.collect', { amount: formatMoney(owedCents) })}>
      <Problem>{paymentFailure && t(`names.paymentFailure.${paymentFailure}`)}</Problem>
      <Choices appointment={appointment} choices={choices} />
    </Section>
  );
}

export function OtherActions({ appointment }: { appointment: Appointment }): ReactNode {
  const { t } = useTranslation();
  const { id, actions, client, acceptance, isConfirmed } = appointment;
  const choices: Choice[] = [
    {
      title: t('messages.message'),
      icon: 'chatbubble-outline',
      state: client !== null && ALWAYS_OPEN,
      opens: paths.bookingThread('pro', client?.id ?? '', id),
    },
    {
      title: t('booking.move'),
      icon: 'swap-horizontal',
      state: actions.move,
      opens: `${appLinks.appointment(id)}/move`,
    },
    {
      title: t('appointment.markNoShow'),
      icon: 'person-remove-outline',
      state: actions.markNoShow,
      opens: NoShowSheet,
    },
    {
      title: t('appointment.reduceFee'),
      icon: 'heart-half-outline',
      state: actions.reduceFee,
      opens: ReduceFeeSheet,
    },
    {
      title: t('appointment.undoCheckIn'),
      icon: 'arrow-undo-outline',
      state: actions.undoCheckIn,
      opens: UndoCheckInSheet,
    },
    {
      title: t('appointment.undoNoShow'),
      icon: 'arrow-undo-outline',
      state: actions.undoNoShow,
      opens: UndoNoShowSheet,
    },
    {
      title: t('appointment.refund'),
      icon: 'return-down-back-outline',
      state: actions.refund,
      opens: RefundSheet,
    },
    {
      title: t('appointment.link'),
      icon: 'link-outline',
      state: isConfirmed && isOpen(appointment) && ALWAYS_OPEN,
      opens: LinkSheet,
    },
    {
      title: t('appointment.acceptance'),
      icon: 'shield-checkmark-outline',
      state: isConfirmed && acceptance !== null && ALWAYS_OPEN,
      opens: AcceptanceSheet,
    },
    {
      title: t('booking.cancel'),
      icon: 'close-circle-outline',
      tone: 'bad',
      state: actions.cancel,
      opens: CancelSheet,
    },
  ];
  return <Choices appointment={appointment} choices={choices} />;
}
