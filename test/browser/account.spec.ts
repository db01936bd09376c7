import { appLinks } from '@fullchair/domain';
import { booked, chargedCents } from '../support/bookings';
import { newClient, newPro } from '../support/people';
import type { AppPage } from './support/app-page';
import { expect, test } from './support/fixtures';
import { submitEmailCode } from './support/flows';

async function addPasskey(app: AppPage) {
  const devTools = await app.page.context().newCDPSession(app.page);
  await devTools.send('WebAuthn.enable');
  await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  await app.pressButton('Passkeys');
  await app.pressButton('Add a passkey');
  await app.expectText('Passkey on one device');
}

test('a registered passkey signs the user in', async ({ world, openApp }) => {
  const app = await openApp(await newClient(world), '/settings');
  await addPasskey(app);
  await app.pressButton('Back');
  await app.pressButton('Sign out');
  await app.pressButton('Sign in with a passkey');

  await app.selectTab('Settings');
  await app.expectText('Rina Kato');
});

test('a passkey is removed after a confirmation', async ({ world, openApp }) => {
  const app = await openApp(await newClient(world), '/settings');
  await addPasskey(app);
  await app.pressButton('Remove this passkey');
  await app.pressButton('Remove');

  await app.expectText('No passkeys yet');
});

test('a pro switches to the client role and back', async ({ world, openApp }) => {
  const app = await openApp(await newPro(world), '/home');
  await app.pressButton('Settings');
  await app.pressButton(/^Switch to booking/);
  await app.expectText('Find your next visit');
  await app.selectTab('Settings');
  await app.pressButton(/^Switch to offering services/);

  await app.expectText('Tip estimator');
});

test('deleting an account shows the refund, cancels the booking and signs out', async ({
  world,
  openApp,
}) => {
  const { client, id } = await booked(world);
  const app = await openApp(client, '/settings');
  await app.pressButton('Delete account');
  await app.expectText('$20 is refunded');
  await app.toggleControl('I understand');
  await app.pressButton('Delete my account');

  await expect(app.getButton('Continue with email')).toBeVisible();
  await expect.poll(() => chargedCents(world, id)).toBe(0);
});

test('signing out everywhere returns another device to Welcome', async ({ world, openApp }) => {
  const client = await newClient(world);
  const otherApp = await openApp(await world.signIn(client.email), '/bookings');
  await otherApp.expectText('Nothing coming up');
  const app = await openApp(client, '/settings');
  await app.pressButton('Sign out everywhere');

  await expect(otherApp.getButton('Continue with email')).toBeVisible();
});

test('a link that needs an account opens after sign-in', async ({ world, openApp }) => {
  const { pro, id } = await booked(world);
  await expect.poll(() => world.mailbox.to(pro)).toHaveLength(1);
  const app = await openApp(null, appLinks.appointment(id));
  await app.pressButton('Continue with email');
  await submitEmailCode(app, world, pro.email);

  await expect(app.getButton('Complete and charge')).toBeVisible();
});
