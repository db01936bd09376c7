import type { Output } from '@fullchair/domain';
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

const MAX_ROWS = 4;

function PaperworkRows({ pending }: { pending: Output<'listPaperwork'> }): ReactNode {
  const { t } = useTranslation();
  return (
    <RowCard>
      {pending.length === 0 && <Row icon="checkmark-circle" title={t('home.paperworkDone')} />}
      {pending.slice(0, MAX_ROWS).map((appointment) => (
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
      {pending.length > MAX_ROWS && (
        <Row
          title={t('home.andMore', { count: pending.length - MAX_ROWS })}
          onPress={() => router.navigate('/calendar')}
        />
      )}
    </RowCard>
  );
}

function NewRequestRows({ designs }: { designs: Output<'listDesignRequests'> }): ReactNode {
  const { t } = useTranslation();
  const newDesigns = designs.filter(({ status }) => status === 'new');
  return (
    <RowCard>
      {newDesigns.length === 0 && <Row icon="checkmark-circle" title={t('home.noRequests')} />}
      {newDesigns.slice(0, MAX_ROWS).map((design) => (
        <DesignRow
          key={design.id}
          design={design}
          name={design.clientName}
          href={appLinks.designRequest(design.id)}
        />
      ))}
    </RowCard>
  );
}

export function TattooModule(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Section title={t('home.paperwork')}>
        <Loaded isInline query={useApiQuery('listPaperwork', {}, KEPT_OFFLINE)}>
          {(pending) => <PaperworkRows pending={pending} />}
        </Loaded>
      </Section>
      <Section
        title={t('designs.title')}
        action={
          <TextButton label={t('common.seeAll')} onPress={() => router.push('/design-requests')} />
        }
      >
        <Loaded isInline query={useApiQuery('listDesignRequests', {})}>
          {(designs) => <NewRequestRows designs={designs} />}
        </Loaded>
      </Section>
    </>
  );
}
