import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, sizes, spacing } from '../../theme/tokens';
import { Input } from './Input';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  value: string;
  onChange(value: string): void;
}

const MAX_LENGTH = 100;
/** Any larger, and the placeholder is cut off. */
const MAX_TEXT_SCALE = 1.6;

export function SearchBar({ label, value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Input
      role="searchbox"
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      maxLength={MAX_LENGTH}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      leading={<Search color={colors.secondary} size={sizes.icon} />}
      trailing={
        value !== '' && (
          <Touchable
            aria-label={t('common.clear')}
            style={styles.clear}
            onPress={() => onChange('')}
          >
            <X color={colors.secondary} size={sizes.icon} />
          </Touchable>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  clear: { padding: spacing.md, marginRight: -spacing.md },
});
