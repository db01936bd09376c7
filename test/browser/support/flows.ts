import { NEW_YORK } from '../../support/people';
import type { World } from '../../support/world';
import type { AppPage } from './app-page';

export const LOCATED_IN_NEW_YORK = {
  geolocation: { latitude: NEW_YORK.lat, longitude: NEW_YORK.lng },
  permissions: ['geolocation'],
};

export async function submitEmailCode(app: AppPage, world: World, email: string) {
  await app.fill('Email', email);
  await app.press('Email me a code');
  await app.expectText('We sent a code');
  const code = world.mailbox.to({ email }).at(-1)!.subject.slice(0, 6);
  await app.fill('6-digit code', code);
}

export async function submitCheckout(app: AppPage) {
  await app.toggle('I accept this policy');
  await app.press(/^Pay .* and book$/);
}
