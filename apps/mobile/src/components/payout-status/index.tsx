import type { Business } from '@fullchair/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/empty-state';

export function PayoutStatus({
  business: { payoutsEnabled, payoutAccountId },
}: {
  business: Business;
}): ReactNode {
  const { t } = useTranslation();
  if (payoutsEnabled)
    return (
      <EmptyState glyph="bank" title={t('money.connected')} detail={t('money.connectedDetail')} />
    );
  return payoutAccountId ? (
    <EmptyState
      glyph="hourglass"
      title={t('money.unfinished')}
      detail={t('money.unfinishedDetail')}
    />
  ) : (
    <EmptyState
      glyph="bank"
      title={t('money.notConnected')}
      detail={t('money.notConnectedDetail')}
    />
  );
}
