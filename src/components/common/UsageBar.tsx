import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/common/useFormat';
import { useHiddenAmounts } from '../../hooks/common/useHiddenAmounts';
import type { Tone } from '../../theme/tokens';
import { Column, Row } from './Layout';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

interface Props {
  label: string;
  usedCents: number;
  totalCents: number;
  /** By default green, amber past 70% and red past 90%. */
  tone?: Tone;
}

function toneOf(share: number): Tone {
  if (share > 0.9) {
    return 'danger';
  }
  return share > 0.7 ? 'warning' : 'success';
}

export function UsageBar({
  label,
  usedCents,
  totalCents,
  tone,
}: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { mask } = useHiddenAmounts();
  const share = totalCents > 0 ? usedCents / totalCents : 1;
  return (
    <Column gap="sm">
      <Row gap="xs" justify="space-between" wrap>
        <Text variant="strong">{label}</Text>
        <Text variant="small" color="secondary" tabular>
          {t('common.usedOf', {
            used: mask(format.euros(usedCents)),
            total: format.euros(totalCents),
          })}
        </Text>
      </Row>
      <ProgressBar label={label} share={share} tone={tone ?? toneOf(share)} />
    </Column>
  );
}
