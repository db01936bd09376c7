import { appLinks, formatPrice, isOpen } from '@fullchair/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '@/components/card';
import { useJoinFirst } from '@/components/join-sheet';
import { ActionRow, Row } from '@/components/row';
import { useMe } from '@/hooks/services/account/use-me';
import { openMap, openUrl } from '@/lib/other-apps';
import { paths } from '@/lib/paths';
import { hasDayPassed } from '@/lib/when';
import { CancelVisitSheet } from './cancel-sheet';
import type { VisitProps } from './props';

export function VisitActions({ visit, visitRef }: VisitProps): ReactNode {
  const { t } = useTranslation();
  const { id, provider, actions, isConfirmed } = visit;
  const [isCancelling, setCancelling] = useState(false);
  const isSignedIn = Boolean(useMe());
  const messaging = useJoinFirst(() =>
    router.push(paths.bookingThread('client', provider.slug, id)),
  );
  const isAhead = isConfirmed && isOpen(visit) && !hasDayPassed(visit);
  return (
    <>
      <RowCard>
        {isAhead && (
          <Row
            icon="calendar-outline"
            title={t('visit.addToCalendar')}
            onPress={() => openUrl(visit.calendarUrl)}
          />
        )}
        {isAhead && (
          <Row
            icon="navigate-outline"
            title={t('visit.directions')}
            onPress={() => openMap(`${provider.address}, ${provider.city}`)}
          />
        )}
        <ActionRow
          icon="chatbubble-outline"
          title={t('messages.message')}
          detail={isSignedIn ? undefined : t('visit.confirmEmailToMessage')}
          onPress={messaging.start}
        />
        {!isOpen(visit) && (
          <Row
            icon="repeat"
            title={t('booking.bookAgain')}
            onPress={() => router.push(appLinks.provider(provider.slug))}
          />
        )}
        {actions.move && (
          <ActionRow
            state={actions.move}
            icon="swap-horizontal"
            title={t('booking.move')}
            onPress={() => router.push(`${appLinks.visit(visitRef)}/move`)}
          />
        )}
        {actions.cancel && (
          <ActionRow
            state={actions.cancel}
            tone="bad"
            icon="close-circle-outline"
            title={t('booking.cancel')}
            detail={
              actions.cancel.amountCents > 0
                ? t('visit.feeApplies', { amount: formatPrice(actions.cancel.amountCents) })
                : undefined
            }
            onPress={() => setCancelling(true)}
          />
        )}
      </RowCard>
      {messaging.sheet}
      {isCancelling && (
        <CancelVisitSheet visit={visit} visitRef={visitRef} onClose={() => setCancelling(false)} />
      )}
    </>
  );
}
