import { appLinks, dateOf, formatDateTime } from '@fullchair/domain';
import type { Visit, ZonedTime } from '@fullchair/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/action-button';
import { BookingCard } from '@/components/booking-card';
import { Loaded } from '@/components/loaded';
import { BookingPolicy } from '@/components/policy-terms';
import { Body, Screen } from '@/components/screen';
import { Sheet } from '@/components/sheet';
import { byNextDate, SlotPicker } from '@/components/slot-picker';
import { SlotFooter } from '@/components/slot-picker/slot-footer';
import { useApiMutation } from '@/hooks/services/api/use-api-mutation';
import { useApiPages } from '@/hooks/services/api/use-api-pages';
import { useApiQuery } from '@/hooks/services/api/use-api-query';
import { goBack } from '@/lib/navigation';
import { notify } from '@/lib/notify';

function ConfirmMove({
  visit,
  visitRef: ref,
  start,
  onClose,
}: {
  visit: Visit;
  visitRef: string;
  start: ZonedTime;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const move = useApiMutation('moveVisit', {
    onSuccess() {
      notify(t('booking.moved'));
      goBack(appLinks.visit(ref));
    },
  });
  return (
    <Sheet
      title={t('visit.moveTitle', { when: formatDateTime(start) })}
      detail={t('visit.moveDetail')}
      footer={
        <ActionButton
          label={t('visit.acceptAndMove')}
          mutation={move}
          onPress={() => move.mutate({ ref, start })}
        />
      }
      onClose={onClose}
    >
      <Loaded isInline query={useApiQuery('previewVisitMove', { ref, start })}>
        {(terms) => (
          <BookingPolicy
            terms={terms}
            withCard={visit.hasCardTerms}
            start={start}
            zone={visit.provider.zoneName}
          />
        )}
      </Loaded>
    </Sheet>
  );
}

export function MoveVisitScreen(): ReactNode {
  const { t } = useTranslation();
  const { ref } = useLocalSearchParams<{ ref: string }>();
  const times = useApiPages('getVisitTimes', { ref }, byNextDate);
  const [start, setStart] = useState<ZonedTime>();
  const [confirming, setConfirming] = useState<ZonedTime>();
  return (
    <Screen title={t('booking.move')} onBack={() => goBack(appLinks.visit(ref))}>
      <Loaded query={useApiQuery('getVisit', { ref })}>
        {(visit) => (
          <>
            <Body>
              <BookingCard provider={visit.provider} booking={visit} />
              <SlotPicker
                query={times}
                initialDate={dateOf(visit.start)}
                zone={visit.provider.zoneName}
                value={start}
                onChange={setStart}
              />
            </Body>
            <SlotFooter start={start} labelKey="booking.moveTo" onContinue={setConfirming} />
            {confirming && (
              <ConfirmMove
                visit={visit}
                visitRef={ref}
                start={confirming}
                onClose={() => setConfirming(undefined)}
              />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
