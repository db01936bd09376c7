import { appLinks } from '@fullchair/domain';
import { booked } from '../support/bookings';
import { expect, test } from './support/fixtures';

test('a pro and a client exchange messages live', async ({ world, openApp }) => {
  const { pro, client, id } = await booked(world);
  const clientApp = await openApp(client, '/bookings');
  const proApp = await openApp(pro, appLinks.appointment(id));
  await proApp.pressButton('Message');
  await proApp.fillField('Message', 'Parking is behind the shop');
  await proApp.pressButton('Send');

  await clientApp.selectTab('Messages · 1 unread');
  await clientApp.pressButton(/Parking is behind the shop/);
  await clientApp.fillField('Message', '<b>Thanks</b>');
  await clientApp.pressButton('Send');
  await proApp.expectText('<b>Thanks</b>');
});

test('a failed message can be retried and is stored once', async ({ world, openApp }) => {
  const { pro, client } = await booked(world);
  const app = await openApp(client, appLinks.thread('client', pro.business.slug));
  await app.expectText('Say hello');
  await app.page.route('**/messages', (route) => route.fulfill({ status: 500, json: {} }), {
    times: 1,
  });
  await app.fillField('Message', 'Running late');
  await app.pressButton('Send');
  await app.pressButton('Try again');

  await app.expectText('Today, 12:00 PM');
  expect(await world.query('select text from messages')).toEqual([{ text: 'Running late' }]);
});
