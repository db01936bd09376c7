import { formatPrice } from '@fullchair/domain';
import type { OfferedService } from '@fullchair/domain';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Hint, Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import type { Bound } from '@/hooks/common/use-schema-form';
import { formatServiceTerms } from '@/lib/labels';

export function ServiceChoice({
  services,
  value,
  onChange,
}: Bound<string> & { services: OfferedService[] }): ReactNode {
  return (
    <View role="radiogroup" aria-label={t('services.title')} className="gap-2">
      {services.map((service) => (
        <Touchable
          key={service.id}
          role="radio"
          aria-checked={service.id === value}
          onPress={() => onChange(service.id)}
          className={`flex-row items-center gap-3 rounded-card border px-4 py-3.5 ${service.id === value ? 'border-brand bg-brandTint' : 'border-divider'}`}
        >
          <View className="flex-1">
            <Text variant="strong">{service.name}</Text>
            <Hint>{formatServiceTerms(service)}</Hint>
          </View>
          <Text variant="subheading">{formatPrice(service.priceCents)}</Text>
        </Touchable>
      ))}
    </View>
  );
}
