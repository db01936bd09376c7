import { appLinks, formatDate, formatTime, isOpen } from '@fullchair/domain';
import type { AppointmentSummary } from '@fullchair/domain';
import { router } from 'expo-router';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { bookingNote } from '@/components/booking-status';
import { ClientMarkBadges } from '@/components/client-marks';
import { Row } from '@/components/row';
import { Hint, Text } from '@/components/text';
import { joinWithDots } from '@/lib/text';

interface AppointmentRowProps {
  appointment: AppointmentSummary;
  /** For a list that spans days. */
  showsDate?: boolean;
  note?: string | false;
}

export function AppointmentRow({
  appointment,
  showsDate,
  note = bookingNote(appointment),
}: AppointmentRowProps): ReactNode {
  const { id, start, clientName, serviceName, client } = appointment;
  // Beside a booking, a plain "No-show" would read as that booking's status.
  const labels = { isNoShow: t('clients.noShows', { count: client?.noShowCount ?? 0 }) };
  const [first, second] = showsDate
    ? [formatDate(start, 'short'), formatTime(start)]
    : formatTime(start).split(' ');
  const when = (
    <>
      <View className={showsDate ? 'min-w-14' : 'min-w-11'}>
        <Text variant="strong">{first}</Text>
        <Hint>{second}</Hint>
      </View>
      <View
        className={`w-[3px] self-stretch rounded-full ${isOpen(appointment) ? 'bg-brand' : 'bg-outline'}`}
      />
    </>
  );
  return (
    <Row
      title={clientName}
      detail={joinWithDots(serviceName, note)}
      leading={when}
      trailing={<ClientMarkBadges client={client} labels={labels} />}
      onPress={() => router.push(appLinks.appointment(id))}
    />
  );
}
