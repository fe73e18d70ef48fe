import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';
import { TERMS } from '@galet/contract/terms';
import { colors, sizes } from '../../theme/tokens';
import { inputStyles } from '../common/Input';
import { Row } from '../common/Layout';
import { Text } from '../common/Text';
import { Field, type FieldProps } from './Field';

interface Props<Values extends FieldValues> extends FieldProps<Values> {
  length?: number;
  autoFocus?: boolean;
  onComplete?(): void;
}

/** Boxes drawn under one real input, so that pasting and the phone's autofill work. */
export function CodeField<Values extends FieldValues>({
  length = TERMS.smsCodeDigits,
  ...props
}: Props<Values>): ReactNode {
  const { control, name, label } = props;
  const { field, fieldState } = useController({ control, name });
  const [focused, setFocused] = useState(false);
  const code: string = field.value;
  const caret = Math.min(code.length, length - 1);

  function change(typed: string): void {
    const next = typed.normalize('NFKC').replace(/\D/g, '').slice(0, length);
    field.onChange(next);
    if (next.length === length && next !== code) {
      props.onComplete?.();
    }
  }

  return (
    <Field label={label} hint={props.hint} error={fieldState.error?.message}>
      <View>
        <Row gap="sm" aria-hidden>
          {Array.from({ length }, (_, index) => (
            <View
              key={index}
              style={[
                inputStyles.box,
                styles.box,
                focused && index === caret && inputStyles.focused,
                fieldState.invalid && inputStyles.invalid,
              ]}
            >
              <Text variant="figure">{code[index]}</Text>
            </View>
          ))}
        </Row>
        <TextInput
          ref={field.ref}
          aria-label={label}
          value={code}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus={props.autoFocus}
          caretHidden
          selectionColor={colors.clear}
          style={[StyleSheet.absoluteFill, styles.input]}
          onChangeText={change}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.raisedButton,
    paddingHorizontal: 0,
  },
  // iOS sends no touch to a view that is fully transparent.
  input: { opacity: 0.02, color: colors.clear },
});
