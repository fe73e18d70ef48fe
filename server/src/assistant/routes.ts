import { CUSTOMER } from '../http/access';
import { query, type Route } from '../http/route';
import { listAssistantMessages } from './history';

export const assistantRoutes: Route[] = [
  query('GET /assistant/messages', {
    access: CUSTOMER,
    run: (bank, call) => listAssistantMessages(bank, call.userId, call.query),
  }),
];
