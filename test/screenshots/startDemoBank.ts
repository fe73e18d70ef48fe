import { startDevServer } from '../journeys/support/devServer';

/** Late in a month, so that the coach has much to show. */
const NOW = '2027-01-29T10:00:00Z';

/** Set DEMO_BANK_URL to use a dev server that has already lived its demo history. */
export default async function startDemoBank() {
  if (process.env.DEMO_BANK_URL) {
    return;
  }
  const { url, stop } = await startDevServer(['--now', NOW]);
  process.env.DEMO_BANK_URL = url;
  return stop;
}
