import Copy from 'lucide-react-native/icons/copy';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TERMS } from '@galet/contract/terms';
import { copyText } from '../../utils/clipboard';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { Column, Row } from '../common/Layout';
import { ProgressBar } from '../common/ProgressBar';
import { Text } from '../common/Text';

interface Props {
  number: string;
  secondsLeft: number;
  onHide(): void;
}

export function DetailsCountdown({
  number,
  secondsLeft,
  onHide,
}: Props): ReactNode {
  const { t } = useTranslation();
  const countdown = t('cards.details.countdown', { seconds: secondsLeft });
  return (
    <Card>
      <Column gap="sm">
        <Text role="timer" variant="strong" tabular>
          {countdown}
        </Text>
        <ProgressBar
          label={countdown}
          share={secondsLeft / TERMS.cardDetailsSeconds}
          thin
        />
      </Column>
      <Row gap="xs" justify="space-between" wrap>
        <Button
          label={t('cards.details.copy')}
          icon={Copy}
          variant="secondary"
          compact
          onPress={() => copyText(number, t('cards.details.copied'))}
        />
        <IconButton
          icon={EyeOff}
          label={t('cards.details.hide')}
          onPress={onHide}
        />
      </Row>
    </Card>
  );
}
