import { text } from 'node:stream/consumers';
import { statementOfx } from '@galet/server/documents/formats/statementOfx';
import { XMLParser } from 'fast-xml-parser';
import { describe, expect, it } from 'vitest';
import { line, manyLines, statement } from './samples';

const parser = new XMLParser({
  parseTagValue: false,
  isArray: tag => tag === 'STMTTRN',
});

async function parsed(...content: Parameters<typeof statement>) {
  const file = await text(statementOfx(statement(...content)));
  return parser.parse(file, true).OFX.BANKMSGSRSV1.STMTTRNRS.STMTRS;
}

describe('an OFX statement', () => {
  it('gives the account, the period and the balance, even of an empty month', async () => {
    expect(await parsed([], { account: 'savings' })).toEqual({
      CURDEF: 'EUR',
      BANKACCTFROM: {
        BANKID: '30006',
        BRANCHID: '00001',
        ACCTID: '12345678901',
        ACCTTYPE: 'SAVINGS',
        ACCTKEY: '89',
      },
      BANKTRANLIST: {
        DTSTART: '20260201120000.000[0:GMT]',
        DTEND: '20260228120000.000[0:GMT]',
      },
      LEDGERBAL: { BALAMT: '1000.00', DTASOF: '20260228120000.000[0:GMT]' },
    });
  });

  it('writes a line with a decimal point in any language, and no empty element', async () => {
    const { BANKTRANLIST } = await parsed([line()], { language: 'fr' });
    expect(BANKTRANLIST.STMTTRN).toEqual([
      {
        TRNTYPE: 'POS',
        DTPOSTED: '20260203120000.000[0:GMT]',
        TRNAMT: '-12.50',
        FITID: 'entry-1',
        NAME: 'Boulangerie Léon',
      },
    ]);
  });

  it('identifies every line by its own id', async () => {
    const lines = manyLines(200);
    const { BANKTRANLIST, LEDGERBAL } = await parsed(lines);
    expect(BANKTRANLIST.STMTTRN).toMatchObject(
      lines.map(({ id }) => ({ FITID: id })),
    );
    expect(LEDGERBAL.BALAMT).toBe('800.00');
  });

  it('escapes markup with the three entities that OFX defines', async () => {
    const label = `<b>& "l'été"\u0007`;
    expect(await text(statementOfx(statement([line({ label })])))).toContain(
      `<MEMO>&lt;b&gt;&amp; "l'été"</MEMO>`,
    );
  });

  it('cuts a long name between characters and repeats it whole in the memo', async () => {
    const name = `${'a'.repeat(31)}🍕 Napoli`;
    const { BANKTRANLIST } = await parsed([line({ name, label: 'Dinner' })]);
    expect(BANKTRANLIST.STMTTRN).toMatchObject([
      { NAME: 'a'.repeat(31), MEMO: `${name} - Dinner` },
    ]);
  });
});
