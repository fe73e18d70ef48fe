import type { ReactNode } from 'react';
import type { SavedReply } from '@galet/contract/api';
import { ConfirmSheet } from '../../../src/components/common/ConfirmSheet';
import { whenDone } from '../../../src/hooks/data/useCommand';
import { useReplyRemoval } from '../../hooks/useSavedReplies';
import { useWords } from '../../hooks/useWords';

interface Props {
  reply: SavedReply;
  onClose(): void;
}

export function RemoveReplySheet({ reply, onClose }: Props): ReactNode {
  const t = useWords();
  const removal = useReplyRemoval();
  const { id, title } = reply;
  return (
    <ConfirmSheet
      title={t('replies.removeQuestion', { title })}
      message={t('replies.removeConsequence')}
      confirmLabel={t('remove')}
      destructive
      command={removal}
      onConfirm={() => removal.run({ params: { id } }).then(whenDone(onClose))}
      onClose={onClose}
    />
  );
}
