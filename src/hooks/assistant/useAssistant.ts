import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { AssistantMessage } from '@galet/contract/api';
import {
  askAssistant,
  handOver,
  listAssistantMessages,
} from '../../services/assistant';
import type { Written } from '../../utils/chat';
import { useOldestFirst } from '../chat/useOldestFirst';
import { useOutbox, type Outbox } from '../chat/useOutbox';
import { useCommand, type Command } from '../data/useCommand';
import { useRemotePages, type RemotePages } from '../data/useRemote';

interface Assistant {
  conversation: RemotePages<AssistantMessage>;
  outbox: Outbox<Written>;
  /** The message whose confirm card is open. */
  proposal: AssistantMessage | undefined;
  showProposal(id: string | null): void;
}

export function useAssistant(): Assistant {
  const conversation = useOldestFirst(
    useRemotePages(listAssistantMessages, {}),
  );
  const ask = useCommand(askAssistant);
  const [proposalId, showProposal] = useState<string | null>(null);

  const outbox = useOutbox<Written>({
    name: 'assistant',
    sender: 'user',
    messages: conversation.data,
    async deliver(body) {
      const outcome = await ask.run({ body });
      if (outcome.status === 'done' && outcome.data.card) {
        Keyboard.dismiss();
        showProposal(outcome.data.id);
      }
      return outcome;
    },
  });

  const proposal = conversation.data?.find(({ id }) => id === proposalId);
  return { conversation, outbox, proposal, showProposal };
}

export function useHandover(): Command<'POST /assistant/handover'> {
  const { t } = useTranslation();
  return useCommand(handOver, { success: t('assistant.handedOver') });
}
