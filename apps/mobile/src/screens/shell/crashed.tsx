import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/empty-state';
import { ThemeScope } from '@/components/theme-scope';

export function Crashed({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ThemeScope className="flex-1 justify-center bg-page">
      <EmptyState
        icon="warning-outline"
        title={t('common.crashed')}
        action={{ label: t('common.retry'), onPress: retry }}
      />
    </ThemeScope>
  );
}
