import { appLinks } from '@fullchair/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppointmentRow } from '@/components/appointment-row';
import { RowCard } from '@/components/card';
import { DesignRow } from '@/components/design-summary';
import { Loaded } from '@/components/loaded';
import { Row } from '@/components/row';
import { Section } from '@/components/section';
import { TextButton } from '@/components/text-button';
import { useApiQuery } from '@/hooks/services/api/use-api-query';
import { KEPT_OFFLINE } from '@/lib/offline-cache';
import { joinWithDots } from '@/lib/text';

export function TattooDesk(): ReactNode {
  const { t } = useTranslation();
  const paperwork = useApiQuery('listPaperwork', {}, KEPT_OFFLINE);
  const requests = useApiQuery('listDesignRequests', {}).data?.filter(
    ({ status }) => status === 'new',
  );
  return (
    <>
      <Section title={t('home.paperwork')}>
        <Loaded isInline query={paperwork}>
          {(pending) => (
            <RowCard>
              {pending.length === 0 && (
                <Row icon="checkmark-circle" title={t('home.paperworkDone')} />
              )}
              {pending.slice(0, 4).map((appointment) => (
                <AppointmentRow
                  showsDate
                  key={appointment.id}
                  appointment={appointment}
                  note={joinWithDots(
                    !appointment.isConsentSigned && t('home.consentPending'),
                    appointment.isIdChecked ? t('forms.idChecked') : t('home.idPending'),
                  )}
                />
              ))}
              {pending.length > 4 && (
                <Row
                  title={t('home.andMore', { count: pending.length - 4 })}
                  onPress={() => router.navigate('/calendar')}
                />
              )}
            </RowCard>
          )}
        </Loaded>
      </Section>
      <Section
        title={t('designs.title')}
        action={
          <TextButton label={t('common.seeAll')} onPress={() => router.push('/design-requests')} />
        }
      >
        <RowCard>
          {requests?.length === 0 && <Row icon="checkmark-circle" title={t('home.noRequests')} />}
          {requests?.slice(0, 4).map((design) => (
            <DesignRow
              key={design.id}
              design={design}
              name={design.clientName}
              href={appLinks.designRequest(design.id)}
            />
          ))}
        </RowCard>
      </Section>
    </>
  );
}
