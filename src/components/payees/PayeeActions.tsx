import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Payee } from '@galet/contract/api';
import { usePayeeDeletion } from '../../hooks/payees/usePayees';
import { copyText } from '../../utils/clipboard';
import { shownName } from '../../utils/payees';
import { RowGroup } from '../common/Card';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { ListRow } from '../common/ListRow';
import { RenameSheet } from './RenameSheet';

export function PayeeActions({ payee }: { payee: Payee }): ReactNode {
  const { t } = useTranslation();
  const deletion = usePayeeDeletion();
  const [sheet, setSheet] = useState<'rename' | 'delete' | null>(null);
  const close = (): void => setSheet(null);
  return (
    <>
      <RowGroup>
        <ListRow
          icon={Copy}
          title={t('payees.copyIban')}
          trailing={null}
          onPress={() => copyText(payee.iban, t('home.ibanCopied'))}
        />
        <ListRow
          icon={Pencil}
          title={t('payees.rename')}
          disabled={deletion.offline}
          onPress={() => setSheet('rename')}
        />
        <ListRow
          icon={Trash}
          tone="danger"
          title={t('payees.delete')}
          disabled={deletion.offline}
          onPress={() => setSheet('delete')}
        />
      </RowGroup>
      {sheet === 'rename' && <RenameSheet payee={payee} onClose={close} />}
      {sheet === 'delete' && (
        <ConfirmSheet
          title={t('payees.deleteTitle', { name: shownName(payee) })}
          message={t('payees.deleteMessage')}
          confirmLabel={t('payees.delete')}
          destructive
          command={deletion}
          onConfirm={() => deletion.run({ params: { id: payee.id } })}
          onClose={close}
        />
      )}
    </>
  );
}
