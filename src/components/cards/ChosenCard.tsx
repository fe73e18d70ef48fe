import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Card } from '@galet/contract/api';
import type { CardChoice } from '../../hooks/cards/useCards';
import { HeroCard } from '../common/HeroCard';
import { RemoteStandIn } from '../common/RemoteView';
import { Segmented } from '../common/Segmented';
import type { SkeletonProps } from '../common/Skeleton';

interface Props {
  choice: CardChoice;
  skeleton: SkeletonProps;
  children(card: Card): ReactNode;
}

/** The switch between the customer's cards, over what a screen shows of the chosen one. */
export function ChosenCard({ choice, skeleton, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { cards, card, choose } = choice;
  if (!cards.data) {
    return <RemoteStandIn remote={cards} skeleton={skeleton} />;
  }
  if (!card) {
    return (
      <HeroCard
        icon={CreditCard}
        tone="neutral"
        title={t('cards.emptyTitle')}
        message={t('cards.emptyMessage')}
      />
    );
  }
  const kinds = cards.data.items.map(({ kind }) => ({
    value: kind,
    label: t(`cards.kind.${kind}`),
  }));
  return (
    <>
      {kinds.length > 1 && (
        <Segmented
          label={t('tabs.Cards')}
          choices={kinds}
          value={card.kind}
          onChange={choose}
        />
      )}
      {children(card)}
    </>
  );
}
