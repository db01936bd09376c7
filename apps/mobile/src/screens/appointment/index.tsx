import { hasPolicyFee, isOpen, percentOf, SECOND, totalOf } from '@fullchair/domain';
import type { Appointment, AppointmentSummary } from '@fullchair/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/avatar';
import { BookingMoney, OpenBill } from '@/components/booking-money';
import { StatusBadges } from '@/components/booking-status';
import { BreakdownCard } from '@/components/breakdown';
import { Button } from '@/components/button';
import { RowCard } from '@/components/card';
import { ClientRow } from '@/components/client-row';
import { Loaded } from '@/components/loaded';
import { Row } from '@/components/row';
import { Body, Footer, Screen } from '@/components/screen';
import { Hint, Text } from '@/components/text';
import { useDisabledReason } from '@/hooks/common/use-disabled-reason';
import { useOnline } from '@/hooks/common/use-online';
import { useApiMutation } from '@/hooks/services/api/use-api-mutation';
import { useApiQuery } from '@/hooks/services/api/use-api-query';
import { useBusiness } from '@/hooks/services/business/use-business';
import { useCachedAppointment } from '@/hooks/services/offline/use-offline-copy';
import { notifyFailure } from '@/lib/notify';
import { paths } from '@/lib/paths';
import { bookingWhen } from '@/lib/when';
import { Collection, OtherActions } from './_components/action-rows';
import { AppointmentNotices } from './_components/notices';
import { AppointmentForms } from './_components/paperwork';
import { Timeline } from './_components/timeline';

function Heading({ appointment }: { appointment: AppointmentSummary }): ReactNode {
  const { t } = useTranslation();
  const { client, clientName, source } = appointment;
  const zone = useBusiness().data?.zoneName ?? '';
  return (
    <View className="gap-1.5">
      <StatusBadges booking={appointment} />
      <Text variant="title">{appointment.serviceName}</Text>
      <Text tone="muted" className="mb-2">
        {bookingWhen(appointment, zone)}
      </Text>
      <RowCard>
        {client ? (
          <ClientRow client={client} />
        ) : (
          <Row
            title={clientName}
            detail={t(`names.source.${source}`)}
            leading={<Avatar name={clientName} />}
          />
        )}
      </RowCard>
    </View>
  );
}

function MainActions({
  id,
  actions: { checkIn, complete },
}: Pick<Appointment, 'id' | 'actions'>): ReactNode {
  const { t } = useTranslation();
  const arrive = useApiMutation('checkIn', { onError: notifyFailure });
  const reason = useDisabledReason(complete?.closedBecause);
  if (!complete) return null;
  return (
    <Footer>
      <View className="flex-row flex-wrap gap-2">
        {checkIn && (
          <Button
            look="outline"
            label={t('appointment.checkIn')}
            isBusy={arrive.isPending}
            isDisabled={Boolean(reason)}
            onPress={() => arrive.mutate({ id })}
            className="flex-auto"
          />
        )}
        <Button
          label={t('appointment.complete')}
          isDisabled={Boolean(reason)}
          onPress={() => router.push(paths.complete(id))}
          className="flex-auto"
        />
      </View>
      {reason ? <Hint className="text-center">{reason}</Hint> : null}
    </Footer>
  );
}

/** Renders the summary from the cached calendar, for use while offline. */
function CachedDetails({ appointment }: { appointment: AppointmentSummary }): ReactNode {
  const { id, servicePriceCents } = appointment;
  const taxRatePct = useBusiness().data?.taxRatePct ?? 0;
  return (
    <>
      <Body>
        <Heading appointment={appointment} />
        {isOpen(appointment) && (
          <OpenBill
            booking={appointment}

            taxCents={percentOf(servicePriceCents, taxRatePct)}
          />
        )}
      </Body>
      {isOpen(appointment) && (
        <MainActions id={id} actions={{ complete: { closedBecause: null, amountCents: 0 } }} />
      )}
    </>
  );
}

function FullDetails({ appointment }: { appointment: Appointment }): ReactNode {
  const { breakdown, status } = appointment;
  return (
    <>
      {/* The key scrolls back to the top, where a new status or time is shown. */}
      <Body key={status + appointment.start}>
        <Heading appointment={appointment} />
        <AppointmentNotices appointment={appointment} />
        <Collection appointment={appointment} />
        <AppointmentForms appointment={appointment} />
        <BookingMoney booking={appointment} />
        {breakdown && totalOf(breakdown) > 0 && (
          <BreakdownCard breakdown={breakdown} isFee={hasPolicyFee(appointment)} />
        )}
        <OtherActions appointment={appointment} />
        <Timeline appointment={appointment} />
      </Body>
      <MainActions {...appointment} />
    </>
  );
}

export function AppointmentScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  // Time alone opens some actions, and no live update says so.
  const query = useApiQuery('getAppointment', { id }, { refetchInterval: 30 * SECOND });
  const kept = useCachedAppointment(id);
  const isOnline = useOnline();
  return (
    <Screen title={t('appointment.title')}>
      {kept && !isOnline && !query.data ? (
        <CachedDetails appointment={kept} />
      ) : (
        <Loaded query={query}>{(appointment) => <FullDetails appointment={appointment} />}</Loaded>
      )}
    </Screen>
  );
}
