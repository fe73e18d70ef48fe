import { Readable } from 'node:stream';
import { CUSTOMER } from '../http/access';
import { refusals } from '../http/Refusal';
import { query, type Route } from '../http/route';
import { dayOf } from '../time/paris';
import { transferOf } from '../transfers/orders';
import { presentTransfer } from '../transfers/present';
import { epcPayload } from './formats/epcPayload';
import { qrCode } from './formats/qrCode';
import { receiptPdf } from './formats/receiptPdf';
import { ribPdf } from './formats/ribPdf';
import { statementCsv } from './formats/statementCsv';
import { statementOfx } from './formats/statementOfx';
import { statementPdf } from './formats/statementPdf';
import { holderOf } from './holder';
import { personalData } from './personalData';
import { listStatements, statementOf } from './statements';

const PDF = 'application/pdf';

const STATEMENT_FORMATS = {
  pdf: { type: PDF, write: statementPdf },
  csv: { type: 'text/csv; charset=utf-8', write: statementCsv },
  ofx: { type: 'application/x-ofx', write: statementOfx },
};

const refuse = refusals({
  no_receipt: {
    status: 409,
    en: 'Only a transfer that has left has a receipt.',
    fr: 'Seul un virement déjà parti a un justificatif.',
  },
});

export const documentRoutes: Route[] = [
  query('GET /receive', {
    access: CUSTOMER,
    async run(bank, call) {
      const holder = await holderOf(bank, call.userId);
      return {
        holder: holder.name,
        iban: holder.iban,
        bic: holder.bic,
        qr: qrCode(epcPayload(holder, call.query)),
      };
    },
  }),
  query('GET /rib', {
    access: CUSTOMER,
    run: async (bank, { userId, language }) => ({
      type: PDF,
      name: 'galet-rib.pdf',
      content: ribPdf(await holderOf(bank, userId), language),
    }),
  }),
  query('GET /statements', {
    access: CUSTOMER,
    run: (bank, call) =>
      listStatements(bank, call.userId, call.query.account, call.query.cursor),
  }),
  query('GET /statements/:month', {
    access: CUSTOMER,
    async run(
      bank,
      { userId, params: { month }, query: { account, format }, language },
    ) {
      const { type, write } = STATEMENT_FORMATS[format];
      const name = `galet-${account === 'savings' ? 'savings-' : ''}${month}.${format}`;
      return {
        type,
        name,
        content: write(
          await statementOf(bank, userId, account, month, language),
        ),
      };
    },
  }),
  query('GET /transfers/:id/receipt', {
    access: CUSTOMER,
    owns: 'transfers',
    async run(bank, { userId, params, language }) {
      const row = await transferOf(bank, params.id);
      if (!row.sentAt || row.failure) {
        throw refuse('no_receipt');
      }
      const receipt = {
        holder: await holderOf(bank, userId),
        transfer: presentTransfer(row, bank.now, language),
        language,
        issuedOn: dayOf(bank.now),
      };
      return {
        type: PDF,
        name: `galet-transfer-${row.executeOn}.pdf`,
        content: receiptPdf(receipt),
      };
    },
  }),
  query('GET /me/export', {
    access: CUSTOMER,
    run: (bank, { session, language }) => ({
      type: 'application/json',
      name: `galet-data-${dayOf(bank.now)}.json`,
      content: Readable.from(personalData(bank, session, language), {
        objectMode: false,
      }),
    }),
  }),
];
