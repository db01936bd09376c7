import { depositFor } from '@fullchair/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { RowCard } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { Loaded } from '@/components/loaded';
import { PayoutsNotice } from '@/components/payouts-notice';
import { Row, RowAmount } from '@/components/row';
import { Body, Footer, Screen } from '@/components/screen';
import { useServices } from '@/hooks/services/business/use-business';
import { formatServiceTerms } from '@/lib/labels';
import { paths } from '@/lib/paths';

export function ServicesScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('services.title')}>
      <Loaded query={useServices()}>
        {(services) => (
          <Body>
            <PayoutsNotice />
            <RowCard>
              {services.map((service) => (
                <Row
                  key={service.id}
                  title={service.name}
                  detail={formatServiceTerms({ ...service, depositCents: depositFor(service) })}
                  trailing={
                    <RowAmount
                      cents={service.priceCents}
                      note={!service.active && t('services.hidden')}
                    />
                  }
                  onPress={() => router.push(paths.service(service.id))}
                />
              ))}
            </RowCard>
            {services.length === 0 && (
              <EmptyState
                glyph="services"
                title={t('services.addFirst')}
                detail={t('services.addFirstDetail')}
              />
            )}
          </Body>
        )}
      </Loaded>
      <Footer>
        <Button label={t('services.add')} onPress={() => router.push(paths.service('new'))} />
      </Footer>
    </Screen>
  );
}
