import { depositFor, feePolicy, policyTerms, unsecuredFeeCents } from '@fullchair/domain';
import type { Policy, Service } from '@fullchair/domain';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Chips, toRecordOptions } from '@/components/chips';
import { Notice } from '@/components/notice';
import { PolicyTerms } from '@/components/policy-terms';
import { Section } from '@/components/section';

/** The very words that a client will read, for one of the pro's own services. */
export function PolicyPreview({
  policy: draft,
  services,
}: {
  policy: Policy;
  services: Service[];
}): ReactNode {
  const { t } = useTranslation();
  const [serviceId, setServiceId] = useState<string>();
  const service = services.find(({ id }) => id === serviceId) ?? services[0];
  if (!service || !feePolicy.safeParse(draft).success) return null;
  const depositCents = depositFor(service);
  return (
    <Section title={t('policies.preview')}>
      <Chips
        layout="scroll"
        label={t('booking.service')}
        options={toRecordOptions(services)}
        value={service.id}
        onChange={setServiceId}
      />
      <Card isFilled>
        <PolicyTerms
          terms={policyTerms({
            ...service,
            policy: draft,
            depositCents,
            withCard: depositCents > 0 || draft.cardRequired,
            when: null,
          })}
        />
      </Card>
    </Section>
  );
}

export function UnsecuredServices({
  policy: draft,
  services,
  onRequireCard,
}: {
  policy: Policy;
  services: Service[];
  onRequireCard(): void;
}): ReactNode {
  const { t } = useTranslation();
  const exposed = services.filter(
    (service) => unsecuredFeeCents(draft, { ...service, depositCents: depositFor(service) }) > 0,
  );
  if (exposed.length === 0) return null;
  return (
    <Notice
      tint="waiting"
      icon="warning-outline"
      title={t('policies.unsecured', { count: exposed.length })}
      detail={t('policies.unsecuredDetail', { names: exposed.map(({ name }) => name).join(', ') })}
    >
      <Button isSmall label={t('policies.fix')} onPress={onRequireCard} />
    </Notice>
  );
}
