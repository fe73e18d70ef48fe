import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { PayeeActions } from '../../components/payees/PayeeActions';
import { PayeeCap } from '../../components/payees/PayeeCap';
import { PayeeHero } from '../../components/payees/PayeeHero';
import { usePayees } from '../../hooks/payees/usePayees';
import type { ScreenProps } from '../../navigation/types';

export function PayeeScreen({
  route,
  navigation,
}: ScreenProps<'Payee'>): ReactNode {
  const { t } = useTranslation();
  const remote = usePayees();
  const payeeId = route.params.id;
  const payee = remote.data?.items.find(({ id }) => id === payeeId);

  const isDeleted = !payee;
  useEffect(() => {
    if (isDeleted) {
      navigation.goBack();
    }
  }, [isDeleted, navigation]);

  return (
    <Screen
      title={t('payees.one')}
      remote={remote}
      footer={
        <Button
          label={t('payees.pay')}
          icon={ArrowUpRight}
          onPress={() => navigation.navigate('Transfer', { payeeId })}
        />
      }
    >
      {payee && (
        <>
          <PayeeHero payee={payee} />
          {payee.cap && <PayeeCap cap={payee.cap} />}
          <PayeeActions payee={payee} />
        </>
      )}
    </Screen>
  );
}
