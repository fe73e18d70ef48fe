import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { maxTextScales, type } from '../../theme/tokens';
import { Text } from '../common/Text';
import { TextField, type TextFieldProps } from './TextField';

interface Props {
  unit?: string;
  /** The figure that the screen is about. */
  prominent?: boolean;
}

/** Holds the text as typed: check it with `typedAmount`, read it with `centsOf`. */
export function AmountField<Values extends FieldValues>({
  unit = '€',
  prominent,
  ...field
}: TextFieldProps<Values> & Props): ReactNode {
  return (
    <TextField
      inputMode="decimal"
      placeholder="0"
      autoComplete="off"
      style={[styles.figure, prominent && styles.prominent]}
      maxFontSizeMultiplier={prominent ? maxTextScales.balance : undefined}
      trailing={
        <Text
          variant={prominent ? 'greeting' : 'section'}
          color="secondary"
          aria-hidden
        >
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
  prominent: { fontSize: type.balance.fontSize },
});
