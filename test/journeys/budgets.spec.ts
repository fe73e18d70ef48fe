import type { Page, Request } from '@playwright/test';
import { TERMS } from '@galet/contract/terms';
import type { OpenedCustomer } from '../../dev/sandbox/schemas';
import { expect, test } from './support/fixtures';
import { CAMILLE } from './support/payments';

const HOME_BYTES = 3000;
const REQUESTS_A_SCREEN = 3;

const SHOPS = ['Marché des Lilas', 'Chez Odette', 'Maison Lin', 'Le Fournil'];
const TOWNS = ['Nantes', 'Rezé', 'Angers', 'Saint-Malo', 'Vannes'];

interface Taps {
  [tap: string]: Taps;
}

/** Every screen of a customer, by the taps that lead to it from its tab. */
const TABS: Taps = {
  Home: {
    'See all': { 'Chez Odette': {} },
    Alerts: {},
    Transfer: { 'New IBAN': {} },
    Save: {},
    Assistant: {},
  },
  Cards: { Limits: {}, 'Will it go through': {} },
  Coach: {
    'The month ahead': {},
    Goals: { 'New goal': {} },
    'Alert settings': {},
  },
  More: {
    '.*Profile and settings': {
      'Mobile number': {},
      Address: {},
      Notifications: {},
      'Close my account': {},
      'Request data deletion': {},
    },
    Upcoming: { [CAMILLE.name]: {} },
    Payees: { [CAMILLE.name]: {} },
    'Direct debits': { '.*Allowed': {}, '.*Upcoming': {} },
    'Receive money': {},
    Statements: {},
    Services: { 'Upgrade to Top': {}, 'Is my plan worth it': {} },
    Security: { 'Recovery code': {}, 'Emergency code': {} },
    Support: {},
  },
};

/** Runs in the page. The server's heartbeat ignores a fake clock, and the app would take its stream for dead. */
function beatWithThePagesClock() {
  const { open } = XMLHttpRequest.prototype;
  XMLHttpRequest.prototype.open = function (method: string, url: string) {
    if (url.endsWith('/events')) {
      let beats = '';
      Object.defineProperty(this, 'responseText', { get: () => beats });
      setInterval(() => {
        beats += ':\n\n';
        this.dispatchEvent(new ProgressEvent('progress'));
      }, 15_000);
    }
    open.call(this, method, url, true);
  };
}

/** Gives a function that waits for quiet, then hands over the calls made since its last use, the event stream aside. */
function watchCalls(page: Page) {
  const calls: Request[] = [];
  page.on('request', request => {
    if (request.resourceType() === 'xhr' && pathOf(request) !== '/events') {
      calls.push(request);
    }
  });
  return async () => {
    let answered;
    do {
      answered = await Promise.all(
        calls.map(async call => (await call.response())?.finished()),
      );
      await page.evaluate('new Promise(done => requestIdleCallback(done))');
    } while (answered.length < calls.length);
    return calls.splice(0);
  };
}

function pathOf(request: Request) {
  return new URL(request.url()).pathname;
}

let alex: OpenedCustomer;

test.beforeAll(async ({ bank }) => {
  alex = await bank.openCustomer({ balanceCents: 2450_00, payees: [CAMILLE] });
  await bank.call(alex, 'POST /savings');
  const { items } = await bank.call(alex, 'GET /payees');
  await bank.call(alex, 'POST /transfers', {
    body: {
      payeeId: items[0]!.id,
      amountCents: 80_00,
      mode: 'scheduled',
      executeOn: (await bank.now()).plus({ days: 5 }).toISODate(),
    },
  });
  await bank.sandbox.post('/debits', {
    iban: alex.iban,
    name: 'Énergie Ouest',
    amountCents: 64_90,
  });
  const merchants = TOWNS.flatMap(town => SHOPS.map(shop => `${shop} ${town}`));
  for (const [index, merchant] of merchants.entries()) {
    await bank.pay(alex, { merchant, amount: 3_49 + index * 2_17 });
  }
});

test('a full Home is one request, of under 3 kB', async ({ phone, page }) => {
  const takeCalls = watchCalls(page);
  await phone.signIn(alex);

  const calls = await takeCalls();
  expect(calls.map(pathOf)).toEqual(['/home']);
  const home = await (await calls[0]!.response())!.json();
  expect(home.transactions).toHaveLength(20);
  expect((await calls[0]!.sizes()).responseBodySize).toBeLessThan(HOME_BYTES);
});

test('cached Home is painted before any request returns', async ({
  phone,
  page,
}) => {
  await phone.signIn(alex);
  const balance = await phone.balance.innerText();
  await page.waitForFunction(`JSON.stringify(localStorage).includes('Odette')`);

  await page.route('**', route =>
    route.request().resourceType() === 'xhr' ? undefined : route.continue(),
  );
  await phone.open();
  await expect(phone.balance).toHaveText(balance);
  await phone.sees('Chez Odette Vannes');
  await expect(phone.text("You're offline")).toBeHidden();
});

test('an idle app asks for nothing', async ({ phone, page }) => {
  const takeCalls = watchCalls(page);
  await page.clock.install();
  await page.addInitScript(beatWithThePagesClock);
  await phone.signIn(alex);
  await takeCalls();

  await page.clock.runFor((TERMS.idleMinutes - 1) * 60_000);
  await expect(phone.balance).toBeVisible();
  expect((await takeCalls()).map(pathOf)).toEqual([]);
});

for (const [tab, screens] of Object.entries(TABS)) {
  test(`no screen under ${tab} takes more than three requests`, async ({
    phone,
    page,
  }) => {
    const takeCalls = watchCalls(page);
    async function inspect(screen: string, further: Taps) {
      const paths = (await takeCalls()).map(pathOf);
      expect
        .soft(paths.length, `${screen} asked for ${paths.join(', ')}`)
        .toBeLessThanOrEqual(REQUESTS_A_SCREEN);
      for (const [tap, beyond] of Object.entries(further)) {
        const name = new RegExp(`^${tap}`);
        await page.getByRole('button', { name }).first().click();
        await inspect(tap, beyond);
        await phone.tap('Back');
      }
    }

    await phone.signIn(alex);
    await takeCalls();
    await phone.tab(tab);
    await inspect(tab, screens);
  });
}
