import { appLinks } from '@fullchair/domain';
import { book, complete } from '../support/bookings';
import { at, newClient, newPro, THE_WEEK_BEFORE } from '../support/people';
import type { World } from '../support/world';
import { expect, test } from './support/fixtures';

// Every 14 days, so the client is due again on January 26.
const VISIT_DATES = ['2026-11-17', '2026-12-01', '2026-12-15', '2026-12-29', '2027-01-12'];

async function seedCompletedVisits(world: World, visitCount: number) {
  const pro = await newPro(world, { service: { depositValue: 0 } });
  const client = await newClient(world);
  for (const date of VISIT_DATES.slice(0, visitCount)) {
    world.setClock(at('09:00', date));
    await complete(pro, await book(world, client, pro, { start: at('10:00', date) }));
  }
  world.setClock(THE_WEEK_BEFORE);
  return { pro, client };
}

test('acceptance 7: the assistant shows "4 of 5", then suggestions after the fifth booking', async ({
  world,
  openApp,
}) => {
  const { pro, client } = await seedCompletedVisits(world, 4);
  const fifthId = await book(world, client, pro, { start: THE_WEEK_BEFORE });
  const assistantApp = await openApp(pro, '/assistant');
  await assistantApp.expectText('4 of 5 completed bookings');

  const bookingApp = await openApp(pro, `${appLinks.appointment(fifthId)}/complete`);
  await bookingApp.pressButton('Take $60.00 in cash');
  await assistantApp.expectText('Forecast');
});

test('acceptance 8: Dismiss on a gap suggestion sends nothing and marks it dismissed', async ({
  world,
  openApp,
}) => {
  const { pro } = await seedCompletedVisits(world, 5);
  const app = await openApp(pro, '/assistant');
  await app.pressButton('Dismiss');

  await expect(app.getText('Fill a gap')).toBeHidden();
  expect(await world.query("select status from suggestions where type = 'gap'")).toEqual([
    { status: 'dismissed' },
  ]);
  expect(await world.query('select id from messages')).toEqual([]);
});

test('acceptance 8: Send on a gap suggestion creates a message with aiDrafted set', async ({
  world,
  openApp,
}) => {
  const { pro } = await seedCompletedVisits(world, 5);
  const app = await openApp(pro, '/assistant');
  await app.fillField('Draft', 'I have 8:00 free tomorrow');
  await app.pressButton('Send');

  await app.expectText('Message sent');
  expect(await world.query('select text, ai_drafted from messages')).toEqual([
    { text: 'I have 8:00 free tomorrow', ai_drafted: true },
  ]);
});
