import { appLinks } from '@fullchair/domain';
import { booked } from '../support/bookings';
import { at, newClient, newPro } from '../support/people';
import type { Pro } from '../support/people';
import { photoOf } from '../support/photos';
import type { AppPage } from './support/app-page';
import { expect, test } from './support/fixtures';
import { submitCheckout } from './support/flows';

const BARBER = {
  business: { trade: 'barber' },
  service: { name: 'Fade', priceCents: 40_00, depositValue: 10_00, durationMin: 30 },
} as const;
const TATTOO_ARTIST = {
  business: { trade: 'tattoo_artist', name: 'Night Heron' },
  service: { name: 'Custom piece' },
} as const;

async function buildPhotoFile() {
  return {
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from(await photoOf(), 'base64'),
  };
}

async function addWalkIn(app: AppPage, name: string) {
  await app.pressButton('Add');
  await app.fillField('Name', name);
  await app.pressButton('Add to the queue');
  await expect(app.page.getByRole('dialog')).toBeHidden();
}

async function seedQueue({ api, service }: Pro, names: string[]) {
  for (const name of names)
    await api.addWalkIn({ who: { name, saveAsClient: false }, serviceId: service.id });
}

function getQueueRows(app: AppPage) {
  return app.page.getByRole('button', { name: /Fade · (waiting|about)/ });
}

test("acceptance 9: a barber's Home shows the walk-in queue, and a new walk-in is last", async ({
  world,
  openApp,
}) => {
  const app = await openApp(await newPro(world, BARBER), '/');
  await app.expectText('Walk-in queue');
  await addWalkIn(app, 'Theo');
  await addWalkIn(app, 'Sam');

  await expect(getQueueRows(app)).toHaveText([/^Theo/, /^Sam/]);
});

test('dragging a walk-in reorders the queue', async ({ world, openApp }) => {
  const pro = await newPro(world, BARBER);
  await seedQueue(pro, ['Theo', 'Sam']);
  const app = await openApp(pro, '/home');
  const handle = (await app.page.getByTestId('drag Theo').boundingBox())!;
  await app.dragPointer({ x: handle.x + 20, y: handle.y + 20 }, { x: 0, y: 70 });

  await expect.poll(() => pro.api.getQueue({})).toMatchObject([{ name: 'Sam' }, { name: 'Theo' }]);
});

test("a walk-in's menu reorders the queue without dragging", async ({ world, openApp }) => {
  const pro = await newPro(world, BARBER);
  await seedQueue(pro, ['Theo', 'Sam']);
  const app = await openApp(pro, '/home');
  await app.pressButton(/^Sam/);
  await app.pressButton('Move up');

  await expect(getQueueRows(app)).toHaveText([/^Sam/, /^Theo/]);
});

test("a barber's takings add two cash walk-ins and a card booking", async ({ world, openApp }) => {
  const { pro } = await booked(world, BARBER);
  world.setClock(at('08:30'));
  const app = await openApp(pro, '/home');
  for (const name of ['Theo', 'Sam']) {
    await addWalkIn(app, name);
    await app.pressButton('Start');
    await app.pressButton('Done');
    await app.pressButton('Take $40.00 in cash');
    await app.expectText('All paid');
    await app.pressButton('Done');
  }
  await app.pressButton(/Rina Kato/);
  await app.pressButton('Check in');
  await app.expectText('Checked in');
  await app.pressButton('Complete and charge');
  await app.fillField('Tip', '8');
  await app.pressButton('Charge $38.00');
  await app.pressButton('Done');
  await app.pressButton('Back');

  await expect(app.getButton(/^Today's takings/)).toContainText(
    '$128.003 done · $8 in tips · 0 to go',
  );
});

test('a booking that ended with no outcome is not counted as still to come', async ({
  world,
  openApp,
}) => {
  const { pro } = await booked(world, BARBER);
  world.setClock(at('11:00'));
  const app = await openApp(pro, '/home');

  await expect(app.getButton(/^Today's takings/)).toContainText('0 to go');
});

test('acceptance 10: Check in is disabled, with a reason, on a tattoo with no signed consent', async ({
  world,
  openApp,
}) => {
  const { pro, id } = await booked(world, TATTOO_ARTIST);
  const app = await openApp(pro, appLinks.appointment(id));

  await expect(app.getButton('Check in')).toBeDisabled();
  await app.expectText('Needs a signed consent form and an ID check first.');
});

test('a tattoo goes from design request to check-in', async ({ world, openApp }) => {
  const pro = await newPro(world, TATTOO_ARTIST);
  const clientApp = await openApp(await newClient(world), pro.business.bookingUrl);
  await clientApp.pressButton(/^Have your own idea/);
  await clientApp.fillField('Your idea', 'A luna moth');
  await clientApp.fillField('Where it will go', 'Forearm');
  await clientApp.fillField('Longest side', '12');
  await clientApp.uploadFile('Add a photo', await buildPhotoFile());
  await clientApp.expectText('Photo 1');
  await clientApp.pressButton('Send for a quote');
  await clientApp.expectText('Sent to the artist');

  const proApp = await openApp(pro, '/home');
  await proApp.pressButton(/Forearm/);
  await proApp.pressButton('Quote a price');
  await proApp.fillField('Price', '300');
  await proApp.fillField('Deposit', '80');
  await proApp.pressButton('Send quote');

  await clientApp.pressButton('Pick a time');
  await clientApp.selectOption('2:00 PM');
  await clientApp.pressButton(/^Continue with/);
  await submitCheckout(clientApp);
  await clientApp.chooseAtGateway('Approve');
  await clientApp.pressButton(/^Tattoo consent/);
  const signatureBox = (await clientApp.page
    .getByRole('img', { name: 'Your signature' })
    .boundingBox())!;
  for (const option of await clientApp.page.getByRole('radio', { name: 'No' }).all())
    await option.click();
  await clientApp.dragPointer(
    { x: signatureBox.x + 30, y: signatureBox.y + 30 },
    { x: 200, y: 60 },
  );
  await clientApp.pressButton('Sign and send');
  await clientApp.expectText('Signed Jan 26, 2027');

  await proApp.pressButton('Open the booking');
  await proApp.toggleControl('ID checked');
  await proApp.pressButton('Check in');
  await proApp.expectText('Checked in');
});

test('a form built by the pro is asked at checkout, and its answer shows on the booking', async ({
  world,
  openApp,
}) => {
  const pro = await newPro(world, { service: { depositValue: 0 } });
  const proApp = await openApp(pro, '/forms');
  await proApp.pressButton('New intake form');
  await proApp.fillField('Form name', 'Nail check');
  await proApp.pressButton('Add');
  await proApp.fillField('Question', 'Favorite color?');
  await proApp.toggleControl('Required');
  await proApp.pressButton('Done');
  await proApp.pressButton('Save form');
  await proApp.expectText('Not in use');
  await proApp.page.goto(`/services/${pro.service.id}`);
  await proApp.pressButton(/^Intake form/);
  await proApp.pressButton('Nail check');
  await proApp.pressButton('Save service');
  await expect(proApp.page).toHaveURL('/services');

  const clientApp = await openApp(
    await newClient(world),
    appLinks.checkout(pro.service.id, at('15:00', '2027-01-26')),
  );
  await clientApp.fillField('Favorite color?', 'Sage green');
  for (const group of await clientApp.page.getByRole('radiogroup').all())
    await group.getByRole('radio').first().click();
  await clientApp.toggleControl('I accept this policy');
  await clientApp.pressButton('Confirm booking');
  await clientApp.expectText("You're booked");

  await proApp.page.goto('/home');
  await proApp.pressButton(/Rina Kato/);
  await proApp.pressButton(/^Nail check/);
  await proApp.expectText('Sage green');
});

test('an uploaded lookbook photo appears on the public profile', async ({ world, openApp }) => {
  const pro = await newPro(world);
  const proApp = await openApp(pro, '/lookbook');
  await proApp.uploadFile('Add a photo', await buildPhotoFile());
  await proApp.pressButton('Photo 1');
  await proApp.fillField('Caption', 'Sage swirls');
  await proApp.pressButton('Save');
  await expect(proApp.getButton('Sage swirls')).toBeVisible();

  const guestApp = await openApp(null, pro.business.bookingUrl);
  await expect(guestApp.getButton('Sage swirls')).toBeVisible();
});
