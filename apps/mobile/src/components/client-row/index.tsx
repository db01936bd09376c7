import { formatPhone } from '@fullchair/domain';
import type { ClientSummary } from '@fullchair/domain';
import { router } from 'expo-router';
import { t } from 'i18next';
import { memo } from 'react';
import type { ReactNode } from 'react';
import { Avatar } from '@/components/avatar';
import { ClientMarkBadges } from '@/components/client-marks';
import { Row } from '@/components/row';
import { joinWithDots } from '@/lib/when';

export function visitCounts({ completedCount, noShowCount }: ClientSummary): string {
  return joinWithDots(
    completedCount === 0 ? t('clients.noVisits') : t('clients.visits', { count: completedCount }),
    noShowCount > 0 && t('clients.noShows', { count: noShowCount }),
  );
}

export function contactLine({ phone, email }: ClientSummary): string {
  return joinWithDots(phone && formatPhone(phone), email);
}

// Memoized because a list re-renders all of its mounted rows whenever it loads a page.
export const ClientRow = memo(function ClientRow({
  client,
  detail = visitCounts(client),
  onPress,
}: {
  client: ClientSummary;
  detail?: string;
  onPress?(): void;
}): ReactNode {
  return (
    <Row
      title={client.name}
      detail={detail}
      leading={<Avatar name={client.name} />}
      trailing={<ClientMarkBadges client={client} />}
      onPress={onPress ?? (() => router.push(`/client/${client.id}`))}
    />
  );
});
