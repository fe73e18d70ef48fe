import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import Check from 'lucide-react-native/icons/check';
import CreditCard from 'lucide-react-native/icons/credit-card';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Home } from '@galet/contract/api';
import { useOpenLink } from '../../hooks/navigation/useOpenLink';
import { spacing } from '../../theme/tokens';
import { RowGroup } from '../common/Card';
import { Column, Row } from '../common/Layout';
import { ListRow } from '../common/ListRow';
import { ProgressBar } from '../common/ProgressBar';
import { Text } from '../common/Text';

const STEPS = [
  { step: 'funded', icon: ArrowDownLeft, to: 'receive' },
  { step: 'recoveryCode', icon: KeyRound, to: 'security' },
  { step: 'paid', icon: CreditCard, to: 'cards' },
] as const;

export function FirstSteps({ home }: { home: Home }): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { firstSteps } = home;
  const done = STEPS.filter(({ step }) => firstSteps[step]).length;
  if (done === STEPS.length) {
    return null;
  }
  // Once the account is in use, what is done gives its room to the transactions.
  const shown = STEPS.filter(
    ({ step }) => !(firstSteps.paid && firstSteps[step]),
  );

  return (
    <RowGroup>
      <Column gap="sm" style={styles.header}>
        <Row>
          <Text variant="heading" heading={2} fill>
            {t('home.steps.title')}
          </Text>
          <Text variant="small" color="secondary">
            {t('common.usedOf', { used: done, total: STEPS.length })}
          </Text>
        </Row>
        <ProgressBar
          label={t('home.steps.title')}
          share={done / STEPS.length}
        />
      </Column>
      {shown.map(({ step, icon, to }) =>
        firstSteps[step] ? (
          <ListRow
            key={step}
            icon={Check}
            tone="success"
            title={t(`home.steps.${step}.title`)}
            caption={t('common.done')}
          />
        ) : (
          <ListRow
            key={step}
            icon={icon}
            title={t(`home.steps.${step}.title`)}
            caption={t(`home.steps.${step}.caption`)}
            onPress={() => openLink({ to })}
          />
        ),
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ header: { padding: spacing.lg } });
