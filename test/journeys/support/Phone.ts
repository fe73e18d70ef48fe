import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';
import type { Controls } from '../../../dev/preview/controls';

type Name = string | RegExp;

/** The app as its user meets it. A string names a control or a text in full. */
export class Phone {
  readonly page;

  constructor(page: Page) {
    this.page = page;
  }

  async open() {
    await this.page.goto('/');
    await expect(this.page.getByRole('heading', { level: 1 })).toBeVisible();
  }

  /** Opens the app on Home. Moving the clock ends the session: call this again. */
  async signIn({ id }: { id: string }) {
    await Promise.all([
      this.page.waitForResponse('/events'),
      this.page.goto(`/?customer=${id}`),
    ]);
    await expect(this.balance).toBeVisible();
  }

  async openProfile() {
    await this.tab('More');
    await this.tap(/Profile and settings/);
  }

  async signOut() {
    await this.openProfile();
    await this.tap('Sign out');
  }

  set(change: Partial<Controls>) {
    return this.page.evaluate(`phoneControls.set(${JSON.stringify(change)})`);
  }

  get balance() {
    return this.page.getByTestId('balance');
  }

  /** A sheet comes last in the page, so its button wins over one beneath it. */
  button(name: Name) {
    return this.page.getByRole('button', { name, exact: true }).last();
  }

  field(name: Name) {
    const named = { name, exact: true };
    return this.page
      .getByRole('textbox', named)
      .or(this.page.getByRole('searchbox', named))
      .last();
  }

  switch(name: Name) {
    return this.page.getByRole('switch', { name });
  }

  text(text: Name) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  tap(name: Name) {
    return this.button(name).click();
  }

  tab(name: Name) {
    return this.page.getByRole('tab', { name }).click();
  }

  choose(name: Name) {
    return this.page.getByRole('radio', { name, exact: true }).click();
  }

  async fill(values: Record<string, string>) {
    for (const [label, value] of Object.entries(values)) {
      await this.field(label).fill(value);
    }
  }

  async pickDay(label: string, day: string) {
    await this.page.getByRole('button', { name: `${label}, ` }).click();
    await this.page.locator('input[type=date]').fill(day);
    await this.tap('OK');
  }

  sees(text: Name) {
    return expect(this.text(text).first()).toBeVisible();
  }

  async findViolations() {
    if (!(await this.page.evaluate('"axe" in window'))) {
      await this.page.evaluate(axe.source);
    }
    return this.page.evaluate<string[]>(
      `axe.run({ resultTypes: ['violations'] }).then(({ violations }) =>
        violations.flatMap(({ id, nodes }) =>
          nodes.map(node => [id, node.failureSummary, node.html].join(' '))))`,
    );
  }

  async isAccessible() {
    expect(await this.findViolations()).toEqual([]);
  }
}
