import { appLinks } from '@fullchair/domain';
import { booked, chargedCents, complete } from '../support/bookings';
import { at, newPro } from '../support/people';
import { expect, test } from './support/fixtures';

const FEE_CASES = [
  {
    title: 'acceptance 4: Foundation takes $0.90 and $6.00 from $60, and nothing from the $10 tip',
    plan: 'foundation',
    expectedAmounts: { 'Commission on Foundation': '−$6.00', 'You receive': '$63.10' },
  },
  {
    title: 'acceptance 5: Momentum takes $0.90 and $0.30, and no commission',
    plan: 'momentum',
    expectedAmounts: {
      'Platform fee, 0.5%': '−$0.30',
      'Commission on Momentum': '$0.00',
      'You receive': '$68.80',
    },
  },
  {
    title: 'Icon takes $0.90 only',
    plan: 'icon',
    expectedAmounts: { 'Commission on Icon': '$0.00', 'You receive': '$69.10' },
  },
] as const;

for (const { title, plan, expectedAmounts } of FEE_CASES) {
  for (const depositDollars of [20, 0]) {
    test(`${title} ($${depositDollars} deposit)`, async ({ world, openApp }) => {
      const { pro, id } = await booked(world, {
        plan,
        service: { depositValue: depositDollars * 100 },
        policy: { cardRequired: true },
      });
      world.setClock(at('11:00'));
      const app = await openApp(pro, appLinks.appointment(id));
      await app.pressButton('Complete and charge');
      await app.pressButton('Hand over for a tip');
      await app.fillField('Another amount', '10');
      await app.pressButton('Tip $10.00');
      await app.pressButton(`Charge $${70 - depositDollars}.00`);

      await app.expectAmounts({ Tip: '$10.00', 'Processing, 1.5%': '−$0.90', ...expectedAmounts });
      expect(await chargedCents(world, id)).toBe(70_00);
    });
  }
}

test("a balance paid by link updates the pro's screen live", async ({ world, openApp }) => {
  const { pro, id } = await booked(world);
  world.setClock(at('11:00'));
  const proApp = await openApp(pro, `${appLinks.appointment(id)}/complete`);
  await proApp.selectOption('Link or QR');
  await proApp.pressButton('Ask for $40.00 by link');
  await proApp.expectText('Scan to pay $40.00');

  const guestApp = await openApp(null, (await pro.api.getAppointment({ id })).payLink);
  await guestApp.pressButton('Pay $40.00');
  await guestApp.chooseAtGateway('Approve');
  await proApp.expectText('All paid');
});

test('a guest adds a tip on the pay link', async ({ world, openApp }) => {
  const { pro, id } = await booked(world);
  const { payLink } = await complete(pro, id, { collect: 'link' });
  const app = await openApp(null, payLink);
  await app.selectOption(/^20%/);
  await app.pressButton('Pay $52.00');
  await app.chooseAtGateway('Approve');

  await app.expectAmounts({ Tip: '$12.00', 'Paid in all': '$72.00' });
});

test('a retry after a decline keeps the tip', async ({ world, openApp }) => {
  const { pro, id } = await booked(world);
  const { payLink } = await complete(pro, id, { collect: 'link' });
  const app = await openApp(null, payLink);
  await app.selectOption(/^20%/);
  await app.pressButton('Pay $52.00');
  await app.chooseAtGateway('Decline');

  await expect(app.getButton('Pay $52.00')).toBeEnabled();
});

test('a tip that is not an amount disables the pay button', async ({ world, openApp }) => {
  const { pro, id } = await booked(world);
  const { payLink } = await complete(pro, id, { collect: 'link' });
  const app = await openApp(null, payLink);
  await app.pressButton('Another amount');
  await app.fillField('Tip', 'ten');

  await app.expectText('Enter an amount, like 45 or 45.50.');
  await expect(app.getButton('Pay $40.00')).toBeDisabled();
});

test('a pro refunds part of a completed booking', async ({ world, openApp }) => {
  const { pro, id } = await booked(world);
  world.setClock(at('11:00'));
  await complete(pro, id, { collect: 'saved_card' });
  const app = await openApp(pro, appLinks.appointment(id));
  await app.pressButton('Refund');
  await app.fillField('Of the service', '15');
  await app.pressButton('Confirm and refund $15.00');

  await app.expectAmounts({
    'Gel set': '$60.00',
    'Refunded or waived': '−$15.00',
    'Paid in all': '$45.00',
  });
  await expect.poll(() => chargedCents(world, id)).toBe(45_00);
});

test('a manual booking from a calendar gap collects its deposit by emailed link', async ({
  world,
  openApp,
}) => {
  const proApp = await openApp(await newPro(world), '/calendar');
  await proApp.pressButton(/^Free at 3:00 PM/);
  await proApp.pressButton('Add a booking');
  await proApp.pressButton('Client');
  await proApp.pressButton('New client');
  await proApp.fillField('Name', 'Owen Pratt');
  await proApp.fillField('Email (optional)', 'owen@example.com');
  await proApp.pressButton('Use this client');
  await proApp.toggleControl('Ask for the $20 deposit');
  await proApp.pressButton('Book Tue, Jan 26, 3:00 PM');
  await proApp.expectText('Deposit unpaid');

  const listEmails = () => world.mailbox.to({ email: 'owen@example.com' });
  await expect.poll(listEmails).toHaveLength(1);
  const guestApp = await openApp(null, /http\S+/.exec(listEmails()[0].text)![0]);
  await guestApp.toggleControl('I accept this policy');
  await guestApp.pressButton('Pay $20.00');
  await guestApp.chooseAtGateway('Approve');
  await proApp.expectAmounts({ 'Deposit paid': '−$20.00', Balance: '$40.00' });
});

test("an open booking's balance includes tax", async ({ world, openApp }) => {
  const { pro, client, id } = await booked(world);
  await pro.api.updateBusiness({ taxRatePct: 8.25 });
  const app = await openApp(client, appLinks.visit(id));

  await app.expectAmounts({ Tax: '$4.95', Balance: '$44.95' });
});

test('an emptied tip field counts as no tip', async ({ world, openApp }) => {
  const { pro, id } = await booked(world);
  world.setClock(at('11:00'));
  const app = await openApp(pro, `/appointment/${id}/complete`);
  await app.fillField('Tip', '5');
  await expect(app.getButton('Charge $45.00')).toBeEnabled();

  await app.fillField('Tip', '');

  await expect(app.getButton('Charge $40.00')).toBeEnabled();
});
