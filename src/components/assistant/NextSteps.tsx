import Headset from 'lucide-react-native/icons/headset';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AssistantMessage } from '@galet/contract/api';
import { useHandover } from '../../hooks/assistant/useAssistant';
import type { Outbox } from '../../hooks/chat/useOutbox';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import type { Written } from '../../utils/chat';
import { CommandButton } from '../common/CommandButton';
import { Suggestions } from './Suggestions';

interface Props {
  reply: AssistantMessage;
  outbox: Outbox<Written>;
}

function SupportOffer(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const handover = useHandover();
  const [handedOver, setHandedOver] = useState(false);

  async function goToSupport(): Promise<void> {
    if (handedOver || (await handover.run({})).status === 'done') {
      setHandedOver(true);
      navigation.navigate('Support');
    }
  }

  return (
    <CommandButton
      command={handover}
      label={t('assistant.handOver')}
      icon={Headset}
      variant="secondary"
      compact
      onPress={goToSupport}
    />
  );
}

/** What the user can do about the assistant's latest reply. */
export function NextSteps({ reply, outbox }: Props): ReactNode {
  return (
    <>
      {reply.suggestions.length > 0 && (
        <Suggestions texts={reply.suggestions} outbox={outbox} />
      )}
      {reply.offersSupport && <SupportOffer key={reply.id} />}
    </>
  );
}
