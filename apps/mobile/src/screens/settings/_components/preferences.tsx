import type { User } from '@fullchair/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '@/components/card';
import { Section } from '@/components/section';
import { Hint } from '@/components/text';
import { SwitchRow } from '@/components/toggles';
import { useApiMutation } from '@/hooks/services/api/use-api-mutation';
import { notifyFailure } from '@/lib/notify';

export function Preferences({ me }: { me: User }): ReactNode {
  const { t } = useTranslation();
  const save = useApiMutation('updateMe', { onError: notifyFailure });
  const shown = { ...me, ...(save.isPending && save.variables) };
  const preferences = [
    ['reminderEmails', t('settings.reminderEmails'), t('settings.reminderEmailsDetail')],
    ['messageEmails', t('settings.messageEmails'), t('settings.messageEmailsDetail')],
    ['nudges', t('settings.nudges'), t('settings.nudgesDetail')],
  ] as const;
  return (
    <Section title={t('settings.notifications')}>
      <RowCard>
        {preferences.map(([name, label, detail]) => (
          <SwitchRow
            key={name}
            label={label}
            detail={detail}
            value={shown[name]}
            onChange={(isOn) => save.mutate({ [name]: isOn })}
          />
        ))}
      </RowCard>
      <Hint>{t('settings.alwaysEmailed')}</Hint>
    </Section>
  );
}
