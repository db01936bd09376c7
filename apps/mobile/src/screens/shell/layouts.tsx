import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabLayout } from '@/components/tab-layout';
import type { Tab } from '@/components/tab-layout';
import { useApiQuery } from '@/hooks/services/api/use-api-query';

export function PlainStack(): ReactNode {
  return <Stack screenOptions={{ headerShown: false }} />;
}

export function ProTabs(): ReactNode {
  const { t } = useTranslation();
  const tabs: Tab[] = [
    { name: 'home', icon: 'home', label: t('home.title') },
    { name: 'calendar', icon: 'calendar', label: t('calendar.title') },
    { name: 'clients', icon: 'people', label: t('clients.title') },
    {
      name: 'inbox',
      icon: 'chatbubble',
      label: t('messages.title'),
      unread: useApiQuery('countUnread', {}).data?.pro,
    },
    { name: 'business', icon: 'storefront', label: t('business.title') },
  ];
  return <TabLayout tabs={tabs} />;
}

export function ClientTabs(): ReactNode {
  const { t } = useTranslation();
  const tabs: Tab[] = [
    { name: 'discover', icon: 'search', label: t('discover.tab') },
    { name: 'bookings', icon: 'calendar', label: t('visit.tab') },
    {
      name: 'messages',
      icon: 'chatbubble',
      label: t('messages.title'),
      unread: useApiQuery('countUnread', {}).data?.client,
    },
    { name: 'settings', icon: 'person', label: t('settings.title') },
  ];
  return <TabLayout tabs={tabs} />;
}
