import { customerOf, updateCustomer } from '../customers/customers';
import { CUSTOMER } from '../http/access';
import { command } from '../http/command';
import { query, type Route } from '../http/route';
import { listAlerts, markRead } from './inbox';
import { alertSettingsOf } from './settings';

export const alertRoutes: Route[] = [
  query('GET /alerts', {
    access: CUSTOMER,
    run: (bank, call) =>
      listAlerts(bank, call.userId, call.query, call.language),
  }),
  command('POST /alerts/read', {
    access: CUSTOMER,
    run: (tx, { userId, body }) => markRead(tx, userId, body.ids),
  }),
  query('GET /alerts/settings', {
    access: CUSTOMER,
    run: async (bank, { userId }) =>
      alertSettingsOf(await customerOf(bank, userId)),
  }),
  command('PUT /alerts/settings', {
    access: CUSTOMER,
    async run(tx, { userId, body }) {
      await updateCustomer(tx, userId, { alertSettings: body });
      tx.announce(userId, 'alerts');
      return body;
    },
  }),
];
