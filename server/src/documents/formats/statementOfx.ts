import { Readable } from 'node:stream';
import { formatDecimal } from '@galet/contract/format';
import { XMLBuilder } from 'fast-xml-parser';
import { lastDayOf } from '../../time/days';
import { clip } from './clip';
import type { StatementContent, StatementLine } from './content';
import { movementsOf } from './movements';
import { ribOf } from './rib';

const LINES_PER_TURN = 50;
const NAME_MAX_LENGTH = 32;
const MEMO_MAX_LENGTH = 255;

const PROLOGUE = `<?xml version="1.0" encoding="UTF-8" standalone="no"?>
<?OFX OFXHEADER="200" VERSION="201" SECURITY="NONE" OLDFILEUID="NONE" NEWFILEUID="NONE"?>
`;
const SUCCESS = { CODE: 0, SEVERITY: 'INFO' };
const LANGUAGE_CODES = { en: 'ENG', fr: 'FRA' };
const ACCOUNT_TYPES = { current: 'CHECKING', savings: 'SAVINGS' };
const TRANSACTION_TYPES: Record<StatementLine['kind'], string> = {
  card: 'POS',
  transfer_in: 'XFER',
  transfer_out: 'XFER',
  withdrawal: 'ATM',
  savings: 'XFER',
  deposit: 'DEP',
  fee: 'FEE',
  interest: 'INT',
  refund: 'CREDIT',
  return: 'CREDIT',
  direct_debit: 'DIRECTDEBIT',
};

// OFX knows three entities only: readers built on libofx reject &apos; and &quot;.
const xml = new XMLBuilder({
  format: true,
  processEntities: false,
  tagValueProcessor: (_tag, value) =>
    String(value)
      .replaceAll('&', '&amp;')
      .replaceAll('<', '&lt;')
      .replaceAll('>', '&gt;'),
});

/** Noon GMT, which readers in other time zones still file under the same day. */
function noonOf(day: string): string {
  return `${day.replaceAll('-', '')}120000.000[0:GMT]`;
}

function opening(content: StatementContent): string {
  const { holder, account, month, language, issuedOn } = content;
  const rib = ribOf(holder.iban);
  const SONRS = {
    STATUS: SUCCESS,
    DTSERVER: noonOf(issuedOn),
    LANGUAGE: LANGUAGE_CODES[language],
    FI: { ORG: 'Galet' },
  };
  const BANKACCTFROM = {
    BANKID: rib.bankCode,
    BRANCHID: rib.branchCode,
    ACCTID: rib.accountNumber,
    ACCTTYPE: ACCOUNT_TYPES[account],
    ACCTKEY: rib.key,
  };
  return [
    PROLOGUE,
    '<OFX>\n',
    xml.build({ SIGNONMSGSRSV1: { SONRS } }),
    '<BANKMSGSRSV1>\n<STMTTRNRS>\n',
    xml.build({ TRNUID: 0, STATUS: SUCCESS }),
    '<STMTRS>\n',
    xml.build({ CURDEF: 'EUR', BANKACCTFROM }),
    '<BANKTRANLIST>\n',
    xml.build({
      DTSTART: noonOf(`${month}-01`),
      DTEND: noonOf(lastDayOf(month)),
    }),
  ].join('');
}

function transaction(line: StatementLine): string {
  const name = clip(line.name, NAME_MAX_LENGTH);
  // A name too long for its field is given whole in the memo.
  const memo = [name === line.name ? '' : line.name, line.label]
    .filter(Boolean)
    .join(' - ');
  return xml.build({
    STMTTRN: {
      TRNTYPE: TRANSACTION_TYPES[line.kind],
      DTPOSTED: noonOf(line.day),
      TRNAMT: formatDecimal(line.amountCents),
      FITID: line.id,
      NAME: name || undefined,
      MEMO: clip(memo, MEMO_MAX_LENGTH) || undefined,
    },
  });
}

function closing({ month, closingCents }: StatementContent): string {
  const LEDGERBAL = {
    BALAMT: formatDecimal(closingCents),
    DTASOF: noonOf(lastDayOf(month)),
  };
  return [
    '</BANKTRANLIST>\n',
    xml.build({ LEDGERBAL }),
    '</STMTRS>\n</STMTTRNRS>\n</BANKMSGSRSV1>\n</OFX>\n',
  ].join('');
}

async function* write(content: StatementContent): AsyncGenerator<string> {
  yield opening(content);
  for await (const movements of movementsOf(content, LINES_PER_TURN)) {
    yield movements.map(transaction).join('');
  }
  yield closing(content);
}

export function statementOfx(content: StatementContent): Readable {
  return Readable.from(write(content), { objectMode: false });
}
