import { readFile } from 'node:fs/promises';
import type { Phone } from './Phone';

export const CAMILLE = {
  name: 'Camille Durand',
  iban: 'DE89370400440532013000',
};

export const WITH_500 = { balanceCents: 500_00, payees: [CAMILLE] };

export async function openFromMore(phone: Phone, entry: string) {
  await phone.tab('More');
  await phone.tap(entry);
}

/** From Home to the review: three taps. */
export async function reviewTransfer(phone: Phone, amount: string) {
  await phone.tap('Transfer');
  await phone.tap(/^Camille Durand DE89/);
  await phone.fill({ Amount: amount });
  await phone.tap('Continue');
}

export async function submitPayee(phone: Phone, name: string, iban: string) {
  await phone.fill({ 'Account holder': name, IBAN: iban });
  await phone.tap('Continue');
}

/** Taps a control, and gives what it handed to the share sheet. */
export async function sharedBy(phone: Phone, control: string | RegExp) {
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.tap(control),
  ]);
  return readFile(await download.path(), 'utf8');
}
