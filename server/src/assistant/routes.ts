import { CUSTOMER } from '../http/access';
import { command } from '../http/command';
import { countUse } from '../http/rates';
import { query, type Route } from '../http/route';
import { writeToSupport } from '../support/messages';
import { converse } from './conversation';
import { lastQuestion, listAssistantMessages } from './history';
import {
  checkProposal,
  confirmProposal,
  recheckPayee,
  rejectProposal,
} from './proposals';

const OWN_MESSAGE = { access: CUSTOMER, owns: 'assistantMessages' } as const;

export const assistantRoutes: Route[] = [
  query('GET /assistant/messages', {
    access: CUSTOMER,
    run: (bank, call) => listAssistantMessages(bank, call.userId, call.query),
  }),
  command('POST /assistant/messages', {
    access: CUSTOMER,
    prepare: async bank => bank.classifier,
    run: (tx, { userId, body, language }, classifier) =>
      converse(tx, classifier, {
        customerId: userId,
        text: body.text,
        language,
      }),
  }),
  command('POST /assistant/messages/:id/confirm', {
    ...OWN_MESSAGE,
    async prepare(bank, { params }, signed) {
      if (!signed) {
        await recheckPayee(bank, params.id);
      }
    },
    check: (tx, { params }) => checkProposal(tx, params.id),
    passkey: proposal => proposal.prompt,
    run: (tx, _, proposal) => confirmProposal(tx, proposal),
  }),
  command('POST /assistant/messages/:id/reject', {
    ...OWN_MESSAGE,
    run: (tx, { params }) => rejectProposal(tx, params.id),
  }),
  command('POST /assistant/handover', {
    access: CUSTOMER,
    prepare: (bank, { userId }) =>
      countUse(bank, 'supportMessagesByCustomer', userId),
    run: async (tx, { userId, language }) =>
      writeToSupport(
        tx,
        userId,
        { text: await lastQuestion(tx, userId) },
        language,
      ),
  }),
];
