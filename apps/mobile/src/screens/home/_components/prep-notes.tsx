import { MINUTE } from '@fullchair/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppointmentRow } from '@/components/appointment-row';
import { Card } from '@/components/card';
import { FormAnswers } from '@/components/form-answers';
import { Loaded } from '@/components/loaded';
import { NoteCard } from '@/components/note-card';
import { Section } from '@/components/section';
import { Hint } from '@/components/text';
import { useApiQuery } from '@/hooks/services/api/use-api-query';
import { KEPT_OFFLINE } from '@/lib/offline-cache';

export function PrepNotes(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('home.prep')}>
      <Loaded
        isInline
        query={useApiQuery('getPrep', {}, { ...KEPT_OFFLINE, refetchInterval: MINUTE })}
      >
        {({ next, notes, formula, intake }) => (
          <Card>
            {next ? (
              <View className="-my-2.5">
                <AppointmentRow showsDate appointment={next} note={false} />
              </View>
            ) : (
              <Hint>{t('home.noNext')}</Hint>
            )}
            {[...(formula ? [formula] : []), ...notes].map((note) => (
              <NoteCard key={note.id} note={note} />
            ))}
            {intake && <FormAnswers form={intake} />}
            {next && !formula && !intake && notes.length === 0 && <Hint>{t('home.noNotes')}</Hint>}
          </Card>
        )}
      </Loaded>
    </Section>
  );
}
