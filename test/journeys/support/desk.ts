import type { Locator } from '@playwright/test';
import type { StaffRole } from '@galet/contract/api';
import { expect, test as base } from './fixtures';
import { Phone } from './Phone';

const MOST_TAB_STOPS = 60;

/** The staff console, which is made of the same controls as the app. */
class Desk extends Phone {
  async signInAs(role: StaffRole) {
    await this.page.goto('/console');
    await Promise.all([
      this.page.waitForResponse('/events'),
      this.tap(`Demo ${role}`),
    ]);
  }

  pane(name: string) {
    return this.page.getByRole('region', { name, exact: true });
  }

  /** Reaches a control with Tab alone, sees its focus ring, and presses Enter. */
  async pressByKeyboard(control: Locator) {
    await expect(control).toBeEnabled();
    const focused = control.and(this.page.locator(':focus'));
    for (
      let stop = 0;
      stop < MOST_TAB_STOPS && !(await focused.count());
      stop++
    ) {
      await this.page.keyboard.press('Tab');
    }
    await expect(focused).toHaveCSS('outline-style', 'solid');
    await this.page.keyboard.press('Enter');
  }
}

/** Adds the console, in a browser window of its own. */
export const test = base.extend<{ desk: Desk }>({
  async desk({ browser }, provide) {
    const window = await browser.newContext({
      viewport: { width: 1366, height: 800 },
    });
    const crashes: Error[] = [];
    window.on('weberror', crash => crashes.push(crash.error()));
    await provide(new Desk(await window.newPage()));
    await window.close();
    expect(crashes).toEqual([]);
  },
});
