import { businessDetails, TIMEZONES, TRADES } from '@fullchair/domain';
import type { Trade } from '@fullchair/domain';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '@/components/action-button';
import { BusinessFields } from '@/components/business-fields';
import type { BusinessDetails } from '@/components/business-fields';
import { Glyph } from '@/components/glyph';
import { SubmitButton } from '@/components/submit-button';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useSchemaForm } from '@/hooks/common/use-schema-form';
import { useSwitchRole } from '@/hooks/services/account/use-switch-role';
import { useApiMutation } from '@/hooks/services/api/use-api-mutation';
import { goToStep, Step } from './step';

const NO_DETAILS: BusinessDetails = {
  name: '',
  description: '',
  address: '',
  city: '',
  lat: 0,
  lng: 0,
  timezone: TIMEZONES[0],
};

function TradeGrid({
  value,
  onChange,
}: {
  value: Trade | undefined;
  onChange(trade: Trade): void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      role="radiogroup"
      aria-label={t('onboarding.trade')}
      className="-m-1.5 flex-row flex-wrap"
    >
      {TRADES.map((trade) => (
        <View key={trade} className="w-1/2 p-1.5">
          <Touchable
            role="radio"
            aria-checked={trade === value}
            onPress={() => onChange(trade)}
            className={`grow gap-3 rounded-card border p-4 ${trade === value ? 'border-brand bg-brandTint' : 'border-outline'}`}
          >
            <Glyph name={trade} size={36} />
            <Text variant="strong">{t(`names.trade.${trade}`)}</Text>
          </Touchable>
        </View>
      ))}
    </View>
  );
}

export function BusinessSteps(): ReactNode {
  const { t } = useTranslation();
  const [trade, setTrade] = useState<Trade>();
  const [hasTrade, setHasTrade] = useState(false);
  const form = useSchemaForm(businessDetails, NO_DETAILS);
  const create = useApiMutation('createBusiness', { onSuccess: () => goToStep('payouts') });
  const switchRole = useSwitchRole();

  if (!trade || !hasTrade) {
    return (
      <Step
        key="trade"
        name="trade"
        title={t('onboarding.trade')}
        detail={t('onboarding.tradeDetail')}
        onBack={() => switchRole('client')}
        footer={
          <ActionButton
            label={t('common.continue')}
            closedBecause={!trade && t('onboarding.pickTrade')}
            onPress={() => setHasTrade(true)}
          />
        }
      >
        <TradeGrid value={trade} onChange={setTrade} />
      </Step>
    );
  }
  return (
    <Step
      name="details"
      title={t('onboarding.details')}
      detail={t('onboarding.detailsDetail')}
      onBack={() => setHasTrade(false)}
      footer={
        <SubmitButton
          label={t('common.continue')}
          mutation={create}
          form={form}
          onSubmit={(details) => create.mutateAsync({ ...details, trade })}
        />
      }
    >
      <BusinessFields form={form} />
    </Step>
  );
}
