import { appLinks } from '@fullchair/domain';
import { booked, fillForm } from '../support/bookings';
import { newPro } from '../support/people';
import type { AppPage } from './support/app-page';
import { expect, test } from './support/fixtures';

async function startNewService(app: AppPage) {
  await app.pressButton('Add a service');
  await app.fillField('Service name', 'Pedicure');
}

test('the service editor asks before discarding unsaved input', async ({ world, openApp }) => {
  const app = await openApp(await newPro(world), '/services');
  await startNewService(app);
  await app.pressButton('Back');
  await app.expectText('Discard your changes?');
  await app.pressButton('Not now');

  await expect(app.getField('Service name')).toHaveValue('Pedicure');
});

test('an edited form that was opened by its URL can be discarded', async ({ world, openApp }) => {
  const app = await openApp(await newPro(world), '/policies');
  await app.fillField('No-show fee', '80');
  await app.pressButton('Back');
  await app.pressButton('Discard');

  await expect(app.page).toHaveURL('/home');
});

test("declining to discard after the browser's Back keeps the input", async ({
  world,
  openApp,
}) => {
  const app = await openApp(await newPro(world), '/services');
  await startNewService(app);
  await app.page.evaluate(() => history.back());
  await app.pressButton('Not now');

  await expect(app.getField('Service name')).toHaveValue('Pedicure');
  await expect(app.page).toHaveURL('/services/new');
});

test("discarding after the browser's Back goes back", async ({ world, openApp }) => {
  const app = await openApp(await newPro(world), '/services');
  await startNewService(app);
  await app.page.evaluate(() => history.back());
  await app.pressButton('Discard');

  await expect(app.getButton('Add a service')).toBeVisible();
  await expect(app.page).toHaveURL('/services');
});

test("after a reload, the browser's Back asks once", async ({ world, openApp }) => {
  const app = await openApp(await newPro(world), '/business');
  await app.pressButton('Policies');
  await expect(app.page).toHaveURL('/policies');
  await app.page.reload();
  await app.getField('No-show fee').click();
  await app.fillField('No-show fee', '80');
  await app.page.evaluate(() => history.back());
  await app.pressButton('Discard');

  await expect(app.getButton('Booking link')).toBeVisible();
});

test('closing the tab asks before unsaved input is lost', async ({ world, openApp }) => {
  const app = await openApp(await newPro(world), '/services');
  await startNewService(app);
  const [dialog] = await Promise.all([
    app.page.waitForEvent('dialog'),
    app.page.close({ runBeforeUnload: true }),
  ]);
  await dialog.dismiss();

  expect(dialog.type()).toBe('beforeunload');
});

test("declining to discard a sheet's input keeps it", async ({ world, openApp }) => {
  const app = await openApp(await newPro(world), '/clients');
  await app.pressButton('New client');
  await app.fillField('Name', 'Kim');
  await app.pressButton('Close');
  await app.pressButton('Not now');

  await expect(app.getField('Name')).toHaveValue('Kim');
});

test('a double click on Save submits once', async ({ world, openApp }) => {
  const pro = await newPro(world);
  const app = await openApp(pro, '/clients');
  await app.pressButton('New client');
  await app.fillField('Name', 'Kim');
  await app.getButton('Save').dblclick();
  await app.expectText('Total spend');

  expect((await pro.api.listClients({})).items).toHaveLength(1);
});

test('the address of a signed form leads to its booking', async ({ world, openApp }) => {
  const { client, id } = await booked(world, { business: { trade: 'tattoo_artist' } });
  const [consent] = (await client.api.getVisit({ ref: id })).forms;
  await client.api.answerVisitForm({ ref: id, formId: consent.id, ...fillForm(consent) });
  const app = await openApp(client, `${appLinks.visit(id)}/form/${consent.id}`);

  await app.expectText('Signed Jan 26, 2027');
});

test.describe('the signature pad', () => {
  async function openSignaturePad({ world, openApp }) {
    const { client, id } = await booked(world, { business: { trade: 'tattoo_artist' } });
    const app: AppPage = await openApp(client, appLinks.visit(id));
    await app.pressButton(/^Tattoo consent/);
    const pad = app.page.getByRole('img', { name: 'Your signature' });
    await pad.scrollIntoViewIfNeeded();
    const { x, y } = (await pad.boundingBox())!;
    return {
      app,
      drawStroke: () => app.dragPointer({ x: x + 30, y: y + 30 }, { x: 100, y: 40 }),
      listStrokes: async () => (await pad.locator('path').getAttribute('d'))?.match(/M/g),
    };
  }

  test('keeps strokes that follow each other with no pause', async ({ world, openApp }) => {
    const { drawStroke, listStrokes } = await openSignaturePad({ world, openApp });
    for (let index = 0; index < 4; index++) await drawStroke();

    await expect.poll(listStrokes).toHaveLength(4);
  });

  test('starts empty after Clear', async ({ world, openApp }) => {
    const { app, drawStroke, listStrokes } = await openSignaturePad({ world, openApp });
    await drawStroke();
    await app.pressButton('Clear');
    await drawStroke();

    await expect.poll(listStrokes).toHaveLength(1);
  });
});
