import type { OnlineMethod } from '@fullchair/domain';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chips } from '@/components/chips';
import { IconButton } from '@/components/icon-button';
import { Section } from '@/components/section';
import { Sheet } from '@/components/sheet';
import { Checkbox } from '@/components/toggles';
import type { Bound } from '@/hooks/common/use-schema-form';

export function MethodPicker({
  methods,
  ...choice
}: Bound<OnlineMethod> & { methods: OnlineMethod[] }): ReactNode {
  const { t } = useTranslation();
  if (methods.length < 2) return null;
  const icons = { card: 'card-outline', paypal: 'logo-paypal' } as const;
  const label = t('booking.payWith');
  return (
    <Section title={label}>
      <Chips
        label={label}
        layout="fill"
        options={methods.map((value) => ({
          value,
          label: t(`names.method.${value}`),
          icon: icons[value],
        }))}
        {...choice}
      />
    </Section>
  );
}

/** The tick that accepts the policy. It starts empty, and names the card's terms when a card is saved. */
export function AcceptTerms({
  cardTerms,
  ...tick
}: Bound<boolean> & { cardTerms: string | false }): ReactNode {
  const { t } = useTranslation();
  const [isReading, setReading] = useState(false);
  const title = t('booking.cardTerms');
  return (
    <View className="-mt-1.5 flex-row items-center gap-2">
      <View className="flex-1">
        <Checkbox {...tick} label={cardTerms ? t('booking.acceptWithCard') : t('booking.accept')} />
      </View>
      {cardTerms !== false && (
        <IconButton
          label={title}
          icon="information-circle-outline"
          onPress={() => setReading(true)}
          className="-mx-3"
        />
      )}
      {isReading && (
        <Sheet title={title} detail={cardTerms || undefined} onClose={() => setReading(false)} />
      )}
    </View>
  );
}
