import { WEEKDAYS } from '@fullchair/domain';
import type { Schedule, ServiceInput } from '@fullchair/domain';

export function everyDay(start: string, end: string): Schedule {
  return Object.fromEntries(WEEKDAYS.map((weekday) => [weekday, [{ start, end }]]));
}

export const GEL_SET: ServiceInput = {
  name: 'Gel set',
  category: 'gel',
  durationMin: 60,
  bufferMin: 0,
  priceCents: 60_00,
  depositType: 'fixed',
  depositValue: 20_00,
  schedule: everyDay('08:00', '20:00'),
  formTemplateId: null,
  consentTemplateId: null,
  active: true,
};
