import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import type { CustomerFile } from '@galet/contract/api';
import { ProposalCard } from '../../../src/components/assistant/ProposalCard';
import { Bubble } from '../../../src/components/chat/Bubble';
import { MessageList } from '../../../src/components/chat/MessageList';
import { useWords } from '../../hooks/useWords';
import { Blank } from '../frame/Blank';

export function AssistantHistory(file: CustomerFile): ReactNode {
  const t = useWords();
  if (file.assistantMessages.length === 0) {
    return (
      <Blank icon={Sparkles} tone="neutral" title={t('customer.noAssistant')} />
    );
  }
  return (
    <MessageList
      messages={file.assistantMessages.toReversed()}
      renderMessage={message => {
        const isCustomers = message.sender === 'user';
        return (
          <Bubble
            voice={isCustomers ? 'theirs' : 'ours'}
            text={message.text}
            caption={
              isCustomers
                ? file.profile.firstName
                : t('translation:menu.Assistant')
            }
            sentAt={message.createdAt}
          >
            <ProposalCard message={message} />
          </Bubble>
        );
      }}
    />
  );
}
