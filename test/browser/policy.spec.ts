import { appLinks } from '@fullchair/domain';
import { booked, chargedCents, runQuotedCommand } from '../support/bookings';
import { at, newPro } from '../support/people';
import { expect, test } from './support/fixtures';

test('acceptance 6: cancelling 48 hours ahead refunds the deposit', async ({ world, openApp }) => {
  const { client, id } = await booked(world);
  world.setClock(at('10:00', '2027-01-31'));
  const app = await openApp(client, '/bookings');
  await app.pressButton(/^Gel set/);
  await app.pressButton('Cancel booking');
  await app.expectAmounts({ Refunded: '$20.00' });
  await app.pressButton('Cancel for free');

  await app.expectText('Deposit refunded');
  expect(await chargedCents(world, id)).toBe(0);
});

test('acceptance 6: cancelling 3 hours ahead sets late_cancelled and keeps the fee', async ({
  world,
  openApp,
}) => {
  const { client, id } = await booked(world);
  world.setClock(at('07:00'));
  const app = await openApp(client, appLinks.visit(id));
  await app.pressButton(/^Cancel booking/);
  await app.expectAmounts({
    'Kept from what was paid': '$20.00',
    'Charged to Visa 4242': '$10.00',
  });
  await app.pressButton('Cancel for $30.00');

  await app.expectText('Cancelled late');
  await app.expectText('Deposit kept');
  await expect.poll(() => chargedCents(world, id)).toBe(30_00);
});

test('a cancellation is quoted again if the window closes while its sheet is open', async ({
  world,
  openApp,
}) => {
  const { client, id } = await booked(world);
  const app = await openApp(client, appLinks.visit(id));
  await app.pressButton('Cancel booking');
  await app.expectAmounts({ Refunded: '$20.00' });
  world.setClock(at('10:01', '2027-02-01'));
  await app.pressButton('Cancel for free');

  await expect(app.getButton('Cancel for $30.00')).toBeVisible();
  expect(await client.api.getVisit({ ref: id })).toMatchObject({ status: 'booked' });
});

test('the no-show action states when it opens', async ({ world, openApp }) => {
  const { pro, id } = await booked(world);
  world.setClock(at('10:14'));
  const app = await openApp(pro, appLinks.appointment(id));

  await expect(app.getButton('Mark no-show Opens at 10:15 AM')).toBeDisabled();
});

test('a no-show keeps the deposit and charges the rest to the saved card', async ({
  world,
  openApp,
}) => {
  const { pro, id } = await booked(world);
  world.setClock(at('10:15'));
  const app = await openApp(pro, appLinks.appointment(id));
  await app.pressButton('Mark no-show');
  await app.pressButton('Mark no-show and charge $40.00');

  await app.expectAmounts({ 'Fee collected': '$60.00', 'You receive': '$53.10' });
  expect(await chargedCents(world, id)).toBe(60_00);
});

test('a declined no-show fee is owed until it is paid by link', async ({ world, openApp }) => {
  const { pro, id } = await booked(world, { later: 'failed' });
  world.setClock(at('10:15'));
  const proApp = await openApp(pro, appLinks.appointment(id));
  await proApp.pressButton('Mark no-show');
  await proApp.pressButton('Mark no-show and charge $40.00');
  await proApp.expectAmounts({ 'Still owed': '$40.00' });

  await proApp.pressButton('Send the pay link');
  const guestApp = await openApp(null, await proApp.getText(/^http/).innerText());
  await guestApp.pressButton('Pay $40.00');
  await guestApp.chooseAtGateway('Approve');
  await proApp.expectAmounts({ 'Paid in all': '$60.00' });
});

test('My bookings leads a client to the fee that they owe', async ({ world, openApp }) => {
  const { pro, client, id } = await booked(world, { method: 'paypal' });
  world.setClock(at('10:15'));
  await runQuotedCommand(pro, id, { action: 'markNoShow' });
  const app = await openApp(client, '/bookings');
  await app.pressButton(/^You owe Gloss Studio \$40\.00/);

  await expect(app.getButton('Pay $40.00')).toBeEnabled();
});

test('waiving a collected no-show fee refunds it', async ({ world, openApp }) => {
  const { pro, id } = await booked(world);
  world.setClock(at('10:15'));
  await runQuotedCommand(pro, id, { action: 'markNoShow' });
  const app = await openApp(pro, appLinks.appointment(id));
  await app.pressButton('Waive or reduce the fee');
  await app.pressButton('Waive and refund $60.00');

  await app.expectAmounts({ 'Paid in all': '$0.00' });
  await expect.poll(() => chargedCents(world, id)).toBe(0);
});

test('undoing a no-show restores the booking with its deposit', async ({ world, openApp }) => {
  const { pro, id } = await booked(world);
  world.setClock(at('10:15'));
  await runQuotedCommand(pro, id, { action: 'markNoShow' });
  const app = await openApp(pro, appLinks.appointment(id));
  await app.pressButton('Undo no-show');
  await app.pressButton('Undo and refund $40.00');

  await expect(app.getButton('Check in')).toBeEnabled();
  await expect.poll(() => chargedCents(world, id)).toBe(20_00);
});

test('a client moves a booking with its deposit', async ({ world, openApp }) => {
  const { client, id } = await booked(world);
  const app = await openApp(client, appLinks.visit(id));
  await app.pressButton('Move booking');
  await app.selectOption(/^Friday, January 29/);
  await app.selectOption('2:00 PM');
  await app.pressButton(/^Move to/);
  await app.pressButton('Accept and move');

  await app.expectText('Fri, Jan 29 · 2:00 – 3:00 PM');
  await app.expectAmounts({ 'Deposit paid': '−$20.00' });
});

test('a move by the pro asks the client to accept the new time', async ({ world, openApp }) => {
  const { pro, client, id } = await booked(world);
  const clientApp = await openApp(client, appLinks.visit(id));
  const proApp = await openApp(pro, appLinks.appointment(id));
  await proApp.pressButton('Move booking');
  await proApp.fillField('Time', '15:00');
  await proApp.pressButton('Move to Tue, Feb 2, 3:00 PM');
  await proApp.expectText("The new time isn't accepted yet");

  await clientApp.expectText('It was Tue, Feb 2, 10:00 AM.');
  await clientApp.toggleControl('I accept this policy');
  await clientApp.pressButton('Accept this time');
  await expect(proApp.getText("The new time isn't accepted yet")).toBeHidden();
});

test('a booking that got no outcome tells the client why it was refunded', async ({
  world,
  openApp,
}) => {
  const { client, id } = await booked(world);
  await world.passTo(at('10:00', '2027-02-25'));
  await expect
    .poll(() => world.query("select id from booking_events where type = 'outcome_overdue'"))
    .toHaveLength(1);
  await world.passTo(at('10:00', '2027-03-04'));
  const app = await openApp(client, appLinks.visit(id));

  await app.expectText('Gloss Studio recorded no outcome in 30 days');
});

test('the policy preview follows the fields, and saving stores them', async ({
  world,
  openApp,
}) => {
  const pro = await newPro(world);
  const app = await openApp(pro, '/policies');
  await app.fillField('Late-cancel fee', '75');
  await app.expectText('After that, $45');
  await app.pressButton('Save policy');

  await app.expectText('Saved for new bookings');
  expect(await pro.api.getPolicy({})).toMatchObject({ lateCancelFeePct: 75 });
});
