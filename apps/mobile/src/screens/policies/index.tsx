import { formatHours, policy } from '@fullchair/domain';
import type { Policy, Service } from '@fullchair/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowCard } from '@/components/card';
import { Chip } from '@/components/chips';
import { Field } from '@/components/field';
import { Loaded } from '@/components/loaded';
import { NumberField } from '@/components/number-field';
import { Body, Footer, Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { SubmitButton } from '@/components/submit-button';
import { Hint } from '@/components/text';
import { SwitchRow } from '@/components/toggles';
import { useLeaveGuard } from '@/hooks/common/use-leave-guard';
import { useSchemaForm } from '@/hooks/common/use-schema-form';
import type { Bound } from '@/hooks/common/use-schema-form';
import { useApiMutation } from '@/hooks/services/api/use-api-mutation';
import { useApiQuery } from '@/hooks/services/api/use-api-query';
import { useServices } from '@/hooks/services/business/use-business';
import { toggled } from '@/lib/lists';
import { combineQueries } from '@/lib/loadable';
import { notify } from '@/lib/notify';
import { PolicyPreview, UnsecuredServices } from './_components/policy-preview';

const USUAL_LEADS = [168, 72, 48, 24, 4, 2, 1];

function Reminders({ value: leads, onChange, error }: Bound<number[]>): ReactNode {
  const { t } = useTranslation();
  return (
    <Field label={t('policies.remind')} error={error}>
      <View className="flex-row flex-wrap gap-2">
        {[...new Set([...USUAL_LEADS, ...leads])].map((hours) => (
          <Chip
            key={hours}
            role="checkbox"
            label={formatHours(hours)}
            isSelected={leads.includes(hours)}
            onPress={() => onChange(toggled(leads, hours))}
          />
        ))}
      </View>
    </Field>
  );
}

function PolicyForm({ saved, services }: { saved: Policy; services: Service[] }): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(policy, saved);
  const leave = useLeaveGuard(form.isDirty);
  const save = useApiMutation('updatePolicy', {
    onSuccess() {
      notify(t('policies.saved'));
      leave('/business');
    },
  });
  const hours = t('policies.hours');
  return (
    <>
      <Body>
        <NumberField
          label={t('policies.window')}
          suffix={t('policies.hoursBefore')}
          {...form.field('cancelWindowHours')}
        />
        <View className="flex-row gap-3">
          <NumberField
            className="flex-1"
            label={t('booking.lateFee')}
            suffix="%"
            {...form.field('lateCancelFeePct')}
          />
          <NumberField
            className="flex-1"
            label={t('booking.noShowFee')}
            suffix="%"
            {...form.field('noShowFeePct')}
          />
        </View>
        <PolicyPreview policy={form.values} services={services} />
        <UnsecuredServices
          policy={form.values}
          services={services}
          onRequireCard={() => form.field('cardRequired').onChange(true)}
        />
        <RowCard>
          <SwitchRow
            label={t('policies.cardRequired')}
            detail={t('policies.cardRequiredDetail')}
            {...form.field('cardRequired')}
          />
          <SwitchRow
            label={t('policies.prepay')}
            detail={t('policies.prepayDetail')}
            {...form.field('prepayAfterNoShows')}
          />
        </RowCard>
        <Section title={t('settings.reminders')}>
          <Reminders {...form.field('reminderLeadHours')} />
        </Section>
        <Section title={t('policies.when')}>
          <View className="flex-row gap-3">
            <NumberField
              className="flex-1"
              label={t('policies.notice')}
              suffix={hours}
              {...form.field('minNoticeHours')}
            />
            <NumberField
              className="flex-1"
              label={t('policies.ahead')}
              suffix={t('policies.days')}
              {...form.field('maxAdvanceDays')}
            />
          </View>
        </Section>
      </Body>
      <Footer>
        <SubmitButton
          label={t('policies.save')}
          mutation={save}
          form={form}
          onSubmit={save.mutateAsync}
        />
        <Hint className="text-center">{t('policies.existing')}</Hint>
      </Footer>
    </>
  );
}

export function PoliciesScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('policies.title')}>
      <Loaded query={combineQueries(useApiQuery('getPolicy', {}, { gcTime: 0 }), useServices())}>
        {([saved, services]) => (
          <PolicyForm saved={saved} services={services.filter(({ active }) => active)} />
        )}
      </Loaded>
    </Screen>
  );
}
