import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/empty-state';
import { paths } from '@/lib/paths';

export function NoServices(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      glyph="services"
      title={t('services.addFirst')}
      detail={t('calendar.hoursComeFrom')}
      action={{
        label: t('services.add'),
        onPress: () => router.push(paths.service('new')),
      }}
    />
  );
}
