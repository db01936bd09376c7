import { appLinks, formatDateTime, isOpen } from '@fullchair/domain';
import type { Appointment, FormResponse } from '@fullchair/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '@/components/card';
import { FormList } from '@/components/form-list';
import { Row } from '@/components/row';
import { Section } from '@/components/section';
import { SwitchRow } from '@/components/toggles';
import { useApiMutation } from '@/hooks/services/api/use-api-mutation';
import { notifyFailure } from '@/lib/notify';

export function AppointmentForms({ appointment }: { appointment: Appointment }): ReactNode {
  const { t } = useTranslation();
  const { id, forms, idCheck, status } = appointment;
  const check = useApiMutation('setIdChecked', { onError: notifyFailure });
  if (forms.length === 0) return null;
  const fill = (form: FormResponse): void =>
    router.push(`${appLinks.appointment(id)}/form/${form.id}`);
  const seen = idCheck?.at ? formatDateTime(idCheck.at) : t('forms.idNote');
  return (
    <Section title={t('forms.title')}>
      <FormList forms={forms} onFill={isOpen(appointment) ? fill : undefined} />
      <RowCard>
        {idCheck && status === 'booked' && (
          <SwitchRow
            label={t('forms.idChecked')}
            detail={seen}
            value={idCheck.at !== null}
            onChange={(idChecked) => check.mutate({ id, idChecked })}
          />
        )}
        {idCheck?.at && status !== 'booked' && (
          <Row icon="checkmark-circle" title={t('forms.idChecked')} detail={seen} />
        )}
      </RowCard>
    </Section>
  );
}
