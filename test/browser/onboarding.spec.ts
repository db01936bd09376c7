import { newBusiness, newClient, newPro } from '../support/people';
import type { AppPage } from './support/app-page';
import { expect, test } from './support/fixtures';
import { LOCATED_IN_NEW_YORK, submitEmailCode } from './support/flows';

async function submitBusinessDetails(app: AppPage) {
  await app.selectOption('Barber');
  await app.press('Continue');
  await app.fill('Business name', 'Eastside Fades');
  await app.fill('Street address', '1109 E 6th St');
  await app.press('City');
  await app.fill('Search by city', 'austin');
  await app.press('Austin, TX');
  await app.press('Continue');
}

test('a new pro signs up, connects payouts and publishes a service', async ({ world, openApp }) => {
  const app = await openApp(null, '/');
  await app.press('Continue with email');
  await submitEmailCode(app, world, 'dex@example.com');
  await app.fill('Your name', 'Dex Carter');
  await app.selectOption(/^I offer services/);
  await app.press('Continue');
  await submitBusinessDetails(app);
  await app.press('Connect my bank');
  await app.chooseAtGateway('Finish setup');
  await app.press('Continue');
  await app.press('Continue on Foundation');
  await app.fill('Service name', 'Skin fade');
  await app.fill('Price', '40');
  await app.fill('Deposit amount', '10');
  await app.press('Publish and finish');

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
  await app.press(/^Switch to offering services/);
  await submitBusinessDetails(app);
  await app.press('Do this later');
  await app.selectOption(/^Icon/);
  await app.press('Start Icon for $89.99');
  await app.chooseAtGateway('Approve');
  await app.press('Continue on Icon');
  await app.press('Do this later');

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
  await app.press(/^Gel set/);
  await app.fill('Price', '72.50');
  await app.press('Save service');

  await expect(app.getButton(/^Gel set/)).toContainText('$72.50');
});

test('the service editor asks before discarding unsaved input', async ({ world, openApp }) => {
  const app = await openApp(await newPro(world), '/services');
  await app.press('Add a service');
  await app.fill('Service name', 'Pedicure');
  await app.press('Back');
  await app.expectText('Discard your changes?');
  await app.press('Not now');

  await expect(app.getField('Service name')).toHaveValue('Pedicure');
});
