import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/common/useFormat';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { useSavingsHistory } from '../../hooks/savings/useSavings';
import { CATEGORY_LOOKS } from '../../theme/categories';
import { Card, RowGroup } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Money } from '../common/Money';
import { RemoteView } from '../common/RemoteView';
import { Section } from '../common/Section';
import { Text } from '../common/Text';

export function SavingsHistory(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const history = useSavingsHistory();
  const format = useFormat();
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
            <RowGroup>
              {moves.map(({ id, category, merchant, day, amountCents }) => (
                <ListRow
                  key={id}
                  {...CATEGORY_LOOKS[category]}
                  title={merchant}
                  caption={format.day(day)}
                  aside={<Money cents={amountCents} signed />}
                  trailing={null}
                  onPress={() =>
                    navigation.navigate('TransactionDetail', { id })
                  }
                />
              ))}
            </RowGroup>
          )
        }
      </RemoteView>
    </Section>
  );
}
