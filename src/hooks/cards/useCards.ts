import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Card, List } from '@galet/contract/api';
import {
  changeCard,
  listCards,
  orderCard,
  replaceCard,
} from '../../services/cards';
import {
  useCommand,
  type Command,
  type CommandOptions,
} from '../data/useCommand';
import { useRemote, type Remote } from '../data/useRemote';
import { useAppDispatch } from '../data/useStore';

export interface CardChoice {
  cards: Remote<List<Card>>;
  card: Card | undefined;
  choose(kind: Card['kind']): void;
}

/** The choice is of a kind, so that it carries over to a card's replacement. */
export function useCardChoice(linkedId: string | undefined): CardChoice {
  const cards = useRemote(listCards, {});
  const [kind, choose] = useState<Card['kind']>();
  const items = cards.data?.items ?? [];
  const linked = items.find(({ id }) => id === linkedId);
  if (linked && !kind) {
    choose(linked.kind);
  }
  return {
    cards,
    card: items.find(each => each.kind === kind) ?? items[0],
    choose,
  };
}

/** The card shows as changed with the answer, without waiting for the list to be read again. */
export function useCardChange(
  options: CommandOptions<Card>,
): Command<'PATCH /cards/:id'> {
  const dispatch = useAppDispatch();
  const cards = useRemote(listCards, {}).data;
  const command = useCommand(changeCard, options);
  return {
    ...command,
    async run(parts) {
      const outcome = await command.run(parts);
      if (outcome.status === 'done' && cards) {
        const items = cards.items.map(card =>
          card.id === outcome.data.id ? outcome.data : card,
        );
        dispatch(listCards.replace({}, { ...cards, items }));
      }
      return outcome;
    },
  };
}

export function useCardOrder(): Command<'POST /cards'> {
  const { t } = useTranslation();
  return useCommand(orderCard, {
    reviewIn: 'sheet',
    success: t('cards.order.done'),
  });
}

export function useCardReplacement(): Command<'POST /cards/:id/replacement'> {
  const { t } = useTranslation();
  return useCommand(replaceCard, {
    success: ({ kind }) => t(`cards.loss.done.${kind}`),
  });
}
