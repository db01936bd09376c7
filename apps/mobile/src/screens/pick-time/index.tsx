import { appLinks, formatDateTime, formatPrice, REFUSALS } from '@fullchair/domain';
import type { ZonedTime } from '@fullchair/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '@/components/action-button';
import { Notice } from '@/components/notice';
import { Body, Footer, Screen } from '@/components/screen';
import { SelectField } from '@/components/select-field';
import { serviceFacts } from '@/components/service-choice';
import { byNextDate, SlotPicker } from '@/components/slot-picker';
import { useApiPages } from '@/hooks/services/api/use-api-pages';
import { useApiQuery } from '@/hooks/services/api/use-api-query';
import { goBack } from '@/lib/navigation';
import { joinWithDots } from '@/lib/when';

export function PickTimeScreen(): ReactNode {
  const { t } = useTranslation();
  const { slug, serviceId, lost } = useLocalSearchParams<{
    slug: string;
    serviceId: string;
    lost?: string;
  }>();
  const { data: provider } = useApiQuery('getProvider', { slug });
  const availability = useApiPages('getAvailability', { serviceId }, byNextDate);
  const [start, setStart] = useState<ZonedTime>();
  const options = (provider?.services ?? [])
    .filter(({ closedBecause }) => !closedBecause)
    .map((service) => ({
      value: service.id,
      label: joinWithDots(service.name, formatPrice(service.priceCents)),
      detail: serviceFacts(service),
    }));

  return (
    <Screen title={t('booking.pickTime')} onBack={() => goBack(appLinks.provider(slug))}>
      <Body>
        {(lost === 'slot_taken' || lost === 'time_not_offered') && !start && (
          <View role="alert">
            <Notice
              tint="waiting"
              icon="time-outline"
              title={REFUSALS[lost][1]}
              detail={t('checkout.notCharged')}
            />
          </View>
        )}
        {options.some(({ value }) => value === serviceId) && (
          <SelectField
            label={t('booking.service')}
            options={options}
            value={serviceId}
            onChange={(id) => router.setParams({ serviceId: id })}
          />
        )}
        <SlotPicker
          key={serviceId}
          query={availability}
          zone={provider?.zoneName ?? ''}
          value={start}
          onChange={setStart}
        />
      </Body>
      <Footer>
        <ActionButton
          label={
            start
              ? t('booking.continueWith', { when: formatDateTime(start) })
              : t('booking.pickToContinue')
          }
          isDisabled={!start}
          onPress={() => start && router.push(appLinks.checkout(serviceId, start))}
        />
      </Footer>
    </Screen>
  );
}
