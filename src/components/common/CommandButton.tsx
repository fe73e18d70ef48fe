import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CommandState } from '../../hooks/data/useCommand';
import { Button, type ButtonProps } from './Button';
import { ReviewSheet } from './ReviewSheet';

interface Props extends ButtonProps {
  command: CommandState;
}

/** Spins while its command runs, is disabled offline, offers the retry and opens the review. */
export function CommandButton({
  command,
  label,
  busy,
  disabled,
  ...rest
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Button
        {...rest}
        label={command.unanswered ? t('common.retry') : label}
        busy={busy || command.busy}
        disabled={disabled || command.offline}
      />
      {command.reviewIn === 'sheet' && <ReviewSheet command={command} />}
    </>
  );
}
