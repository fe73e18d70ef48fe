import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { HeroCard } from '../../components/common/HeroCard';
import { RemoteView } from '../../components/common/RemoteView';
import { Screen } from '../../components/common/Screen';
import { PayeeList } from '../../components/payees/PayeeList';
import { useOffline } from '../../hooks/data/useOffline';
import { usePayees } from '../../hooks/payees/usePayees';
import type { ScreenProps } from '../../navigation/types';

export function PayeesScreen({ navigation }: ScreenProps<'Payees'>): ReactNode {
  const { t } = useTranslation();
  const remote = usePayees();
  const offline = useOffline();
  return (
    <Screen
      title={t('menu.Payees')}
      remote={remote}
      footer={
        <Button
          label={t('payees.add')}
          icon={UserPlus}
          disabled={offline}
          onPress={() => navigation.navigate('AddPayee')}
        />
      }
    >
      <RemoteView remote={remote}>
        {({ items }) =>
          items.length === 0 ? (
            <HeroCard
              icon={Users}
              title={t('payees.emptyTitle')}
              message={t('payees.emptyMessage')}
            />
          ) : (
            <PayeeList
              payees={items}
              onPick={({ id }) => navigation.navigate('Payee', { id })}
            />
          )
        }
      </RemoteView>
    </Screen>
  );
}
