import { TERMS } from '@galet/contract/terms';
import { refusals } from '../http/Refusal';
import type { Words } from '../text/words';

export const refuse = refusals({
  no_action: {
    status: 409,
    en: 'This message proposes no action.',
    fr: 'Ce message ne propose aucune action.',
  },
  action_confirmed: {
    status: 409,
    en: 'This is already done.',
    fr: 'C’est déjà fait.',
  },
  action_rejected: {
    status: 409,
    en: 'This proposal was turned down or replaced. Nothing was done.',
    fr: 'Cette proposition a été refusée ou remplacée. Rien n’a été fait.',
  },
  action_expired: {
    status: 409,
    en: `A proposal lasts ${TERMS.actionCardMinutes} minutes, and this one has expired. Nothing was done: ask again.`,
    fr: `Une proposition dure ${TERMS.actionCardMinutes} minutes, et celle-ci a expiré. Rien n’a été fait : redemandez-la.`,
  },
  option_unchanged: (name: Words, active: boolean) => ({
    status: 409,
    en: `${name.en} is already ${active ? 'on' : 'off'}.`,
    fr: `L’option ${name.fr} est déjà ${active ? 'active' : 'désactivée'}.`,
  }),
  nothing_to_hand_over: {
    status: 409,
    en: 'Write your question first, here or in Support.',
    fr: 'Écrivez d’abord votre question, ici ou au service client.',
  },
});
