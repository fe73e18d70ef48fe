import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SupportMessage } from '@galet/contract/api';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { Bubble, Enclosure } from '../chat/Bubble';
import { AttachedTransaction } from './AttachedTransaction';

export function SupportBubble({
  message,
}: {
  message: SupportMessage;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { transaction } = message;
  const isOurs = message.sender === 'user';
  const author = isOurs
    ? t('chat.you')
    : (message.agentName ?? t('menu.Support'));
  return (
    <Bubble
      voice={isOurs ? 'ours' : 'theirs'}
      text={message.text}
      caption={author}
      sentAt={message.createdAt}
    >
      {transaction && (
        <Enclosure>
          <AttachedTransaction
            transaction={transaction}
            onPress={() =>
              navigation.navigate('TransactionDetail', { id: transaction.id })
            }
          />
        </Enclosure>
      )}
    </Bubble>
  );
}
