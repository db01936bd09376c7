import { NEW_YORK } from '../../support/people';
import type { World } from '../../support/world';
import type { AppPage } from './app-page';

export const LOCATED_IN_NEW_YORK = {
  geolocation: { latitude: NEW_YORK.lat, longitude: NEW_YORK.lng },
  permissions: ['geolocation'],
};

export async function submitEmailCode(app: AppPage, world: World, email: string) {
  await app.fillField('Email', email);
  await app.pressButton('Email me a code');
  await app.expectText('We sent a code');
  const code = world.mailbox.to({ email }).at(-1)!.subject.slice(0, 6);
  await app.fillField('6-digit code', code);
}

export async function submitCheckout(app: AppPage) {
  await app.toggleControl('I accept this policy');
  await app.pressButton(/^Pay .* and book$/);
}
