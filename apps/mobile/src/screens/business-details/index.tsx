import { businessSettings, TRADES } from '@fullchair/domain';
import type { Business } from '@fullchair/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '@/components/action-button';
import { BusinessFields } from '@/components/business-fields';
import { optionsFrom } from '@/components/chips';
import { Loaded } from '@/components/loaded';
import { NumberField } from '@/components/number-field';
import { Portrait } from '@/components/portrait';
import { Body, Footer, Screen } from '@/components/screen';
import { SelectField } from '@/components/select-field';
import { SubmitButton } from '@/components/submit-button';
import { useLeaveGuard } from '@/hooks/common/use-leave-guard';
import { usePhotoSources } from '@/hooks/common/use-photo-sources';
import { useSchemaForm } from '@/hooks/common/use-schema-form';
import { useApiMutation } from '@/hooks/services/api/use-api-mutation';
import { useBusiness } from '@/hooks/services/business/use-business';
import { pickPhoto } from '@/lib/pick-photo';

function BusinessPhoto({ business }: { business: Business }): ReactNode {
  const { t } = useTranslation();
  const upload = useApiMutation('setBusinessPhoto');
  async function replace(): Promise<void> {
    const image = await pickPhoto();
    if (image) upload.mutate({ image });
  }
  return (
    <View className="flex-row items-center gap-4">
      <Portrait of={business} size={88} />
      {usePhotoSources().includes('library') && (
        <ActionButton
          isSmall
          look="outline"
          className="shrink"
          label={t('business.changePhoto')}
          mutation={upload}
          onPress={replace}
        />
      )}
    </View>
  );
}

function DetailsForm({ business }: { business: Business }): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(businessSettings, business);
  const leave = useLeaveGuard(form.isDirty);
  const save = useApiMutation('updateBusiness', { onSuccess: () => leave('/business') });
  return (
    <>
      <Body>
        <BusinessPhoto business={business} />
        <BusinessFields form={form} />
        <SelectField
          label={t('business.trade')}
          options={optionsFrom(TRADES, (trade) => t(`names.trade.${trade}`))}
          {...form.field('trade')}
        />
        <NumberField
          label={t('business.taxRate')}
          suffix="%"
          hint={t('business.taxHint')}
          {...form.field('taxRatePct')}
        />
      </Body>
      <Footer>
        <SubmitButton
          label={t('common.save')}
          mutation={save}
          form={form}
          onSubmit={save.mutateAsync}
        />
      </Footer>
    </>
  );
}

export function BusinessDetailsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('business.details')}>
      <Loaded query={useBusiness()}>{(business) => <DetailsForm business={business} />}</Loaded>
    </Screen>
  );
}
