import { serviceInput } from '@fullchair/domain';
import type { Business, Service } from '@fullchair/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '@/components/loaded';
import { RemoveButton } from '@/components/remove-button';
import { Body, Footer, Screen } from '@/components/screen';
import { createBlankService, ServiceFields } from '@/components/service-fields';
import { SubmitButton } from '@/components/submit-button';
import { SwitchRow } from '@/components/toggles';
import { useLeaveGuard } from '@/hooks/common/use-leave-guard';
import { useSchemaForm } from '@/hooks/common/use-schema-form';
import { useApiMutation } from '@/hooks/services/api/use-api-mutation';
import { useBusiness, useServices } from '@/hooks/services/business/use-business';
import { combineQueries } from '@/lib/loadable';
import { goBack } from '@/lib/navigation';

function Editor({
  service,
  services,
  business,
}: {
  service: Service | undefined;
  services: Service[];
  business: Business;
}): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(serviceInput, service ?? createBlankService(services.at(-1)));
  const leave = useLeaveGuard(form.isDirty);
  const done = { onSuccess: () => leave('/services') };
  const [add, edit, remove] = [
    useApiMutation('addService', done),
    useApiMutation('editService', done),
    useApiMutation('removeService', done),
  ];
  return (
    <>
      <Body>
        <ServiceFields
          form={form}
          business={business}
          otherServices={services.filter((other) => other !== service)}
        />
        <SwitchRow
          label={t('services.online')}
          detail={t('services.onlineDetail')}
          {...form.field('active')}
        />
        {service && (
          <RemoveButton
            label={t('services.remove')}
            consequence={t('services.removeDetail')}
            mutation={remove}
            onConfirmed={() => remove.mutate(service)}
          />
        )}
      </Body>
      <Footer>
        <SubmitButton
          label={t('services.save')}
          mutation={service ? edit : add}
          form={form}
          onSubmit={(input) =>
            service ? edit.mutateAsync({ ...input, id: service.id }) : add.mutateAsync(input)
          }
        />
      </Footer>
    </>
  );
}

export function ServiceScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen
      title={id === 'new' ? t('services.new') : t('services.edit')}
      onBack={() => goBack('/services')}
    >
      <Loaded query={combineQueries(useServices(), useBusiness())}>
        {([services, business]) => (
          <Editor
            service={services.find((service) => service.id === id)}
            services={services}
            business={business}
          />
        )}
      </Loaded>
    </Screen>
  );
}
