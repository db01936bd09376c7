import { randomUUID } from 'node:crypto';
import { booked } from '../support/bookings';
import { at } from '../support/people';
import type { AppPage } from './support/app-page';
import { setOffline } from './support/chromium';
import { expect, test } from './support/fixtures';

const TODAY_AT_TWO = { start: at('14:00', '2027-01-26') };

function readLocalStorage({ page }: AppPage) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

function waitForOfflineSync(app: AppPage) {
  return expect.poll(() => readLocalStorage(app)).toContain('listClientsWithNotes');
}

test('acceptance 12: offline, the cached calendar is visible and Complete and charge is disabled', async ({
  world,
  openApp,
}) => {
  const { pro } = await booked(world, TODAY_AT_TWO);
  const app = await openApp(pro, '/home');
  await waitForOfflineSync(app);
  await setOffline(app.page, true);
  await app.selectTab('Calendar');
  await app.pressButton(/^Rina Kato · /);

  await expect(app.getButton('Complete and charge')).toBeDisabled();
  await app.expectText("You're offline");
});

test('client notes stay readable after a restart with the server unreachable', async ({
  world,
  openApp,
}) => {
  const { pro } = await booked(world);
  const [client] = (await pro.api.listClients({})).items;
  await pro.api.saveNote({
    id: client.id,
    noteId: randomUUID(),
    text: 'Short almond',
    isPinned: false,
    isFormula: false,
  });
  const app = await openApp(pro, '/home');
  await waitForOfflineSync(app);
  await app.page.route(/\/(api|health)/, (route) => route.abort());
  await app.page.reload();
  await app.expectText('Last synced');
  await app.selectTab('Clients');
  await app.fillField('Name, phone or email', 'rina');
  await app.pressButton(/^Rina Kato/);

  await app.expectText('Short almond');
});

test('signing out clears the offline cache', async ({ world, openApp }) => {
  const { pro } = await booked(world, TODAY_AT_TWO);
  const app = await openApp(pro, '/account');
  await waitForOfflineSync(app);
  await app.pressButton('Sign out');

  await expect(app.getButton('Continue with email')).toBeVisible();
  await expect.poll(() => readLocalStorage(app)).not.toMatch(/Rina|Gloss/);
});
