import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Payee } from '@galet/contract/api';
import { usePayeeRenaming } from '../../hooks/payees/usePayees';
import { FormSheet } from '../form/FormSheet';
import { TextField } from '../form/TextField';

interface Props {
  payee: Payee;
  onClose(): void;
}

export function RenameSheet({ payee, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const renaming = usePayeeRenaming(payee, onClose);
  return (
    <FormSheet
      title={t('payees.rename')}
      onClose={onClose}
      submission={renaming}
    >
      <TextField
        control={renaming.form.control}
        name="nickname"
        label={t('payees.nickname')}
        hint={t('payees.nicknameHint', { name: payee.name })}
        autoCapitalize="words"
        onSubmitEditing={renaming.submit}
      />
    </FormSheet>
  );
}
