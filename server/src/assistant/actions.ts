import type { ProposedAction } from '@galet/contract/api';
import type { Prompt } from '../auth/confirmation';
import type { Tx } from '../bank';
import {
  cardPrompt,
  changeCard,
  checkCardChange,
  LIMIT_NAMES,
} from '../cards/controls';
import { checkCardOrder, orderCard } from '../cards/issuing';
import {
  checkOption,
  checkPlanChange,
  OPTION_NAMES,
  setOption,
  setPendingPlan,
} from '../plans/changes';
import { presentOption } from '../plans/overview';
import { checkMove, moveSavings } from '../savings/savings';
import { en, fr, inEach } from '../text/words';
import { checkTransfer, createTransfer } from '../transfers/create';
import { refuse } from './refusals';
import type { Place } from './shortcuts';

export interface CheckedAction {
  prompt: Prompt;
  run(): Promise<unknown>;
}

type Check<Type extends ProposedAction['type']> = (
  tx: Tx,
  customerId: string,
  action: Extract<ProposedAction, { type: Type }>,
) => Promise<CheckedAction>;

/** The screen where the same thing is done by hand. */
export const SCREENS: Record<ProposedAction['type'], Place['to']> = {
  block_card: 'cards',
  unblock_card: 'cards',
  order_card: 'cards',
  set_limit: 'limits',
  transfer: 'new_transfer',
  move_savings: 'savings',
  set_option: 'plan',
  change_plan: 'plan',
};

const cardStatus: Check<'block_card' | 'unblock_card'> = async (
  tx,
  customerId,
  { type, cardId },
) => {
  const blocks = type === 'block_card';
  const checked = await checkCardChange(tx, customerId, cardId, {
    status: blocks ? 'blocked' : 'active',
  });
  const title = blocks
    ? { en: 'Block your card', fr: 'Bloquer votre carte' }
    : { en: 'Unblock your card', fr: 'Débloquer votre carte' };
  return {
    prompt: cardPrompt(title, checked.card),
    run: () => changeCard(tx, checked),
  };
};

const cardLimit: Check<'set_limit'> = async (
  tx,
  customerId,
  { cardId, limit, amountCents },
) => {
  const field = `${limit}LimitCents` as const;
  const checked = await checkCardChange(tx, customerId, cardId, {
    [field]: amountCents,
  });
  const name = LIMIT_NAMES[limit];
  const prompt = cardPrompt(
    {
      en: `Set your ${name.en.toLowerCase()} to ${en.euros(amountCents)}`,
      fr: `Régler votre ${name.fr.toLowerCase()} à ${fr.euros(amountCents)}`,
    },
    checked.card,
    [
      { en: 'Current limit', fr: 'Plafond actuel' },
      inEach(say => say.euros(checked.card[field])),
    ],
    [
      { en: 'New limit', fr: 'Nouveau plafond' },
      inEach(say => say.euros(amountCents)),
    ],
  );
  return { prompt, run: () => changeCard(tx, checked) };
};

const savingsMove: Check<'move_savings'> = async (
  tx,
  customerId,
  { direction, amountCents },
) => {
  const checked = await checkMove(tx, customerId, { direction, amountCents });
  const saves = direction === 'in';
  const current = { en: 'Current account', fr: 'Compte courant' };
  const savings = { en: 'Savings', fr: 'Épargne' };
  const prompt: Prompt = {
    en: `Move ${en.euros(amountCents)} ${saves ? 'into' : 'out of'} savings`,
    fr: saves
      ? `Verser ${fr.euros(amountCents)} sur l’épargne`
      : `Retirer ${fr.euros(amountCents)} de l’épargne`,
    details: [
      [{ en: 'From', fr: 'Depuis' }, saves ? current : savings],
      [{ en: 'To', fr: 'Vers' }, saves ? savings : current],
    ],
  };
  return { prompt, run: () => moveSavings(tx, checked) };
};

const optionSwitch: Check<'set_option'> = async (
  tx,
  customerId,
  { code, active },
) => {
  const checked = await checkOption(tx, customerId, code, active);
  const name = OPTION_NAMES[code];
  if (presentOption(checked.account, code, checked.row).active === active) {
    throw refuse('option_unchanged', name, active);
  }
  const prompt = checked.prompt ?? {
    en: `Turn ${active ? 'on' : 'off'} ${name.en}`,
    fr: `${active ? 'Activer' : 'Désactiver'} l’option ${name.fr}`,
  };
  return { prompt, run: () => setOption(tx, checked) };
};

/** Puts an action to the service behind its screen: once when it is proposed, again when confirmed. */
export const checkAction: Check<ProposedAction['type']> = async (
  tx,
  customerId,
  action,
) => {
  switch (action.type) {
    case 'block_card':
    case 'unblock_card':
      return cardStatus(tx, customerId, action);
    case 'set_limit':
      return cardLimit(tx, customerId, action);
    case 'move_savings':
      return savingsMove(tx, customerId, action);
    case 'set_option':
      return optionSwitch(tx, customerId, action);
    case 'order_card': {
      const order = await checkCardOrder(tx, customerId);
      return { prompt: order.prompt, run: () => orderCard(tx, order) };
    }
    case 'transfer': {
      const transfer = await checkTransfer(tx, customerId, {
        ...action,
        label: '',
      });
      return {
        prompt: transfer.prompt,
        run: () => createTransfer(tx, transfer),
      };
    }
    case 'change_plan': {
      const { prompt } = await checkPlanChange(tx, customerId, action.plan);
      return { prompt, run: () => setPendingPlan(tx, customerId, action.plan) };
    }
  }
};
