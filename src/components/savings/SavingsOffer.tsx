import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { basisPointsOf } from '@galet/contract/money';
import { TERMS } from '@galet/contract/terms';
import { useFormat } from '../../hooks/common/useFormat';
import { useHome } from '../../hooks/home/useHome';
import {
  useSavingsOffer,
  useSavingsOpening,
} from '../../hooks/savings/useSavings';
import { RowGroup } from '../common/Card';
import { CommandButton } from '../common/CommandButton';
import { Column } from '../common/Layout';
import { ListRow } from '../common/ListRow';
import { RemoteView } from '../common/RemoteView';
import { Screen } from '../common/Screen';
import { Text } from '../common/Text';
import { accentOf, TierSurface } from '../common/TierSurface';

const EXAMPLE_CENTS = 1000_00;

export function SavingsOffer(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const offer = useSavingsOffer();
  const plan = useHome().data?.planCode ?? 'basic';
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
            <TierSurface plan={plan}>
              <Column gap="xs">
                <Text variant="strong" color={accentOf(plan)} heading={2}>
                  {t('savings.offer.title')}
                </Text>
                <Text variant="balance" color="onDark">
                  {t('savings.offer.rate', { rate: format.percent(rateBps) })}
                </Text>
              </Column>
              <Text color="onDark">
                {t('savings.offer.example', {
                  amount: format.euros(EXAMPLE_CENTS),
                  interest: format.euros(basisPointsOf(EXAMPLE_CENTS, rateBps)),
                })}
              </Text>
            </TierSurface>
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
