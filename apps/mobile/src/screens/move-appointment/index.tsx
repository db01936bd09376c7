import { appLinks, dateOf, firstName, timeOf } from '@fullchair/domain';
import type { Appointment } from '@fullchair/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/action-button';
import { Loaded } from '@/components/loaded';
import { Notice } from '@/components/notice';
import { Body, Footer, Screen } from '@/components/screen';
import { Hint } from '@/components/text';
import { formatWhen, WhenFields } from '@/components/when-fields';
import { useApiMutation } from '@/hooks/services/api/use-api-mutation';
import { useApiQuery } from '@/hooks/services/api/use-api-query';
import { goBack } from '@/lib/navigation';
import { notify } from '@/lib/notify';
import { joinWithDots } from '@/lib/text';
import { bookingWhen } from '@/lib/when';

function Move({ appointment }: { appointment: Appointment }): ReactNode {
  const { t } = useTranslation();
  const { id, start, serviceId, clientName, isPolicyAccepted } = appointment;
  const [when, setWhen] = useState({ date: dateOf(start), time: timeOf(start) });
  const move = useApiMutation('moveAppointment', {
    onSuccess() {
      notify(t('booking.moved'));
      goBack(appLinks.appointment(id));
    },
  });
  return (
    <>
      <Body>
        <Notice
          tint="muted"
          icon="calendar-outline"
          title={joinWithDots(clientName, appointment.serviceName)}
          detail={bookingWhen(appointment, appointment.zoneName)}
        />
        <WhenFields serviceId={serviceId} movingId={id} value={when} onChange={setWhen} />
        {isPolicyAccepted && (
          <Hint>{t('appointment.moveNote', { name: firstName(clientName) })}</Hint>
        )}
      </Body>
      <Footer>
        <ActionButton
          label={t('booking.moveTo', { when: formatWhen(when) })}
          mutation={move}
          closedBecause={
            start.startsWith(`${when.date}T${when.time}`) && t('appointment.pickNewTime')
          }
          onPress={() => move.mutate({ id, ...when })}
        />
      </Footer>
    </>
  );
}

export function MoveAppointmentScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen title={t('booking.move')}>
      <Loaded query={useApiQuery('getAppointment', { id })}>
        {(appointment) => <Move appointment={appointment} />}
      </Loaded>
    </Screen>
  );
}
