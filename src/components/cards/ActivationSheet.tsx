import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  LAST_DIGITS,
  useCardActivation,
} from '../../hooks/cards/useCardActivation';
import { CodeField } from '../form/CodeField';
import { FormSheet } from '../form/FormSheet';

interface Props {
  cardId: string;
  onClose(): void;
}

export function ActivationSheet({ cardId, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const activation = useCardActivation(cardId, onClose);
  return (
    <FormSheet
      title={t('cards.activation.title')}
      onClose={onClose}
      submission={activation}
      submitLabel={t('cards.activation.submit')}
    >
      <CodeField
        control={activation.form.control}
        name="last4"
        label={t('cards.activation.digits')}
        hint={t('cards.activation.hint')}
        length={LAST_DIGITS}
        autoFocus
      />
    </FormSheet>
  );
}
