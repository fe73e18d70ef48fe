import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AssistantBubble } from '../../components/assistant/AssistantBubble';
import { AssistantComposer } from '../../components/assistant/AssistantComposer';
import { AssistantWelcome } from '../../components/assistant/AssistantWelcome';
import { NextSteps } from '../../components/assistant/NextSteps';
import { ProposalSheet } from '../../components/assistant/ProposalSheet';
import { Conversation } from '../../components/chat/Conversation';
import { Screen } from '../../components/common/Screen';
import { useAssistant } from '../../hooks/assistant/useAssistant';

export function AssistantScreen(): ReactNode {
  const { t } = useTranslation();
  const { conversation, outbox, proposal, showProposal } = useAssistant();
  const latest = outbox.outgoing.length === 0 && conversation.data?.at(-1);

  return (
    <Screen
      title={t('menu.Assistant')}
      remote={conversation}
      scroll={false}
      footer={<AssistantComposer outbox={outbox} />}
    >
      <Conversation
        pages={conversation}
        outbox={outbox}
        welcome={<AssistantWelcome outbox={outbox} />}
        renderMessage={message => (
          <>
            <AssistantBubble
              message={message}
              onReview={() => showProposal(message.id)}
            />
            {message === latest && (
              <NextSteps reply={message} outbox={outbox} />
            )}
          </>
        )}
      />
      {proposal && (
        <ProposalSheet
          key={proposal.id}
          message={proposal}
          onClose={() => showProposal(null)}
        />
      )}
    </Screen>
  );
}
