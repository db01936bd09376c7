import { router } from 'expo-router';
import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import { ThemeScope } from '@/components/theme-scope';

export function NotFound(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        glyph="search"
        title={t('common.notFound')}
        action={{ label: t('common.toStart'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}

export function Crashed({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ThemeScope className="flex-1 justify-center bg-page">
      <EmptyState
        glyph="trouble"
        title={t('common.crashed')}
        action={{ label: t('common.retry'), onPress: retry }}
      />
    </ThemeScope>
  );
}
