import type {
  Holder,
  StatementContent,
  StatementLine,
} from '@galet/server/documents/formats/content';

export const holder: Holder = {
  name: "Łucja N'Diaye-Cœur",
  address: '12 rue des Écoles, 75005 Paris',
  iban: 'FR7630006000011234567890189',
  bic: 'GALTFRP2',
};

export function line(changes: Partial<StatementLine> = {}): StatementLine {
  return {
    id: 'entry-1',
    day: '2026-02-03',
    kind: 'card',
    name: 'Boulangerie Léon',
    label: '',
    amountCents: -12_50,
    feeCents: 0,
    originalAmount: null,
    originalCurrency: null,
    ...changes,
  };
}

export function manyLines(count: number) {
  return Array.from({ length: count }, (_, index) =>
    line({ id: `entry-${index}`, name: `Shop ${index}`, amountCents: -1_00 }),
  );
}

async function* inPages(lines: StatementLine[]) {
  for (let start = 0; start < lines.length; start += 70) {
    yield lines.slice(start, start + 70);
  }
}

/** February 2026, opening at €1,000, with totals that agree with the lines. */
export function statement(
  lines: StatementLine[],
  changes: Partial<StatementContent> = {},
): StatementContent {
  const total = (sign: number) =>
    lines.reduce((sum, one) => sum + Math.max(0, sign * one.amountCents), 0);
  return {
    holder,
    account: 'current',
    language: 'en',
    month: '2026-02',
    issuedOn: '2026-03-02',
    openingCents: 1000_00,
    creditsCents: total(1),
    debitsCents: total(-1),
    closingCents: 1000_00 + total(1) - total(-1),
    lines: inPages(lines),
    ...changes,
  };
}
