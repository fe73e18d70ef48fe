import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSavingsHistory } from '../../hooks/savings/useSavings';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useHome } from '../../hooks/useHome';
import { spacing } from '../../theme/tokens';
import { Card } from '../common/Card';
import { RemoteView } from '../common/RemoteView';
import { Section } from '../common/Section';
import { Text } from '../common/Text';
import { placeIn, TransactionRow } from '../transactions/TransactionRow';

export function SavingsHistory(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const history = useSavingsHistory();
  const today = useHome().data?.today;
  const seeAll = {
    label: t('common.seeAll'),
    onPress: (): void =>
      navigation.navigate('Transactions', { account: 'savings' }),
  };
  return (
    <Section
      title={t('savings.history')}
      action={history.data?.length ? seeAll : undefined}
    >
      <RemoteView remote={history} skeleton={{ rows: 2 }}>
        {moves =>
          moves.length === 0 ? (
            <Card>
              <Text color="secondary">{t('savings.noHistory')}</Text>
            </Card>
          ) : (
            <View style={styles.days}>
              {moves.map((move, index) => (
                <TransactionRow
                  key={move.id}
                  transaction={move}
                  today={today}
                  {...placeIn(moves, index)}
                />
              ))}
            </View>
          )
        }
      </RemoteView>
    </Section>
  );
}

// The last day brings a margin of its own.
const styles = StyleSheet.create({ days: { marginBottom: -spacing.lg } });
