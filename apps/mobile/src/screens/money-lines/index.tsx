import { appLinks, formatDateTime } from '@fullchair/domain';
import type { Figure, MoneyLine } from '@fullchair/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/empty-state';
import { PagedList } from '@/components/paged-list';
import { Row, RowAmount } from '@/components/row';
import { Screen } from '@/components/screen';
import { byOffset, useApiPages } from '@/hooks/services/api/use-api-pages';
import { goBack } from '@/lib/navigation';
import { joinWithDots } from '@/lib/text';

function Line({
  line: { kind, at, cents, bookingId, clientName, serviceName },
}: {
  line: MoneyLine;
}): ReactNode {
  const { t } = useTranslation();
  const kindName = t(`names.lineKind.${kind}`);
  return (
    <Row
      title={clientName ?? kindName}
      detail={joinWithDots(serviceName, formatDateTime(at))}
      trailing={<RowAmount cents={cents} note={clientName !== null && kindName} />}
      onPress={bookingId ? () => router.push(appLinks.appointment(bookingId)) : undefined}
    />
  );
}

export function MoneyLinesScreen(): ReactNode {
  const { t } = useTranslation();
  const { figure, from, to } = useLocalSearchParams<{ figure: Figure; from: string; to: string }>();
  return (
    <Screen title={t(`names.figure.${figure}`)}>
      <PagedList
        query={useApiPages('listMoneyLines', { figure, from, to }, byOffset)}
        keyOf={({ key }) => key}
        renderItem={(line) => <Line line={line} />}
        empty={
          <EmptyState
            glyph="bank"
            title={t('money.noLines')}
            action={{ label: t('money.backToMoney'), onPress: () => goBack('/money') }}
          />
        }
      />
    </Screen>
  );
}
