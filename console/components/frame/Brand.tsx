import type { ReactNode } from 'react';
import { Column, Row } from '../../../src/components/common/Layout';
import { Mark } from '../../../src/components/common/Mark';
import { Text } from '../../../src/components/common/Text';
import { sizes } from '../../../src/theme/tokens';
import { useWords } from '../../hooks/useWords';

export function Brand(): ReactNode {
  const t = useWords();
  return (
    <Row gap="sm">
      <Mark size={sizes.roundButton} />
      <Column gap="none">
        <Text variant="heading" color="primary" heading={1}>
          Galet
        </Text>
        <Text variant="caption" color="secondary">
          {t('name')}
        </Text>
      </Column>
    </Row>
  );
}
