import type { BookingTerms, Term, ZonedTime } from '@fullchair/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Section } from '@/components/section';
import { Hint, Text } from '@/components/text';
import { ZoneNote } from '@/components/zone-note';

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

interface BookingPolicyProps {
  terms: BookingTerms;
  withCard: boolean;
  start: ZonedTime;
  zone: string;
  /** The terms apply only once the client accepts the pro's new time. */
  isPaused?: boolean;
}

/** A booking's policy as it reads now, for the way that it is paid. */
export function BookingPolicy({
  terms,
  withCard,
  start,
  zone,
  isPaused,
}: BookingPolicyProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Section
      title={isPaused ? t('booking.onceAccepted') : t('booking.ifPlansChange')}
      action={<ZoneNote time={start} zone={zone} />}
    >
      {terms.isInsideWindow && !isPaused && <Hint tone="waiting">{t('booking.insideWindow')}</Hint>}
      <PolicyTerms terms={withCard ? terms.withCard : terms.withoutCard} />
    </Section>
  );
}
