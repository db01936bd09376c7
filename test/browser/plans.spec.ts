import { readFile } from 'node:fs/promises';
import { appLinks } from '@fullchair/domain';
import { book, booked, complete } from '../support/bookings';
import { at, newClient, newPro } from '../support/people';
import { expect, test } from './support/fixtures';

test('each plan change applies from its period start: Foundation, Icon, Momentum, cancelled', async ({
  world,
  openApp,
}) => {
  const pro = await newPro(world);
  // As in onboarding. Only a business's first choice starts immediately.
  await pro.api.choosePlan({ plan: 'foundation' });
  const client = await newClient(world);
  await world.query("update sessions set expires_at = '2028-01-01'");
  const app = await openApp(pro, '/plan');

  async function completeBookingOn(date: string) {
    world.setClock(at('08:00', date));
    const id = await book(world, client, pro, { start: at('09:00', date) });
    await complete(pro, id, { tipCents: 10_00, collect: 'saved_card' });
    return id;
  }

  await app.selectOption(/^Icon/);
  await app.pressButton('Switch to Icon on Feb 26');
  await app.chooseAtGateway('Approve');
  await app.expectText('You move to Icon on Feb 26');
  const lastOnFoundation = await completeBookingOn('2027-02-25');
  const firstOnIcon = await completeBookingOn('2027-02-26');

  await app.expectText("You're on Icon");
  await app.selectOption(/^Momentum/);
  await app.pressButton('Switch to Momentum on Mar 26');
  await app.expectText('You move to Momentum on Mar 26');
  const lastOnIcon = await completeBookingOn('2027-03-25');
  const firstOnMomentum = await completeBookingOn('2027-03-26');

  await app.expectText("You're on Momentum");
  await app.pressButton('Cancel plan');
  await app.pressButton('Yes, cancel it');
  await app.expectText('You move to Foundation on Apr 26');
  const firstAfterCancelling = await completeBookingOn('2027-04-26');

  const expectedProceeds = [
    [lastOnFoundation, '$63.10'],
    [firstOnIcon, '$69.10'],
    [lastOnIcon, '$69.10'],
    [firstOnMomentum, '$68.80'],
    [firstAfterCancelling, '$63.10'],
  ];
  for (const [id, proceeds] of expectedProceeds) {
    await app.page.goto(appLinks.appointment(id));
    await app.expectAmounts({ 'You receive': proceeds });
  }
});

test('a Money figure opens its entries, and an entry opens its booking', async ({
  world,
  openApp,
}) => {
  const { pro, id } = await booked(world);
  await complete(pro, id, { tipCents: 10_00 });
  const app = await openApp(pro, '/money');
  await app.pressButton('Tips $10.00');
  await app.pressButton(/^Rina Kato/);

  await expect(app.page).toHaveURL(appLinks.appointment(id));
});

test('the statement downloads as CSV', async ({ world, openApp }) => {
  const { pro, id } = await booked(world);
  await complete(pro, id, { tipCents: 10_00 });
  const app = await openApp(pro, '/money');
  await app.expectText('Takings');
  await app.pressButton('Statement');
  const download = app.page.waitForEvent('download');
  await app.pressButton('Download CSV');

  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv).toContain('Sale,Rina Kato,Gel set,60,10');
});
