import { matchesDeviceZone } from '@fullchair/domain';
import type { ZonedTime } from '@fullchair/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Hint } from '@/components/text';

/** Names the business's zone when `time` would read differently on this device. */
export function ZoneNote({ time, zone }: { time: ZonedTime; zone: string }): ReactNode {
  const { t } = useTranslation();
  return matchesDeviceZone(time) ? null : <Hint>{t('booking.inZone', { zone })}</Hint>;
}
