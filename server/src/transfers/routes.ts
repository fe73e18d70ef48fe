import type { Transfer } from '@galet/contract/api';
import { CUSTOMER } from '../http/access';
import { command } from '../http/command';
import { settleKey } from '../http/idempotency';
import { query, type Route } from '../http/route';
import { checkTransfer, createTransfer, refreshNameCheck } from './create';
import { cancelTransfer, skipRun, transferOf } from './orders';
import { presentTransfer } from './present';
import { upcomingOf } from './upcoming';

const OWN_TRANSFER = { access: CUSTOMER, owns: 'transfers' } as const;

export const transferRoutes: Route[] = [
  command('POST /transfers', {
    access: CUSTOMER,
    movesMoney: true,
    async prepare(bank, { userId, body }, signed) {
      if (!signed) {
        await refreshNameCheck(bank, userId, body.payeeId);
      }
    },
    check: (tx, { userId, body }) => checkTransfer(tx, userId, body),
    passkey: transfer => transfer.prompt,
    run: async (tx, { language }, transfer) =>
      presentTransfer(await createTransfer(tx, transfer), tx.now, language),
  }),
  command('POST /transfers/outcome', {
    access: CUSTOMER,
    async run(tx, { userId, body, language }) {
      const answer = (await settleKey(tx, {
        loginId: userId,
        route: 'POST /transfers',
        key: body.key,
      })) as Transfer | null;
      return {
        transfer:
          answer &&
          presentTransfer(await transferOf(tx, answer.id), tx.now, language),
      };
    },
  }),
  query('GET /transfers/:id', {
    ...OWN_TRANSFER,
    run: async (bank, { params, language }) =>
      presentTransfer(await transferOf(bank, params.id), bank.now, language),
  }),
  command('DELETE /transfers/:id', {
    ...OWN_TRANSFER,
    run: async (tx, { userId, params, language }) =>
      presentTransfer(
        await cancelTransfer(tx, userId, params.id),
        tx.now,
        language,
      ),
  }),
  command('POST /transfers/:id/skip', {
    ...OWN_TRANSFER,
    run: async (tx, { userId, params, body, language }) =>
      presentTransfer(
        await skipRun(tx, userId, params.id, body.executeOn),
        tx.now,
        language,
      ),
  }),
  query('GET /upcoming', {
    access: CUSTOMER,
    run: (bank, { userId, language }) => upcomingOf(bank, userId, language),
  }),
];
