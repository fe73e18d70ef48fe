import { CUSTOMER } from '../http/access';
import { command } from '../http/command';
import { countUse } from '../http/rates';
import { query, type Route } from '../http/route';
import { supportStatusOf } from './hours';
import { listSupportMessages, writeToSupport } from './messages';

export const supportRoutes: Route[] = [
  query('GET /support', { access: CUSTOMER, run: supportStatusOf }),
  query('GET /support/messages', {
    access: CUSTOMER,
    run: (bank, call) =>
      listSupportMessages(bank, call.userId, call.query, call.language),
  }),
  command('POST /support/messages', {
    access: CUSTOMER,
    prepare: (bank, { userId }) =>
      countUse(bank, 'supportMessagesByCustomer', userId),
    run: (tx, { userId, body, language }) =>
      writeToSupport(tx, userId, body, language),
  }),
];
