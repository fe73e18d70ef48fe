import { CUSTOMER } from '../http/access';
import { command } from '../http/command';
import { query, type Route } from '../http/route';
import {
  checkClosing,
  closingOf,
  closingPrompt,
  requestClosing,
  withdrawClosing,
} from './closing';
import {
  checkDeletion,
  deletionOf,
  deletionPrompt,
  requestDeletion,
} from './deletion';

export const closingRoutes: Route[] = [
  query('GET /me/closing', {
    access: CUSTOMER,
    run: (bank, { userId, language }) => closingOf(bank, userId, language),
  }),
  command('POST /me/closing', {
    access: CUSTOMER,
    movesMoney: true,
    check: (tx, { userId, body }) =>
      checkClosing(tx, userId, body.payeeId ?? null),
    passkey: closingPrompt,
    async run(tx, { userId, language }, position) {
      await requestClosing(tx, position);
      return closingOf(tx, userId, language);
    },
  }),
  command('DELETE /me/closing', {
    access: CUSTOMER,
    async run(tx, { userId, language }) {
      await withdrawClosing(tx, userId);
      return closingOf(tx, userId, language);
    },
  }),
  query('GET /me/deletion', {
    access: CUSTOMER,
    run: (bank, { userId, language }) => deletionOf(bank, userId, language),
  }),
  command('POST /me/deletion', {
    access: CUSTOMER,
    check: (tx, { userId }) => checkDeletion(tx, userId),
    passkey: deletionPrompt,
    async run(tx, { userId, language }, erasureOn) {
      await requestDeletion(tx, userId, erasureOn);
      return deletionOf(tx, userId, language);
    },
  }),
];
