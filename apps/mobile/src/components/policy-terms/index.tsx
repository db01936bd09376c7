import type { BookingTerms, Term } from '@fullchair/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Section } from '@/components/section';
import { Hint, Text } from '@/components/text';

const DOTS = { good: 'bg-good', waiting: 'bg-waiting', bad: 'bg-bad' };

export function PolicyTerms({ terms }: { terms: Term[] }): ReactNode {
  return (
    <View className="gap-3">
      {terms.map(({ tone, title, detail }) => (
        <View key={title} className="flex-row gap-3">
          <View className={`mt-1.5 size-2.5 rounded-full ${DOTS[tone]}`} />
          <View className="flex-1">
            <Text variant="strong">{title}</Text>
            <Hint>{detail}</Hint>
          </View>
        </View>
      ))}
    </View>
  );
}

/** A booking's policy as it reads now, for the way that it is paid. */
export function BookingPolicy({
  terms,
  withCard,
}: {
  terms: BookingTerms;
  withCard: boolean;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('booking.ifPlansChange')}>
      {terms.isInsideWindow && <Hint tone="waiting">{t('booking.insideWindow')}</Hint>}
      <PolicyTerms terms={withCard ? terms.withCard : terms.withoutCard} />
    </Section>
  );
}
