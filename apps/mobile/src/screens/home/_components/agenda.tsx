import { isOpen } from '@fullchair/domain';
import type { AppointmentSummary, Home, ZonedTime } from '@fullchair/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppointmentRow } from '@/components/appointment-row';
import { Notice } from '@/components/notice';
import { Section } from '@/components/section';
import { TextButton } from '@/components/text-button';

function isOverdue({ status, end }: AppointmentSummary, now: ZonedTime): boolean {
  return status === 'booked' && Date.parse(end) <= Date.parse(now);
}

export function listComingAppointments({ appointments, now }: Home): AppointmentSummary[] {
  return appointments.filter((appointment) => isOpen(appointment) && !isOverdue(appointment, now));
}

export function Today({ home }: { home: Home }): ReactNode {
  const { t } = useTranslation();
  const coming = listComingAppointments(home);
  return (
    <Section
      title={t('home.upNext')}
      action={
        <TextButton
          icon="add"
          label={t('home.book')}
          onPress={() => router.push('/appointment/new')}
        />
      }
    >
      <View className="-my-2">
        {coming.map((appointment) => (
          <AppointmentRow key={appointment.id} appointment={appointment} />
        ))}
      </View>
      {coming.length === 0 && (
        <Notice
          tint="muted"
          icon="link-outline"
          title={home.appointments.length > 0 ? t('home.allDone') : t('home.nobodyToday')}
          detail={t('home.shareLink')}
          onPress={() => router.push('/booking-link')}
        />
      )}
    </Section>
  );
}

export function PastAppointments({
  home: { appointments, unfinished, owing, now },
}: {
  home: Home;
}): ReactNode {
  const { t } = useTranslation();
  const overdue = appointments.filter((appointment) => isOverdue(appointment, now));
  const lists = [
    { title: t('home.unfinished'), items: [...unfinished, ...overdue], showsDate: true },
    { title: t('home.owed'), items: owing, showsDate: true },
    {
      title: t('home.earlier'),
      items: appointments.filter((appointment) => !isOpen(appointment)),
      showsDate: false,
    },
  ];
  return lists
    .filter(({ items }) => items.length > 0)
    .map(({ title, items, showsDate }) => (
      <Section key={title} title={title}>
        <View className="-my-2">
          {items.map((appointment) => (
            <AppointmentRow key={appointment.id} appointment={appointment} showsDate={showsDate} />
          ))}
        </View>
      </Section>
    ));
}
