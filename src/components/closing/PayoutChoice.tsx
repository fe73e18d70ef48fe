import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatIban } from '@galet/contract/format';
import { useFormat } from '../../hooks/common/useFormat';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { usePayees } from '../../hooks/payees/usePayees';
import { shownName } from '../../utils/payees';
import { Button } from '../common/Button';
import { ChoiceList } from '../common/ChoiceList';
import { Notice } from '../common/Notice';
import { RemoteView } from '../common/RemoteView';
import { Section } from '../common/Section';

interface Props {
  cents: number;
  payeeId: string | undefined;
  onChange(payeeId: string): void;
}

export function PayoutChoice({ cents, payeeId, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const payees = usePayees();
  const title =
    cents > 0
      ? t('closing.sendTo', { amount: format.money(cents) })
      : t('closing.sendRestTo');
  return (
    <Section title={title}>
      <RemoteView remote={payees} skeleton={{ rows: 2 }}>
        {({ items }) =>
          items.length === 0 ? (
            <Notice message={t('closing.noPayee')} />
          ) : (
            <ChoiceList
              label={title}
              choices={items.map(payee => ({
                value: payee.id,
                label: shownName(payee),
                caption: formatIban(payee.iban),
              }))}
              value={payeeId}
              onChange={onChange}
            />
          )
        }
      </RemoteView>
      <Button
        label={t('closing.addPayee')}
        icon={Plus}
        variant="quiet"
        onPress={() => navigation.navigate('AddPayee')}
      />
    </Section>
  );
}
