import { appLinks } from '@fullchair/domain';
import type { Appointment } from '@fullchair/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '@/components/loaded';
import { Screen } from '@/components/screen';
import { useApiQuery } from '@/hooks/services/api/use-api-query';
import { goBack } from '@/lib/navigation';
import { BillStep } from './_components/bill-step';
import type { Bill } from './_components/bill-step';
import { Outcome } from './_components/outcome';
import { TipStep } from './_components/tip-screen';

function Charging({ appointment }: { appointment: Appointment }): ReactNode {
  const [bill, setBill] = useState<Bill>({
    priceCents: appointment.servicePriceCents,
    tipCents: 0,
    collect: appointment.canCompleteOnCard ? 'saved_card' : 'cash',
  });
  const [isTipping, setTipping] = useState(false);
  const tip = (tipCents: number): void => {
    setBill({ ...bill, tipCents });
    setTipping(false);
  };
  if (isTipping) return <TipStep priceCents={bill.priceCents || 0} onPick={tip} />;
  return (
    <BillStep
      appointment={appointment}
      value={bill}
      onChange={setBill}
      onHandOver={() => setTipping(true)}
    />
  );
}

export function CompleteScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen title={t('appointment.complete')} onBack={() => goBack(appLinks.appointment(id))}>
      <Loaded query={useApiQuery('getAppointment', { id })}>
        {(appointment) =>
          appointment.status === 'completed' ? (
            <Outcome appointment={appointment} />
          ) : (
            <Charging appointment={appointment} />
          )
        }
      </Loaded>
    </Screen>
  );
}
