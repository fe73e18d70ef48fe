import Gem from 'lucide-react-native/icons/gem';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMIT_KINDS } from '@galet/contract/plans';
import { ChosenCard } from '../../components/cards/ChosenCard';
import { LimitEditor } from '../../components/cards/LimitEditor';
import { RowGroup } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { useCardChoice } from '../../hooks/cards/useCards';
import type { ScreenProps } from '../../navigation/types';

export function LimitsScreen({
  route,
  navigation,
}: ScreenProps<'Limits'>): ReactNode {
  const { t } = useTranslation();
  const choice = useCardChoice(route.params?.cardId);
  return (
    <Screen title={t('limits.title')} remote={choice.cards}>
      <ChosenCard choice={choice} skeleton={{ blocks: [260, 260], rows: 0 }}>
        {card => (
          <>
            {LIMIT_KINDS.map(kind => (
              <LimitEditor key={card.id + kind} card={card} kind={kind} />
            ))}
            {card.tier !== 'top' && (
              <RowGroup>
                <ListRow
                  icon={Gem}
                  tone="indigo"
                  title={t('limits.more')}
                  caption={t('limits.moreCaption')}
                  onPress={() => navigation.navigate('Plan')}
                />
              </RowGroup>
            )}
          </>
        )}
      </ChosenCard>
    </Screen>
  );
}
