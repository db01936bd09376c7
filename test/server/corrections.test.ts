import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { bookByHand, booked, confirmWarning, runQuotedCommand } from '../support/bookings';
import { at, newPro } from '../support/people';
import type { Pro } from '../support/people';
import { world } from './world';

function addUnconfirmedBooking(pro: Pro, date: string, clientId: string) {
  return pro.api.addAppointment({
    requestId: randomUUID(),
    serviceId: pro.service.id,
    date,
    time: '10:00',
    client: { id: clientId },
    askDeposit: false,
  });
}

test('a no-show can be marked after a check-in is undone', async () => {
  const { pro, id } = await booked(world);
  world.setClock(at('10:15'));
  await pro.api.checkIn({ id });

  await runQuotedCommand(pro, id, { action: 'undoCheckIn' });

  expect(await pro.api.getAppointment({ id })).toMatchObject({
    status: 'booked',
    depositStatus: 'paid',
    actions: { markNoShow: { closedBecause: null, amountCents: 60_00 } },
  });
});

test("changing trade moves services out of the old trade's categories", async () => {
  const pro = await newPro(world);

  await confirmWarning((confirmed) => pro.api.updateBusiness({ trade: 'barber', confirmed }));

  expect(await pro.api.listServices({})).toMatchObject([{ category: 'other' }]);
});

test('changing trade to tattoo requires consent on new bookings', async () => {
  const pro = await newPro(world);

  await confirmWarning((confirmed) =>
    pro.api.updateBusiness({ trade: 'tattoo_artist', confirmed }),
  );

  expect((await bookByHand(pro, at('10:00'))).forms).toMatchObject([{ kind: 'consent' }]);
});

test('changing trade from tattoo makes the standard consent an ordinary form', async () => {
  const pro = await newPro(world, { business: { trade: 'tattoo_artist' } });

  await confirmWarning((confirmed) => pro.api.updateBusiness({ trade: 'barber', confirmed }));

  expect(await pro.api.listForms({})).toMatchObject([{ isStandard: false }]);
});

test('changing trade to tattoo is refused while a booking is open', async () => {
  const { pro } = await booked(world);

  await expect(pro.api.updateBusiness({ trade: 'tattoo_artist' })).rejects.toThrow('open bookings');
});

test('changing trade from tattoo is refused while a booking is open', async () => {
  const { pro } = await booked(world, { business: { trade: 'tattoo_artist' } });

  await expect(pro.api.updateBusiness({ trade: 'barber' })).rejects.toThrow('open bookings');
});

test('changing time zone with an open booking needs confirmation', async () => {
  const { pro } = await booked(world);

  await expect(pro.api.updateBusiness({ timezone: 'America/Denver' })).rejects.toMatchObject({
    code: 'needs_confirmation',
  });
});

test('a manual booking over a year away needs confirmation, and names the year', async () => {
  const pro = await newPro(world);
  const { id } = await pro.api.addClient({ name: 'Kim', phone: '', email: '' });

  await expect(addUnconfirmedBooking(pro, '2072-01-08', id)).rejects.toThrow('on Jan 8, 2072');
});

test('a manual booking for a blocked client needs confirmation', async () => {
  const pro = await newPro(world);
  const { id } = await pro.api.addClient({ name: 'Kim', phone: '', email: '' });
  await pro.api.editClient({ id, isBlocked: true });

  await expect(addUnconfirmedBooking(pro, '2027-02-02', id)).rejects.toThrow('blocked this client');
});
