import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';

type Name = string | RegExp;

/** Drives the app by accessible roles and names. */
export class AppPage {
  readonly page: Page;

  constructor(page: Page) {
    this.page = page;
  }

  getButton(name: Name) {
    // A sheet is last in the document, so its button is preferred over one behind it.
    return this.page.getByRole('button', { name, exact: true }).last();
  }

  getText(text: Name) {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  getField(label: string) {
    return this.page
      .getByLabel(label, { exact: true })
      .and(this.page.locator('input:visible, textarea:visible'));
  }

  pressButton(name: Name) {
    return this.getButton(name).click();
  }

  selectOption(name: Name) {
    return this.page.getByRole('radio', { name, exact: true }).last().click();
  }

  selectTab(name: string) {
    return this.page.getByRole('tab', { name }).click();
  }

  toggleControl(name: Name) {
    return this.page
      .getByRole('checkbox', { name })
      .or(this.page.getByRole('switch', { name }))
      .click();
  }

  fillField(label: string, value: string) {
    return this.getField(label).fill(value);
  }

  /** Follows a link on the fake gateway's payment or onboarding page. */
  chooseAtGateway(choice: string) {
    return this.page.getByRole('link', { name: choice, exact: true }).click();
  }

  async uploadFile(buttonName: string, file: { name: string; mimeType: string; buffer: Buffer }) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.pressButton(buttonName);
    await (await fileChooser).setFiles(file);
  }

  async dragPointer(from: { x: number; y: number }, offset: { x: number; y: number }) {
    await this.page.mouse.move(from.x, from.y);
    await this.page.mouse.down();
    await this.page.mouse.move(from.x + offset.x, from.y + offset.y, { steps: 25 });
    await this.page.mouse.up();
  }

  expectText(text: Name) {
    return expect(this.getText(text)).toBeVisible();
  }

  /** Expects a row that holds exactly the label and the amount, for each entry. */
  async expectAmounts(amountsByLabel: Record<string, string>) {
    for (const [label, amount] of Object.entries(amountsByLabel)) {
      const rows = this.page.getByText(label + amount, { exact: true }).filter({ visible: true });
      await expect(rows.first()).toBeVisible();
    }
  }
}
