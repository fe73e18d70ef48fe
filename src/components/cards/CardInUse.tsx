import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Eye from 'lucide-react-native/icons/eye';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Card } from '@galet/contract/api';
import { useCardDetails } from '../../hooks/cards/useCardDetails';
import { useFormat } from '../../hooks/common/useFormat';
import { useHiddenAmounts } from '../../hooks/common/useHiddenAmounts';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { Appear } from '../common/Appear';
import { RowGroup } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { RowSection } from '../common/Section';
import { CardFace } from './CardFace';
import { BlockSwitch, UseSwitch } from './CardSwitches';
import { DetailsCountdown } from './DetailsCountdown';
import { WalletRow } from './WalletRow';

export function CardInUse({ card }: { card: Card }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { mask } = useHiddenAmounts();
  const navigation = useAppNavigation();
  const details = useCardDetails(card.id);
  const { secrets, command } = details;
  return (
    <>
      <Appear>
        <CardFace card={card} secrets={secrets} />
      </Appear>
      {secrets && (
        <DetailsCountdown
          number={secrets.number}
          secondsLeft={details.secondsLeft}
          onHide={details.hide}
        />
      )}
      <RowGroup>
        <BlockSwitch card={card} />
        {!secrets && (
          <ListRow
            icon={Eye}
            tone="indigo"
            title={t('cards.details.show')}
            busy={command.busy}
            disabled={command.offline}
            onPress={details.show}
          />
        )}
        {card.status === 'active' && <WalletRow card={card} />}
      </RowGroup>
      <RowGroup>
        <ListRow
          icon={SlidersHorizontal}
          tone="orange"
          title={t('limits.title')}
          caption={mask(
            t('limits.payment.room', {
              amount: format.euros(card.usage.payment.roomCents),
            }),
          )}
          onPress={() => navigation.navigate('Limits', { cardId: card.id })}
        />
        <ListRow
          icon={BadgeCheck}
          tone="success"
          title={t('paymentCheck.title')}
          caption={t('paymentCheck.caption')}
          onPress={() =>
            navigation.navigate('PaymentCheck', { cardId: card.id })
          }
        />
      </RowGroup>
      <RowSection title={t('cards.uses.title')}>
        <UseSwitch card={card} use="online" />
        <UseSwitch card={card} use="contactless" />
        <UseSwitch card={card} use="abroad" />
      </RowSection>
    </>
  );
}
