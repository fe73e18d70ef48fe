import CreditCard from 'lucide-react-native/icons/credit-card';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Card } from '@galet/contract/api';
import { useCardOrder } from '../../hooks/cards/useCards';
import { whenDone } from '../../hooks/data/useCommand';
import { useOpenLink } from '../../hooks/navigation/useOpenLink';
import { RowGroup } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { ReviewSheet } from '../common/ReviewSheet';
import { LossSheet } from './LossSheet';

interface Props {
  card: Card;
  canOrder: boolean;
}

/** The two ways to a new card: ordering the physical one, and reporting this one. */
export function CardRequests({ card, canOrder }: Props): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const order = useCardOrder();
  const [reported, setReported] = useState<Card>();
  const openCard = ({ id }: Card): void => openLink({ to: 'cards', id });
  return (
    <>
      <RowGroup>
        {canOrder && (
          <ListRow
            icon={CreditCard}
            title={t('cards.order.title')}
            caption={t('cards.order.caption')}
            busy={order.busy}
            disabled={order.offline}
            onPress={() => order.run({ body: {} }).then(whenDone(openCard))}
          />
        )}
        <ListRow
          icon={ShieldAlert}
          tone="danger"
          title={t('cards.loss.title')}
          caption={t('cards.loss.caption')}
          onPress={() => setReported(card)}
        />
      </RowGroup>
      <ReviewSheet command={order} />
      {reported && (
        <LossSheet
          card={reported}
          onReplaced={openCard}
          onClose={() => setReported(undefined)}
        />
      )}
    </>
  );
}
