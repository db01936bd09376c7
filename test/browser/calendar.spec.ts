import { book, booked, startsOn } from '../support/bookings';
import { at, newClient, newPro } from '../support/people';
import { expect, test } from './support/fixtures';

const TODAY = '2027-01-26';

test('a new booking appears in an open calendar', async ({ world, openApp }) => {
  const pro = await newPro(world);
  const app = await openApp(pro, '/calendar');
  await app.expectText('8 hr free');
  await book(world, await newClient(world), pro, { start: at('14:00', TODAY) });

  await app.expectText('Rina Kato');
});

test('blocking a gap removes its online slots', async ({ world, openApp }) => {
  const pro = await newPro(world);
  const app = await openApp(pro, '/calendar');
  await app.pressButton(/^Free at 3:00 PM/);
  await app.pressButton('Block time');
  await app.fillField('Reason (only you see it)', 'Dentist');
  await app.pressButton('Block this time');

  await expect(app.getButton('Dentist · 3:00 – 4:00 PM')).toBeVisible();
  expect(await startsOn(pro, pro.service.id, TODAY)).not.toContain('15:00');
});

test('swiping left shows the next day', async ({ world, openApp }) => {
  const app = await openApp(await newPro(world), '/calendar');
  await app.expectText('8 hr free');
  await app.dragPointer({ x: 330, y: 600 }, { x: -200, y: 0 });

  await expect(app.page.getByRole('radio', { name: 'Wednesday, January 27' })).toBeChecked();
  await expect(app.page.getByRole('dialog')).toBeHidden();
});

test('a hold with a pending capture shows no countdown', async ({ world, openApp }) => {
  const { pro } = await booked(world, { start: at('14:00', TODAY), onCapture: 'pending' });
  const app = await openApp(pro, '/calendar');

  await app.expectText('2:00 PM · Payment pending · Gel set');
});

test('swiping down on a sheet closes it', async ({ world, openApp }) => {
  const app = await openApp(await newPro(world), '/calendar');
  await app.pressButton(/Jump to a date/);
  const title = app.page.getByRole('dialog').getByRole('heading');
  await title.click();
  const { x, y } = (await title.boundingBox())!;
  await app.dragPointer({ x: x + 20, y: y + 10 }, { x: 0, y: 120 });

  await expect(app.page.getByRole('dialog')).toBeHidden();
});
