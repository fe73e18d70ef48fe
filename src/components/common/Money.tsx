import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/common/useFormat';
import { useHiddenAmounts } from '../../hooks/common/useHiddenAmounts';
import { Text, type TextProps } from './Text';

/** What fits the narrowest phone in the largest type. */
const BALANCE_MAX_LENGTH = 11;
const SHRINK_TO_FIT = { numberOfLines: 1, adjustsFontSizeToFit: true };

interface Props extends TextProps {
  cents: number;
  /** A movement rather than a balance: a credit is green, with a plus sign. */
  signed?: boolean;
  /** Struck out, since no money moved. */
  voided?: boolean;
}

/** A balance or a movement, which the eye on Home hides. */
export function Money({ cents, signed, voided, ...text }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { hidden, mask } = useHiddenAmounts();
  const isCredit = signed && cents > 0;
  const figure = format.money(cents).replace('-', '−');
  const isTooWide =
    text.variant === 'balance' && figure.length > BALANCE_MAX_LENGTH;
  return (
    <Text
      variant="button"
      color={isCredit ? 'success' : 'text'}
      tabular
      {...(voided && { color: 'secondary', style: styles.voided })}
      {...(hidden && { role: 'img', 'aria-label': t('common.hiddenAmount') })}
      {...(text.variant === 'balance' && SHRINK_TO_FIT)}
      {...text}
      {...(isTooWide && { variant: 'greeting' })}
    >
      {mask(isCredit ? `+${figure}` : figure)}
    </Text>
  );
}

const styles = StyleSheet.create({
  voided: { textDecorationLine: 'line-through' },
});
