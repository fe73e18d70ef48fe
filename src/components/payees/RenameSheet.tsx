import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Payee } from '@galet/contract/api';
import { usePayeeRenaming } from '../../hooks/payments/usePayees';
import { CommandButton } from '../common/CommandButton';
import { Sheet } from '../common/Sheet';
import { TextField } from '../form/TextField';

interface Props {
  payee: Payee;
  onClose(): void;
}

export function RenameSheet({ payee, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { form, command, submit } = usePayeeRenaming(payee, onClose);
  return (
    <Sheet
      title={t('payees.rename')}
      onClose={onClose}
      footer={
        <CommandButton
          command={command}
          label={t('common.save')}
          onPress={submit}
        />
      }
    >
      <TextField
        control={form.control}
        name="nickname"
        label={t('payees.nickname')}
        hint={t('payees.nicknameHint', { name: payee.name })}
        autoCapitalize="words"
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
