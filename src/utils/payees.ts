import type { Payee } from '@galet/contract/api';

export function shownName({ nickname, name }: Payee): string {
  return nickname ?? name;
}

/** FR76 •••• 0189: enough to tell two accounts apart on one line. */
export function shortIban(iban: string): string {
  return `${iban.slice(0, 4)} •••• ${iban.slice(-4)}`;
}
