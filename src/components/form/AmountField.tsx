import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { type } from '../../theme/tokens';
import { Text } from '../common/Text';
import { TextField, type TextFieldProps } from './TextField';

/** Holds the text as typed: check it with `typedAmount`, read it with `centsOf`. */
export function AmountField<Values extends FieldValues>({
  unit = '€',
  ...field
}: TextFieldProps<Values> & { unit?: string }): ReactNode {
  return (
    <TextField
      inputMode="decimal"
      placeholder="0"
      autoComplete="off"
      style={styles.figure}
      trailing={
        <Text variant="section" color="secondary" aria-hidden>
          {unit}
        </Text>
      }
      {...(field as TextFieldProps<Values>)}
    />
  );
}

const styles = StyleSheet.create({
  figure: {
    fontFamily: type.figure.fontFamily,
    fontSize: type.figure.fontSize,
    fontVariant: ['tabular-nums'],
  },
});
