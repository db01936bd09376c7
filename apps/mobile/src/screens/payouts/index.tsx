import { formatDate } from '@fullchair/domain';
import type { Business } from '@fullchair/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/action-button';
import { Loaded } from '@/components/loaded';
import { List, loadMore, MorePages } from '@/components/paged-list';
import { PayoutStatus } from '@/components/payout-status';
import { Row, RowAmount } from '@/components/row';
import { Footer, Screen } from '@/components/screen';
import { Hint } from '@/components/text';
import { useApiPages } from '@/hooks/services/api/use-api-pages';
import { useBusiness } from '@/hooks/services/business/use-business';
import { usePayoutSetup } from '@/hooks/services/business/use-provider-pages';
import { SURFACE } from '@/lib/provider-page';

function History({ business }: { business: Business }): ReactNode {
  const { t } = useTranslation();
  const query = useApiPages('listPayouts', {}, ({ payouts, hasMore }) =>
    hasMore ? { after: payouts.at(-1)?.ref } : null,
  );
  return (
    <Loaded query={query}>
      {({ pages }) => (
        <List
          header={<PayoutStatus business={business} />}
          items={pages.flatMap(({ payouts }) => payouts)}
          keyOf={({ ref }) => ref}
          onEnd={() => loadMore(query)}
          footer={<MorePages query={query} />}
          empty={<Hint className="text-center">{t('money.noPayouts')}</Hint>}
          renderItem={({ status, arrivesOn, amountCents }) => (
            <Row
              tone={status === 'failed' ? 'bad' : 'ink'}
              title={t(`names.payoutStatus.${status}`)}
              detail={formatDate(arrivesOn, 'full')}
              trailing={<RowAmount cents={amountCents} />}
            />
          )}
        />
      )}
    </Loaded>
  );
}

export function PayoutsScreen(): ReactNode {
  const { t } = useTranslation();
  const setup = usePayoutSetup();
  return (
    <Screen title={t('money.payouts')}>
      <Loaded query={useBusiness()}>
        {(business) => (
          <>
            <History business={business} />
            <Footer>
              <ActionButton
                look={business.payoutsEnabled ? 'outline' : 'primary'}
                label={business.payoutsEnabled ? t('money.updateBank') : t('money.connect')}
                mutation={setup}
                onPress={() => setup.mutate({ surface: SURFACE, returnTo: 'payouts' })}
              />
            </Footer>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
