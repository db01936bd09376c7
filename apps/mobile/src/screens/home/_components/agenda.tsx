import { isOpen } from '@fullchair/domain';
import type { Home } from '@fullchair/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppointmentRow } from '@/components/appointment-row';
import { Notice } from '@/components/notice';
import { Section } from '@/components/section';
import { TextButton } from '@/components/text-button';

export function Today({ home: { appointments } }: { home: Home }): ReactNode {
  const { t } = useTranslation();
  const coming = appointments.filter(isOpen);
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
          title={appointments.length > 0 ? t('home.allDone') : t('home.nobodyToday')}
          detail={t('home.shareLink')}
          onPress={() => router.push('/booking-link')}
        />
      )}
    </Section>
  );
}

export function PastAppointments({
  home: { appointments, unfinished, owing },
}: {
  home: Home;
}): ReactNode {
  const { t } = useTranslation();
  const lists = [
    { title: t('home.unfinished'), items: unfinished, showsDate: true },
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
