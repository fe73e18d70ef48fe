import { useState, type ReactNode } from 'react';
import type { RouteName } from '@galet/contract/api';
import type { Command } from '../../hooks/data/useCommand';
import { Button, type ButtonProps } from './Button';
import { ConfirmSheet } from './ConfirmSheet';

interface Props<Name extends RouteName> extends Omit<ButtonProps, 'onPress'> {
  question: string;
  consequence: string;
  /** By default, the button's own. */
  confirmLabel?: string;
  destructive?: boolean;
  command: Command<Name>;
  request: NoInfer<Parameters<Command<Name>['run']>[0]>;
  onDone?(): void;
  /** Asked along with the question. */
  children?: ReactNode;
}

/** Runs a command that cannot be taken back, after a question. */
export function GuardedButton<Name extends RouteName>({
  question,
  consequence,
  command,
  request,
  onDone,
  children,
  variant = 'dangerQuiet',
  confirmLabel,
  destructive = variant === 'dangerQuiet',
  ...button
}: Props<Name>): ReactNode {
  const [asking, setAsking] = useState(false);

  async function confirm(): Promise<void> {
    if ((await command.run(request)).status === 'done') {
      setAsking(false);
      onDone?.();
    }
  }

  return (
    <>
      <Button
        {...button}
        variant={variant}
        disabled={button.disabled || command.offline}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmSheet
          title={question}
          message={consequence}
          confirmLabel={confirmLabel ?? button.label}
          destructive={destructive}
          command={command}
          onConfirm={confirm}
          onClose={() => setAsking(false)}
        >
          {children}
        </ConfirmSheet>
      )}
    </>
  );
}
