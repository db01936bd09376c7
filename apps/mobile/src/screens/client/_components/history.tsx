import { appLinks, dateOf, formatPrice, isOpen, totalOf } from '@fullchair/domain';
import type { ClientBooking, ClientDetail, LocalDate, Page } from '@fullchair/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountList, unlessZero } from '@/components/amounts';
import { bookingNote } from '@/components/booking-status';
import { EmptyState } from '@/components/empty-state';
import { FormList } from '@/components/form-list';
import { Loaded } from '@/components/loaded';
import { MorePages } from '@/components/paged-list';
import { Row, RowAmount } from '@/components/row';
import { Hint } from '@/components/text';
import { byOffset, useApiPages } from '@/hooks/services/api/use-api-pages';
import type { PagedQuery } from '@/hooks/services/api/use-api-pages';
import { useApiQuery } from '@/hooks/services/api/use-api-query';
import { dayAndTime, dayName } from '@/lib/when';

function BookingRow({ booking, today }: { booking: ClientBooking; today: LocalDate }): ReactNode {
  const { t } = useTranslation();
  const { id, serviceName, start, bill, status, owedCents } = booking;
  const isPlainVisit = status === 'completed' && owedCents === 0;
  return (
    <Row
      title={serviceName}
      detail={isOpen(booking) ? dayAndTime(start, today) : dayName(dateOf(start), today)}
      trailing={
        <RowAmount
          cents={isOpen(booking) ? booking.servicePriceCents : totalOf(bill)}
          note={
            isPlainVisit
              ? bill.tipCents > 0 && t('clients.tip', { amount: formatPrice(bill.tipCents) })
              : bookingNote(booking)
          }
        />
      }
      onPress={() => router.push(appLinks.appointment(id))}
    />
  );
}

export function useClientBookings(id: string): PagedQuery<Page<ClientBooking>> {
  return useApiPages('listClientBookings', { id }, byOffset);
}

export function Bookings({ client }: { client: ClientDetail }): ReactNode {
  const { t } = useTranslation();
  const query = useClientBookings(client.id);
  return (
    <Loaded isInline query={query}>
      {({ pages }) => (
        <View>
          {pages
            .flatMap(({ items }) => items)
            .map((booking) => (
              <View key={booking.id} className="border-b border-divider">
                <BookingRow booking={booking} today={client.today} />
              </View>
            ))}
          {pages[0]?.items.length === 0 && (
            <EmptyState glyph="calendar" title={t('clients.noBookings')} />
          )}
          <MorePages query={query} />
        </View>
      )}
    </Loaded>
  );
}

export function Forms({ client: { id } }: { client: ClientDetail }): ReactNode {
  const { t } = useTranslation();
  return (
    <Loaded isInline query={useApiQuery('listClientForms', { id })}>
      {(forms) =>
        forms.length > 0 ? (
          <FormList forms={forms} />
        ) : (
          <EmptyState glyph="forms" title={t('clients.noForms')} />
        )
      }
    </Loaded>
  );
}

export function Spend({
  client: { spend, totalSpendCents, lateCancelCount },
}: {
  client: ClientDetail;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-3 pt-2">
      <AmountList
        lines={[
          [t('names.figure.services'), spend.serviceCents],
          [t('names.figure.tips'), spend.tipCents],
          unlessZero(t('names.figure.tax'), spend.taxCents),
          unlessZero(t('names.figure.keptFees'), spend.policyFeeCents),
          unlessZero(t('names.figure.refunds'), spend.refundCents),
          unlessZero(t('names.figure.disputes'), spend.disputeCents),
          unlessZero(t('clients.imported'), spend.importedCents),
        ]}
        total={[t('clients.totalSpend'), totalSpendCents]}
      />
      <Hint>{t('clients.lateCancels', { count: lateCancelCount })}</Hint>
    </View>
  );
}
