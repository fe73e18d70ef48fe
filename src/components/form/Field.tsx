import type { ReactNode } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { Column } from '../common/Layout';
import { Text } from '../common/Text';

/** What every field of a form takes. Each holds a string. */
export interface FieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: Path<Values>;
  label: string;
  hint?: string;
}

interface Props {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** A label above a control, and its error or hint below. */
export function Field({ label, hint, error, children }: Props): ReactNode {
  return (
    <Column gap="xs">
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="small" color="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="small" color="secondary">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}
