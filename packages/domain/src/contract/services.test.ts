import { expect, test } from 'vitest';
import { serviceInput } from './services';

const service = {
  name: 'Gel set',
  category: 'gel',
  durationMin: 60,
  bufferMin: 0,
  priceCents: 60_00,
  depositType: 'fixed',
  depositValue: 20_00,
  schedule: { 2: [{ start: '09:00', end: '24:00' }] },
  formTemplateId: null,
  consentTemplateId: null,
  active: true,
};

test.each([
  [{}, undefined],
  [{ name: '  ' }, 'Name the service.'],
  [{ name: 'Gel\u0000' }, 'Use one line of plain text.'],
  [{ durationMin: 10 }, 'Enter a whole number from 15 to 480.'],
  [{ durationMin: 62 }, 'Use steps of 5 minutes.'],
  [{ depositValue: 49 }, 'A deposit must come to at least $0.50, or be 0.'],
  [{ depositValue: 50 }, undefined],
  [
    { priceCents: 20_00, depositType: 'percent', depositValue: 2 },
    'A deposit must come to at least $0.50, or be 0.',
  ],
  [{ depositType: 'percent', depositValue: 101 }, 'Enter at most 100%.'],
  [{ schedule: { 2: [] } }, 'Open at least one day.'],
  [
    { schedule: { 2: [{ start: '09:00', end: '09:45' }] } },
    "The service and its buffer don't fit in any of these hours.",
  ],
  [{ schedule: { 2: [{ start: '17:00', end: '09:00' }] } }, 'Hours must end after they start.'],
])('a service with %j', (changes, message) => {
  expect(serviceInput.safeParse({ ...service, ...changes }).error?.issues[0]?.message).toBe(
    message,
  );
});
