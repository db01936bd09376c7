import { appLinks, found } from '@fullchair/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/action-button';
import { Button } from '@/components/button';
import { RowCard } from '@/components/card';
import { DesignSummary } from '@/components/design-summary';
import { Loaded } from '@/components/loaded';
import { ActionRow, Row } from '@/components/row';
import { Body, Footer, Screen } from '@/components/screen';
import { useApiQuery } from '@/hooks/services/api/use-api-query';
import { useServices } from '@/hooks/services/business/use-business';
import { combineQueries, selectItem } from '@/lib/loadable';
import { paths } from '@/lib/paths';
import { DeclineSheet, QuoteSheet } from './_components/answer-sheets';

export function DesignRequestScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const [sheet, setSheet] = useState<'quote' | 'decline'>();
  const close = (): void => setSheet(undefined);
  return (
    <Screen title={t('designs.request')}>
      <Loaded
        query={combineQueries(selectItem(useApiQuery('listDesignRequests', {}), id), useServices())}
      >
        {([design, services]) => (
          <>
            <Body>
              <DesignSummary design={design} name={design.clientName} />
              <RowCard>
                <ActionRow
                  icon="chatbubble-outline"
                  title={t('messages.message')}
                  onPress={() => router.push(appLinks.thread('pro', design.clientId))}
                />
                <Row
                  icon="person-outline"
                  title={t('designs.record')}
                  onPress={() => router.push(paths.client(design.clientId))}
                />
              </RowCard>
            </Body>
            <Footer>
              {design.bookingId ? (
                <Button
                  label={t('designs.openBooking')}
                  onPress={() => router.push(appLinks.appointment(found(design.bookingId)))}
                />
              ) : (
                <ActionButton
                  label={design.quote ? t('designs.changeQuote') : t('designs.quote')}
                  closedBecause={services.length === 0 && t('services.addFirst')}
                  onPress={() => setSheet('quote')}
                />
              )}
              {(design.status === 'new' || design.status === 'quoted') && (
                <Button
                  look="quietDestructive"
                  label={t('designs.decline')}
                  onPress={() => setSheet('decline')}
                />
              )}
            </Footer>
            {sheet === 'quote' && (
              <QuoteSheet design={design} services={services} onClose={close} />
            )}
            {sheet === 'decline' && <DeclineSheet design={design} onClose={close} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
