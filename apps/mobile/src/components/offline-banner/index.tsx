import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { useOnline } from '@/hooks/common/use-online';
import { useCachedClients } from '@/hooks/services/offline/use-offline-copy';
import { joinWithDots } from '@/lib/text';

export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const { dataUpdatedAt } = useCachedClients();
  if (isOnline) return null;
  const time = new Date(dataUpdatedAt).toLocaleString('en-US', {
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  });
  return (
    <View
      role="status"
      className="flex-row items-center justify-center gap-2 bg-waitingTint px-4 py-1.5"
    >
      <Icon name="cloud-offline-outline" size={15} color="waiting" />
      <Text variant="tag" tone="waiting" className="shrink">
        {joinWithDots(
          t('common.noConnection'),
          dataUpdatedAt > 0 && t('common.lastSynced', { time }),
        )}
      </Text>
    </View>
  );
}
