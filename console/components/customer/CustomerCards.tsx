import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactNode } from 'react';
import type { Card } from '@galet/contract/api';
import { GuardedButton } from '../../../src/components/common/GuardedButton';
import { ListRow } from '../../../src/components/common/ListRow';
import { RowSection } from '../../../src/components/common/Section';
import type { Tone } from '../../../src/theme/tokens';
import { useCardBlock } from '../../hooks/useCustomer';
import { useWords } from '../../hooks/useWords';

interface Props {
  cards: readonly Card[];
  onBlocked(): void;
}

const TONES: Record<Card['status'], Tone> = {
  active: 'success',
  blocked: 'danger',
  ordered: 'warning',
  cancelled: 'neutral',
};

function CardRow(props: { card: Card; onBlocked(): void }): ReactNode {
  const t = useWords();
  const block = useCardBlock();
  const { id, kind, last4, status } = props.card;
  const name = `${t(`customer.cardKinds.${kind}`)} ${last4}`.trim();
  return (
    <ListRow
      icon={CreditCard}
      tone={TONES[status]}
      title={name}
      caption={t(`customer.cardStatus.${status}`)}
      trailing={
        status === 'active' && (
          <GuardedButton
            label={t('customer.block')}
            accessibilityLabel={t('customer.blockNamed', { last4 })}
            compact
            question={t('customer.blockQuestion', { last4 })}
            consequence={t('customer.blockConsequence')}
            command={block}
            request={{ params: { id } }}
            onDone={props.onBlocked}
          />
        )
      }
    />
  );
}

export function CustomerCards({ cards, onBlocked }: Props): ReactNode {
  const t = useWords();
  return (
    cards.length > 0 && (
      <RowSection title={t('translation:tabs.Cards')}>
        {cards.map(card => (
          <CardRow key={card.id} card={card} onBlocked={onBlocked} />
        ))}
      </RowSection>
    )
  );
}
