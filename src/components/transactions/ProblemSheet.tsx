import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { whenDone } from '../../hooks/data/useCommand';
import { useSuspectCardBlock } from '../../hooks/transactions/useTransaction';
import { Button } from '../common/Button';
import { CommandButton } from '../common/CommandButton';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';

interface Props {
  card: { id: string; last4: string };
  onWrite(): void;
  onClose(): void;
}

export function ProblemSheet({ card, onWrite, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const block = useSuspectCardBlock();

  function blockThenWrite(): Promise<void> {
    return block
      .run({
        params: { id: card.id },
        body: { status: 'blocked' },
      })
      .then(whenDone(onWrite));
  }

  return (
    <Sheet
      title={t('transaction.problem')}
      onClose={onClose}
      footer={
        <>
          <CommandButton
            command={block}
            label={t('transaction.blockAndWrite')}
            variant="danger"
            icon={Lock}
            onPress={blockThenWrite}
          />
          <Button
            label={t('transaction.write')}
            variant="secondary"
            onPress={onWrite}
          />
        </>
      }
    >
      <Text color="secondary">
        {t('transaction.blockOffer', { last4: card.last4 })}
      </Text>
    </Sheet>
  );
}
