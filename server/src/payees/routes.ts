import { wholeList } from '../db/paging';
import { CUSTOMER } from '../http/access';
import { command } from '../http/command';
import { query, type Route } from '../http/route';
import { checkTypedPayee, nameWarnings } from './nameCheck';
import {
  checkNewPayee,
  deletePayee,
  listPayees,
  payeeDetails,
  renamePayee,
  savePayee,
} from './payees';

export const payeeRoutes: Route[] = [
  query('GET /payees', {
    access: CUSTOMER,
    run: async (bank, { userId }) => wholeList(await listPayees(bank, userId)),
  }),
  query('POST /payees/check', {
    access: CUSTOMER,
    run: async (bank, { userId, body }) =>
      (await checkTypedPayee(bank, userId, body)).nameCheck,
  }),
  command('POST /payees', {
    access: CUSTOMER,
    prepare: (bank, { userId, body }) => checkTypedPayee(bank, userId, body),
    check: (tx, { userId }, payee) => checkNewPayee(tx, userId, payee),
    passkey: payee => ({
      en: 'Add this payee',
      fr: 'Ajouter ce bénéficiaire',
      details: payeeDetails(payee),
      warnings: nameWarnings(payee.nameCheck),
    }),
    run: (tx, _, payee) => savePayee(tx, payee),
  }),
  command('PATCH /payees/:id', {
    access: CUSTOMER,
    owns: 'payees',
    run: (tx, { userId, params, body }) =>
      renamePayee(tx, userId, params.id, body.nickname),
  }),
  command('DELETE /payees/:id', {
    access: CUSTOMER,
    owns: 'payees',
    run: (tx, { userId, params }) => deletePayee(tx, userId, params.id),
  }),
];
