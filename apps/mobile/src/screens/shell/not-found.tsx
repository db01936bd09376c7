import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';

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
