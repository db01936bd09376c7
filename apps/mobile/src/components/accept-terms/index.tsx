import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/icon-button';
import { Sheet } from '@/components/sheet';
import { Checkbox } from '@/components/toggles';
import type { Bound } from '@/hooks/common/use-schema-form';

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
