import { firstName, formatDateTime, formatMoney } from '@fullchair/domain';
import type { Appointment } from '@fullchair/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Section } from '@/components/section';
import { Hint, Text } from '@/components/text';
import { joinWithDots } from '@/lib/text';

export function Timeline({
  appointment: { history, clientName },
}: {
  appointment: Appointment;
}): ReactNode {
  const { t } = useTranslation();
  const actors = {
    client: firstName(clientName),
    pro: t('appointment.you'),
    system: t('common.appName'),
  };
  return (
    <Section title={t('appointment.history')}>
      <View className="gap-3 border-l-2 border-divider pl-4">
        {history.map(
          ({ id, at, actor, type, amountCents = 0, method = 'card', movedFrom, reason }) => (
            <View key={id}>
              <Text>
                {t(`names.event.${type}`, {
                  count: amountCents,
                  amount: formatMoney(amountCents),
                  method: t(`names.method.${method}`),
                  from: movedFrom && formatDateTime(movedFrom),
                })}
              </Text>
              <Hint>{joinWithDots(actors[actor], formatDateTime(at), reason)}</Hint>
            </View>
          ),
        )}
      </View>
    </Section>
  );
}
