import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { colors, sizes } from '../../theme/tokens';
import { inputStyles } from '../common/Input';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

interface Props {
  label: string;
  shown: string | undefined;
  placeholder?: string;
  icon: LucideIcon;
  invalid: boolean;
  onPress(): void;
}

/** Looks like a text box, and opens a picker. */
export function PickerBox({ icon: Icon, ...props }: Props): ReactNode {
  const { t } = useTranslation();
  const text = props.shown ?? props.placeholder ?? t('common.choose');
  return (
    <Touchable
      aria-label={`${props.label}, ${text}`}
      style={[inputStyles.box, props.invalid && inputStyles.invalid]}
      onPress={() => {
        Keyboard.dismiss();
        props.onPress();
      }}
    >
      <Text variant="input" color={props.shown ? 'text' : 'secondary'} fill>
        {text}
      </Text>
      <Icon color={colors.secondary} size={sizes.icon} />
    </Touchable>
  );
}
