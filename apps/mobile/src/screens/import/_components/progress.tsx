import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Loaded } from '@/components/loaded';
import { ProgressBar } from '@/components/progress-bar';
import { Body, Footer } from '@/components/screen';
import { SuccessMark } from '@/components/success-mark';
import { useApiQuery } from '@/hooks/services/api/use-api-query';
import { goBack } from '@/lib/navigation';

export function ImportProgress({ id, onRetry }: { id: string; onRetry(): void }): ReactNode {
  const { t } = useTranslation();
  const query = useApiQuery(
    'getImport',
    { id },
    { refetchInterval: ({ state }) => state.data?.status === 'running' && 500 },
  );
  return (
    <Loaded query={query}>
      {({ status, percent, addedCount, existingCount }) => (
        <>
          <Body>
            {status === 'running' && (
              <EmptyState
                glyph="hourglass"
                title={t('import.running')}
                detail={t('import.runningDetail')}
              >
                <ProgressBar label={t('import.running')} share={percent / 100} />
              </EmptyState>
            )}
            {status === 'failed' && (
              <EmptyState
                icon="warning-outline"
                title={t('import.failed')}
                detail={t('import.failedDetail')}
                action={{ label: t('common.retry'), onPress: onRetry }}
              />
            )}
            {status === 'done' && (
              <SuccessMark
                title={t('import.added', { count: addedCount })}
                detail={
                  existingCount > 0
                    ? t('import.existing', { count: existingCount })
                    : t('import.marked')
                }
              />
            )}
          </Body>
          <Footer>
            <Button label={t('import.seeClients')} onPress={() => goBack('/clients')} />
          </Footer>
        </>
      )}
    </Loaded>
  );
}
