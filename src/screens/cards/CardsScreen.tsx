import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardInThePost } from '../../components/cards/CardInThePost';
import { CardInUse } from '../../components/cards/CardInUse';
import { CardRequests } from '../../components/cards/CardRequests';
import { ChosenCard } from '../../components/cards/ChosenCard';
import { TabScreen } from '../../components/common/TabScreen';
import { useCardChoice } from '../../hooks/cards/useCards';
import type { ScreenProps } from '../../navigation/types';

export function CardsScreen({ route }: ScreenProps<'Cards'>): ReactNode {
  const { t } = useTranslation();
  const choice = useCardChoice(route.params?.cardId);
  const hasPhysical = choice.cards.data?.items.some(
    ({ kind }) => kind === 'physical',
  );
  return (
    <TabScreen title={t('tabs.Cards')} remote={choice.cards}>
      <ChosenCard choice={choice} skeleton={{ blocks: [220] }}>
        {card => (
          <>
            {card.status === 'ordered' ? (
              <CardInThePost card={card} />
            ) : (
              <CardInUse key={card.id} card={card} />
            )}
            <CardRequests card={card} canOrder={!hasPhysical} />
          </>
        )}
      </ChosenCard>
    </TabScreen>
  );
}
