import { appLinks } from '@fullchair/domain';
import { booked } from '../support/bookings';
import { at, newClient, newPro } from '../support/people';
import { everyDay } from '../support/services';
import { expect, test } from './support/fixtures';
import { LOCATED_IN_NEW_YORK, submitCheckout, submitEmailCode } from './support/flows';

test('a client gets from Discover to the payment page in 3 taps, and is booked on approval', async ({
  world,
  openApp,
}) => {
  await newPro(world);
  const app = await openApp(await newClient(world), '/', LOCATED_IN_NEW_YORK);
  await app.pressButton('Book Gloss Studio, Today, 1:00 PM');
  await app.toggleControl('I accept this policy');
  await app.pressButton('Pay $20.00 and book');
  await app.chooseAtGateway('Approve');

  await app.expectText("You're booked");
  await app.pressButton('Back');
  await expect(app.getButton(/^Gel set/)).toContainText('Booked');
});

test('a guest on a booking link signs in at checkout and keeps the chosen time', async ({
  world,
  openApp,
}) => {
  const { business } = await newPro(world);
  const app = await openApp(null, business.bookingUrl);
  await app.pressButton(/^Book Gel set/);
  await app.selectOption(/^Thursday, January 28/);
  await app.selectOption('9:15 AM');
  await app.pressButton(/^Continue with/);
  await submitCheckout(app);
  await submitEmailCode(app, world, 'rina@example.com');
  await app.fillField('Your name', 'Rina Kato');
  await app.pressButton('Continue');
  await app.chooseAtGateway('Approve');

  await app.expectText("You're booked");
  await app.expectText('Thu, Jan 28 · 9:15 – 10:15 AM');
});

test('a declined card keeps the hold and can be retried with PayPal', async ({
  world,
  openApp,
}) => {
  const { service } = await newPro(world);
  const app = await openApp(await newClient(world), appLinks.checkout(service.id, at('10:00')));
  await submitCheckout(app);
  await app.chooseAtGateway('Decline');
  await app.expectText('The payment was declined');
  await app.expectText('Held for you');

  await app.selectOption('PayPal');
  await app.toggleControl('I accept this policy');
  await app.pressButton('Pay $20.00');
  await app.chooseAtGateway('Approve');
  await app.expectText("You're booked");
});

test('acceptance 2: 120 minutes plus a 15-minute buffer in 9:00–13:00 offers starts up to 10:45', async ({
  world,
  openApp,
}) => {
  const service = { durationMin: 120, bufferMin: 15, schedule: everyDay('09:00', '13:00') };
  const { business } = await newPro(world, { service });
  const app = await openApp(await newClient(world), business.bookingUrl);
  await app.pressButton(/^Book Gel set/);

  const expectedStarts = ['9:00', '9:15', '9:30', '9:45', '10:00', '10:15', '10:30', '10:45'];
  await expect(app.page.getByRole('radio', { name: /[AP]M$/ })).toHaveText(
    expectedStarts.map((time) => `${time} AM`),
  );
});

test('acceptance 3: the second checkout for a slot fails with "That time was just taken"', async ({
  world,
  openApp,
}) => {
  const { service } = await newPro(world);
  const checkoutPath = appLinks.checkout(service.id, at('10:00'));
  const firstApp = await openApp(await newClient(world), checkoutPath);
  const secondApp = await openApp(await newClient(world), checkoutPath);
  await secondApp.expectText('Deposit today');
  await submitCheckout(firstApp);
  await firstApp.chooseAtGateway('Approve');

  await submitCheckout(secondApp);
  await expect(secondApp.page.getByRole('heading', { name: 'Pick a time' })).toBeVisible();
  await secondApp.expectText('That time was just taken');
});

test('acceptance 11: with location denied, Discover shows the city search field', async ({
  world,
  openApp,
}) => {
  await newPro(world);
  const app = await openApp(await newClient(world), '/discover', { permissions: [] });
  await app.fillField('Search by city', 'hoboken');
  await app.pressButton('Hoboken, NJ');

  await app.expectText('Gloss Studio');
});

test('a location with no pros lists the nearest cities that have some', async ({
  world,
  openApp,
}) => {
  await newPro(world);
  const geolocation = { latitude: 41.88, longitude: -87.63 };
  const app = await openApp(await newClient(world), '/discover', {
    geolocation,
    permissions: ['geolocation'],
  });
  await app.expectText('No pros here yet');
  await app.pressButton(/^New York City, NY/);

  await app.expectText('Gloss Studio');
});

test('a booking link shows its prices before the app has loaded', async ({ world, openApp }) => {
  const { business } = await newPro(world, { service: { name: '<b>Gel</b> $& set' } });
  const app = await openApp(null, business.bookingUrl, { javaScriptEnabled: false });

  await expect(app.page.getByRole('article')).toHaveText(/<b>Gel<\/b> \$& set\s*1 hr\s*\$60/);
});

test('the move picker opens on the booked day, however far ahead', async ({ world, openApp }) => {
  const { client, id } = await booked(world, { start: at('10:00', '2027-04-06') });

  const app = await openApp(client, `/booking/${id}/move`);

  await expect(
    app.page.getByRole('radio', { name: /Tuesday, April 6/, checked: true }),
  ).toBeInViewport();
});
