import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useActivity } from '../../hooks/session/useActivity';
import { colors, radii, sizes, spacing, tones, type } from '../../theme/tokens';

export interface InputProps extends TextInputProps {
  /** Its name for screen readers. */
  label: string;
  invalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** A bare text box. In a form, use TextField. */
export function Input({
  label,
  invalid,
  leading,
  trailing,
  ...input
}: InputProps): ReactNode {
  const noteActivity = useActivity();
  const [focused, setFocused] = useState(false);
  return (
    <View
      style={[
        inputStyles.box,
        focused && inputStyles.focused,
        invalid && inputStyles.invalid,
      ]}
    >
      {leading}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={colors.secondary}
        {...input}
        style={[inputStyles.text, input.style]}
        onChangeText={text => {
          // Keys are not touches of the app, yet typing is being there.
          noteActivity();
          input.onChangeText?.(text);
        }}
        onFocus={event => {
          setFocused(true);
          input.onFocus?.(event);
        }}
        onBlur={event => {
          setFocused(false);
          input.onBlur?.(event);
        }}
      />
      {trailing}
    </View>
  );
}

export const inputStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.input,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.field,
    backgroundColor: colors.card,
  },
  focused: {
    borderColor: colors.primary,
    boxShadow: `0 0 0 3px ${colors.avatarTint}`,
  },
  invalid: { borderColor: tones.danger.fill },
  text: {
    ...type.input,
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
