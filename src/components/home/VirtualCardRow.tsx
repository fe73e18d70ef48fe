import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Home } from '@galet/contract/api';
import { useDevice } from '../../hooks/common/useDevice';
import { useOpenLink } from '../../hooks/navigation/useOpenLink';
import { radii, sizes, spacing, tierGradients } from '../../theme/tokens';
import { RowGroup } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Mark } from '../common/Mark';
import { Pill } from '../common/Pill';
import { accentOf } from '../common/TierSurface';

/** On Home while it is news: until the first payment, and whenever it is blocked. */
export function VirtualCardRow({ home }: { home: Home }): ReactNode {
  const { t } = useTranslation();
  const { Gradient } = useDevice();
  const openLink = useOpenLink();
  const { card, planCode } = home;
  const active = card?.status === 'active';
  if (!card || (active && home.firstSteps.paid)) {
    return null;
  }
  return (
    <RowGroup>
      <ListRow
        leading={
          <Gradient colors={tierGradients[planCode]} style={styles.card}>
            <Mark size={sizes.iconSmall} color={accentOf(planCode)} />
          </Gradient>
        }
        title={t('home.card.title')}
        caption={`•••• ${card.last4}`}
        trailing={
          active ? (
            <Pill label={t('home.card.active')} tone="success" />
          ) : (
            <Pill label={t('home.card.blocked')} tone="danger" />
          )
        }
        onPress={() => openLink({ to: 'cards', id: card.id })}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  card: {
    width: sizes.raisedButton,
    height: sizes.roundButton,
    padding: spacing.xs,
    borderRadius: radii.sm,
  },
});
