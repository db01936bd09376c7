import {
  BUFFER_MINUTES,
  categoriesOf,
  depositFor,
  DURATION_MINUTES,
  formatPrice,
  needsPaperwork,
} from '@fullchair/domain';
import type { Business, FormKind, Service, ServiceInput } from '@fullchair/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipField, optionsFrom, toRecordOptions } from '@/components/chips';
import type { Option } from '@/components/chips';
import { MoneyField, NumberField } from '@/components/number-field';
import { Section } from '@/components/section';
import { Segmented } from '@/components/segmented';
import { SelectField } from '@/components/select-field';
import { MinutesStepper } from '@/components/stepper';
import { TextField } from '@/components/text-field';
import type { SchemaForm } from '@/hooks/common/use-schema-form';
import { useApiQuery } from '@/hooks/services/api/use-api-query';
import { HoursEditor, USUAL_HOURS } from './hours-editor';

export function createBlankService(like?: Service): ServiceInput {
  return {
    name: '',
    category: 'other',
    durationMin: 60,
    bufferMin: 0,
    priceCents: NaN,
    depositType: 'fixed',
    depositValue: 0,
    schedule: like?.schedule ?? {
      2: USUAL_HOURS,
      3: USUAL_HOURS,
      4: USUAL_HOURS,
      5: USUAL_HOURS,
      6: USUAL_HOURS,
    },
    formTemplateId: null,
    consentTemplateId: null,
    active: true,
  };
}

interface ServiceFieldsProps {
  form: SchemaForm<ServiceInput>;
  business: Business;
  otherServices?: Service[];
}

function Deposit({ form, business }: ServiceFieldsProps): ReactNode {
  const { t } = useTranslation();
  const [type, amount] = [form.field('depositType'), form.field('depositValue')];
  const cents = depositFor(form.values) || 0;
  const paidNow = business.payoutsEnabled
    ? t('services.depositHint', { amount: formatPrice(cents) })
    : t('services.needsPayouts');
  const field = {
    ...amount,
    isOptional: true,
    label: t('services.depositAmount'),
    hint: cents > 0 ? paidNow : t('services.noDepositHint'),
  };
  return (
    <Section title={t('services.deposit')}>
      <Segmented
        label={t('services.deposit')}
        options={optionsFrom(['fixed', 'percent'] as const, (option) =>
          t(`names.depositType.${option}`),
        )}
        value={type.value}
        onChange={(next) => {
          type.onChange(next);
          // The deposit stays about the same, in its new unit.
          amount.onChange(
            next === 'fixed' ? cents : Math.round((100 * cents) / form.values.priceCents) || 0,
          );
        }}
      />
      {type.value === 'fixed' ? <MoneyField {...field} /> : <NumberField suffix="%" {...field} />}
    </Section>
  );
}

function Paperwork({ form, business }: ServiceFieldsProps): ReactNode {
  const { t } = useTranslation();
  const templates = (useApiQuery('listForms', {}).data ?? []).filter(
    ({ isStandard }) => !isStandard,
  );
  if (templates.length === 0) return null;
  const none = t('common.none');
  const choices = (kind: FormKind, otherwise: string): Option<string | null>[] => [
    { value: null, label: otherwise },
    ...toRecordOptions(templates.filter((template) => template.kind === kind)),
  ];
  return (
    <Section title={t('forms.title')}>
      <SelectField
        label={t('names.formKind.intake')}
        options={choices('intake', none)}
        {...form.field('formTemplateId')}
      />
      <SelectField
        label={t('names.formKind.consent')}
        options={choices('consent', needsPaperwork(business.trade) ? t('forms.standard') : none)}
        {...form.field('consentTemplateId')}
      />
    </Section>
  );
}

export function ServiceFields(props: ServiceFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { form, business, otherServices = [] } = props;
  return (
    <>
      <TextField label={t('services.name')} {...form.field('name')} />
      <ChipField
        label={t('discover.category')}
        options={optionsFrom(categoriesOf(business.trade), (category) =>
          t(`names.category.${category}`),
        )}
        {...form.field('category')}
      />
      <MoneyField label={t('services.price')} {...form.field('priceCents')} />
      <MinutesStepper
        label={t('services.length')}
        range={DURATION_MINUTES}
        {...form.field('durationMin')}
      />
      <MinutesStepper
        label={t('services.buffer')}
        hint={t('services.bufferHint')}
        range={BUFFER_MINUTES}
        {...form.field('bufferMin')}
      />
      <Deposit {...props} />
      <HoursEditor otherServices={otherServices} {...form.field('schedule')} />
      <Paperwork {...props} />
    </>
  );
}
