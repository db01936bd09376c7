import { businessDetails, Refusal, TIMEZONES } from '@fullchair/domain';
import type { City } from '@fullchair/domain';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { optionsFrom } from '@/components/chips';
import { CitySearch } from '@/components/city-search';
import { PickerField, SelectField } from '@/components/select-field';
import { Sheet } from '@/components/sheet';
import { Problem } from '@/components/text';
import { TextButton } from '@/components/text-button';
import { TextField } from '@/components/text-field';
import type { SchemaForm } from '@/hooks/common/use-schema-form';
import { useCall } from '@/hooks/services/api/use-api';
import { describeError } from '@/lib/errors';
import { locate } from '@/lib/locate';

export type BusinessDetails = z.infer<typeof businessDetails>;

export function BusinessFields({
  form,
}: {
  form: Pick<SchemaForm<BusinessDetails>, 'field'>;
}): ReactNode {
  const { t } = useTranslation();
  const call = useCall();
  const [isPickingCity, setPickingCity] = useState(false);
  const city = form.field('city');

  function placeAt({ name, lat, lng, timezone }: City): void {
    form.field('lat').onChange(lat);
    form.field('lng').onChange(lng);
    form.field('timezone').onChange(timezone);
    city.onChange(name);
    setPickingCity(false);
  }
  const pin = useMutation({
    async mutationFn() {
      const point = await locate();
      const here = point && (await call('nearestCity', point)).city;
      if (!here) throw new Refusal('conflict', t('business.notLocated'));
      placeAt(here);
    },
  });

  return (
    <>
      <TextField label={t('business.name')} autoCapitalize="words" {...form.field('name')} />
      <TextField
        label={t('business.address')}
        autoComplete="street-address"
        {...form.field('address')}
      />
      <View>
        <PickerField
          label={t('business.city')}
          text={city.value}
          error={city.error}
          onPress={() => setPickingCity(true)}
        />
        <TextButton
          icon="navigate-outline"
          label={pin.isSuccess ? t('business.pinned') : t('business.pin')}
          onPress={pin.mutate}
        />
        <Problem>{pin.error && describeError(pin.error)}</Problem>
      </View>
      <SelectField
        label={t('business.zone')}
        hint={t('business.zoneHint')}
        options={optionsFrom(TIMEZONES, (zone) => t(`names.zone.${zone}`))}
        {...form.field('timezone')}
      />
      <TextField multiline label={t('business.description')} {...form.field('description')} />
      {isPickingCity && (
        <Sheet title={t('business.city')} onClose={() => setPickingCity(false)}>
          <CitySearch autoFocus onPick={placeAt} />
        </Sheet>
      )}
    </>
  );
}
