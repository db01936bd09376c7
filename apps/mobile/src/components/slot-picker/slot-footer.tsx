import { formatDateTime } from '@fullchair/domain';
import type { ZonedTime } from '@fullchair/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/action-button';
import { Footer } from '@/components/screen';

interface SlotFooterProps {
  start: ZonedTime | undefined;
  labelKey: 'booking.continueWith' | 'booking.moveTo';
  onContinue(start: ZonedTime): void;
}

export function SlotFooter({ start, labelKey, onContinue }: SlotFooterProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Footer>
      <ActionButton
        label={start ? t(labelKey, { when: formatDateTime(start) }) : t('booking.pickToContinue')}
        isDisabled={!start}
        onPress={() => start && onContinue(start)}
      />
    </Footer>
  );
}
