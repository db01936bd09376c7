import { newBusiness, newClient, newPro } from '../support/people';
import type { AppPage } from './support/app-page';
import { expect, test } from './support/fixtures';
import { LOCATED_IN_NEW_YORK, submitEmailCode } from './support/flows';

async function submitBusinessDetails(app: AppPage) {
  await app.selectOption('Barber');
  await app.pressButton('Continue');
  await app.fillField('Business name', 'Eastside Fades');
  await app.fillField('Street address', '1109 E 6th St');
  await app.pressButton('City');
  await app.fillField('Search by city', 'austin');
  await app.pressButton('Austin, TX');
  await app.pressButton('Continue');
}

test('a new pro signs up, connects payouts and publishes a service', async ({ world, openApp }) => {
  const app = await openApp(null, '/');
  await app.pressButton('Continue with email');
  await submitEmailCode(app, world, 'dex@example.com');
  await app.fillField('Your name', 'Dex Carter');
  await app.selectOption(/^I offer services/);
  await app.pressButton('Continue');
  await submitBusinessDetails(app);
  await app.pressButton('Connect my bank');
  await app.chooseAtGateway('Finish setup');
  await app.pressButton('Continue');
  await app.pressButton('Continue on Foundation');
  await app.fillField('Service name', 'Skin fade');
  await app.fillField('Price', '40');
  await app.fillField('Deposit amount', '10');
  await app.pressButton('Publish and finish');

  await app.expectText('Walk-in queue');
  expect(await world.guest.getProvider({ slug: 'eastside-fades' })).toMatchObject({
    zoneName: 'Central',
    services: [{ name: 'Skin fade', priceCents: 40_00, depositCents: 10_00, closedBecause: null }],
  });
});

test('a client who switches role is onboarded and can start on Icon', async ({
  world,
  openApp,
}) => {
  const client = await newClient(world);
  const app = await openApp(client, '/settings');
  await app.pressButton(/^Switch to offering services/);
  await submitBusinessDetails(app);
  await app.pressButton('Do this later');
  await app.selectOption(/^Icon/);
  await app.pressButton('Start Icon for $89.99');
  await app.chooseAtGateway('Approve');
  await app.expectText("You're on Icon. It renews on Feb 26.");
  await app.pressButton('Continue on Icon');
  await app.pressButton('Do this later');

  await app.expectText('Finish setting up payouts');
  expect(await client.api.getPlanOverview({})).toMatchObject({ plan: 'icon' });
});

test('acceptance 1: a pro with no services sees "Add your first service" and is not in Discover', async ({
  world,
  openApp,
}) => {
  const pro = await newBusiness(world, { business: { name: 'Unlisted Studio' } });
  await newPro(world, { business: { name: 'Gloss Studio' } });

  const proApp = await openApp(pro, '/calendar');
  await proApp.expectText('Add your first service');

  const clientApp = await openApp(await newClient(world), '/discover', LOCATED_IN_NEW_YORK);
  await clientApp.expectText('Gloss Studio');
  await expect(clientApp.getText('Unlisted Studio')).toBeHidden();
});

test('the service list shows an edit after it is saved', async ({ world, openApp }) => {
  const app = await openApp(await newPro(world), '/services');
  await app.pressButton(/^Gel set/);
  await app.fillField('Price', '72.50');
  await app.pressButton('Save service');

  await expect(app.getButton(/^Gel set/)).toContainText('$72.50');
  await expect(app.page).toHaveURL('/services');
});
