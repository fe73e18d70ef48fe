import { beforeAll, expect, test } from 'vitest';
import { fakeBackend } from '../support/fakeBackend';
import type { TestCustomer } from '../support/TestCustomer';

const BAKERY = { merchant: 'Boulangerie', mcc: '5462' };
const CLIMBING = { merchant: 'Salle d’escalade', mcc: '7997' };
const POOL = { merchant: 'Piscine', mcc: '7997' };

const backend = fakeBackend();
let customer: TestCustomer;
let hotelHold: string;

beforeAll(async () => {
  customer = await backend.customer({ balanceCents: 3000_00, plan: 'top' });
  for (const month of ['01', '02', '03']) {
    await backend.goTo(`2027-${month}-26`);
    await customer.receive(2000_00, 'Atelier', 'Salaire');
    await customer.buy(45_00, CLIMBING);
    await customer.buy(20_00, POOL);
    await Promise.all(
      Array.from({ length: 70 }, (_, n) => customer.buy(2_00 + n, BAKERY)),
    );
  }
  await backend.goTo('2027-04-24');
  hotelHold = (await customer.card('authorization', 7_00)).paymentId;
  await backend.goTo('2027-04-26');
});

const forecast = () => customer.call('GET /coach/forecast');
const keptVersion = () => backend.sql('select xmin::text from habits');

/** Whatever happened, the answer is the one that the whole history gives. */
async function isLearnedAgainAfter(happening: () => Promise<unknown>) {
  const before = await forecast();
  const [version] = await keptVersion();
  await happening();
  const after = await forecast();
  const [laterVersion] = await keptVersion();
  await backend.sql('delete from habits');
  expect(after).toEqual(await forecast());
  expect(after).not.toEqual(before);
  return version.xmin !== laterVersion.xmin;
}

test('an everyday purchase moves the forecast without the history being read', async () => {
  expect(await isLearnedAgainAfter(() => customer.buy(3_10, BAKERY))).toBe(
    false,
  );
});

test.each<[string, () => Promise<unknown>]>([
  ['the salary', () => customer.receive(2000_00, 'Atelier', 'Salaire')],
  ['a recurring card payment', () => customer.buy(45_00, CLIMBING)],
  [
    'a recurring payment and its refund, which cancel out',
    async () => {
      const { paymentId } = await customer.buy(20_00, POOL);
      await customer.card('refund', 20_00, { ...POOL, paymentId });
    },
  ],
  [
    'the reversal of an earlier day’s hold',
    () => customer.card('reversal', 7_00, { paymentId: hotelHold }),
  ],
  [
    'a corrected category',
    async () => {
      const [{ id }] = await customer.rows({ q: 'escalade' });
      await customer.call('PATCH /transactions/:id', {
        params: { id },
        body: { category: 'health', keepForMerchant: false },
      });
    },
  ],
  ['midnight', () => backend.goTo('2027-04-27', 0)],
])('habits are learned again after %s', async (_, happening) => {
  expect(await isLearnedAgainAfter(happening)).toBe(true);
});
