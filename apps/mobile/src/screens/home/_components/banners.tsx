import { appLinks } from '@fullchair/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/notice';
import { PayoutsNotice } from '@/components/payouts-notice';
import { useApiQuery } from '@/hooks/services/api/use-api-query';
import { useServices } from '@/hooks/services/business/use-business';
import { describeUnpaidPlan } from '@/lib/labels';
import { paths } from '@/lib/paths';

export function SetupBanners(): ReactNode {
  const { t } = useTranslation();
  const { data: services } = useServices();
  const { unpaid, card } = useApiQuery('getPlanOverview', {}).data ?? {};
  return (
    <>
      <PayoutsNotice />
      {unpaid && (
        <Notice
          tint={unpaid.status === 'open' ? 'bad' : 'muted'}
          icon="card-outline"
          title={describeUnpaidPlan(unpaid)}
          detail={card ? t('home.checkCard') : t('plan.needsCard')}
          onPress={() => router.push(appLinks.plan())}
        />
      )}
      {services?.length === 0 && (
        <Notice
          tint="brand"
          icon="pricetag-outline"
          title={t('services.addFirst')}
          detail={t('services.addFirstDetail')}
          onPress={() => router.push(paths.service('new'))}
        />
      )}
    </>
  );
}

export function AssistantCard(): ReactNode {
  const { t } = useTranslation();
  const suggestions = useApiQuery('getAssistant', {}).data?.suggestions ?? [];
  const drafts = suggestions.filter(({ draftText }) => draftText).length;
  if (!suggestions[0]) return null;
  return (
    <Notice
      tint="accent"
      icon="sparkles"
      title={suggestions[0].title}
      detail={drafts > 0 ? t('home.draftsReady', { count: drafts }) : t('home.seeWhy')}
      onPress={() => router.push('/assistant')}
    />
  );
}
