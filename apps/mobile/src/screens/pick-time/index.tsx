import { appLinks, formatPrice, REFUSALS } from '@fullchair/domain';
import type { ZonedTime } from '@fullchair/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '@/components/notice';
import { Body, Screen } from '@/components/screen';
import { SelectField } from '@/components/select-field';
import { byNextDate, SlotPicker } from '@/components/slot-picker';
import { SlotFooter } from '@/components/slot-picker/slot-footer';
import { useApiPages } from '@/hooks/services/api/use-api-pages';
import { useApiQuery } from '@/hooks/services/api/use-api-query';
import { formatServiceTerms } from '@/lib/labels';
import { goBack } from '@/lib/navigation';
import { joinWithDots } from '@/lib/text';

export function PickTimeScreen(): ReactNode {
  const { t } = useTranslation();
  const { slug, serviceId, date, lost } = useLocalSearchParams<{
    slug: string;
    serviceId: string;
    date?: string;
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
      detail: formatServiceTerms(service),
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
          initialDate={date}
          zone={provider?.zoneName ?? ''}
          value={start}
          onChange={setStart}
        />
      </Body>
      <SlotFooter
        start={start}
        labelKey="booking.continueWith"
        onContinue={(picked) => router.push(appLinks.checkout(serviceId, picked))}
      />
    </Screen>
  );
}
