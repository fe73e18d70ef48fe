import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AssistantMessage } from '@galet/contract/api';
import { useOpenLink } from '../../hooks/navigation/useOpenLink';
import { Bubble } from '../chat/Bubble';
import { Button } from '../common/Button';
import { ProposalCard } from './ProposalCard';
import { ReplyText } from './ReplyText';

interface Props {
  message: AssistantMessage;
  onReview(): void;
}

export function AssistantBubble({ message, onReview }: Props): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { shortcut } = message;
  const isOurs = message.sender === 'user';
  const author = t(isOurs ? 'chat.you' : 'menu.Assistant');
  return (
    <Bubble
      voice={isOurs ? 'ours' : 'theirs'}
      text={isOurs ? message.text : <ReplyText text={message.text} />}
      caption={author}
      sentAt={message.createdAt}
    >
      <ProposalCard message={message} onReview={onReview} />
      {shortcut && (
        <Button
          label={shortcut.label}
          icon={ArrowRight}
          variant="secondary"
          compact
          onPress={() => openLink(shortcut.link)}
        />
      )}
    </Bubble>
  );
}
