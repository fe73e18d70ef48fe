import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { SupportStatus } from '@galet/contract/api';
import { useFormat } from '../../hooks/common/useFormat';
import { useHome } from '../../hooks/home/useHome';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { describeNextChange } from '../../utils/supportHours';
import { Column } from '../common/Layout';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { OpeningHours } from './OpeningHours';

/** When Support next opens or closes. A tap shows the week's hours. */
export function NextChange({ status }: { status: SupportStatus }): ReactNode {
  const { t } = useTranslation();
  const today = useHome().data?.today;
  const { inParis, onPhone } = describeNextChange(status, today, useFormat());
  const [showsHours, setShowsHours] = useState(false);

  return (
    <>
      <Touchable
        accessibilityHint={t('support.hours')}
        style={styles.strip}
        onPress={() => setShowsHours(true)}
      >
        <Clock color={colors.primary} size={sizes.icon} />
        <Column gap="none" fill>
          <Text variant="strong">
            {t(status.open ? 'support.until' : 'support.opens', {
              when: inParis,
            })}
          </Text>
          <Text variant="small" color="secondary">
            {onPhone
              ? t('support.yourTime', { when: onPhone })
              : t('support.parisTime')}
          </Text>
        </Column>
        <ChevronRight color={colors.outline} size={sizes.icon} />
      </Touchable>
      {showsHours && (
        <Sheet title={t('support.hours')} onClose={() => setShowsHours(false)}>
          <OpeningHours hours={status.hours} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});
