import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import type { Card, PaymentCheck } from '@galet/contract/api';
import { createTestPhone, tap, wait } from './support/testPhone';

const UNUSED = {
  usedCents: 0,
  ceilingCents: 300_00,
  roomCents: 300_00,
  nextRelease: null,
};
const CARD: Card = {
  id: 'card',
  accountId: 'account',
  kind: 'virtual',
  tier: 'basic',
  holder: 'Ada Roche',
  last4: '4821',
  expiry: '01/30',
  status: 'active',
  walletTokenized: false,
  paymentLimitCents: 300_00,
  withdrawalLimitCents: 300_00,
  online: true,
  contactless: true,
  abroad: true,
  usage: { payment: UNUSED, withdrawal: UNUSED },
};
const YES: PaymentCheck = {
  approved: true,
  euroCents: 61_21,
  feeCents: 1_22,
  totalCents: 62_43,
  fxRate: 163.36,
  obstacle: null,
};

async function openCards() {
  const phone = await createTestPhone();
  phone.api.on('GET /cards', () => ({ data: { items: [CARD] } }));
  await phone.launch();
  await phone.signIn('ada');
  await tap('Cards', 'tab');
  return phone;
}

test('a payment check reads the amount in the minor units of its currency', async () => {
  const { api } = await openCards();
  const route = 'GET /cards/:id/payment-check';
  const items = ['EUR', 'JPY', 'KWD'].map(code => ({ code, name: '' }));
  api.on('GET /currencies', () => ({ data: { items } }));
  api.on(route, () => ({ data: YES }));
  async function type(amount: string) {
    fireEvent.changeText(screen.getByLabelText('Amount'), amount);
    await wait();
    await wait();
  }
  // A sheet draws nothing until it is laid out, so the choice is handed to it.
  async function chooseCurrency(code: string) {
    await tap(/^Currency, /);
    const sheet = screen.getByLabelText('Currency');
    fireEvent(sheet, 'change', code);
    fireEvent(sheet, 'requestClose');
    await wait();
  }
  await tap(/Will it go through/);
  await chooseCurrency('KWD');
  await type('0.345');
  await chooseCurrency('JPY');
  expect(screen.getByText(/too many digits/)).toBeTruthy();
  await type('10 000');

  expect(screen.getByText(/¥10,000 in euros/)).toBeTruthy();
  expect(api.callsTo(route).map(call => call.parts)).toMatchObject([
    { query: { currency: 'KWD', amount: 345 } },
    { query: { currency: 'JPY', amount: 10_000 } },
  ]);
});

test('the wallet’s challenge goes to the bank, and the card is not called added on the phone’s word', async () => {
  const { api, device } = await openCards();
  const challenge = {
    certificates: ['AA=='],
    nonce: 'AQ==',
    nonceSignature: 'Ag==',
  };
  const passes: unknown[] = [];
  api.on('POST /cards/:id/wallet/pass', () => ({
    data: { activationData: 'Aw==' },
  }));
  device.wallet.add = async (_, fetchPass) => {
    passes.push(await fetchPass(challenge));
    return 'handed_over';
  };
  await tap(/Add to phone wallet/);

  expect(
    api.calls.filter(({ route }) => route.includes('wallet')),
  ).toMatchObject([
    { route: 'POST /cards/:id/wallet' },
    { parts: { params: { id: CARD.id }, body: challenge } },
  ]);
  expect(passes).toEqual([{ activationData: 'Aw==' }]);
  expect(screen.queryByText('In your phone wallet')).toBeNull();
});
