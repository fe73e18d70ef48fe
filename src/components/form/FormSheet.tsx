import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Submission } from '../../hooks/form/useSubmission';
import { CommandButton } from '../common/CommandButton';
import { Sheet } from '../common/Sheet';

interface Props {
  title: string;
  submission: Omit<Submission<FieldValues>, 'form'>;
  /** By default, Save. */
  submitLabel?: string;
  onClose(): void;
  children: ReactNode;
}

export function FormSheet({
  submission,
  submitLabel,
  ...sheet
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheet}
      footer={
        <CommandButton
          command={submission.command}
          label={submitLabel ?? t('common.save')}
          onPress={submission.submit}
        />
      }
    />
  );
}
