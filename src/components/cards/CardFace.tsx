import Nfc from 'lucide-react-native/icons/nfc';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Card, CardSecrets } from '@galet/contract/api';
import { PLAN_NAMES } from '@galet/contract/plans';
import { useWidth } from '../../hooks/common/useWidth';
import { colors, sizes, spacing } from '../../theme/tokens';
import { Column, Row } from '../common/Layout';
import { Mark } from '../common/Mark';
import { Text } from '../common/Text';
import { accentOf, TierSurface } from '../common/TierSurface';
import { ContactChip } from './ContactChip';
import { Frost } from './Frost';

interface Props {
  card: Card;
  secrets?: CardSecrets;
}

/** The ID-1 format of every bank card. Large text makes it taller. */
const WIDTH_TO_HEIGHT = 85.6 / 53.98;
const MAX_WIDTH = 400;
const DOTS = '••••';

function Imprint({
  label,
  value,
}: {
  label: string;
  value: string;
}): ReactNode {
  return (
    <Column gap="none" accessible>
      <Text variant="caption" color="onDark">
        {label}
      </Text>
      <Text variant="button" color="onDark" tabular>
        {value}
      </Text>
    </Column>
  );
}

export function CardFace({ card, secrets }: Props): ReactNode {
  const { t } = useTranslation();
  const [width, onLayout] = useWidth();
  const accent = accentOf(card.tier);
  const summary = [
    t(`cards.kind.${card.kind}`),
    card.last4 && t('cards.endingIn', { last4: card.last4 }),
    t(`cards.status.${card.status}`),
  ];
  return (
    <View
      onLayout={onLayout}
      style={styles.card}
      {...(!secrets && {
        accessible: true,
        role: 'img',
        'aria-label': summary.filter(Boolean).join(', '),
      })}
    >
      <TierSurface
        plan={card.tier}
        style={[styles.face, { minHeight: width / WIDTH_TO_HEIGHT }]}
      >
        <Row gap="sm">
          <Mark size={sizes.iconLarge} color={accent} />
          <Text variant="title" color={accent} fill>
            Galet
          </Text>
          <Text variant="label" color={accent} style={styles.engraved}>
            {PLAN_NAMES[card.tier]}
          </Text>
        </Row>
        <Row gap="sm">
          {card.kind === 'physical' && <ContactChip />}
          <Nfc color={colors[accent]} size={sizes.iconLarge} />
        </Row>
        <Text variant="section" color="onDark" tabular style={styles.number}>
          {secrets
            ? secrets.number.replace(/\d{4}(?=\d)/g, '$& ')
            : [DOTS, DOTS, DOTS, card.last4 || DOTS].join(' ')}
        </Text>
        <Row align="flex-end">
          <Text
            variant="label"
            color={accent}
            numberOfLines={2}
            style={styles.engraved}
            fill
          >
            {card.holder}
          </Text>
          <Imprint
            label={t('cards.expiry')}
            value={secrets?.expiry ?? '••/••'}
          />
          <Imprint label={t('cards.code')} value={secrets?.code ?? '•••'} />
        </Row>
      </TierSurface>
      {card.status === 'blocked' && !secrets && <Frost />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { width: '100%', maxWidth: MAX_WIDTH, alignSelf: 'center' },
  face: {
    justifyContent: 'space-between',
    gap: spacing.xs,
    padding: spacing.xl,
  },
  engraved: { letterSpacing: 1, textTransform: 'uppercase' },
  number: { letterSpacing: 2 },
});
