import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  LAST_DIGITS,
  useCardActivation,
} from '../../hooks/cards/useCardActivation';
import { CommandButton } from '../common/CommandButton';
import { Sheet } from '../common/Sheet';
import { CodeField } from '../form/CodeField';

interface Props {
  cardId: string;
  onClose(): void;
}

export function ActivationSheet({ cardId, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { form, command, submit } = useCardActivation(cardId, onClose);
  return (
    <Sheet
      title={t('cards.activation.title')}
      onClose={onClose}
      footer={
        <CommandButton
          command={command}
          label={t('cards.activation.submit')}
          onPress={submit}
        />
      }
    >
      <CodeField
        control={form.control}
        name="last4"
        label={t('cards.activation.digits')}
        hint={t('cards.activation.hint')}
        length={LAST_DIGITS}
        autoFocus
      />
    </Sheet>
  );
}
