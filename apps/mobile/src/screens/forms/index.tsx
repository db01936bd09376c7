import type { Output, Service } from '@fullchair/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { RowCard } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { Loaded } from '@/components/loaded';
import { Row } from '@/components/row';
import { Body, Footer, Screen } from '@/components/screen';
import { useApiQuery } from '@/hooks/services/api/use-api-query';
import { useServices } from '@/hooks/services/business/use-business';
import { combineQueries } from '@/lib/loadable';
import { joinWithDots } from '@/lib/text';

export function FormsScreen(): ReactNode {
  const { t } = useTranslation();
  const usedBy = ({ id, isStandard }: Output<'listForms'>[number], services: Service[]): string => {
    if (isStandard) return t('forms.everyTattoo');
    const names = services
      .filter((service) => [service.formTemplateId, service.consentTemplateId].includes(id))
      .map(({ name }) => name);
    return names.join(', ') || t('forms.unused');
  };
  return (
    <Screen title={t('forms.title')}>
      <Loaded query={combineQueries(useApiQuery('listForms', {}), useServices())}>
        {([forms, services]) => (
          <Body>
            <RowCard>
              {forms.map((form) => (
                <Row
                  key={form.id}
                  icon="document-text-outline"
                  title={form.name}
                  detail={joinWithDots(t(`names.formKind.${form.kind}`), usedBy(form, services))}
                  onPress={() => router.push(`/forms/${form.id}`)}
                />
              ))}
            </RowCard>
            {forms.length === 0 && (
              <EmptyState glyph="forms" title={t('forms.empty')} detail={t('forms.emptyDetail')} />
            )}
          </Body>
        )}
      </Loaded>
      <Footer>
        <Button label={t('forms.newIntake')} onPress={() => router.push('/forms/intake')} />
        <Button
          look="quiet"
          label={t('forms.newConsent')}
          onPress={() => router.push('/forms/consent')}
        />
      </Footer>
    </Screen>
  );
}
