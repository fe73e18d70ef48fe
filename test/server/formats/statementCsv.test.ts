import { buffer } from 'node:stream/consumers';
import { statementCsv } from '@galet/server/documents/formats/statementCsv';
import { describe, expect, it } from 'vitest';
import { line, manyLines, statement } from './samples';

async function rows(...content: Parameters<typeof statement>) {
  const file = await buffer(statementCsv(statement(...content)));
  return file.toString().split('\r\n').slice(0, -1);
}

const abroad = line({
  amountCents: -1234_50,
  feeCents: 24_21,
  originalAmount: 401_125,
  originalCurrency: 'KWD',
});

describe('a CSV statement', () => {
  it('uses commas and a decimal point in English', async () => {
    const [headings, row] = await rows([abroad]);
    expect(headings).toMatch(/^\ufeff"Date","Type","Name","Label"/);
    expect(row).toBe(
      '"2026-02-03","Card payment","Boulangerie Léon","",-1234.50,24.21,-234.50,401.125,"KWD","entry-1"',
    );
  });

  it('uses semicolons and a decimal comma in French', async () => {
    const [headings, row] = await rows([abroad], { language: 'fr' });
    expect(headings).toMatch(/^\ufeff"Date";"Type";"Nom";"Libellé"/);
    expect(row).toBe(
      '"2026-02-03";"Paiement par carte";"Boulangerie Léon";"";-1234,50;24,21;-234,50;401,125;"KWD";"entry-1"',
    );
  });

  it.each(['=SUM(A1)', '+1+1', '-2+3', '@cmd', ' \t=1+1'])(
    'keeps %j as text',
    async formula => {
      const [, row] = await rows([line({ name: formula, label: formula })]);
      const cell = `"'${formula.trim()}"`;
      expect(row).toContain(`${cell},${cell},-12.50`);
    },
  );

  it('keeps quotes, separators and line breaks inside their cell', async () => {
    const [, row] = await rows([line({ label: '<b>& "a",b;\r\n=c' })]);
    expect(row).toContain(',"<b>& ""a"",b; =c",');
  });

  it('has one heading row, however many lines follow', async () => {
    expect(await rows([])).toHaveLength(1);
    const long = await rows(manyLines(200));
    expect(long).toHaveLength(201);
    expect(long.at(-1)).toContain('-1.00,0.00,800.00');
  });
});
