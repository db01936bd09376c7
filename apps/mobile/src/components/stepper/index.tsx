import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FieldProps } from '@/components/field';
import { IconButton } from '@/components/icon-button';
import { NumberField } from '@/components/number-field';
import type { Bound } from '@/hooks/common/use-schema-form';

interface MinutesStepperProps extends FieldProps, Bound<number> {
  range: { min: number; max: number; step: number };
}

/** Minutes, typed or stepped. */
export function MinutesStepper({
  range: { min, max, step },
  ...field
}: MinutesStepperProps): ReactNode {
  const { t } = useTranslation();
  const { label, value, onChange } = field;
  const stepBy = (steps: number): void =>
    onChange(Math.min(max, Math.max(min, (Math.round((value || 0) / step) + steps) * step)));
  const buttons = (
    <View className="-mr-3 flex-row">
      <IconButton
        label={t('services.less', { label })}
        icon="remove"
        isDisabled={value <= min}
        onPress={() => stepBy(-1)}
      />
      <IconButton
        label={t('services.more', { label })}
        icon="add"
        isDisabled={value >= max}
        onPress={() => stepBy(1)}
      />
    </View>
  );
  return (
    <NumberField inputMode="numeric" suffix={t('services.minutes')} trailing={buttons} {...field} />
  );
}
