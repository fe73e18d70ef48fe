import { buffer } from 'node:stream/consumers';
import { statementPdf } from '@galet/server/documents/formats/statementPdf';
import { describe, expect, it } from 'vitest';
import { pdfText } from '../../support/pdfText';
import { line, manyLines, statement } from './samples';

async function printed(...content: Parameters<typeof statement>) {
  return pdfText(await buffer(statementPdf(statement(...content))));
}

const lines = [
  line({ kind: 'transfer_in', name: 'Atelier Marceau', amountCents: 2480_55 }),
  line({
    name: 'Tokyo Metro',
    amountCents: -18_77,
    feeCents: 37,
    originalAmount: 3000,
    originalCurrency: 'JPY',
  }),
];

describe('a PDF statement', () => {
  it('names the holder, the account and the period', async () => {
    const text = await printed(lines);
    expect(text).toContain(
      "Łucja N'Diaye-Cœur\n12 rue des Écoles, 75005 Paris",
    );
    expect(text).toContain(
      'IBAN FR76 3000 6000 0112 3456 7890 189\nBIC GALTFRP2',
    );
    expect(text).toContain('1 to 28 February 2026');
  });

  it('adds up from the opening balance to the closing one', async () => {
    const text = await printed(lines);
    expect(text.replaceAll('\n', ' ')).toContain(
      'Opening balance €1,000.00 + Credits €2,480.55 − Debits €18.77 = Closing balance €3,461.78',
    );
    expect(text).toContain('03/02/2026 Atelier Marceau €2,480.55 €3,480.55');
    expect(text).toContain('03/02/2026 Tokyo Metro €18.77 €3,461.78');
    expect(text).toContain('28/02/2026 Closing balance €3,461.78');
  });

  it('speaks French, and gives a foreign amount with its fee', async () => {
    const text = await printed(lines, { language: 'fr' });
    expect(text).toContain('Du 1er au 28 février 2026');
    expect(text).toContain(
      'Paiement par carte · 3 000 JPY · dont frais de 0,37 €',
    );
    expect(text).toContain('Solde final 3 461,78 €');
  });

  it('says so when nothing moved', async () => {
    const text = await printed([], { account: 'savings' });
    expect(text).toContain('Savings account');
    expect(text).toContain('No transactions this month.');
    expect(text).toContain('Page 1 of 1');
  });

  it('carries the balance over numbered pages, losing no line', async () => {
    const text = await printed(manyLines(80));
    const found = (pattern: RegExp) =>
      [...text.matchAll(pattern)].map(match => match[1]);
    const pages = found(/Page (\d+)/g);
    expect(pages.length).toBeGreaterThan(2);
    expect(pages).toEqual(pages.map((_, index) => String(index + 1)));
    expect(text).toContain(`Page ${pages.length} of ${pages.length}`);
    expect(found(/(Date) Transaction Debit Credit Balance/g)).toHaveLength(
      pages.length,
    );
    const carried = found(/carried forward (\S+)/g);
    expect(carried).toHaveLength(pages.length - 1);
    expect(found(/brought forward (\S+)/g)).toEqual(carried);
    expect(found(/(Shop \d+)/g)).toEqual(manyLines(80).map(one => one.name));
  });

  it('wraps a long label, but never an amount', async () => {
    const label = 'charges du premier trimestre '.repeat(4).trim();
    const text = await printed([line({ label, amountCents: 999_999_999_99 })]);
    expect(text).not.toContain(label);
    expect(text.replaceAll('\n', ' ')).toContain(label);
    expect(text).toContain('€999,999,999.99 €1,000,000,999.99');
  });

  it.each([
    'Nguyễn Thị Phương',
    'Γιώργος Παπαδόπουλος',
    'Қайрат Щербаков',
    '=SUM(A1) <b>& (\\)',
  ])('prints %s as written', async name => {
    expect(await printed([line({ name })])).toContain(name);
  });

  it('spells in Latin letters only the words that no font covers', async () => {
    expect(await printed([line({ name: 'Zoé 王小明 🍕' })])).toContain(
      'Zoé Wang Xiao Ming •',
    );
  });
});
