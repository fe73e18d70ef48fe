import type { ReactNode } from 'react';
import type { Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Submission } from '../../hooks/form/useSubmission';
import { TextField } from '../form/TextField';

export function RecoveryCodeField<Values extends { recoveryCode: string }>({
  submission,
}: {
  submission: Submission<Values>;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      control={submission.form.control}
      name={'recoveryCode' as Path<Values>}
      label={t('security.recoveryCode.title')}
      hint={t('security.recoveryCode.hint')}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      onSubmitEditing={submission.submit}
    />
  );
}
