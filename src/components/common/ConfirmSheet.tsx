import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CommandState } from '../../hooks/data/useCommand';
import { Button, type ButtonProps } from './Button';
import { CommandButton } from './CommandButton';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  destructive?: boolean;
  /** The command that `onConfirm` runs, if it runs one. */
  command?: CommandState;
  onConfirm(): void;
  onClose(): void;
  children?: ReactNode;
}

export function ConfirmSheet(props: Props): ReactNode {
  const { t } = useTranslation();
  const { command, onClose } = props;
  const confirm: ButtonProps = {
    label: props.confirmLabel,
    variant: props.destructive ? 'danger' : 'primary',
    onPress: props.onConfirm,
  };
  return (
    <Sheet
      title={props.title}
      onClose={onClose}
      footer={
        <>
          {command ? (
            <CommandButton command={command} {...confirm} />
          ) : (
            <Button {...confirm} />
          )}
          <Button
            label={t('common.notNow')}
            variant="quiet"
            onPress={onClose}
          />
        </>
      }
    >
      <Text color="secondary">{props.message}</Text>
      {props.children}
    </Sheet>
  );
}
