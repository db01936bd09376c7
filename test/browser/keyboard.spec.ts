import type { Locator } from '@playwright/test';
import { newClient, newPro } from '../support/people';
import { expect, test } from './support/fixtures';

const MAX_TAB_PRESSES = 120;

async function tabToAndPress(target: Locator, key: string) {
  const { keyboard } = target.page();
  await expect(target).toBeEnabled();
  for (let pressCount = 0; pressCount < MAX_TAB_PRESSES; pressCount++) {
    await keyboard.press('Tab');
    if (await target.evaluate((element) => element === document.activeElement)) break;
  }
  await expect(target).toBeFocused();
  await keyboard.press(key);
}

test('a booking can be made with the keyboard alone', async ({ world, openApp }) => {
  const { business } = await newPro(world, { service: { depositValue: 0 } });
  const app = await openApp(await newClient(world), business.bookingUrl);
  await tabToAndPress(app.getButton(/^Book Gel set/), 'Enter');
  await tabToAndPress(app.page.getByRole('radio', { name: '1:00 PM' }), 'Space');
  await tabToAndPress(app.getButton(/^Continue with/), 'Enter');
  await tabToAndPress(app.page.getByRole('checkbox'), 'Space');
  await tabToAndPress(app.getButton('Confirm booking'), 'Enter');

  await app.expectText("You're booked");
});

test('Escape closes a sheet', async ({ world, openApp }) => {
  const app = await openApp(await newPro(world), '/clients');
  await tabToAndPress(app.getButton('Sort by'), 'Enter');
  await expect(app.page.getByRole('dialog')).toBeVisible();
  await app.page.keyboard.press('Escape');

  await expect(app.page.getByRole('dialog')).toBeHidden();
});
