import { formatPrice, PLAN_NAMES, PLAN_RATES, PLANS, PROCESSING_PCT } from '@fullchair/domain';
import type { Plan } from '@fullchair/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import type { Bound } from '@/hooks/common/use-schema-form';

export function PlanCards({ value, onChange }: Bound<Plan>): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('plan.title')} className="flex-row gap-2">
      {PLANS.map((plan) => {
        const { monthlyCents, commissionPct, platformFeePct } = PLAN_RATES[plan];
        const isSelected = plan === value;
        const [tone, quiet] = isSelected
          ? (['onHero', 'onHero'] as const)
          : (['ink', 'muted'] as const);
        const facts = [
          [formatPrice(monthlyCents), t('plan.aMonth')],
          [`${commissionPct}%`, t('plan.commission')],
          [`${platformFeePct}%`, t('plan.platformFee')],
          [`${PROCESSING_PCT}%`, t('plan.processing')],
        ];
        return (
          <Touchable
            key={plan}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(plan)}
            className={`flex-1 items-center gap-2.5 rounded-card border py-4 ${isSelected ? 'border-brand bg-hero' : 'border-divider'}`}
          >
            <Text variant="label" tone={tone} maxFontSizeMultiplier={1.2} className="-mb-1.5">
              {PLAN_NAMES[plan]}
            </Text>
            {facts.map(([figure, name], index) => (
              <View key={name} className="items-center">
                <Text
                  variant={index === 0 ? 'heading' : 'strong'}
                  tone={tone}
                  maxFontSizeMultiplier={1.2}
                >
                  {figure}
                </Text>
                <Text variant="caption" tone={quiet} maxFontSizeMultiplier={1.2}>
                  {name}
                </Text>
              </View>
            ))}
          </Touchable>
        );
      })}
    </View>
  );
}
