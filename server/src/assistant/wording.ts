import type { ProposedAction } from '@galet/contract/api';
import type { Prompt } from '../auth/confirmation';
import type { Tx } from '../bank';
import { Refusal } from '../http/Refusal';
import { checkAction, SCREENS } from './actions';
import { ANSWERS } from './answers';
import type { Answer, Asker } from './answers/answer';
import type { Move, Turn } from './dialogue/turn';
import type { Step } from './errands/errand';

export interface Reply extends Answer {
  proposal?: { action: ProposedAction; prompt: Prompt };
}

const REMARKS = {
  proposal: {
    en: 'Here it is. Nothing happens until you confirm with your passkey.',
    fr: 'Voici. Rien ne se fait avant votre confirmation par clé d’accès.',
  },
  doubt: {
    en: 'If that is not what you meant, try other words, or I can pass your question to Support.',
    fr: 'Si ce n’est pas votre question, reformulez-la, ou je peux la transmettre au service client.',
  },
  called_off: {
    en: 'Understood. I am leaving everything as it is.',
    fr: 'Entendu. Je ne touche à rien.',
  },
  put_off: {
    en: 'I can only do that right away, not on a later date. Ask me when the time comes, or again now without the date.',
    fr: 'Je ne peux le faire que tout de suite, pas à une autre date. Demandez-le-moi le moment venu, ou maintenant sans la date.',
  },
  conditional: {
    en: 'I cannot wait for something to happen. Ask me when the time comes; a transfer can also be set for a date.',
    fr: 'Je ne peux pas attendre qu’une condition soit remplie. Demandez-le-moi le moment venu ; un virement peut aussi être programmé à une date.',
  },
  withdrawn: {
    en: 'What I proposed before can no longer be confirmed.',
    fr: 'Ma proposition précédente ne peut plus être confirmée.',
  },
  one_at_a_time: {
    en: 'That is more than one action, and each has its own confirmation. Ask me for one at a time.',
    fr: 'Cela fait plusieurs actions, et chacune a sa confirmation. Demandez-les-moi une à une.',
  },
  unsure: {
    en: 'I am not sure that I understood. Is it about one of these?',
    fr: 'Je ne suis pas sûr d’avoir compris. S’agit-il de l’un de ces sujets ?',
  },
  lost: {
    en: 'I cannot help with that one. I know about your account, cards, transfers and savings, and I can pass your question to Support.',
    fr: 'Je ne sais pas répondre à cela. Je connais votre compte, vos cartes, vos virements et votre épargne, et je peux transmettre votre question au service client.',
  },
};

const MONTHLY_SAVING: Answer = {
  lines: [
    REMARKS.put_off,
    {
      en: 'To save every month, set the automatic transfer in Savings.',
      fr: 'Pour épargner chaque mois, réglez le versement automatique dans Épargne.',
    },
  ],
  link: { to: 'savings' },
};

/** What the service would refuse is never proposed: its refusal is the reply. */
async function propose(
  tx: Tx,
  customerId: string,
  action: ProposedAction,
): Promise<Reply> {
  try {
    const { prompt } = await checkAction(tx, customerId, action);
    return {
      lines: [...(prompt.warnings ?? []), REMARKS.proposal],
      proposal: { action, prompt },
    };
  } catch (error) {
    if (!(error instanceof Refusal)) {
      throw error;
    }
    const id = 'cardId' in action ? action.cardId : undefined;
    return { lines: [error.grounds], link: { to: SCREENS[action.type], id } };
  }
}

async function wordStep(
  tx: Tx,
  customerId: string,
  step: Step,
): Promise<Reply> {
  if ('action' in step) {
    return propose(tx, customerId, step.action);
  }
  return 'ask' in step
    ? {
        lines: [step.ask],
        link: step.link,
        chips: step.choices.map(({ label }) => label),
      }
    : { lines: [step.moot], link: step.link };
}

async function wordMove(tx: Tx, asker: Asker, move: Move): Promise<Reply> {
  switch (move.kind) {
    case 'answer': {
      const { topic, phrase, focus, guesses } = move;
      const answer = await ANSWERS[topic]({
        ...asker,
        reader: tx,
        phrase,
        focus,
      });
      return guesses
        ? { ...answer, lines: [...answer.lines, REMARKS.doubt], chips: guesses }
        : answer;
    }
    case 'step':
      return wordStep(tx, asker.customerId, move.step);
    case 'unsure':
      return { lines: [REMARKS.unsure], chips: move.guesses };
    case 'put_off':
      return move.topic === 'move_savings'
        ? MONTHLY_SAVING
        : { lines: [REMARKS.put_off], chips: [move.topic] };
    default:
      return { lines: [REMARKS[move.kind]] };
  }
}

/** A card that is withdrawn with none in its place is not dropped in silence. */
export async function wordTurn(
  tx: Tx,
  asker: Asker,
  { move, withdraws }: Turn,
): Promise<Reply> {
  const reply = await wordMove(tx, asker, move);
  return withdraws && !reply.proposal
    ? { ...reply, lines: [...reply.lines, REMARKS.withdrawn] }
    : reply;
}
