import { useState, type ReactNode } from 'react';
import type { CommandState, Outcome } from '../../hooks/data/useCommand';
import { Button, type ButtonProps } from './Button';
import { ConfirmSheet } from './ConfirmSheet';

interface Props<Request> extends Omit<ButtonProps, 'onPress'> {
  question: string;
  consequence: string;
  /** By default, the button's own. */
  confirmLabel?: string;
  destructive?: boolean;
  command: CommandState & { run(request: Request): Promise<Outcome<unknown>> };
  request: NoInfer<Request>;
  onDone?(): void;
  /** Asked along with the question. */
  children?: ReactNode;
}

/** Runs a command that cannot be taken back, after a question. */
export function GuardedButton<Request>({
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
}: Props<Request>): ReactNode {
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
