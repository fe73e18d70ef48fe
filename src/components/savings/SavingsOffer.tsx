import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { basisPointsOf } from '@galet/contract/money';
import { TERMS } from '@galet/contract/terms';
import {
  useSavingsOffer,
  useSavingsOpening,
} from '../../hooks/savings/useSavings';
import { useFormat } from '../../hooks/useFormat';
import { RowGroup } from '../common/Card';
import { CommandButton } from '../common/CommandButton';
import { HeroCard } from '../common/HeroCard';
import { ListRow } from '../common/ListRow';
import { RemoteView } from '../common/RemoteView';
import { Screen } from '../common/Screen';

const EXAMPLE_CENTS = 1000_00;

export function SavingsOffer(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const offer = useSavingsOffer();
  const opening = useSavingsOpening();
  return (
    <Screen
      title={t('menu.Savings')}
      remote={offer}
      footer={
        offer.data && (
          <CommandButton
            command={opening}
            label={t('savings.offer.open')}
            onPress={() => opening.run({ body: {} })}
          />
        )
      }
    >
      <RemoteView remote={offer} skeleton={{ blocks: [190], rows: 3 }}>
        {({ rateBps }) => (
          <>
            <HeroCard
              icon={PiggyBank}
              tone="teal"
              title={t('savings.offer.title', {
                rate: format.percent(rateBps),
              })}
              message={t('savings.offer.example', {
                amount: format.euros(EXAMPLE_CENTS),
                interest: format.euros(basisPointsOf(EXAMPLE_CENTS, rateBps)),
              })}
            />
            <RowGroup>
              <ListRow
                icon={TrendingUp}
                tone="success"
                title={t('savings.offer.daily')}
                caption={t('savings.interestPaid')}
              />
              <ListRow
                icon={ArrowLeftRight}
                title={t('savings.offer.free')}
                caption={t('savings.offer.freeCaption', {
                  cap: format.euros(TERMS.savingsCapCents),
                })}
              />
              <ListRow
                icon={CalendarCheck}
                tone="violet"
                title={t('savings.offer.effortless')}
                caption={t('savings.offer.effortlessCaption')}
              />
            </RowGroup>
          </>
        )}
      </RemoteView>
    </Screen>
  );
}
