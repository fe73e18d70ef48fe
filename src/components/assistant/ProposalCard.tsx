import type { LucideIcon } from 'lucide-react-native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Gauge from 'lucide-react-native/icons/gauge';
import Gem from 'lucide-react-native/icons/gem';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Send from 'lucide-react-native/icons/send';
import ToggleRight from 'lucide-react-native/icons/toggle-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AssistantMessage, ProposedAction } from '@galet/contract/api';
import { Enclosure } from '../chat/Bubble';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';

interface Props {
  message: AssistantMessage;
  /** Opens the card again, for as long as it can be confirmed. */
  onReview?(): void;
}

const ICONS: Record<ProposedAction['type'], LucideIcon> = {
  block_card: Lock,
  unblock_card: LockOpen,
  order_card: CreditCard,
  set_limit: Gauge,
  transfer: Send,
  move_savings: PiggyBank,
  set_option: ToggleRight,
  change_plan: Gem,
};

const LOOKS = {
  proposed: { tone: 'primary', ink: 'primary' },
  confirmed: { tone: 'success', ink: 'success' },
  rejected: { tone: 'neutral', ink: 'secondary' },
  expired: { tone: 'neutral', ink: 'secondary' },
} as const;

/** The action that a message proposes, if any, and what became of it. */
export function ProposalCard({ message, onReview }: Props): ReactNode {
  const { t } = useTranslation();
  const { card, proposedAction, actionStatus } = message;
  if (!card || !proposedAction || actionStatus === 'none') {
    return null;
  }
  const state =
    actionStatus === 'proposed' && card.expired ? 'expired' : actionStatus;
  return (
    <Enclosure>
      <ListRow
        icon={ICONS[proposedAction.type]}
        tone={LOOKS[state].tone}
        title={card.title}
        onPress={state === 'proposed' ? onReview : undefined}
      >
        <Text variant="small" color={LOOKS[state].ink}>
          {t(`assistant.card.state.${state}`)}
        </Text>
      </ListRow>
    </Enclosure>
  );
}
