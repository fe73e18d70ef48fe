import { randomInt } from 'node:crypto';
import { composeIBAN } from 'ibantools';
import type { Settings } from '../bank';

const BRANCH_CODE = '00001';
const ACCOUNT_DIGITS = 11;

export function newIban({ bankCode }: Pick<Settings, 'bankCode'>): string {
  const numbers =
    bankCode +
    BRANCH_CODE +
    String(randomInt(10 ** ACCOUNT_DIGITS)).padStart(ACCOUNT_DIGITS, '0');
  const ribKey = String(97n - ((BigInt(numbers) * 100n) % 97n)).padStart(
    2,
    '0',
  );
  return composeIBAN({ countryCode: 'FR', bban: numbers + ribKey }) as string;
}

export function isOurIban({ bankCode }: Settings, iban: string): boolean {
  return iban.startsWith('FR') && iban.startsWith(bankCode + BRANCH_CODE, 4);
}
