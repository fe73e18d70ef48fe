import Paperclip from 'lucide-react-native/icons/paperclip';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { NewSupportMessage } from '@galet/contract/api';
import type { Outbox } from '../../hooks/chat/useOutbox';
import { useTransaction } from '../../hooks/transactions/useTransaction';
import { Enclosure } from '../chat/Bubble';
import { Composer } from '../chat/Composer';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { AttachedTransaction } from './AttachedTransaction';

interface Props {
  outbox: Outbox<NewSupportMessage>;
  closed: boolean;
}

function Attachment(props: { id: string; onRemove(): void }): ReactNode {
  const { t } = useTranslation();
  const transaction = useTransaction(props.id).data;
  const remove = (
    <IconButton icon={X} label={t('support.detach')} onPress={props.onRemove} />
  );
  return (
    <Enclosure>
      {transaction ? (
        <AttachedTransaction transaction={transaction} trailing={remove} />
      ) : (
        <ListRow
          icon={Paperclip}
          title={t('transaction.title')}
          trailing={remove}
        />
      )}
    </Enclosure>
  );
}

export function SupportComposer({ outbox, closed }: Props): ReactNode {
  const { t } = useTranslation();
  const { transactionId } = outbox.draft;
  const label = t(closed ? 'support.leave' : 'support.write');
  return (
    <>
      {transactionId && (
        <Attachment
          id={transactionId}
          onRemove={() => outbox.change({ transactionId: undefined })}
        />
      )}
      <Composer
        outbox={outbox}
        label={label}
        placeholder={transactionId ? t('support.whatIsWrong') : label}
      />
    </>
  );
}
