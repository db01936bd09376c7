import type { ClientSummary } from '@fullchair/domain';
import { router } from 'expo-router';
import { memo } from 'react';
import type { ReactNode } from 'react';
import { Avatar } from '@/components/avatar';
import { ClientMarkBadges } from '@/components/client-marks';
import { Row } from '@/components/row';
import { formatVisitCounts } from '@/lib/labels';
import { paths } from '@/lib/paths';

// Memoized because a list re-renders all of its mounted rows whenever it loads a page.
export const ClientRow = memo(function ClientRow({
  client,
  detail = formatVisitCounts(client),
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
      onPress={onPress ?? (() => router.push(paths.client(client.id)))}
    />
  );
});
