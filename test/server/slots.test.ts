import { randomUUID } from 'node:crypto';
import { formatDateTime } from '@fullchair/domain';
import { expect, test } from 'vitest';
import { book, booked, checkOut, confirmWarning, startsOn } from '../support/bookings';
import { at, newClient, newPro } from '../support/people';
import { everyDay, GEL_SET } from '../support/services';
import { world } from './world';

const TUESDAY = { startDate: '2027-02-02', endDate: '2027-02-02', reason: 'Errand' };

test('ten checkouts at once for one time have one winner, and the rest pay nothing', async () => {
  const pro = await newPro(world);
  const clients = await Promise.all(Array.from({ length: 10 }, () => newClient(world)));
  const results = await Promise.allSettled(
    clients.map((client) => checkOut(client, pro.service.id, at('10:00'))),
  );

  const reasons = results.flatMap((result) =>
    result.status === 'rejected' ? [result.reason.message] : [],
  );
  expect(reasons).toEqual(Array(9).fill('That time was just taken'));
  expect(
    await world.query('select id from payments where business_id = $1', [pro.business.id]),
  ).toHaveLength(1);
});

test('overlapping times of two services have one winner', async () => {
  const pro = await newPro(world);
  const other = await pro.api.addService({ ...GEL_SET, name: 'Pedicure' });
  const [one, two] = [await newClient(world), await newClient(world)];
  const results = await Promise.allSettled([
    checkOut(one, pro.service.id, at('10:00')),
    checkOut(two, other.id, at('10:30')),
  ]);
  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('a block wholly inside a slot removes it at once, and removing the block brings it back', async () => {
  const pro = await newPro(world, {
    service: { durationMin: 30, schedule: everyDay('17:00', '19:00') },
  });
  const { id } = await pro.api.saveBlock({
    ...TUESDAY,
    id: randomUUID(),
    startTime: '17:40',
    endTime: '17:50',
  });
  expect(await startsOn(pro, pro.service.id)).toEqual(['17:00', '18:00', '18:15', '18:30']);
  await pro.api.removeBlock({ id });
  expect(await startsOn(pro, pro.service.id)).toHaveLength(7);
});

test('a block over bookings lists them and cancels nothing', async () => {
  const { pro, id } = await booked(world);
  const block = { ...TUESDAY, id: randomUUID(), startTime: '00:00', endTime: '24:00' };
  await expect(pro.api.saveBlock(block)).rejects.toThrow('Rina Kato, Tue, Feb 2, 10:00 AM');
  await confirmWarning((confirmed) => pro.api.saveBlock({ ...block, confirmed }));
  expect(await pro.api.getAppointment({ id })).toMatchObject({ status: 'booked' });
});

test('a block racing a checkout never hides the clash', async () => {
  const pro = await newPro(world, { service: { depositValue: 0 } });
  const client = await newClient(world);
  for (let hour = 10; hour < 19; hour++) {
    const block = { ...TUESDAY, id: randomUUID(), startTime: `${hour}:00`, endTime: `${hour}:30` };
    const { deal } = await client.api.getOffer({
      serviceId: pro.service.id,
      start: at(`${hour}:00`),
    });
    const results = await Promise.allSettled([
      client.api.checkout({
        serviceId: pro.service.id,
        start: at(`${hour}:00`),
        deal,
        method: 'card',
        accepted: true,
        surface: 'web',
      }),
      pro.api.saveBlock(block),
    ]);
    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  }
});

test('a booking made while the warning is on screen brings a new warning', async () => {
  const { pro } = await booked(world);
  const block = { ...TUESDAY, id: randomUUID(), startTime: '09:00', endTime: '18:00' };
  const confirmed = await pro.api.saveBlock(block).catch((refusal) => refusal.message);
  await book(world, await newClient(world, 'Tom Reyes'), pro, { start: at('14:00') });
  await expect(pro.api.saveBlock({ ...block, confirmed })).rejects.toThrow('Tom Reyes');
});

test('the picker and checkout agree on buffers', async () => {
  const { pro, client } = await booked(world, { start: at('08:15'), service: { bufferMin: 30 } });
  const other = await pro.api.addService({
    ...GEL_SET,
    durationMin: 30,
    schedule: everyDay('09:30', '12:00'),
  });

  expect(await startsOn(client, other.id)).toEqual([
    '09:45',
    '10:00',
    '10:15',
    '10:30',
    '10:45',
    '11:00',
    '11:15',
    '11:30',
  ]);
  await expect(checkOut(client, other.id, at('09:30'))).rejects.toMatchObject({
    code: 'slot_taken',
  });
});

test('hours that reach midnight stay under their own day', async () => {
  const pro = await newPro(world, {
    service: { schedule: { 2: [{ start: '22:00', end: '24:00' }] } },
  });
  const { days } = await world.guest.getAvailability({
    serviceId: pro.service.id,
    from: '2027-02-02',
    days: 2,
  });
  expect(days).toEqual([
    {
      date: '2027-02-02',
      hasHours: true,
      starts: ['22:00', '22:15', '22:30', '22:45', '23:00'].map((time) => at(time)),
    },
    { date: '2027-02-03', hasHours: false, starts: [] },
  ]);
});

test('the screen and the email give the same date and zone', async () => {
  const { client, id } = await booked(world, {
    business: { timezone: 'America/Los_Angeles' },
    service: { schedule: everyDay('18:00', '23:00') },
    start: '2027-02-03T00:30:00-05:00',
  });
  await world.runJobs();
  const { start, provider } = await client.api.getVisit({ ref: id });

  expect(`${formatDateTime(start)} ${provider.zoneName}`).toBe('Tue, Feb 2, 9:30 PM Pacific');
  expect(world.mailbox.to(client)[0]!.text).toContain('When: Tue, Feb 2, 9:30 PM Pacific');
});

test.each([
  ['off the grid', at('10:05')],
  ['outside hours', at('19:15')],
  ['in the past', at('11:45', '2027-01-26')],
  ['inside the minimum notice', at('13:45', '2027-01-26')],
  ['beyond how far ahead clients may book', at('10:00', '2027-02-06')],
])('checkout refuses a start %s', async (_, start) => {
  const pro = await newPro(world, { policy: { minNoticeHours: 2, maxAdvanceDays: 10 } });
  await expect(checkOut(await newClient(world), pro.service.id, start)).rejects.toMatchObject({
    code: 'time_not_offered',
  });
});

test('the picker starts at the minimum notice and pages to the last bookable day', async () => {
  const pro = await newPro(world, { policy: { minNoticeHours: 2, maxAdvanceDays: 40 } });
  const first = await world.guest.getAvailability({ serviceId: pro.service.id });
  const second = await world.guest.getAvailability({
    serviceId: pro.service.id,
    from: first.nextFrom!,
  });

  expect(first.days[0]!.starts[0]).toBe(at('14:00', '2027-01-26'));
  expect([first.nextFrom, second.days.at(-1)!.date, second.nextFrom]).toEqual([
    '2027-02-26',
    '2027-03-07',
    null,
  ]);
});
