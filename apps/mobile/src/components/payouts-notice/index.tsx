import { appLinks } from '@fullchair/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/notice';
import { useBusiness } from '@/hooks/services/business/use-business';
export function PayoutsNotice(): ReactNode {
  const { t } = useTranslation();
  if (useBusiness().data?.payoutsEnabled !== false) return null;
  return (
    <Notice
      tint="waiting"
      icon="wallet-outline"
      title={t('home.finishPayouts')}
      detail={t('home.finishPayoutsDetail')}
      onPress={() => router.push(appLinks.payouts())}
    />
  );
}
