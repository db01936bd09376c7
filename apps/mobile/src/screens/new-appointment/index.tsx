import {
  appLinks,
  dateOf,
  depositFor,
  formatDuration,
  formatPrice,
  timeOf,
} from '@fullchair/domain';
import type { Business, LocalDate, Service } from '@fullchair/domain';
import { randomUUID } from 'expo-crypto';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/action-button';
import { Loaded } from '@/components/loaded';
import { NoServices } from '@/components/no-services';
import { Body, Footer, Screen } from '@/components/screen';
import { PickerField, SelectField } from '@/components/select-field';
import { SwitchRow } from '@/components/toggles';
import { formatWhen, WhenFields } from '@/components/when-fields';
import type { When } from '@/components/when-fields';
import { useLeaveGuard } from '@/hooks/common/use-leave-guard';
import { useApiMutation } from '@/hooks/services/api/use-api-mutation';
import { useApiQuery } from '@/hooks/services/api/use-api-query';
import { useBusiness, useHome, useServices } from '@/hooks/services/business/use-business';
import { combineQueries } from '@/lib/loadable';
import { joinWithDots } from '@/lib/text';
import { PickClientSheet } from './_components/client-sheet';
import type { Who } from './_components/client-sheet';

type Preset = { date?: string; time?: string; clientId?: string; serviceId?: string };

/** Returns `date` and `time` if both are given, else the first free start from `date`. */
function useDefaultWhen(serviceId: string, date: LocalDate, time: string | undefined): When {
  const { data } = useApiQuery('getFreeTimes', time ? null : { serviceId, from: date, days: 7 });
  const [firstStart] = data?.days.flatMap(({ starts }) => starts) ?? [];
  if (firstStart) return { date: dateOf(firstStart), time: timeOf(firstStart) };
  return { date, time: time ?? '12:00' };
}

function ManualBooking({
  services,
  business,
  today,
}: {
  services: [Service, ...Service[]];
  business: Business;
  today: LocalDate;
}): ReactNode {
  const { t } = useTranslation();
  const preset = useLocalSearchParams<Preset>();
  const { data: presetClient } = useApiQuery(
    'getClient',
    preset.clientId ? { id: preset.clientId } : null,
  );
  const [requestId] = useState(randomUUID);
  const [who = presetClient, setWho] = useState<Who>();
  const [isPicking, setPicking] = useState(false);
  const [serviceId, setServiceId] = useState(preset.serviceId);
  const [pickedWhen, setWhen] = useState<When>();
  const [askDeposit, setAskDeposit] = useState(false);
  const service = services.find(({ id }) => id === serviceId) ?? services[0];
  const defaultWhen = useDefaultWhen(service.id, preset.date ?? today, preset.time);
  const when = pickedWhen ?? defaultWhen;
  const mustPrepay =
    useApiQuery('getPolicy', {}).data?.prepayAfterNoShows && who && 'id' in who && who.isNoShow;
  const depositCents = mustPrepay ? service.priceCents : depositFor(service);

  const leave = useLeaveGuard(who !== presetClient);
  const add = useApiMutation('addAppointment', {
    onSuccess: ({ id }) => leave(appLinks.appointment(id), router.replace),
  });
  return (
    <>
      <Body>
        <PickerField
          label={t('appointment.client')}
          text={who?.name}
          onPress={() => setPicking(true)}
        />
        <SelectField
          label={t('booking.service')}
          options={services.map(({ id, name, durationMin, priceCents }) => ({
            value: id,
            label: joinWithDots(name, formatDuration(durationMin), formatPrice(priceCents)),
          }))}
          value={service.id}
          onChange={setServiceId}
        />
        <WhenFields serviceId={service.id} value={when} onChange={setWhen} />
        {depositCents > 0 && business.payoutsEnabled && (
          <SwitchRow
            label={t('appointment.askDeposit', { amount: formatPrice(depositCents) })}
            detail={t('appointment.askDepositDetail')}
            value={askDeposit}
            onChange={setAskDeposit}
          />
        )}
      </Body>
      <Footer>
        <ActionButton
          label={t('appointment.bookFor', { when: formatWhen(when) })}
          mutation={add}
          closedBecause={!who && t('appointment.pickClient')}
          onPress={() =>
            who &&
            add.mutate({
              requestId,
              serviceId: service.id,
              ...when,
              askDeposit,
              client: 'id' in who ? { id: who.id } : who,
            })
          }
        />
      </Footer>
      {isPicking && (
        <PickClientSheet
          onClose={() => setPicking(false)}
          onPick={(picked) => {
            setWho(picked);
            setPicking(false);
          }}
        />
      )}
    </>
  );
}

export function NewAppointmentScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('appointment.new')}>
      <Loaded query={combineQueries(combineQueries(useServices(), useBusiness()), useHome())}>
        {([[[first, ...others], business], { now }]) =>
          first ? (
            <ManualBooking services={[first, ...others]} business={business} today={dateOf(now)} />
          ) : (
            <NoServices />
          )
        }
      </Loaded>
    </Screen>
  );
}
