import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Home } from '@galet/contract/api';
import { formatIban } from '@galet/contract/format';
import { useHiddenAmounts } from '../../hooks/common/useHiddenAmounts';
import { useLastUpdated } from '../../hooks/data/useLastUpdated';
import { useOffline } from '../../hooks/data/useOffline';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { copyText } from '../../utils/clipboard';
import { IconButton } from '../common/IconButton';
import { Column, Row } from '../common/Layout';
import { Money } from '../common/Money';
import { Text } from '../common/Text';
import { accentOf, TierSurface } from '../common/TierSurface';
import { Touchable } from '../common/Touchable';

interface Props {
  home: Home;
  updatedAt: number | undefined;
}

function Aside({ label, cents }: { label: string; cents: number }): ReactNode {
  return (
    <Row gap="xs" accessible wrap>
      <Text variant="small" color="onDark">
        {label}
      </Text>
      <Money cents={cents} variant="label" color="onDark" />
    </Row>
  );
}

export function BalanceCard({ home, updatedAt }: Props): ReactNode {
  const { t } = useTranslation();
  const { hidden, toggle } = useHiddenAmounts();
  const lastUpdated = useLastUpdated(updatedAt);
  const offline = useOffline();
  return (
    <TierSurface plan={home.planCode}>
      <Column gap="xs">
        <Row>
          <Column gap="none" fill>
            <Text variant="strong" color={accentOf(home.planCode)}>
              {t('home.available')}
            </Text>
            {!offline && (
              <Text variant="caption" color="onDark">
                {lastUpdated}
              </Text>
            )}
          </Column>
          <IconButton
            icon={hidden ? EyeOff : Eye}
            label={t(hidden ? 'home.showAmounts' : 'home.hideAmounts')}
            variant="onDark"
            onPress={toggle}
          />
        </Row>
        <Money
          cents={home.availableCents}
          variant="balance"
          color="onDark"
          testID="balance"
        />
        <Row rowGap="none" wrap>
          {home.balanceCents !== home.availableCents && (
            <Aside label={t('home.booked')} cents={home.balanceCents} />
          )}
          {home.savingsCents !== null && (
            <Aside label={t('categories.savings')} cents={home.savingsCents} />
          )}
        </Row>
      </Column>
      {home.status !== 'closed' && (
        <Touchable
          aria-label={t('home.copyIban', { iban: formatIban(home.iban) })}
          style={styles.iban}
          onPress={() => copyText(home.iban, t('home.ibanCopied'))}
        >
          <Text variant="caption" color="onDark" fill>
            {formatIban(home.iban)}
          </Text>
          <Copy color={colors.onDark} size={sizes.iconSmall} />
        </Touchable>
      )}
    </TierSurface>
  );
}

const styles = StyleSheet.create({
  iban: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touch,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.onDarkVeil,
  },
});
