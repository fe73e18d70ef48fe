import { test as base, expect } from '@playwright/test';
import { Bank } from './Bank';
import { startDevServer } from './devServer';
import { Phone } from './Phone';

export { expect };

export const test = base.extend<{ phone: Phone }, { bank: Bank }>({
  bank: [
    async ({}, provide) => {
      const server = await startDevServer();
      await provide(new Bank(server.url));
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  baseURL: ({ bank }, provide) => provide(bank.url),

  async phone({ page }, provide) {
    const crashes: Error[] = [];
    page.on('pageerror', error => crashes.push(error));
    await provide(new Phone(page));
    expect(crashes).toEqual([]);
  },
});
